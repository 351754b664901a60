import { readMarkup, type MarkupShape, type Size } from "@plumbmark/shared";
import { Image } from "expo-image";
import ImageDown from "lucide-react-native/icons/image-down";
import { useMemo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { usePhotoUri, type AnyPhoto } from "../../hooks/usePhotos";
import { colours, layout, radius, sizes } from "../../theme";
import { Markup } from "./Markup";

/** The photo's size when it just fits inside a frame, or just covers it. */
export function fitPhoto(photo: AnyPhoto, frame: Size, fit: "contain" | "cover"): Size {
  const shape = photo.width && photo.height ? photo.width / photo.height : 1;
  const widths = [frame.width, frame.height * shape];
  const width = fit === "contain" ? Math.min(...widths) : Math.max(...widths);
  return { width, height: width / shape };
}

interface MarkedPhotoProps {
  photo: AnyPhoto;
  /** From fitPhoto. */
  size: Size;
  quality?: "small" | "full";
  /** In place of the photo's own, while they are being drawn. */
  shapes?: MarkupShape[];
}

export function MarkedPhoto({
  photo,
  size,
  quality = "small",
  shapes,
}: MarkedPhotoProps): ReactNode {
  const uri = usePhotoUri(photo, quality);
  const saved = useMemo(() => readMarkup(photo.markupJson), [photo.markupJson]);
  if (!uri) {
    return (
      <View style={[size, layout.centred]}>
        <ImageDown size={sizes.icon} color={colours.faint} />
      </View>
    );
  }
  return (
    <View style={[size, styles.photo]}>
      <Image
        source={uri}
        recyclingKey={photo.id}
        cachePolicy="memory"
        allowDownscaling={quality === "small"}
        // iOS would otherwise decode and cache the whole photo for a thumbnail.
        enforceEarlyResizing={quality === "small"}
        style={size}
      />
      <Markup shapes={shapes ?? saved} size={size} />
    </View>
  );
}

export function Thumbnail({
  photo,
  width,
  height = width,
}: {
  photo: AnyPhoto;
  width: number;
  height?: number;
}): ReactNode {
  return (
    <View style={[layout.centred, styles.thumbnail, { width, height }]}>
      <MarkedPhoto photo={photo} size={fitPhoto(photo, { width, height }, "cover")} />
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { pointerEvents: "none" },
  thumbnail: {
    overflow: "hidden",
    borderRadius: radius.control,
    backgroundColor: colours.detailPage,
  },
});
