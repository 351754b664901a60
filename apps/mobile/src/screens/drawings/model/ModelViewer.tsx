import type { ModelElement } from "@plumbmark/model-viewer";
import type { Drawing } from "@plumbmark/shared";
import { useIsFocused } from "expo-router";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../../components/Button";
import { Chip, ChipRow, toggled } from "../../../components/Chip";
import { EmptyState } from "../../../components/EmptyState";
import { Overlay } from "../../../components/Overlay";
import { useToast } from "../../../providers/ToastProvider";
import type { ModelPage } from "../../../services/models/modelPage";
import { colours, space } from "../../../theme";
import { CutStepper, UNCUT } from "./CutStepper";
import { ElementCard } from "./ElementCard";
import { Hint } from "./Hint";
import { ModelCanvas } from "./ModelCanvas";

interface ModelViewerProps {
  page: ModelPage;
  models: Drawing[];
  /** The GlobalId of an element to open on. */
  startAt: string | null;
}

/** Holds what is shown, cut and selected, since the page itself is closed whenever it is out of sight. */
export function ModelViewer({ page, models, startAt }: ModelViewerProps): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const isFocused = useIsFocused();
  const [hiddenIds, setHiddenIds] = useState<string[]>([]);
  const [cut, setCut] = useState(UNCUT);
  // Undefined until the page has first said what is selected.
  const [element, setElement] = useState<ModelElement | null>();
  const [hasStopped, setStopped] = useState(false);
  const shown = useMemo(
    () => page.disciplines.filter(({ id }) => !hiddenIds.includes(id)),
    [page.disciplines, hiddenIds],
  );
  const modelOf = (id: string): Drawing | undefined => models.find((model) => model.id === id);
  const selectedModel = element && modelOf(element.disciplineId);

  return (
    <>
      <View style={{ paddingVertical: space.s, backgroundColor: colours.surface }}>
        <ChipRow>
          {page.disciplines.map(({ id }) => (
            <Chip
              key={id}
              label={modelOf(id)?.name ?? ""}
              isChosen={!hiddenIds.includes(id)}
              onPress={() => setHiddenIds(toggled(hiddenIds, id))}
            />
          ))}
        </ChipRow>
      </View>
      {hasStopped && (
        <EmptyState icon={CircleAlert} text={t("modelView.stopped")}>
          <Button label={t("general.tryAgain")} onPress={() => setStopped(false)} />
        </EmptyState>
      )}
      {isFocused && !hasStopped && (
        <ModelCanvas
          pagePath={page.pagePath}
          disciplines={shown}
          cutHeight={cut / UNCUT}
          selectedId={element === undefined ? startAt : (element?.globalId ?? null)}
          onSelect={setElement}
          onUnreadable={(id) => toast(t("modelView.unreadable", { name: modelOf(id)?.name }))}
          onStop={() => setStopped(true)}
        >
          <Overlay buttons={<CutStepper cut={cut} onChange={setCut} />}>
            {selectedModel ? (
              <ElementCard
                element={element}
                model={selectedModel}
                onClose={() => setElement(null)}
              />
            ) : (
              <Hint text={t(shown.length > 0 ? "modelView.tapHint" : "modelView.allHidden")} />
            )}
          </Overlay>
        </ModelCanvas>
      )}
    </>
  );
}
