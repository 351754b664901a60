import type { EntityName, Rows, RowSource } from "@plumbmark/shared";
import { and, eq, sql, type SQL } from "drizzle-orm";
import { isIn, type Db } from "./database";
import { rows } from "./schema";

/** One field of the row as the screens show it, for a condition or an order. */
export function shownField(field: string): SQL {
  // An index on a field serves only a statement that spells its name out.
  return sql`${rows.shown} ->> ${field}`.inlineParams();
}

export const isLive = sql`NOT ${shownField("deleted")}`;

/** The `shown` column, as the row type that the query's entity gives it. */
export function shownRow<E extends EntityName>(): SQL<Rows[E]> {
  return sql`${rows.shown}`.mapWith(JSON.parse);
}

export function isOf(projectId: string, entity: EntityName): SQL {
  return sql`${eq(rows.projectId, projectId)} AND ${eq(rows.entity, entity)}`;
}

async function selectShown<E extends EntityName>(
  db: Db,
  entity: E,
  condition: SQL | undefined,
): Promise<Rows[E][]> {
  const found = await db
    .select({ row: shownRow<E>() })
    .from(rows)
    .where(and(eq(rows.entity, entity), condition))
    .orderBy(shownField("createdAt"), rows.key);
  return found.map(({ row }) => row);
}

/** Deleted rows too. */
export function getRows<E extends EntityName>(
  db: Db,
  entity: E,
  ids: string[],
): Promise<Rows[E][]> {
  return selectShown(db, entity, isIn(rows.id, ids));
}

export async function getRow<E extends EntityName>(
  db: Db,
  entity: E,
  id: string,
): Promise<Rows[E] | null> {
  const [row] = await getRows(db, entity, [id]);
  return row ?? null;
}

/** A project's rows, oldest first. Without a condition, those that aren't deleted. */
export function listRows<E extends EntityName>(
  db: Db,
  projectId: string,
  entity: E,
  condition: SQL = isLive,
): Promise<Rows[E][]> {
  return selectShown(db, entity, and(eq(rows.projectId, projectId), condition));
}

/** The live rows that hang on some tasks, checklists, logs or walks, oldest first. */
export function listHanging<E extends EntityName>(
  db: Db,
  projectId: string,
  entity: E,
  rootIds: string[],
): Promise<Rows[E][]> {
  return listRows(db, projectId, entity, and(isIn(rows.rootId, rootIds), isLive));
}

/** The phone's rows, for the shared rules to read. */
export function rowSource(db: Db, projectId: string): RowSource {
  return {
    async find(entity, field, values) {
      if (field !== "id") return listRows(db, projectId, entity, isIn(shownField(field), values));
      const found = await getRows(db, entity, values);
      return found.filter((row) => row.projectId === projectId);
    },
    async checklistHolding(itemId) {
      const holdsItem = sql`${itemId} IN (SELECT value ->> 'id' FROM json_each(${rows.shown}, '$.items'))`;
      const [checklist] = await listRows(db, projectId, "checklist", holdsItem);
      return checklist;
    },
  };
}

/** The names of members, companies, areas and drawings, by id. */
export async function findNames(db: Db, ids: string[]): Promise<Map<string, string>> {
  const found = await db
    .select({ id: rows.id, name: shownField("name").mapWith(String) })
    .from(rows)
    .where(isIn(rows.id, ids));
  return new Map(found.map(({ id, name }) => [id, name]));
}
