import { t, type EntityName, type EntityRow, type HistoryEntry } from "@plumbmark/shared";
import { eq } from "drizzle-orm";
import type { Db } from "../../../db/database";
import { listRestorable } from "../../../db/deletedRows";
import { listOutbox } from "../../../db/outbox";
import type { Viewpoint } from "../../../db/projects";
import { findNames, listRows, shownField } from "../../../db/rows";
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
  const deletions = await listDeletions(db, viewpoint);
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

/** Oldest first. Those that this phone has yet to send have no history, and come last. */
async function listDeletions(db: Db, { project, access }: Viewpoint): Promise<Deletion[]> {
  const recorded = await listRows(
    db,
    project.id,
    "historyEntry",
    eq(shownField("action"), "delete"),
  );
  const unsent = (await listOutbox(db, "waiting"))
    .filter(({ op }) => op === "delete")
    .map(({ entityId, editedAt }) => ({
      entityId,
      actorId: access.memberId,
      onBehalfOfId: null,
      at: editedAt,
    }));
  return [...recorded, ...unsent];
}

function peopleIn({ entity, row }: EntityRow): string[] {
  return entity === "substitution" ? [row.substituteMemberId, row.memberId] : [];
}

function labelOf(subject: EntityRow, nameOf: NameOf): string {
  const [substitute, absent] = peopleIn(subject).map(nameOf);
  return absent ? t("admin.substitutes.pair", { substitute, absent }) : rowLabel(subject);
}

function actorOf({ actorId, onBehalfOfId }: Deletion, nameOf: NameOf): string {
  const actor = nameOf(actorId);
  return onBehalfOfId ? t("history.actorFor", { actor, onBehalfOf: nameOf(onBehalfOfId) }) : actor;
}
