import {
  doneResponseSchema,
  formatInstant,
  invitationSchema,
  type Invitation,
} from "@plumbmark/shared";
import Mail from "lucide-react-native/icons/mail";
import MailX from "lucide-react-native/icons/mail-x";
import Send from "lucide-react-native/icons/send";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../../components/EmptyState";
import { MenuSheet } from "../../../components/MenuSheet";
import { Pill } from "../../../components/Pill";
import { Row } from "../../../components/Row";
import { Screen } from "../../../components/Screen";
import { Text } from "../../../components/Text";
import { useAction } from "../../../hooks/useAction";
import { useNow } from "../../../hooks/useNow";
import { useInvitations } from "../../../hooks/useServerQuery";
import { useAccount } from "../../../providers/AccountProvider";
import { useProject } from "../../../providers/ProjectProvider";
import { useToast } from "../../../providers/ToastProvider";
import { dotted } from "../../../services/wording";
import { tones } from "../../../theme";
import { SearchableList } from "../SearchableList";
import { ServerTrouble } from "../ServerTrouble";
import { InviteButton } from "./InviteButton";

export function InvitationsScreen(): ReactNode {
  const { t } = useTranslation();
  const { api } = useAccount();
  const { project, today, companyName, maySetUp } = useProject();
  const now = useNow().toISOString();
  const toast = useToast();
  const { data, error, reload } = useInvitations();
  const [opened, setOpened] = useState<Invitation | null>(null);
  const path = `/projects/${project.id}/invitations`;

  const resend = useAction(async ({ id, email }: Invitation) => {
    await api.post(`${path}/${id}/resend`, {}, invitationSchema).finally(reload);
    toast(t("admin.invitations.resent", { email }));
  });
  const withdraw = useAction(async ({ id, email }: Invitation) => {
    await api.post(`${path}/${id}/withdraw`, {}, doneResponseSchema).finally(reload);
    toast(t("admin.invitations.withdrawn", { email }));
  });

  function row(invitation: Invitation): ReactElement {
    const { email, role, companyId, expiresAt } = invitation;
    const isExpired = expiresAt <= now;
    const when = formatInstant(expiresAt, project.timeZone, today);
    return (
      <Row
        title={email}
        subtitle={dotted(t(`words.role.${role}`), companyName(companyId))}
        trailing={isExpired && <Pill text={t("admin.invitations.expired")} tone={tones.warning} />}
        onPress={() => setOpened(invitation)}
      >
        {!isExpired && <Text variant="meta">{t("admin.invitations.validUntil", { when })}</Text>}
      </Row>
    );
  }

  return (
    <Screen title={t("admin.invitations.title")} footer={maySetUp && <InviteButton />}>
      {error ? (
        <ServerTrouble error={error} reload={reload} />
      ) : (
        <SearchableList
          items={data?.invitations}
          textOf={({ email, companyId }) => dotted(email, companyName(companyId))}
          row={row}
          empty={<EmptyState icon={Mail} text={t("admin.invitations.empty")} />}
        />
      )}
      {opened && (
        <MenuSheet
          title={opened.email}
          items={[
            { icon: Send, label: t("admin.invitations.resend"), onPress: () => resend.run(opened) },
            {
              icon: MailX,
              label: t("admin.invitations.withdraw"),
              onPress: () => withdraw.run(opened),
              isDestructive: true,
            },
          ]}
          onClose={() => setOpened(null)}
        />
      )}
    </Screen>
  );
}
