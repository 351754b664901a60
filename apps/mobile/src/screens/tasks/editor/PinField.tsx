import { pinOf } from "@plumbmark/shared";
import { router } from "expo-router";
import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button";
import { useRows } from "../../../hooks/useRows";
import { useProject } from "../../../providers/ProjectProvider";
import { isShownOn, nearestSheet } from "../../../services/sheets";
import type { TaskValues } from "../../../services/tasks/taskForm";

/** Moves the pin, or places one on the area's drawing. A task on a model element has its place. */
export function PinField({ taskId, values }: { taskId: string; values: TaskValues }): ReactNode {
  const { t } = useTranslation();
  const { areaTree, home } = useProject();
  const drawings = useRows("drawing") ?? [];
  // A task that has been moved to another floor is offered that floor's sheet.
  const pinnedOn =
    pinOf(values) &&
    drawings.find(
      (drawing) => drawing.id === values.drawingId && isShownOn(drawing, areaTree, values.areaId),
    );
  const sheet = pinnedOn ?? nearestSheet(drawings, areaTree, values.areaId);
  if (!sheet || values.modelElementId !== null) return null;

  return (
    <Button
      icon={MapPin}
      label={pinnedOn ? t("editor.movePin") : t("editor.placePin", { name: sheet.name })}
      look="outline"
      onPress={() => router.push(`${home}/drawings/${sheet.id}/pin?taskId=${taskId}`)}
    />
  );
}
