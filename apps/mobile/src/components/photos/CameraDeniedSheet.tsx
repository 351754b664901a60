import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAction } from "../../hooks/useAction";
import { useDevice } from "../../providers/DeviceContext";
import { Button } from "../Button";
import { Sheet } from "../Sheet";
import { Text } from "../Text";

export function CameraDeniedSheet({
  onGallery,
  onClose,
}: {
  onGallery: () => void;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const openSettings = useAction(async () => {
    await device.openSettings();
    onClose();
  });

  function openGallery(): void {
    onClose();
    onGallery();
  }

  return (
    <Sheet title={t("photos.cameraDenied")} onClose={onClose}>
      <Text>{t("photos.cameraDeniedText")}</Text>
      <Button label={t("general.openSettings")} onPress={openSettings.run} />
      <Button label={t("photos.pickFromGallery")} look="outline" onPress={openGallery} />
    </Sheet>
  );
}
