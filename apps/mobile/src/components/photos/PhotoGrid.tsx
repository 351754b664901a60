import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { AnyPhoto } from "../../hooks/usePhotos";
import { useProject } from "../../providers/ProjectProvider";
import { layout, sizes } from "../../theme";
import { Tappable } from "../Tappable";
import { Thumbnail } from "./MarkedPhoto";

interface PhotoGridProps {
  photos: AnyPhoto[];
  /** The tray that they lie in. A tap then goes straight to the markup. */
  tray?: string;
  width?: number;
  height?: number;
}

export function PhotoGrid({
  photos,
  tray,
  width = sizes.photo,
  height,
}: PhotoGridProps): ReactNode {
  const { t } = useTranslation();
  const { home } = useProject();
  if (photos.length === 0) return null;

  function open({ id }: AnyPhoto): void {
    router.push(tray ? `${home}/photos/${id}/markup?tray=${tray}` : `${home}/photos/${id}`);
  }

  return (
    <View style={layout.wrap}>
      {photos.map((photo, index) => (
        <Tappable
          key={photo.id}
          aria-label={t("photos.numbered", { number: index + 1 })}
          onPress={() => open(photo)}
        >
          <Thumbnail photo={photo} width={width} height={height} />
        </Tappable>
      ))}
    </View>
  );
}
