import {
  actorName,
  t,
  type EntityName,
  type EntityRow,
  type HistoryEntry,
} from "@plumbmark/shared";
import { and, eq, isNull, type SQL } from "drizzle-orm";
import { isIn, type Db } from "../../../db/database";
import { listRestorable, type DeletedRow } from "../../../db/deletedRows";
import { listOutbox } from "../../../db/outbox";
import type { Viewpoint } from "../../../db/projects";
import { findNames, listRows, shownField } from "../../../db/rows";
import { rows } from "../../../db/schema";
import { rowLabel } from "../../../services/rowLabel";

export interface DeletedItem {
  entity: EntityName;
  id: string;
  label: string;
  /** "Task", or "Photo on #12 Cracked tile". */
  kind: string;
  deletedBy: string;
  deletedAt: string;
}

type Deletion = Pick<HistoryEntry, "entityId" | "actorId" | "onBehalfOfId" | "at">;
type NameOf = (id: string) => string;

/** What a person may restore, the latest deletion first. */
export async function listDeletedItems(db: Db, viewpoint: Viewpoint): Promise<DeletedItem[]> {
  const restorable = await listRestorable(db, viewpoint);
  const deletions = [
    ...(await listRecordedDeletions(db, viewpoint.project.id, restorable)),
    ...(await listUnsentDeletions(db, viewpoint.access.memberId)),
  ];
  const latest = new Map(deletions.map((deletion) => [deletion.entityId, deletion]));
  const names = await findNames(db, [
    ...deletions.flatMap(({ actorId, onBehalfOfId }) => [actorId, onBehalfOfId ?? actorId]),
    ...restorable.flatMap(({ subject }) => peopleIn(subject)),
  ]);
  const nameOf: NameOf = (id) => names.get(id) ?? "";

  return restorable
    .map(({ subject, root }) => {
      const deletion = latest.get(subject.row.id);
      const kind = t(`words.entity.${subject.entity}`);
      return {
        entity: subject.entity,
        id: subject.row.id,
        label: labelOf(subject, nameOf),
        kind: root ? t("admin.deleted.on", { kind, root: rowLabel(root) }) : kind,
        deletedBy: deletion ? actorOf(deletion, nameOf) : t("words.product"),
        deletedAt: deletion?.at ?? subject.row.updatedAt,
      };
    })
    .sort((a, b) => Date.parse(b.deletedAt) - Date.parse(a.deletedAt));
}

/** Each row's, oldest first. Two queries, so that neither reads the whole project's history. */
async function listRecordedDeletions(
  db: Db,
  projectId: string,
  deleted: DeletedRow[],
): Promise<Deletion[]> {
  const rootIds = deleted.map(({ subject: { row } }) => row.rootId ?? row.id);
  const among = (condition: SQL): Promise<Deletion[]> =>
    listRows(db, projectId, "historyEntry", and(condition, eq(shownField("action"), "delete")));
  return [...(await among(isNull(rows.rootId))), ...(await among(isIn(rows.rootId, rootIds)))];
}

/** What this phone has yet to send has no history. */
async function listUnsentDeletions(db: Db, actorId: string): Promise<Deletion[]> {
  return (await listOutbox(db, "waiting"))
    .filter(({ op }) => op === "delete")
    .map(({ entityId, editedAt }) => ({ entityId, actorId, onBehalfOfId: null, at: editedAt }));
}

function peopleIn({ entity, row }: EntityRow): string[] {
  return entity === "substitution" ? [row.substituteMemberId, row.memberId] : [];
}

function labelOf(subject: EntityRow, nameOf: NameOf): string {
  const [substitute, absent] = peopleIn(subject).map(nameOf);
  return absent ? t("admin.substitutes.pair", { substitute, absent }) : rowLabel(subject);
}

function actorOf({ actorId, onBehalfOfId }: Deletion, nameOf: NameOf): string {
  return actorName(nameOf(actorId), onBehalfOfId && nameOf(onBehalfOfId));
}
