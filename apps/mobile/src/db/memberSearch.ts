import { LIMITS, ROLES, t, type Company, type Member } from "@plumbmark/shared";
import { and, desc, or, sql, type SQL } from "drizzle-orm";
import { matches } from "../services/matches";
import { isIn, type Db } from "./database";
import { isOf, listRows, shownField, shownRow } from "./rows";
import { rows } from "./schema";
import { inEitherCase } from "./taskSearch";

const isActive = sql`${shownField("active")}`;

export interface MemberSearch {
  /** Every word is part of the member's name, address, role or company. */
  search: string;
  limit: number;
  onlyActive?: boolean;
}

/** The first members by name, the deactivated ones last. */
export async function searchMembers(
  db: Db,
  projectId: string,
  { search, limit, onlyActive }: MemberSearch,
): Promise<Member[]> {
  const companies = await listRows(db, projectId, "company");
  const words = search
    .normalize("NFC")
    .slice(0, LIMITS.lineLength)
    .split(/[\s\0]+/)
    .filter(Boolean);
  const conditions = words.map((word) => matchesWord(word, companies));
  const found = await db
    .select({ member: shownRow<"member">() })
    .from(rows)
    .where(and(isOf(projectId, "member"), onlyActive ? isActive : undefined, ...conditions))
    .orderBy(desc(isActive), sql`(${shownField("name")}) COLLATE NOCASE`, rows.key)
    .limit(limit);
  return found.map(({ member }) => member);
}

export function countActiveMembers(db: Db, projectId: string): Promise<number> {
  return db.$count(rows, and(isOf(projectId, "member"), isActive));
}

function matchesWord(word: string, companies: Company[]): SQL | undefined {
  const pattern = `*${[...word].map(inEitherCase).join("")}*`;
  const companyIds = companies.filter(({ name }) => matches(name, word)).map(({ id }) => id);
  const roles = ROLES.filter((role) => matches(t(`words.role.${role}`), word));
  return or(
    sql`${shownField("name")} GLOB ${pattern}`,
    sql`${shownField("email")} GLOB ${pattern}`,
    isIn(shownField("companyId"), companyIds),
    isIn(shownField("role"), roles),
  );
}
