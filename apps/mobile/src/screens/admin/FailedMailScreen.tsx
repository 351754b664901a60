import { doneResponseSchema, formatInstant, type FailedMail } from "@plumbmark/shared";
import MailCheck from "lucide-react-native/icons/mail-check";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { Row } from "../../components/Row";
import { Screen } from "../../components/Screen";
import { Text } from "../../components/Text";
import { useAction } from "../../hooks/useAction";
import { useFailedMails } from "../../hooks/useServerQuery";
import { useAccount } from "../../providers/AccountProvider";
import { useProject } from "../../providers/ProjectProvider";
import { useToast } from "../../providers/ToastProvider";
import { colours, layout } from "../../theme";
import { SearchableList } from "./SearchableList";
import { ServerTrouble } from "./ServerTrouble";

export function FailedMailScreen(): ReactNode {
  const { t } = useTranslation();
  const { api } = useAccount();
  const { project, today } = useProject();
  const toast = useToast();
  const { data, error, reload } = useFailedMails();
  const resend = useAction(async ({ id, to }: FailedMail) => {
    await api
      .post(`/projects/${project.id}/failed-mails/${id}/resend`, {}, doneResponseSchema)
      .finally(reload);
    toast(t("admin.failedMail.resent", { to }));
  });

  function row(mail: FailedMail): ReactElement {
    return (
      <Row title={mail.to} subtitle={mail.subject}>
        <Text variant="meta" colour={colours.danger} selectable>
          {mail.reason}
        </Text>
        <View style={layout.line}>
          <Text variant="meta" style={layout.fill}>
            {formatInstant(mail.failedAt, project.timeZone, today)}
          </Text>
          <Button
            label={t("admin.failedMail.resend")}
            look="outline"
            onPress={() => resend.run(mail)}
          />
        </View>
      </Row>
    );
  }

  return (
    <Screen title={t("admin.failedMail.title")}>
      {error ? (
        <ServerTrouble error={error} reload={reload} />
      ) : (
        <SearchableList
          items={data?.mails}
          textOf={({ to, subject }) => `${to} ${subject}`}
          empty={<EmptyState icon={MailCheck} text={t("admin.failedMail.empty")} />}
          row={row}
        />
      )}
    </Screen>
  );
}
