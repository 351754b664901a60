import type { Member } from "@plumbmark/shared";
import UserX from "lucide-react-native/icons/user-x";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button";
import { ConfirmSheet } from "../../../components/ConfirmSheet";
import { CompanyField } from "../../../components/fields/ProjectFields";
import { FormSheet } from "../../../components/FormSheet";
import { Text } from "../../../components/Text";
import { useEdit } from "../../../hooks/useEdit";
import { colours } from "../../../theme";
import { RoleField } from "./RoleField";

export function MemberSheet({
  member,
  onClose,
}: {
  member: Member;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const edit = useEdit();
  const [role, setRole] = useState(member.role);
  const [companyId, setCompanyId] = useState(member.companyId);
  const [isDeactivating, setDeactivating] = useState(false);

  async function save(changes: Partial<Member>): Promise<void> {
    await edit((editor) => editor.update("member", member, changes));
    onClose();
  }

  return (
    <>
      <FormSheet
        title={member.name}
        submitLabel={t(member.active ? "general.save" : "admin.members.reactivate")}
        onSubmit={() => save({ role, companyId, active: true })}
        onClose={onClose}
        hasChanges={role !== member.role || companyId !== member.companyId}
      >
        <Text colour={colours.secondaryText} selectable>
          {member.email}
        </Text>
        <RoleField value={role} onChange={setRole} />
        <CompanyField value={companyId} onChange={(id) => setCompanyId(id ?? companyId)} />
        {member.active && (
          <Button
            label={t("admin.members.deactivate")}
            look="danger"
            icon={UserX}
            onPress={() => setDeactivating(true)}
          />
        )}
      </FormSheet>
      {isDeactivating && (
        <ConfirmSheet
          title={t("admin.members.deactivateTitle", { name: member.name })}
          text={t("admin.members.deactivateText")}
          confirmLabel={t("admin.members.deactivate")}
          onConfirm={() => save({ active: false })}
          onClose={() => setDeactivating(false)}
        />
      )}
    </>
  );
}
