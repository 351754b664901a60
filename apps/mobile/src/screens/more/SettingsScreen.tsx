import { router } from "expo-router";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import ImageIcon from "lucide-react-native/icons/image";
import List from "lucide-react-native/icons/list";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { Row } from "../../components/Row";
import { Screen } from "../../components/Screen";
import { SectionHeading } from "../../components/SectionHeading";
import { Text } from "../../components/Text";
import { useRows } from "../../hooks/useRows";
import { useSyncSummary } from "../../hooks/useSyncSummary";
import { useUnsentWork } from "../../hooks/useUnsentWork";
import { useDevice } from "../../providers/DeviceContext";
import { useProject } from "../../providers/ProjectProvider";
import { describeWaiting, dotted } from "../../services/wording";
import { layout } from "../../theme";
import { AccountRows } from "./AccountRows";
import { LinkRow } from "./LinkRow";

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { appVersion } = useDevice();
  return (
    <Screen title={t("more.settings.title")}>
      <ScrollView>
        <SectionHeading title={t("sync.title")} />
        <SyncRows />
        <SectionHeading title={t("more.project")} />
        <WordingRows />
        <SectionHeading title={t("more.settings.account")} />
        <AccountRows />
        <Text variant="meta" isCentred selectable style={layout.padded}>
          {t("more.settings.version", { version: appVersion })}
        </Text>
      </ScrollView>
    </Screen>
  );
}

function SyncRows(): ReactNode {
  const { t } = useTranslation();
  const summary = useSyncSummary();
  const unsent = useUnsentWork();
  const pending =
    unsent &&
    dotted(
      describeWaiting(unsent),
      unsent.failedFiles > 0 && t("sync.failedCount", { count: unsent.failedFiles }),
    );
  const openSync = (): void => router.push("/sync");
  return (
    <>
      <Row
        icon={RefreshCw}
        title={t("more.settings.syncStatus")}
        subtitle={summary}
        onPress={openSync}
      />
      <Row
        icon={CloudUpload}
        title={t("more.settings.pendingUploads")}
        subtitle={pending === "" ? t("more.settings.nothingPending") : pending}
        onPress={openSync}
      />
    </>
  );
}

function WordingRows(): ReactNode {
  const { t } = useTranslation();
  const { logoUrl } = useProject().project;
  const texts = useRows("standardText");
  const lists = useRows("listField");
  return (
    <>
      <LinkRow
        to="texts"
        icon={MessageSquareText}
        title={t("admin.texts.title")}
        subtitle={texts && t("admin.texts.count", { count: texts.length })}
      />
      <LinkRow
        to="lists"
        icon={List}
        title={t("admin.lists.title")}
        subtitle={lists && t("admin.lists.count", { count: lists.length })}
      />
      <LinkRow
        to="logo"
        icon={ImageIcon}
        title={t("admin.logo.title")}
        subtitle={t(logoUrl ? "admin.logo.inUse" : "admin.logo.none")}
      />
    </>
  );
}
