import LogOut from "lucide-react-native/icons/log-out";
import Mail from "lucide-react-native/icons/mail";
import UserRound from "lucide-react-native/icons/user-round";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Switch } from "react-native-paper";
import { Row } from "../../components/Row";
import { SignOutSheet } from "../../components/SignOutSheet";
import { Text } from "../../components/Text";
import { useAction } from "../../hooks/useAction";
import { useEdit } from "../../hooks/useEdit";
import { useProject } from "../../providers/ProjectProvider";
import { dotted } from "../../services/wording";
import { tones } from "../../theme";

export function AccountRows(): ReactNode {
  const { t } = useTranslation();
  const {
    project,
    standing: { member },
    companyName,
  } = useProject();
  const edit = useEdit();
  const [isSigningOut, setSigningOut] = useState(false);
  const setMailing = useAction((mailOwnChanges: boolean) =>
    edit((editor) => editor.update("member", member, { mailOwnChanges })),
  );

  return (
    <>
      <Row icon={UserRound} title={member.name} subtitle={member.email}>
        <Text variant="meta">
          {dotted(t(`words.role.${member.role}`), companyName(member.companyId))}
        </Text>
      </Row>
      <Row
        icon={Mail}
        title={t("more.settings.mailOwnChanges")}
        subtitle={t("more.settings.mailOwnChangesHint")}
        trailing={
          <Switch
            accessibilityLabel={t("more.settings.mailOwnChanges")}
            value={member.mailOwnChanges}
            onValueChange={setMailing.run}
            disabled={project.archived}
          />
        }
      />
      <Row
        icon={LogOut}
        iconTone={tones.danger}
        title={t("account.signOut.label")}
        hasChevron={false}
        onPress={() => setSigningOut(true)}
      />
      {isSigningOut && <SignOutSheet onClose={() => setSigningOut(false)} />}
    </>
  );
}
