import { formatAreaPath, workersOn, type AreaTree, type Member } from "@plumbmark/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { listCompanyMembers } from "../../db/members";
import { useLocalQuery } from "../../hooks/useLocalQuery";
import { useProject } from "../../providers/ProjectProvider";
import type { Choice } from "../ChoiceSheet";
import { ChoiceField } from "./ChoiceField";

interface IdFieldProps {
  label?: string;
  value: string | null;
  onChange: (id: string | null) => void;
  /** Offers to choose nothing, in these words. */
  noneLabel?: string;
}

function IdField({
  choices,
  noneLabel,
  ...field
}: IdFieldProps & { label: string; choices: Choice<string>[] }): ReactNode {
  const none = noneLabel === undefined ? [] : [{ value: null, label: noneLabel }];
  return <ChoiceField choices={[...none, ...choices]} {...field} />;
}

export function areaChoices(areaTree: AreaTree): Choice<string>[] {
  return [...areaTree.values()].map(({ area, path }) => ({
    value: area.id,
    label: area.name,
    detail: formatAreaPath(path.slice(0, -1)),
    depth: path.length - 1,
  }));
}

export function AreaField(props: IdFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <IdField
      label={t("words.entity.area")}
      choices={areaChoices(useProject().areaTree)}
      {...props}
    />
  );
}

export function CompanyField(props: IdFieldProps): ReactNode {
  const { t } = useTranslation();
  const choices = useProject().companies.map(({ id, name }) => ({ value: id, label: name }));
  return <IdField label={t("words.entity.company")} choices={choices} {...props} />;
}

/** A company's members by name, deactivated ones too. */
export function useCompanyMembers(companyId: string | null): Member[] | undefined {
  const { project } = useProject();
  return useLocalQuery(["companyMembers", companyId], async (db) =>
    companyId ? listCompanyMembers(db, project.id, companyId) : [],
  );
}

function PersonField({
  companyId,
  ...props
}: IdFieldProps & { companyId: string | null }): ReactNode {
  const { t } = useTranslation();
  const members = useCompanyMembers(companyId) ?? [];
  const workers = workersOn({ responsibleCompanyId: companyId }, members);
  const choices = members
    .filter((member) => member.id === props.value || workers.includes(member))
    .map(({ id, name, role }) => ({ value: id, label: name, detail: t(`words.role.${role}`) }));
  return <IdField label={t("words.field.responsibleMemberId")} choices={choices} {...props} />;
}

export interface Responsible {
  responsibleCompanyId: string | null;
  responsibleMemberId: string | null;
}

interface ResponsibleFieldsProps {
  value: Responsible;
  onChange: (value: Responsible) => void;
  noCompanyLabel?: string;
}

/** A company, and then one of its people. */
export function ResponsibleFields({
  value,
  onChange,
  noCompanyLabel,
}: ResponsibleFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { responsibleCompanyId, responsibleMemberId } = value;

  function chooseCompany(id: string | null): void {
    if (id !== responsibleCompanyId)
      onChange({ responsibleCompanyId: id, responsibleMemberId: null });
  }

  return (
    <>
      <CompanyField
        value={responsibleCompanyId}
        onChange={chooseCompany}
        noneLabel={noCompanyLabel}
      />
      {responsibleCompanyId !== null && (
        <PersonField
          companyId={responsibleCompanyId}
          value={responsibleMemberId}
          onChange={(id) => onChange({ responsibleCompanyId, responsibleMemberId: id })}
          noneLabel={t("general.wholeCompany")}
        />
      )}
    </>
  );
}
