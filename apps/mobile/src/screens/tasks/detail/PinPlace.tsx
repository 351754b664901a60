import { cropAroundPin, PIN, pinOf, sheetSizeOf, versionOf, type Task } from "@plumbmark/shared";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PixelRatio, StyleSheet, View } from "react-native";
import { Pin } from "../../../components/Pin";
import { Tappable } from "../../../components/Tappable";
import { Text } from "../../../components/Text";
import { TileImages } from "../../../components/TileImages";
import { tilesOf } from "../../../db/downloads";
import { useDownload } from "../../../hooks/useDownload";
import { useRow } from "../../../hooks/useLocalQuery";
import { useProject } from "../../../providers/ProjectProvider";
import { dotted } from "../../../services/wording";
import { colours, layout, radius, space } from "../../../theme";
import { useCardWidth } from "./TaskPhotos";

/** The drawing around the task's pin, in the version that it was placed on. A tap opens it there. */
export function PinPlace({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const { home } = useProject();
  const width = useCardWidth();
  const drawing = useRow("drawing", task.drawingId);
  const version = drawing && versionOf(drawing, task.drawingVersion);
  const { path } = useDownload(drawing && version ? tilesOf(drawing, version) : null);
  const sheet = version && sheetSizeOf(version);
  const pin = pinOf(task);
  if (!drawing || !version || !sheet || !pin) return null;

  const height = width / 2;
  const density = PixelRatio.get();
  const { tiles } = cropAroundPin(sheet, pin, { width: width * density, height: height * density });
  const isEarlier = version.version !== drawing.version;

  return (
    <Tappable
      aria-label={t("tasks.showOnDrawing")}
      onPress={() =>
        router.push(`${home}/drawings/${drawing.id}?taskId=${task.id}&version=${version.version}`)
      }
    >
      <View style={[layout.centred, styles.crop, { height }]}>
        {path !== undefined && <TileImages folder={path} tiles={tiles} shrink={density} />}
        <View style={styles.pin}>
          <Pin status={task.status} />
        </View>
      </View>
      <Text variant="meta">
        {dotted(
          drawing.name,
          isEarlier && t("viewer.placedOnVersion", { version: version.version }),
        )}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  crop: {
    overflow: "hidden",
    marginBottom: space.xs,
    borderWidth: 1,
    borderColor: colours.divider,
    borderRadius: radius.control,
  },
  pin: { marginBottom: PIN.height },
});
