import type { Member } from "@plumbmark/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pill } from "../../../components/Pill";
import { Row, type RowProps } from "../../../components/Row";
import { Text } from "../../../components/Text";
import { useProject } from "../../../providers/ProjectProvider";
import { tones } from "../../../theme";

interface MemberRowProps extends Pick<RowProps, "onPress" | "isSelected" | "hasChevron"> {
  member: Member;
}

export function MemberRow({ member, ...row }: MemberRowProps): ReactNode {
  const { t } = useTranslation();
  const { access, companyName } = useProject();
  const { id, name, email, role, active, companyId } = member;
  const pill = active ? (
    <Pill text={t(`words.role.${role}`)} tone={role === "admin" ? tones.info : tones.neutral} />
  ) : (
    <Pill text={t("admin.members.deactivated")} tone={tones.danger} />
  );
  return (
    <Row
      title={id === access.memberId ? t("admin.members.you", { name }) : name}
      subtitle={companyName(companyId)}
      trailing={pill}
      {...row}
    >
      <Text variant="meta" numberOfLines={1}>
        {email}
      </Text>
    </Row>
  );
}
