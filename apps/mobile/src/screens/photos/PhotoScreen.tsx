import {
  can,
  entityRow,
  formatInstant,
  isLocked,
  type Photo,
  type RootRow,
  type Size,
} from "@plumbmark/shared";
import { router } from "expo-router";
import PenLine from "lucide-react-native/icons/pen-line";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { AbsentScreen } from "../../components/AbsentScreen";
import { Button } from "../../components/Button";
import { DeleteButton } from "../../components/DeleteButton";
import { fitPhoto, MarkedPhoto } from "../../components/photos/MarkedPhoto";
import { Screen } from "../../components/Screen";
import { fittedCamera, panZoomGesture } from "../../components/zoom/panZoomGesture";
import { Viewport } from "../../components/zoom/Viewport";
import { ZoomLayer } from "../../components/zoom/ZoomLayer";
import { useRow } from "../../hooks/useLocalQuery";
import { useMemberNames, useVisibleRoot } from "../../hooks/useRows";
import { useProject } from "../../providers/ProjectProvider";
import { dotted } from "../../services/wording";
import { colours, layout } from "../../theme";

export function PhotoScreen({ photoId }: { photoId: string }): ReactNode {
  const { t } = useTranslation();
  const photo = useRow("photo", photoId);
  const rootEntity = photo?.rootEntity ?? "task";
  const root = useVisibleRoot(rootEntity, photo?.rootId ?? null);
  if (!photo) return <AbsentScreen title={t("words.entity.photo")} row={photo} />;
  if (!root) return <AbsentScreen title={t("words.entity.photo")} row={root} />;
  return <PhotoPage photo={photo} root={entityRow(rootEntity, root)} />;
}

function PhotoPage({ photo, root }: { photo: Photo; root: RootRow }): ReactNode {
  const { t } = useTranslation();
  const { access, project, today, home } = useProject();
  const nameOf = useMemberNames([photo.createdBy]);

  const isReadOnly = project.archived || isLocked(root);
  const subject = entityRow("photo", photo);
  const mayMarkUp = !isReadOnly && can(access, { op: "update", subject, root });

  return (
    <Screen
      title={t("words.entity.photo")}
      subtitle={dotted(
        nameOf(photo.createdBy),
        formatInstant(photo.takenAt, project.timeZone, today),
      )}
      actions={!isReadOnly && <DeleteButton subject={subject} root={root} />}
      footer={
        mayMarkUp && (
          <Button
            icon={PenLine}
            label={t("photos.markUp")}
            onPress={() => router.push(`${home}/photos/${photo.id}/markup`)}
            grows
          />
        )
      }
    >
      <Viewport colour={colours.photoGround}>
        {(viewport) => <ZoomablePhoto key={viewport.width} photo={photo} viewport={viewport} />}
      </Viewport>
    </Screen>
  );
}

function ZoomablePhoto({ photo, viewport }: { photo: Photo; viewport: Size }): ReactNode {
  const size = fitPhoto(photo, viewport, "contain");
  const camera = useSharedValue(fittedCamera(size, viewport));
  return (
    <GestureDetector gesture={panZoomGesture(camera, size, viewport)}>
      <View collapsable={false} style={layout.fill}>
        <ZoomLayer camera={camera} content={size} shrink={1}>
          <MarkedPhoto photo={photo} size={size} quality="full" />
        </ZoomLayer>
      </View>
    </GestureDetector>
  );
}
