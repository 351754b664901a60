import { zodResolver } from "@hookform/resolvers/zod";
import { acceptInvitationRequestSchema, type InvitationPreview } from "@plumbmark/shared";
import { router } from "expo-router";
import MailX from "lucide-react-native/icons/mail-x";
import { useEffect, useState, type ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { EmptyState, Loading } from "../../components/EmptyState";
import { ErrorStrip } from "../../components/ErrorStrip";
import { FormTextField } from "../../components/fields/TextField";
import { Page } from "../../components/Page";
import { Screen } from "../../components/Screen";
import { Text } from "../../components/Text";
import { useShowError } from "../../hooks/useAction";
import { useSubmit } from "../../hooks/useSubmit";
import { useAuth } from "../../providers/AuthProvider";
import { PasswordField } from "./fields";

export function InvitationScreen({ token }: { token: string }): ReactNode {
  const { t } = useTranslation();
  const auth = useAuth();
  const [invitation, setInvitation] = useState<InvitationPreview>();
  const [error, setError] = useState<string | null>(null);
  const showError = useShowError(setError);

  useEffect(() => {
    if (error === null) auth.previewInvitation(token).then(setInvitation, showError);
  }, [auth, token, error, showError]);

  return (
    <Screen title={t("account.invitation.title")} hasSyncStrip={false}>
      {invitation && <AcceptForm token={token} invitation={invitation} />}
      {!invitation && error === null && <Loading />}
      {error !== null && (
        <EmptyState icon={MailX} text={error}>
          <Button label={t("general.tryAgain")} look="secondary" onPress={() => setError(null)} />
        </EmptyState>
      )}
    </Screen>
  );
}

function AcceptForm({
  token,
  invitation,
}: {
  token: string;
  invitation: InvitationPreview;
}): ReactNode {
  const { t } = useTranslation();
  const auth = useAuth();
  const { email, projectName, role, hasAccount } = invitation;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(acceptInvitationRequestSchema),
    // An existing account keeps its name, whatever is sent.
    defaultValues: { token, name: hasAccount ? email : "", password: "" },
  });
  const accept = useSubmit(
    handleSubmit(async (request) => {
      await auth.acceptInvitation(request);
      router.dismissTo("/projects");
    }),
  );

  return (
    <Page>
      <Text variant="title">
        {role
          ? t("account.invitation.toProject", {
              project: projectName,
              role: t(`words.role.${role}`),
            })
          : t("account.invitation.toServer")}
      </Text>
      <Text>
        {t(hasAccount ? "account.invitation.existingAccount" : "account.invitation.newAccount", {
          email,
        })}
      </Text>
      <ErrorStrip message={accept.error} />
      {!hasAccount && (
        <FormTextField
          control={control}
          name="name"
          label={t("account.invitation.yourName")}
          autoComplete="name"
          autoCapitalize="words"
        />
      )}
      <PasswordField
        control={control}
        name="password"
        autoComplete={hasAccount ? "current-password" : "new-password"}
      />
      <Button label={t("account.invitation.accept")} onPress={accept.run} isBusy={accept.isBusy} />
      {hasAccount && (
        <Button
          label={t("account.forgot.link")}
          look="plain"
          onPress={() => router.push("/forgot-password")}
        />
      )}
    </Page>
  );
}
