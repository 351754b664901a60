import { formatInstant, type Photo } from "@plumbmark/shared";
import { router } from "expo-router";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card } from "../../../components/Card";
import { IconButton } from "../../../components/IconButton";
import { fitPhoto, MarkedPhoto } from "../../../components/photos/MarkedPhoto";
import { Tappable } from "../../../components/Tappable";
import { Text } from "../../../components/Text";
import { Viewport } from "../../../components/zoom/Viewport";
import { useProject } from "../../../providers/ProjectProvider";
import { positionOf } from "../../../services/maps/places";
import { formatPosition } from "../../../services/wording";
import { colours, layout, radius } from "../../../theme";

interface FrameCardProps {
  photos: Photo[];
  /** The one of them that is shown. */
  photo: Photo | undefined;
  onStep: (index: number) => void;
}

/** Steps through a recording's photos. After the last comes the first. */
export function FrameCard({ photos, photo, onStep }: FrameCardProps): ReactNode {
  const { t } = useTranslation();
  const { project, today, home } = useProject();
  if (!photo) {
    return (
      <Card>
        <Text colour={colours.secondaryText}>{t("siteWalks.frame.none")}</Text>
      </Card>
    );
  }

  const index = photos.indexOf(photo);
  const position = positionOf(photo);
  const step = (by: number): void => onStep((index + by + photos.length) % photos.length);

  return (
    <Card>
      <Tappable
        aria-label={t("photos.numbered", { number: index + 1 })}
        onPress={() => router.push(`${home}/photos/${photo.id}`)}
        style={styles.frame}
      >
        <Viewport colour={colours.photoGround}>
          {(frame) => (
            <View style={[layout.fill, layout.centred]}>
              <MarkedPhoto photo={photo} size={fitPhoto(photo, frame, "contain")} />
            </View>
          )}
        </Viewport>
      </Tappable>
      <View style={layout.line}>
        {photos.length > 1 && (
          <IconButton
            icon={ChevronLeft}
            label={t("siteWalks.frame.previous")}
            look="boxed"
            onPress={() => step(-1)}
          />
        )}
        <View style={layout.fill}>
          <Text variant="label" isCentred>
            {t("siteWalks.frame.place", { number: index + 1, count: photos.length })}
          </Text>
          <Text variant="meta" isCentred>
            {formatInstant(photo.takenAt, project.timeZone, today)}
          </Text>
          <Text variant="meta" isCentred>
            {position ? formatPosition(position) : t("siteWalks.frame.noPosition")}
          </Text>
        </View>
        {photos.length > 1 && (
          <IconButton
            icon={ChevronRight}
            label={t("siteWalks.frame.next")}
            look="boxed"
            onPress={() => step(1)}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 4 / 3, overflow: "hidden", borderRadius: radius.control },
});
