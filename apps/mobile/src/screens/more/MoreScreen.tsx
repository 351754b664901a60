import { canRecord, isAdmin, seesWholeSite } from "@plumbmark/shared";
import Settings from "lucide-react-native/icons/settings";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { SectionHeading } from "../../components/SectionHeading";
import { TabScreen } from "../../components/TabScreen";
import { useProject } from "../../providers/ProjectProvider";
import { colours, space } from "../../theme";
import { LinkRow } from "./LinkRow";
import { DeletedItemsRow, DetailsRow, MembersRow } from "./ProjectRows";
import { SetupRows } from "./SetupRows";
import { DailyLogsRow, ReportsRow, ReviewsRow } from "./SiteWorkRows";

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const { access } = useProject();
  return (
    <TabScreen>
      <ScrollView>
        <SectionHeading title={t("more.siteWork")} />
        {seesWholeSite(access) && <DailyLogsRow />}
        <ReportsRow />
        <ReviewsRow />
        <SectionHeading title={t("more.project")} />
        <DetailsRow />
        <MembersRow />
        {isAdmin(access) && <SetupRows />}
        {canRecord(access) && <DeletedItemsRow />}
        <View style={styles.gap} />
        <LinkRow
          to="settings"
          icon={Settings}
          title={t("more.settings.title")}
          subtitle={t("more.settings.hint")}
        />
      </ScrollView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  gap: { height: space.gutter, borderBottomWidth: 1, borderColor: colours.divider },
});
