import { router, type ErrorBoundaryProps } from "expo-router";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Unlink from "lucide-react-native/icons/unlink";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { Header, HeaderTitle } from "../../components/Header";
import { Screen, ScreenFrame } from "../../components/Screen";
import { useDevice } from "../../providers/DeviceContext";
import { rootCause } from "../../services/diskFull";

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const { crashReporter } = useDevice();
  useEffect(() => {
    crashReporter.report(rootCause(error));
  }, [crashReporter, error]);

  function startOver(): void {
    router.replace("/projects");
    void retry();
  }

  return (
    <ScreenFrame
      header={
        <Header>
          <HeaderTitle title={t("words.product")} />
        </Header>
      }
    >
      <EmptyState icon={TriangleAlert} text={t("general.crashText")}>
        <Button label={t("general.toStart")} onPress={startOver} />
      </EmptyState>
    </ScreenFrame>
  );
}

export function UnknownLinkScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t("words.product")} hasSyncStrip={false}>
      <EmptyState icon={Unlink} text={t("general.unknownLink")}>
        <Button label={t("general.toStart")} onPress={() => router.dismissTo("/")} />
      </EmptyState>
    </Screen>
  );
}
