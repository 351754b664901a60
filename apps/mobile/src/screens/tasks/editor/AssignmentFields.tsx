import { isReview, TASK_TYPES, workersOn, type TaskType } from "@plumbmark/shared";
import MailX from "lucide-react-native/icons/mail-x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ChoiceField } from "../../../components/fields/ChoiceField";
import { DueDateField } from "../../../components/fields/DateField";
import {
  AreaField,
  ResponsibleFields,
  useCompanyMembers,
} from "../../../components/fields/ProjectFields";
import { Strip } from "../../../components/Strip";
import { useProject } from "../../../providers/ProjectProvider";
import { useToast } from "../../../providers/ToastProvider";
import { typeChange } from "../../../services/tasks/taskForm";
import { layout, tones } from "../../../theme";
import type { TaskFieldProps } from "./fieldProps";

/** The fields that carry over from the last task. */
export function AssignmentFields({
  values,
  onChange,
  mayBeDraft,
}: TaskFieldProps & { mayBeDraft: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <View style={layout.wrap}>
        <AreaField value={values.areaId} onChange={(areaId) => onChange({ areaId })} />
        <TypeField values={values} onChange={onChange} />
        <DueDateField value={values.dueDate} onChange={(dueDate) => onChange({ dueDate })} />
      </View>
      <View style={layout.wrap}>
        <ResponsibleFields
          value={values}
          onChange={onChange}
          noCompanyLabel={mayBeDraft ? t("editor.noCompany") : undefined}
        />
      </View>
      {values.responsibleMemberId === null && (
        <NobodyToMail companyId={values.responsibleCompanyId} />
      )}
    </>
  );
}

function TypeField({ values, onChange }: TaskFieldProps): ReactNode {
  const { t } = useTranslation();
  const { project } = useProject();
  const toast = useToast();
  const isTooEarly = (type: TaskType): boolean => isReview(type) && project.handoverDate === null;
  const choices = TASK_TYPES.map((type) => ({
    value: type,
    label: t(`words.type.${type}`),
    detail: isTooEarly(type) ? t("editor.needsHandover") : undefined,
  }));

  function choose(type: TaskType): void {
    if (isTooEarly(type)) toast(t("rules.task.reviewBeforeHandover"));
    else onChange(typeChange(project, values, type));
  }

  return (
    <ChoiceField
      label={t("words.field.type")}
      choices={choices}
      value={values.type}
      onChange={choose}
    />
  );
}

function NobodyToMail({ companyId }: { companyId: string | null }): ReactNode {
  const { t } = useTranslation();
  const name = useProject().companyName(companyId);
  const members = useCompanyMembers(companyId);
  if (!name || !members || workersOn({ responsibleCompanyId: companyId }, members).length > 0)
    return null;
  return (
    <Strip icon={MailX} text={t("editor.nobodyToMail", { name })} tone={tones.warning} isBoxed />
  );
}
