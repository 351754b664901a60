import { router } from "expo-router";
import Box from "lucide-react-native/icons/box";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Row } from "../../../components/Row";
import { useProject } from "../../../providers/ProjectProvider";
import { DrawingRow } from "./DrawingRow";
import { isViewable, mostPressing, type DrawingOnPhone } from "./drawingStatus";
import { StatusLine, statusTile } from "./StatusLine";
import { useDrawingLinks } from "./useDrawings";

/** The assembled model, and under it each discipline whose latest file failed. */
export function ModelRows({ models }: { models: DrawingOnPhone[] }): ReactNode {
  const { t } = useTranslation();
  const { home } = useProject();
  const { manage } = useDrawingLinks();
  const failed = models.filter((model) => model.status.stage === "failed");
  const status = mostPressing(models.filter((model) => !failed.includes(model)));
  const count = models.filter(isViewable).length;
  const disciplines = count > 0 ? t("drawings.disciplines", { count }) : undefined;

  return (
    <>
      {(status !== undefined || count > 0) && (
        <Row
          {...statusTile(Box, status)}
          title={t("words.entity.modelSet")}
          subtitle={status ? undefined : disciplines}
          onPress={() => router.push(`${home}/model`)}
        >
          {status && <StatusLine status={status} note={disciplines} />}
        </Row>
      )}
      {failed.map((model) => (
        <DrawingRow key={model.id} drawing={model} onPress={manage && (() => manage(model))} />
      ))}
    </>
  );
}
