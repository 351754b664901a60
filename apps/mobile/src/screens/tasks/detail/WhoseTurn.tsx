import {
  canRecord,
  isActiveOn,
  responsiblePerson,
  type Member,
  type Task,
} from "@plumbmark/shared";
import UserCheck from "lucide-react-native/icons/user-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Strip } from "../../../components/Strip";
import { getRows, listRows } from "../../../db/rows";
import { useLocalQuery, useRow } from "../../../hooks/useLocalQuery";
import { useProject } from "../../../providers/ProjectProvider";
import { listed } from "../../../services/wording";
import { tones } from "../../../theme";

export function WhoseTurn({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const { access } = useProject();
  const named = useRow("member", task.responsibleMemberId);
  const person = responsiblePerson(task, named ? [named] : []);
  const name = useResponsibleToday(task, person);
  if (task.status === "closed") return null;

  const step = task.status === "rejected" ? "open" : task.status;
  const isMineToFix = access.grants.some(({ memberId, role, companyId }) =>
    person
      ? memberId === person.id
      : role === "contractor" && companyId === task.responsibleCompanyId,
  );
  const isMine = step === "open" ? isMineToFix : canRecord(access);
  const text = t(`tasks.turn.${step}.${isMine ? "mine" : "theirs"}`, { name });
  return <Strip icon={UserCheck} text={text} tone={isMine ? tones.info : tones.neutral} isBoxed />;
}

/** The responsible person, or who stands in for them today, or else the company. */
function useResponsibleToday(task: Task, person: Member | undefined): string | undefined {
  const { t } = useTranslation();
  const { project, today, companyName } = useProject();
  const substitutes = useLocalQuery(
    ["substitutes", task.responsibleMemberId, today],
    async (db) => {
      const ids = (await listRows(db, project.id, "substitution"))
        .filter(
          (substitution) =>
            substitution.memberId === task.responsibleMemberId && isActiveOn(substitution, today),
        )
        .map((substitution) => substitution.substituteMemberId);
      return listed((await getRows(db, "member", ids)).map(({ active, name }) => active && name));
    },
  );

  if (!person) return companyName(task.responsibleCompanyId);
  return substitutes ? t("tasks.standingIn", { substitutes, name: person.name }) : person.name;
}
