import { ENTITY_NAMES, entityRow } from "@plumbmark/shared";
import type {
  EntityName,
  EntityRow,
  PullSource,
  PushSource,
  Receipt,
  Rows,
} from "@plumbmark/shared";
import { getTableColumns, sql, type Column, type SQL } from "drizzle-orm";
import type { Connection } from "./connection";
import { entityTables } from "./entityTables";
import { receipt } from "./schema";

/** One project's rows, as the shared sync rules ask for them. */
export function projectSource(connection: Connection, projectId: string): PullSource {
  async function select<E extends EntityName>(entity: E, condition: SQL): Promise<Rows[E][]> {
    const query = selectAsJson(entity, projectId, condition);
    const result = await connection.execute<{ list: Rows[E][] }>(query);
    return result.rows.flatMap(({ list }) => list);
  }

  return {
    find: async (entity, field, values) =>
      values.length === 0 ? [] : select(entity, isOneOf(field, values)),

    async checklistHolding(itemId) {
      const holding = await select("checklist", sql`items @> ${JSON.stringify([{ id: itemId }])}`);
      return holding[0];
    },

    async changesBetween(after, upTo) {
      const isInPage = sql`"changeNumber" > ${after} and "changeNumber" <= ${upTo}`;
      const selects = ENTITY_NAMES.map((entity) => selectAsJson(entity, projectId, isInPage));
      const result = await connection.execute<{ entity: EntityName; list: EntityRow["row"][] }>(
        sql.join(selects, sql` union all `),
      );
      return result.rows.flatMap(({ entity, list }) => list.map((row) => entityRow(entity, row)));
    },
  };
}

export function pushSource(
  connection: Connection,
  projectId: string,
  senderId: string,
): PushSource {
  return {
    ...projectSource(connection, projectId),

    async receipts(itemIds) {
      const result = await connection.execute<{ stored: Receipt }>(sql`
        select json_strip_nulls(to_json(found)) as stored
        from (
          select id, outcome, number, code, message from ${receipt}
          where "memberId" = ${senderId} and ${isOneOf("id", itemIds)}
        ) found`);
      return result.rows.map(({ stored }) => stored);
    },

    async idsInOtherProjects(entity, ids) {
      const result = await connection.execute<{ id: string }>(sql`
        select id from ${entityTables[entity]}
        where "projectId" <> ${projectId} and ${isOneOf("id", ids)}`);
      return result.rows.map(({ id }) => id);
    },
  };
}

function isOneOf(field: string, values: string[]): SQL {
  return sql`${sql.identifier(field)} = any(${sql.param(values)})`;
}

// PostgreSQL writes the rows in their wire shape, which leaves Node one JSON.parse for each table.
function selectAsJson(entity: EntityName, projectId: string, condition: SQL): SQL {
  const table = entityTables[entity];
  const columns = Object.values(getTableColumns(table)).map(wireColumn).join(", ");
  return sql`
    select ${entity}::text as entity, coalesce(json_agg(found), '[]') as list
    from (
      select ${sql.raw(columns)} from ${table}
      where "projectId" = ${projectId} and ${condition}
      order by "changeNumber"
    ) found`;
}

function wireColumn(column: Column): string {
  const name = `"${column.name}"`;
  if (!column.getSQLType().startsWith("timestamp")) return name;
  return `to_char(${name} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as ${name}`;
}
