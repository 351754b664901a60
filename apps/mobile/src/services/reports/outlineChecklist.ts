import type { Badge, Cover, ReportFact } from "@plumbmark/report";
import {
  canSee,
  CHECKLIST_RESULTS,
  entityRow,
  STATUS_COLOURS,
  t,
  type ChecklistResult,
  type Task,
} from "@plumbmark/shared";
import { listRaisedTasks } from "../../db/checklists";
import type { Db } from "../../db/database";
import { findNames, getRow, listHanging } from "../../db/rows";
import type { TaskScope } from "../../db/taskFilter";
import { findingsOf, type Finding } from "../checklists/findings";
import { groupBy } from "../groupBy";
import { rowLabel } from "../rowLabel";
import { dotted } from "../wording";
import {
  captioned,
  describePlace,
  formatCreationDay,
  nothingChosen,
  readCoverFacts,
  type Outline,
} from "./outline";

const RESULT_COLOURS = {
  ok: STATUS_COLOURS.closed,
  notOk: STATUS_COLOURS.rejected,
  na: STATUS_COLOURS.draft,
};

export async function outlineChecklist(
  db: Db,
  scope: TaskScope,
  checklistId: string,
): Promise<Outline> {
  const { project, access, areaTree, today } = scope;
  const checklist = await getRow(db, "checklist", checklistId);
  if (!checklist || checklist.deleted || !canSee(access, entityRow("checklist", checklist)))
    throw nothingChosen();

  const tasks = await listRaisedTasks(db, scope, checklistId);
  const findings = findingsOf(
    checklist,
    await listHanging(db, project.id, "photo", [checklistId]),
    tasks,
  );
  const named = [checklist.createdBy, ...tasks.map((task) => task.responsibleCompanyId)];
  const names = await findNames(
    db,
    named.filter((id) => id !== null),
  );

  return {
    project,
    cover: {
      title: checklist.name,
      subtitle: dotted(t("words.entity.checklist"), describePlace(scope, checklist.areaId)),
      facts: [
        ...(await readCoverFacts(db, scope)),
        { label: t("words.field.status"), value: t(`checklists.status.${checklist.status}`) },
        { label: t("reports.pdf.started"), value: formatCreationDay(checklist, project) },
        { label: t("reports.pdf.startedBy"), value: names.get(checklist.createdBy ?? "") ?? "" },
      ],
      summary: countByResult(findings),
    },
    nameParts: [checklist.name, areaTree.get(checklist.areaId)?.area.name ?? "", today],
    unit: "items",
    entries: findings.map((finding) => ({
      number: `${finding.number}.`,
      title: finding.text,
      badge: resultBadge(finding.result),
      facts: finding.tasks.map((task) => linkTo(task, names)),
      text: finding.note,
      pin: null,
      photos: captioned(finding.photos, project),
    })),
  };
}

function resultBadge(result: ChecklistResult | null): Badge {
  if (result === null) return { label: t("reports.pdf.unanswered"), colours: STATUS_COLOURS.fixed };
  return { label: t(`words.result.${result}`), colours: RESULT_COLOURS[result] };
}

function countByResult(findings: Finding[]): Cover["summary"] {
  const byResult = groupBy(findings, ({ result }) => result);
  const results = byResult.has(null) ? [...CHECKLIST_RESULTS, null] : CHECKLIST_RESULTS;
  return results.map((result) => ({
    ...resultBadge(result),
    count: byResult.get(result)?.length ?? 0,
  }));
}

function linkTo(task: Task, names: Map<string, string>): ReportFact {
  return {
    label: t("reports.pdf.linkedTask"),
    value: dotted(
      rowLabel(entityRow("task", task)),
      t(`words.status.${task.status}`),
      names.get(task.responsibleCompanyId ?? ""),
    ),
  };
}
