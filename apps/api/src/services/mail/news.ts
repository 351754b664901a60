import type { MailedChange } from "@plumbmark/db";
import { findAccess, findVisible, readDiff, TASK_STATUSES } from "@plumbmark/shared";
import type {
  Area,
  HistoryEntry,
  Ledger,
  Member,
  Project,
  Task,
  TaskStatus,
} from "@plumbmark/shared";
import { z } from "zod";
import type { Settings } from "../../settings";
import type { ProjectView } from "../projects/transactions";

/** One change, with the names and places that it takes to tell of it. */
export interface NewsItem {
  change: MailedChange;
  task: Task;
  entry: HistoryEntry;
  /** Null when the task was handed over. */
  move: { from: TaskStatus; to: TaskStatus } | null;
  areaPath: Area[];
  link: string;
  names: Record<"actor" | "onBehalfOf" | "standsInFor" | "company" | "person", string | null>;
}

export interface News {
  project: Project;
  recipient: Member;
  items: NewsItem[];
}

const moveSchema = z.object({ from: z.enum(TASK_STATUSES), to: z.enum(TASK_STATUSES) });

/** What a mail may tell its recipient now. A task that is deleted or hidden is left out. */
export async function readNews(
  { projectId, ledger, now }: ProjectView,
  { PUBLIC_URL }: Settings,
  memberId: string,
  changes: MailedChange[],
): Promise<News> {
  const access = await findAccess(ledger, memberId, now);
  const taskIds = changes.map((change) => change.taskId);
  const entryIds = changes.map((change) => change.historyEntryId);
  await ledger.preload("task", taskIds);
  await ledger.preload("historyEntry", entryIds);

  const items: NewsItem[] = [];
  for (const change of changes) {
    const task = await findVisible(ledger, access, "task", change.taskId);
    if (!task || task.deleted) continue;
    const entry = await ledger.need("historyEntry", change.historyEntryId);
    items.push({
      change,
      task,
      entry,
      move: entry.action === "statusChange" ? moveSchema.parse(readDiff(entry.diffJson)[0]) : null,
      areaPath: await findAreaPath(ledger, task.areaId),
      link: `${PUBLIC_URL}/open/projects/${projectId}/tasks/${task.id}`,
      names: {
        actor: await nameOf(ledger, "member", entry.actorId),
        onBehalfOf: await nameOf(ledger, "member", entry.onBehalfOfId),
        standsInFor: await nameOf(ledger, "member", change.standsInForId),
        company: await nameOf(ledger, "company", task.responsibleCompanyId),
        person: await nameOf(ledger, "member", task.responsibleMemberId),
      },
    });
  }
  return {
    project: await ledger.need("project", projectId),
    recipient: await ledger.need("member", memberId),
    items,
  };
}

async function nameOf(
  ledger: Ledger,
  entity: "member" | "company",
  id: string | null,
): Promise<string | null> {
  return id === null ? null : (await ledger.need(entity, id)).name;
}

async function findAreaPath(ledger: Ledger, areaId: string | null): Promise<Area[]> {
  if (areaId === null) return [];
  const area = await ledger.need("area", areaId);
  return [...(await findAreaPath(ledger, area.parentId)), area];
}
