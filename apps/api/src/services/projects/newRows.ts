import { randomUUID } from "node:crypto";
import type { Account } from "@plumbmark/db";
import { timeOrderedId, type Member, type SyncedRow } from "@plumbmark/shared";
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
  };
}
