import { ROLES, type Role } from "@plumbmark/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ChoiceField } from "../../../components/fields/ChoiceField";

export function RoleField({
  value,
  onChange,
}: {
  value: Role;
  onChange: (role: Role) => void;
}): ReactNode {
  const { t } = useTranslation();
  const choices = ROLES.map((role) => ({
    value: role,
    label: t(`words.role.${role}`),
    detail: t(`admin.members.role.${role}`),
  }));
  return (
    <ChoiceField
      label={t("words.field.role")}
      choices={choices}
      value={value}
      onChange={onChange}
    />
  );
}
