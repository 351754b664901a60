import { FlashList } from "@shopify/flash-list";
import { router } from "expo-router";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AbsentScreen } from "../../components/AbsentScreen";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { Row } from "../../components/Row";
import { Screen } from "../../components/Screen";
import { useRows } from "../../hooks/useRows";
import { useProject } from "../../providers/ProjectProvider";

export function TemplatesScreen(): ReactNode {
  const { t } = useTranslation();
  const { home, maySetUp } = useProject();
  const templates = useRows("checklistTemplate");
  const title = t("checklists.templates.title");
  if (!templates) return <AbsentScreen title={title} row={templates} />;

  const newButton = maySetUp && (
    <Button
      icon={Plus}
      label={t("checklists.templates.new")}
      onPress={() => router.push(`${home}/templates/new`)}
      grows
    />
  );
  return (
    <Screen title={title} footer={newButton}>
      {templates.length === 0 ? (
        <EmptyState icon={ClipboardList} text={t("checklists.templates.empty")} />
      ) : (
        <FlashList
          data={templates}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <Row
              icon={ClipboardList}
              title={item.name}
              subtitle={t("checklists.templates.itemCount", { count: item.items.length })}
              onPress={() => router.push(`${home}/templates/${item.id}`)}
            />
          )}
        />
      )}
    </Screen>
  );
}
