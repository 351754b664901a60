import type { Drawing } from "@plumbmark/shared";
import { router } from "expo-router";
import FileClock from "lucide-react-native/icons/file-clock";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { AbsentScreen } from "../../../components/AbsentScreen";
import { Button } from "../../../components/Button";
import { DeleteButton } from "../../../components/DeleteButton";
import { Row } from "../../../components/Row";
import { Screen } from "../../../components/Screen";
import { SectionHeading } from "../../../components/SectionHeading";
import { Strip } from "../../../components/Strip";
import { useProject } from "../../../providers/ProjectProvider";
import { isModel } from "../../../services/sheets";
import { tones } from "../../../theme";
import { DrawingChanges } from "./DrawingChanges";
import { DrawingRow } from "./DrawingRow";
import { isViewable } from "./drawingStatus";
import { useDrawingLinks, useDrawings } from "./useDrawings";

export function DrawingDetailsScreen({ drawingId }: { drawingId: string }): ReactNode {
  const { t } = useTranslation();
  const { maySetUp } = useProject();
  const { view } = useDrawingLinks();
  const drawings = useDrawings();
  const drawing = drawings?.find(({ id }) => id === drawingId);
  if (!drawing) return <AbsentScreen title={t("words.entity.drawing")} row={drawings && null} />;

  const openLabel = t(isModel(drawing) ? "drawings.details.openModel" : "drawings.details.open");
  return (
    <Screen
      title={t("words.entity.drawing")}
      actions={<DeleteButton subject={{ entity: "drawing", row: drawing }} />}
      footer={
        isViewable(drawing) && <Button label={openLabel} onPress={() => view(drawing)} grows />
      }
    >
      <ScrollView>
        <DrawingRow drawing={drawing} showsArea />
        {drawing.warnings.map((warning) => (
          <Strip key={warning} icon={TriangleAlert} text={warning} tone={tones.warning} />
        ))}
        {maySetUp && <DrawingChanges drawing={drawing} />}
        <EarlierVersions drawing={drawing} />
      </ScrollView>
    </Screen>
  );
}

function EarlierVersions({ drawing }: { drawing: Drawing }): ReactNode {
  const { t } = useTranslation();
  const { home } = useProject();
  if (drawing.earlierVersions.length === 0) return null;

  const show = (version: number): void =>
    router.push(`${home}/drawings/${drawing.id}?version=${version}`);
  return (
    <>
      <SectionHeading title={t("drawings.details.earlier")} />
      {[...drawing.earlierVersions].reverse().map(({ version, tilesUrl }) => (
        <Row
          key={version}
          icon={FileClock}
          iconTone={tones.neutral}
          title={t("drawings.version", { version })}
          onPress={tilesUrl === null ? undefined : () => show(version)}
        />
      ))}
    </>
  );
}
