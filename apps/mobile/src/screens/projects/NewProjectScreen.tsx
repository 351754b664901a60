import { zodResolver } from "@hookform/resolvers/zod";
import { createProjectRequestSchema, projectSchema } from "@plumbmark/shared";
import type { ReactNode } from "react";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { ErrorStrip } from "../../components/ErrorStrip";
import { FormTextField } from "../../components/fields/TextField";
import { TimeZoneField } from "../../components/fields/TimeZoneField";
import { Page } from "../../components/Page";
import { Screen } from "../../components/Screen";
import { useLeaveGuard } from "../../hooks/useLeaveGuard";
import { useSubmit } from "../../hooks/useSubmit";
import { useAccount } from "../../providers/AccountProvider";
import { useDevice } from "../../providers/DeviceContext";

export function NewProjectScreen(): ReactNode {
  const { t } = useTranslation();
  const { api } = useAccount();
  const device = useDevice();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createProjectRequestSchema),
    // The id is made once, so that a second try after a lost answer makes no second project.
    defaultValues: {
      id: device.newId(),
      name: "",
      address: "",
      companyName: "",
      timeZone: device.timeZone(),
    },
  });
  const guard = useLeaveGuard(formState.isDirty);
  const create = useSubmit(
    handleSubmit(async (request) => {
      await api.post("/projects", request, projectSchema);
      guard.leave();
    }),
  );

  return (
    <Screen
      title={t("projects.new")}
      footer={
        <Button label={t("projects.create")} onPress={create.run} isBusy={create.isBusy} grows />
      }
    >
      <Page>
        <ErrorStrip message={create.error} />
        <FormTextField
          control={control}
          name="name"
          label={t("projects.name")}
          autoCapitalize="words"
          autoFocus
        />
        <FormTextField
          control={control}
          name="address"
          label={t("words.field.address")}
          autoCapitalize="words"
        />
        <FormTextField
          control={control}
          name="companyName"
          label={t("projects.yourCompany")}
          autoCapitalize="words"
        />
        <Controller
          control={control}
          name="timeZone"
          render={({ field, fieldState }) => (
            <TimeZoneField
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      </Page>
      {guard.question}
    </Screen>
  );
}
