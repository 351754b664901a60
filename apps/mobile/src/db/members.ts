import type { Member } from "@plumbmark/shared";
import { eq } from "drizzle-orm";
import { alphabetically } from "../services/alphabetically";
import type { Db } from "./database";
import { listRows, shownField } from "./rows";

export async function findOwnMember(
  db: Db,
  projectId: string,
  userId: string,
): Promise<Member | null> {
  const [member] = await listRows(db, projectId, "member", eq(shownField("userId"), userId));
  return member ?? null;
}

export async function listCompanyMembers(
  db: Db,
  projectId: string,
  companyId: string,
): Promise<Member[]> {
  const members = await listRows(db, projectId, "member", eq(shownField("companyId"), companyId));
  return members.sort((a, b) => alphabetically(a.name, b.name));
}
