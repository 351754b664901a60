import { randomUUID } from "node:crypto";
import type { Account } from "@plumbmark/db";
import { grantFor, timeOrderedId } from "@plumbmark/shared";
import type { Access, EntityRow, Member, SyncedRow, UpdatePayload } from "@plumbmark/shared";
import type { ProjectView } from "./transactions";

/** What every row that the server makes begins with. */
export function newServerRow({ projectId, now }: ProjectView): SyncedRow {
  return {
    id: timeOrderedId(randomUUID(), now),
    projectId,
    rootEntity: null,
    rootId: null,
    createdBy: null,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
    deleted: false,
    changeNumber: 0,
    editTimes: {},
  };
}

export function newMember(
  project: ProjectView,
  { id: userId, name, email }: Account,
  { role, companyId }: Pick<Member, "role" | "companyId">,
): Member {
  return {
    ...newServerRow(project),
    userId,
    name,
    email,
    role,
    companyId,
    active: true,
    mailOwnChanges: true,
    accessChanges: 0,
  };
}

/** History for a change to the project's set-up that came by another way than a push. */
export function newUpdateEntry(
  project: ProjectView,
  actor: Access,
  subject: EntityRow,
  diff: UpdatePayload,
): EntityRow {
  const grant = grantFor(actor, { op: "update", subject, root: null });
  return {
    entity: "historyEntry",
    row: {
      ...newServerRow(project),
      createdBy: actor.memberId,
      entityType: subject.entity,
      entityId: subject.row.id,
      actorId: actor.memberId,
      onBehalfOfId: grant && grant.memberId !== actor.memberId ? grant.memberId : null,
      action: "update",
      diffJson: JSON.stringify(diff),
      note: "",
      at: project.now.toISOString(),
    },
  };
}
