import { zodResolver } from "@hookform/resolvers/zod";
import { projectFields, type CalendarDay } from "@plumbmark/shared";
import { useState, type ReactNode } from "react";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../../components/Button";
import { ErrorStrip } from "../../../components/ErrorStrip";
import { DateField } from "../../../components/fields/DateField";
import { FieldError, FormTextField } from "../../../components/fields/TextField";
import { TimeZoneField } from "../../../components/fields/TimeZoneField";
import { Page } from "../../../components/Page";
import { Screen } from "../../../components/Screen";
import { Text } from "../../../components/Text";
import { useEdit } from "../../../hooks/useEdit";
import { useLeaveGuard } from "../../../hooks/useLeaveGuard";
import { useSubmit } from "../../../hooks/useSubmit";
import { useProject } from "../../../providers/ProjectProvider";
import { space } from "../../../theme";
import { ArchiveButton } from "./ArchiveButton";
import { LogoCard } from "./LogoCard";

const detailsSchema = projectFields.omit({ archived: true });

export function ProjectForm(): ReactNode {
  const { t } = useTranslation();
  const edit = useEdit();
  // As it was when the form opened, so that a save never undoes what was pulled meanwhile.
  const [opened] = useState(useProject().project);
  const { name, address, timeZone, handoverDate } = opened;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(detailsSchema),
    defaultValues: { name, address, timeZone, handoverDate },
  });
  const guard = useLeaveGuard(formState.isDirty);
  const save = useSubmit(
    handleSubmit(async (details) => {
      await edit((editor) => editor.update("project", opened, details));
      guard.leave();
    }),
  );

  return (
    <Screen
      title={t("admin.project.title")}
      footer={<Button label={t("general.save")} onPress={save.run} isBusy={save.isBusy} grows />}
    >
      <Page>
        <ErrorStrip message={save.error} />
        <FormTextField control={control} name="name" label={t("projects.name")} />
        <FormTextField control={control} name="address" label={t("words.field.address")} />
        <Controller
          control={control}
          name="timeZone"
          render={({ field: { value, onChange } }) => (
            <TimeZoneField
              value={value}
              onChange={onChange}
              error={formState.errors.timeZone?.message}
            />
          )}
        />
        <Controller
          control={control}
          name="handoverDate"
          render={({ field: { value = null, onChange } }) => (
            <HandoverField
              value={value}
              onChange={onChange}
              error={formState.errors.handoverDate?.message}
            />
          )}
        />
        <LogoCard />
        <ArchiveButton hasUnsavedChanges={formState.isDirty} />
      </Page>
      {guard.question}
    </Screen>
  );
}

interface HandoverFieldProps {
  value: CalendarDay | null;
  onChange: (day: CalendarDay | null) => void;
  error: string | undefined;
}

function HandoverField({ value, onChange, error }: HandoverFieldProps): ReactNode {
  const { t } = useTranslation();
  const clearing = { value: null, label: t("admin.project.noHandover") };
  return (
    <View style={{ gap: space.xs }}>
      <DateField
        label={t("words.field.handoverDate")}
        value={value}
        onChange={onChange}
        shortcuts={value === null ? [] : [clearing]}
      />
      <Text variant="meta">{t("admin.project.handoverHint")}</Text>
      <FieldError error={error} />
    </View>
  );
}
