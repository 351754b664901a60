import { zodResolver } from "@hookform/resolvers/zod";
import { readAddresses, Refusal, type Role } from "@plumbmark/shared";
import { router } from "expo-router";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button";
import { ErrorStrip } from "../../../components/ErrorStrip";
import { CompanyField } from "../../../components/fields/ProjectFields";
import { FormTextField } from "../../../components/fields/TextField";
import { Page } from "../../../components/Page";
import { Screen } from "../../../components/Screen";
import { Strip } from "../../../components/Strip";
import { Text } from "../../../components/Text";
import { useLeaveGuard } from "../../../hooks/useLeaveGuard";
import { useSignal } from "../../../hooks/useSignal";
import { useSubmit } from "../../../hooks/useSubmit";
import { useAccount } from "../../../providers/AccountProvider";
import { useProject } from "../../../providers/ProjectProvider";
import { useToast } from "../../../providers/ToastProvider";
import { tones } from "../../../theme";
import { PASTE_BOX } from "../pasteBox";
import { inviteFormSchema } from "./inviteForm";
import { RoleField } from "./RoleField";
import { sendInvitations } from "./sendInvitations";

export function InviteScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { project, home } = useProject();
  const toast = useToast();
  const { problem } = useSignal(account.sync.status);
  const [role, setRole] = useState<Role>("contractor");
  const [companyId, setCompanyId] = useState<string | null>(null);
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(inviteFormSchema),
    defaultValues: { addresses: "" },
  });
  const pasted = useWatch({ control, name: "addresses" });
  const guard = useLeaveGuard(pasted.trim() !== "");

  const send = useSubmit(
    handleSubmit(async ({ addresses }) => {
      if (companyId === null) return;
      const { left, reasons } = await sendInvitations(account, project.id, addresses, {
        role,
        companyId,
      });
      const count = addresses.length - left.length;
      if (count > 0) toast(t("admin.invite.sent", { count }));
      if (left.length === 0) return guard.leave();
      setValue("addresses", left.join("\n"));
      throw new Refusal("invalid", [...reasons, t("admin.invite.rest")].join("\n"));
    }),
  );

  function submitButton(): ReactNode {
    const { addresses, unreadable } = readAddresses(pasted);
    const count = addresses.length + unreadable.length;
    const missing =
      (count === 0 && t("admin.invite.needsAddress")) ||
      (companyId === null && t("admin.invite.needsCompany"));
    return (
      <Button
        label={missing || t("admin.invite.submit", { count })}
        isDisabled={missing !== false}
        onPress={send.run}
        isBusy={send.isBusy}
        grows
      />
    );
  }

  return (
    <Screen title={t("admin.invite.title")} footer={submitButton()} hasSyncStrip={false}>
      {problem === "offline" && (
        <Strip icon={CloudOff} text={t("admin.invite.needsConnection")} tone={tones.warning} />
      )}
      <Page>
        <ErrorStrip message={send.error} />
        <FormTextField
          control={control}
          name="addresses"
          label={t("admin.invite.addresses")}
          keyboardType="email-address"
          autoCapitalize="none"
          editable={!send.isBusy}
          {...PASTE_BOX}
        />
        <Text variant="meta">{t("admin.invite.hint")}</Text>
        <RoleField value={role} onChange={setRole} />
        <CompanyField value={companyId} onChange={setCompanyId} />
        <Button
          label={t("admin.invite.manageCompanies")}
          look="plain"
          icon={Plus}
          onPress={() => router.push(`${home}/companies`)}
        />
      </Page>
      {guard.question}
    </Screen>
  );
}
