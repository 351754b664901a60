import Camera from "lucide-react-native/icons/camera";
import Images from "lucide-react-native/icons/images";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { PhotoCapture } from "../../hooks/usePhotoCapture";
import { Button } from "../Button";
import { IconButton } from "../IconButton";

/** Gallery and Camera, for a `layout.line` or an action bar. */
export function PhotoButtons({ capture }: { capture: PhotoCapture }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <IconButton
        icon={Images}
        label={t("photos.gallery")}
        look="boxed"
        onPress={capture.pickPhotos}
      />
      <Button
        icon={Camera}
        label={t("photos.camera")}
        look="secondary"
        onPress={capture.takePhoto}
        isBusy={capture.isBusy}
        grows
      />
      {capture.prompt}
    </>
  );
}
