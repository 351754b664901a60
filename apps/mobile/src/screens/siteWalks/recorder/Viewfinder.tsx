import Camera from "lucide-react-native/icons/camera";
import CameraOff from "lucide-react-native/icons/camera-off";
import Images from "lucide-react-native/icons/images";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { Button } from "../../../components/Button";
import { EmptyState } from "../../../components/EmptyState";
import { useAction } from "../../../hooks/useAction";
import { useDevice } from "../../../providers/DeviceContext";
import { colours, layout } from "../../../theme";
import type { Shutter } from "./useShutter";

export function Viewfinder({
  shutter,
  onRetry,
}: {
  shutter: Shutter;
  onRetry: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { views, openSettings } = useDevice();
  const goToSettings = useAction(openSettings);

  if (shutter.hasCamera === false) {
    return (
      <ScrollView contentContainerStyle={styles.denied}>
        <EmptyState icon={CameraOff} text={t("photos.cameraDeniedText")}>
          <View style={layout.line}>
            <Button label={t("general.openSettings")} look="outline" onPress={goToSettings.run} />
            <Button label={t("general.tryAgain")} look="outline" onPress={onRetry} />
          </View>
        </EmptyState>
      </ScrollView>
    );
  }
  return (
    <View style={styles.camera}>
      {shutter.hasCamera && <views.CameraView {...shutter.cameraProps} />}
    </View>
  );
}

export function ShutterButton({ shutter }: { shutter: Shutter }): ReactNode {
  const { t } = useTranslation();
  const usesGallery = shutter.hasCamera === false;
  return (
    <Button
      icon={usesGallery ? Images : Camera}
      label={t(usesGallery ? "photos.gallery" : "siteWalks.takePhoto")}
      onPress={shutter.run}
      isBusy={shutter.isBusy || !(usesGallery || shutter.isCameraReady)}
      grows
    />
  );
}

const styles = StyleSheet.create({
  camera: { flex: 1, overflow: "hidden", backgroundColor: colours.photoGround },
  denied: { flexGrow: 1 },
});
