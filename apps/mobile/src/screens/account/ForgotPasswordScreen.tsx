import { zodResolver } from "@hookform/resolvers/zod";
import { forgotPasswordRequestSchema } from "@plumbmark/shared";
import { router } from "expo-router";
import MailCheck from "lucide-react-native/icons/mail-check";
import { useState, type ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { ErrorStrip } from "../../components/ErrorStrip";
import { Page } from "../../components/Page";
import { Screen } from "../../components/Screen";
import { Text } from "../../components/Text";
import { useSubmit } from "../../hooks/useSubmit";
import { useAuth } from "../../providers/AuthProvider";
import { EmailField } from "./fields";

export function ForgotPasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const auth = useAuth();
  const [sentTo, setSentTo] = useState<string | null>(null);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(forgotPasswordRequestSchema),
    defaultValues: { email: "" },
  });
  const send = useSubmit(
    handleSubmit(async ({ email }) => {
      await auth.forgotPassword(email);
      setSentTo(email);
    }),
  );

  return (
    <Screen title={t("account.forgot.title")} hasSyncStrip={false}>
      {sentTo ? (
        <EmptyState icon={MailCheck} text={t("account.forgot.sent", { email: sentTo })}>
          <Button
            label={t("account.link.title")}
            look="secondary"
            onPress={() => router.replace("/paste-link")}
          />
        </EmptyState>
      ) : (
        <Page>
          <Text>{t("account.forgot.text")}</Text>
          <ErrorStrip message={send.error} />
          <EmailField control={control} name="email" autoFocus />
          <Button label={t("account.forgot.send")} onPress={send.run} isBusy={send.isBusy} />
        </Page>
      )}
    </Screen>
  );
}
