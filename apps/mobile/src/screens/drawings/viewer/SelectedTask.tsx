import { versionOf, type Drawing } from "@plumbmark/shared";
import { router } from "expo-router";
import History from "lucide-react-native/icons/history";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ChoiceSheet } from "../../../components/ChoiceSheet";
import { Strip } from "../../../components/Strip";
import { PinCard } from "../../../components/tasks/PinCard";
import { getTasks } from "../../../db/tasks";
import { useLocalQuery } from "../../../hooks/useLocalQuery";
import { useVisibleRoot } from "../../../hooks/useRows";
import { rowLabel } from "../../../services/rowLabel";
import { tones } from "../../../theme";

interface SelectedTaskProps {
  taskId: string;
  drawing: Drawing;
  /** The version on the screen. */
  version: number;
  onClose: () => void;
}

export function SelectedTask({ taskId, drawing, version, onClose }: SelectedTaskProps): ReactNode {
  const { t } = useTranslation();
  const task = useVisibleRoot("task", taskId);

  // It has been deleted, or handed to someone else.
  useEffect(() => {
    if (task === null) onClose();
  }, [task, onClose]);

  if (!task) return null;
  const placedOn = versionOf(drawing, task.drawingVersion).version;
  return (
    <PinCard task={task} onClose={onClose}>
      {placedOn < version && (
        <Strip
          icon={History}
          text={t("viewer.placedOnVersion", { version: placedOn })}
          tone={tones.warning}
          onPress={() => router.setParams({ taskId, version: placedOn })}
        />
      )}
    </PinCard>
  );
}

interface StackedTasksSheetProps {
  taskIds: string[];
  onChoose: (taskId: string) => void;
  onClose: () => void;
}

/** Pins on the very same spot, which no zoom can part. */
export function StackedTasksSheet({
  taskIds,
  onChoose,
  onClose,
}: StackedTasksSheetProps): ReactNode {
  const { t } = useTranslation();
  const tasks = useLocalQuery(["tasks", taskIds], (db) => getTasks(db, taskIds));
  if (!tasks) return null;
  const choices = tasks.map((row) => ({
    value: row.id,
    label: rowLabel({ entity: "task", row }),
    detail: t(`words.status.${row.status}`),
  }));
  return (
    <ChoiceSheet
      title={t("viewer.cluster", { count: tasks.length })}
      choices={choices}
      onChoose={onChoose}
      onClose={onClose}
    />
  );
}
