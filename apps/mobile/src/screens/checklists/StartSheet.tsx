import type { ChecklistTemplate } from "@plumbmark/shared";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ChoiceField } from "../../components/fields/ChoiceField";
import { AreaField } from "../../components/fields/ProjectFields";
import { FormSheet } from "../../components/FormSheet";
import { useAccount } from "../../providers/AccountProvider";
import { useProject } from "../../providers/ProjectProvider";
import { startChecklist } from "../../services/checklists/templates";

interface StartSheetProps {
  templates: ChecklistTemplate[];
  /** Chosen from the start, since one checklist is walked flat after flat. */
  lastTemplateId: string | undefined;
  onClose: () => void;
}

export function StartSheet({ templates, lastTemplateId, onClose }: StartSheetProps): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { home } = useProject();
  const [templateId, setTemplateId] = useState(lastTemplateId ?? null);
  const [areaId, setAreaId] = useState<string | null>(null);
  const template = templates.find(({ id }) => id === templateId);
  const choices = templates.map(({ id, name, items }) => ({
    value: id,
    label: name,
    detail: t("checklists.templates.itemCount", { count: items.length }),
  }));

  function submitLabel(): string {
    if (!template) return t("checklists.start.needsTemplate");
    return t(areaId ? "checklists.start.submit" : "checklists.start.needsArea");
  }

  async function start(): Promise<void> {
    if (!template || !areaId) return;
    const checklist = await startChecklist(account, template, areaId);
    onClose();
    router.push(`${home}/checklists/${checklist.id}`);
  }

  return (
    <FormSheet
      title={t("checklists.start.title")}
      submitLabel={submitLabel()}
      isDisabled={!template || !areaId}
      onSubmit={start}
      onClose={onClose}
      hasChanges={false}
    >
      <ChoiceField
        label={t("words.field.templateId")}
        choices={choices}
        value={templateId}
        onChange={setTemplateId}
      />
      <AreaField value={areaId} onChange={setAreaId} />
    </FormSheet>
  );
}
