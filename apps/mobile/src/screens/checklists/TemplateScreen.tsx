import { zodResolver } from "@hookform/resolvers/zod";
import { entityRow, type ChecklistTemplate } from "@plumbmark/shared";
import { useState, type ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AbsentScreen } from "../../components/AbsentScreen";
import { Button } from "../../components/Button";
import { DeleteButton } from "../../components/DeleteButton";
import { ErrorStrip } from "../../components/ErrorStrip";
import { FormTextField } from "../../components/fields/TextField";
import { Page } from "../../components/Page";
import { Screen } from "../../components/Screen";
import { Text } from "../../components/Text";
import { useLeaveGuard } from "../../hooks/useLeaveGuard";
import { useRow } from "../../hooks/useLocalQuery";
import { useSubmit } from "../../hooks/useSubmit";
import { useAccount } from "../../providers/AccountProvider";
import { useProject } from "../../providers/ProjectProvider";
import { readItems, saveTemplate, templateFormSchema } from "../../services/checklists/templates";
import { sizes } from "../../theme";

export function NewTemplateScreen(): ReactNode {
  return <TemplateEditor template={null} />;
}

export function TemplateScreen({ templateId }: { templateId: string }): ReactNode {
  const { t } = useTranslation();
  const { maySetUp } = useProject();
  const template = useRow("checklistTemplate", templateId);
  const kind = t("words.entity.checklistTemplate");
  if (!template) return <AbsentScreen title={kind} row={template} />;
  if (maySetUp) return <TemplateEditor template={template} />;
  return (
    <Screen title={template.name} subtitle={kind}>
      <Page>
        {template.items.map(({ id, text }, index) => (
          <Text key={id} selectable>
            {t("checklists.numbered", { number: index + 1, text })}
          </Text>
        ))}
      </Page>
    </Screen>
  );
}

function TemplateEditor({ template }: { template: ChecklistTemplate | null }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { project } = useProject();
  const [opened] = useState(template);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(templateFormSchema),
    defaultValues: {
      name: opened?.name ?? "",
      items: opened?.items.map(({ text }) => text).join("\n") ?? "",
    },
  });
  const count = readItems(useWatch({ control, name: "items" })).length;
  const guard = useLeaveGuard(formState.isDirty);
  const save = useSubmit(
    handleSubmit(async (form) => {
      await saveTemplate(account, project.id, opened, form);
      guard.leave();
    }),
  );

  return (
    <Screen
      title={t(opened ? "checklists.templates.edit" : "checklists.templates.new")}
      subtitle={t("checklists.templates.itemCount", { count })}
      actions={
        opened &&
        !formState.isDirty && <DeleteButton subject={entityRow("checklistTemplate", opened)} />
      }
      footer={<Button label={t("general.save")} onPress={save.run} isBusy={save.isBusy} grows />}
    >
      <Page>
        <ErrorStrip message={save.error} />
        <FormTextField
          control={control}
          name="name"
          label={t("words.field.name")}
          autoFocus={!opened}
        />
        <FormTextField
          control={control}
          name="items"
          label={t("checklists.templates.items")}
          contentStyle={styles.items}
          multiline
          scrollEnabled
        />
        <Text variant="meta">
          {t(opened ? "checklists.templates.startedStay" : "checklists.templates.hint")}
        </Text>
      </Page>
      {guard.question}
    </Screen>
  );
}

// A long list scrolls inside its field, which keeps an error under the field in view.
const styles = StyleSheet.create({ items: { height: sizes.field * 5 } });
