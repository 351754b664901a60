import { router } from "expo-router";
import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import ClipboardPen from "lucide-react-native/icons/clipboard-pen";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { ChecklistList, useChecklists } from "../../components/ChecklistList";
import { EmptyState, Loading } from "../../components/EmptyState";
import { IconButton } from "../../components/IconButton";
import { TabScreen } from "../../components/TabScreen";
import { useRows } from "../../hooks/useRows";
import { useProject } from "../../providers/ProjectProvider";
import { StartSheet } from "./StartSheet";

export function ChecklistsScreen(): ReactNode {
  const { t } = useTranslation();
  const { home, mayRecord, maySetUp } = useProject();
  const checklists = useChecklists();
  const templates = useRows("checklistTemplate");
  const [isStarting, setStarting] = useState(false);
  if (!checklists || !templates)
    return (
      <TabScreen>
        <Loading />
      </TabScreen>
    );

  const hasTemplates = templates.length > 0;
  const startButton = mayRecord && hasTemplates && (
    <Button
      icon={Plus}
      label={t("checklists.start.title")}
      onPress={() => setStarting(true)}
      grows
    />
  );
  const templatesButton = maySetUp && (
    <IconButton
      icon={ClipboardPen}
      label={t("checklists.templates.title")}
      look="header"
      onPress={() => router.push(`${home}/templates`)}
    />
  );

  return (
    <TabScreen actions={templatesButton} footer={startButton}>
      {checklists.length > 0 ? (
        <ChecklistList
          checklists={checklists}
          onPress={(id) => router.push(`${home}/checklists/${id}`)}
        />
      ) : (
        <EmptyState
          icon={ClipboardCheck}
          text={t(hasTemplates ? "checklists.empty" : "checklists.emptyWithoutTemplates")}
        >
          {maySetUp && !hasTemplates && (
            <Button
              icon={Plus}
              label={t("checklists.templates.new")}
              onPress={() => router.push(`${home}/templates/new`)}
            />
          )}
        </EmptyState>
      )}
      {isStarting && (
        <StartSheet
          templates={templates}
          lastTemplateId={checklists[0]?.templateId}
          onClose={() => setStarting(false)}
        />
      )}
    </TabScreen>
  );
}
