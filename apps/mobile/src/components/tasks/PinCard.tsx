import type { Task } from "@plumbmark/shared";
import { router } from "expo-router";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { usePhotosOf } from "../../hooks/usePhotos";
import { useProject } from "../../providers/ProjectProvider";
import { colours, layout, radius, space } from "../../theme";
import { IconButton } from "../IconButton";
import { StatusButtons, useAllowedMoves } from "./StatusButtons";
import { TaskRow } from "./TaskRow";

/** A tapped pin's task, over the drawing or the map, with its status buttons. */
export function PinCard({
  task,
  onClose,
  children,
}: {
  task: Task;
  onClose: () => void;
  children?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const { home } = useProject();
  const [photo] = usePhotosOf(task.id);
  const moves = useAllowedMoves(task);

  return (
    <View style={[layout.floating, styles.card]}>
      <TaskRow
        task={task}
        photo={photo}
        onPress={() => router.push(`${home}/tasks/${task.id}`)}
        control={<IconButton icon={X} label={t("general.close")} onPress={onClose} />}
      />
      {children}
      {moves.length > 0 && (
        <View style={[layout.line, styles.buttons]}>
          <StatusButtons task={task} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: "hidden", borderRadius: radius.control, backgroundColor: colours.surface },
  buttons: { padding: space.m },
});
