import { georefFrom, isAccurate, readCoordinates, Refusal } from "@plumbmark/shared";
import type { ControlPoint, Drawing, LatLng, Point } from "@plumbmark/shared";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AbsentScreen } from "../../../components/AbsentScreen";
import { Button } from "../../../components/Button";
import { TextField } from "../../../components/fields/TextField";
import { FormSheet } from "../../../components/FormSheet";
import { goBack } from "../../../components/Header";
import { Pin } from "../../../components/Pin";
import { Screen } from "../../../components/Screen";
import { useEdit } from "../../../hooks/useEdit";
import { useRow } from "../../../hooks/useLocalQuery";
import { useLocate } from "../../../hooks/useLocate";
import { useToast } from "../../../providers/ToastProvider";
import { formatPosition } from "../../../services/wording";
import { Marker } from "./Markers";
import { Placing } from "./Placing";
import { SheetLoader } from "./SheetLoader";
import { SheetView } from "./SheetView";
import type { Stage } from "./useStage";

/** Ties a sheet to the ground by two points. */
export function GeoreferenceScreen({ drawingId }: { drawingId: string }): ReactNode {
  const { t } = useTranslation();
  const drawing = useRow("drawing", drawingId);
  if (!drawing) return <AbsentScreen title={t("viewer.georef.title")} row={drawing} />;
  return (
    <Screen title={t("viewer.georef.title")} subtitle={drawing.name}>
      <SheetLoader drawing={drawing}>
        {(stage, folder) => <TwoPoints stage={stage} folder={folder} drawing={drawing} />}
      </SheetLoader>
    </Screen>
  );
}

function TwoPoints({
  stage,
  folder,
  drawing,
}: {
  stage: Stage;
  folder: string;
  drawing: Drawing;
}): ReactNode {
  const { t } = useTranslation();
  const edit = useEdit();
  const toast = useToast();
  const [first, setFirst] = useState<ControlPoint | null>(null);
  const [placed, setPlaced] = useState<Point | null>(null);
  const step = t("viewer.georef.step", { number: first ? 2 : 1 });

  async function addPoint(point: ControlPoint): Promise<void> {
    if (first) await save(first, point);
    setFirst(point);
    setPlaced(null);
  }

  async function save(from: ControlPoint, to: ControlPoint): Promise<void> {
    const georef = georefFrom(stage.sheet, from, to);
    if (!georef) throw new Refusal("invalid", t("viewer.georef.tooClose"));
    await edit((editor) => editor.update("drawing", drawing, { georef }));
    toast(t("viewer.georef.saved", { metres: Math.round(georef.scale) }));
    goBack();
  }

  return (
    <>
      <SheetView stage={stage} folder={folder} onLongPress={setPlaced}>
        {first && (
          <Marker stage={stage} pin={first.pin} anchor="tip">
            <Pin status="closed" />
          </Marker>
        )}
      </SheetView>
      <Placing hint={`${step}. ${t("viewer.georef.hint")}`}>
        <Button
          label={t("viewer.placeHere")}
          onPress={() => setPlaced(stage.pinInMiddle())}
          grows
        />
      </Placing>
      {placed && (
        <PositionSheet
          title={step}
          submitLabel={t(first ? "general.save" : "viewer.georef.next")}
          onSubmit={(position) => addPoint({ pin: placed, position })}
          onClose={() => setPlaced(null)}
        />
      )}
    </>
  );
}

interface PositionSheetProps {
  title: string;
  submitLabel: string;
  onSubmit: (position: LatLng) => Promise<void>;
  onClose: () => void;
}

function PositionSheet({ onSubmit, ...sheet }: PositionSheetProps): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState("");
  const [error, setError] = useState<string>();

  function type(text: string): void {
    setTyped(text);
    setError(undefined);
  }

  const locate = useLocate((fix) =>
    fix && isAccurate(fix) ? type(formatPosition(fix)) : setError(t("viewer.georef.poorFix")),
  );

  async function submit(): Promise<void> {
    const position = readCoordinates(typed);
    if (position) await onSubmit(position);
    else setError(t("viewer.georef.unreadable"));
  }

  return (
    <FormSheet {...sheet} onSubmit={submit} hasChanges={typed !== ""}>
      <TextField
        label={t("viewer.georef.coordinates")}
        placeholder={t("viewer.georef.example")}
        value={typed}
        onChangeText={type}
        error={error}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
      />
      {locate.isOffered && (
        <Button
          icon={LocateFixed}
          label={t("viewer.georef.useMyPosition")}
          look="secondary"
          onPress={locate.run}
          isBusy={locate.isBusy}
        />
      )}
    </FormSheet>
  );
}
