import { zodResolver } from "@hookform/resolvers/zod";
import { resetPasswordRequestSchema } from "@plumbmark/shared";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { ErrorStrip } from "../../components/ErrorStrip";
import { Page } from "../../components/Page";
import { Screen } from "../../components/Screen";
import { Text } from "../../components/Text";
import { useSubmit } from "../../hooks/useSubmit";
import { useAuth } from "../../providers/AuthProvider";
import { PasswordField } from "./fields";

export function ResetPasswordScreen({ token }: { token: string }): ReactNode {
  const { t } = useTranslation();
  const auth = useAuth();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(resetPasswordRequestSchema),
    defaultValues: { token, password: "" },
  });
  const reset = useSubmit(
    handleSubmit(async (request) => {
      await auth.resetPassword(request);
      router.dismissTo("/projects");
    }),
  );

  return (
    <Screen title={t("account.reset.title")} hasSyncStrip={false}>
      <Page>
        <Text>{t("account.reset.text")}</Text>
        <ErrorStrip message={reset.error} />
        <PasswordField control={control} name="password" autoComplete="new-password" autoFocus />
        <Button label={t("account.reset.save")} onPress={reset.run} isBusy={reset.isBusy} />
        <Button
          label={t("account.reset.askAgain")}
          look="plain"
          onPress={() => router.replace("/forgot-password")}
        />
      </Page>
    </Screen>
  );
}
