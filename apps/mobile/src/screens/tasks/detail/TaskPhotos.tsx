import type { Task } from "@plumbmark/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { PhotoGrid } from "../../../components/photos/PhotoGrid";
import { Text } from "../../../components/Text";
import { usePhotosOf } from "../../../hooks/usePhotos";
import { sizes, space } from "../../../theme";

/** The width inside a card on a Page. */
export function useCardWidth(): number {
  const { width } = useWindowDimensions();
  return Math.min(width, sizes.column) - 2 * (space.gutter + space.m + 1);
}

/** The defect's photos beside the fix's. */
export function TaskPhotos({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const photos = usePhotosOf(task.id);
  const width = Math.floor((useCardWidth() - space.s) / 2);
  const groups = [
    { title: t("tasks.defect"), photos: photos.filter((photo) => !photo.showsFix) },
    { title: t("tasks.fixPhotos"), photos: photos.filter((photo) => photo.showsFix) },
  ].filter((group) => group.photos.length > 0);

  if (groups.length === 0) return null;
  return (
    <View style={styles.groups}>
      {groups.map((group) => (
        <View key={group.title} style={styles.group}>
          <Text variant="pill">{group.title}</Text>
          <PhotoGrid photos={group.photos} width={width} height={width * 0.75} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  groups: { flexDirection: "row", gap: space.s },
  group: { flex: 1, gap: space.xs },
});
