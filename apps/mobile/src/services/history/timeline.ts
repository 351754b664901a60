import {
  movePayloadSchema,
  readDiff,
  type EntityName,
  type FieldChange,
  type NoticeState,
  type Op,
} from "@plumbmark/shared";
import { compareAsc } from "date-fns";
import type { Db } from "../../db/database";
import { listItemsAbout } from "../../db/outbox";
import type { Viewpoint } from "../../db/projects";
import { findNames, listHanging } from "../../db/rows";
import type { OutboxItem } from "../../db/schema";

/** One thing that happened, with names in place of ids. */
export interface TimelineEvent {
  id: string;
  at: string;
  actor: string;
  onBehalfOf: string | undefined;
  entity: EntityName;
  action: Op;
  changes: FieldChange[];
  /** A move's note, or a comment's text. */
  note: string;
  /** The comment that it added, unless that has been deleted. */
  commentId: string | undefined;
  isUnsent: boolean;
  mailed: { name: string; state: NoticeState }[];
}

function unsentChanges({ op, payload }: OutboxItem): { changes: FieldChange[]; note: string } {
  if (op === "update")
    return {
      changes: readDiff(JSON.stringify(payload)).filter(({ from, to }) => from !== to),
      note: "",
    };
  if (op !== "statusChange") return { changes: [], note: "" };
  const { from, to, note } = movePayloadSchema.parse(payload);
  return { changes: [{ field: "status", key: null, from, to }], note: note ?? "" };
}

/** The history of a task, checklist, log or walk, oldest first, and then what is still unsent. */
export async function readTimeline(
  db: Db,
  { project, access }: Viewpoint,
  rootId: string,
): Promise<TimelineEvent[]> {
  const entries = await listHanging(db, project.id, "historyEntry", [rootId]);
  const notices = await listHanging(db, project.id, "notice", [rootId]);
  const comments = await listHanging(db, project.id, "comment", [rootId]);
  const waiting = await listItemsAbout(db, rootId, "waiting");

  const sent = entries
    .sort((a, b) => compareAsc(a.at, b.at) || a.changeNumber - b.changeNumber)
    .map((entry) => ({
      ...entry,
      entity: entry.entityType,
      changes: readDiff(entry.diffJson),
      isUnsent: false,
    }));
  const unsent = waiting.map((item) => ({
    ...item,
    ...unsentChanges(item),
    at: item.editedAt,
    action: item.op,
    actorId: access.memberId,
    onBehalfOfId: null,
    isUnsent: true,
  }));
  const steps = [...sent, ...unsent];

  const mentioned = [
    ...steps.flatMap((step) => [step.actorId, step.onBehalfOfId]),
    ...steps
      .flatMap((step) => step.changes)
      .filter(holdsIds)
      .flatMap(({ from, to }) => [from, to]),
    ...notices.map((notice) => notice.memberId),
  ];
  const names = await findNames(db, mentioned.map(String));
  const nameOf = (id: unknown): string | undefined => names.get(String(id));

  return steps.map(({ id, at, entity, action, isUnsent, ...step }) => {
    const comment = comments.find(
      (candidate) => action === "create" && candidate.id === step.entityId,
    );
    return {
      id,
      at,
      entity,
      action,
      isUnsent,
      actor: nameOf(step.actorId) ?? "",
      onBehalfOf: nameOf(step.onBehalfOfId),
      changes: step.changes.map((change) =>
        holdsIds(change) ? { ...change, from: nameOf(change.from), to: nameOf(change.to) } : change,
      ),
      note: comment?.text ?? step.note,
      commentId: comment?.id,
      mailed: notices
        .filter((notice) => notice.historyEntryId === id)
        .map(({ memberId, state }) => ({ name: nameOf(memberId) ?? "", state })),
    };
  });
}

const NAMED_FIELDS = ["areaId", "responsibleCompanyId", "responsibleMemberId", "drawingId"];

function holdsIds({ field }: FieldChange): boolean {
  return NAMED_FIELDS.includes(field);
}

export function appliedMove({ changes }: TimelineEvent): FieldChange | undefined {
  return changes.find(
    ({ field, from, to, conflict }) => field === "status" && from !== to && conflict !== "lost",
  );
}

export function noteOfLastMove(events: TimelineEvent[]): string | undefined {
  return events.filter(appliedMove).at(-1)?.note;
}
