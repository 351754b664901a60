import { addRow, ENTITY_NAMES, type EntityRow, type RowsByEntity } from "@plumbmark/shared";
import { getTableColumns, sql, type SQL } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";
import type { Connection } from "./connection";
import { entityTables } from "./entityTables";

/** Inserts or replaces synced rows, with one statement for each table. Gives their size as JSON. */
export async function storeRows(tx: Connection, rows: EntityRow[]): Promise<number> {
  const lists: RowsByEntity = {};
  for (const row of rows) addRow(lists, row);

  let size = 0;
  for (const entity of ENTITY_NAMES) {
    const list = lists[entity];
    if (!list) continue;
    const json = JSON.stringify(list);
    size += json.length;

    const table = entityTables[entity];
    const assignments = Object.keys(getTableColumns(table)).map(
      (name) => `"${name}" = excluded."${name}"`,
    );
    const { rowCount } = await tx.execute(sql`
      insert into ${table} select * from ${asRecords(table, json)}
      on conflict (id) do update set ${sql.raw(assignments.join(", "))}
      where ${table}."projectId" = excluded."projectId"`);
    if (rowCount !== list.length) {
      throw new Error(`Another project has taken the id of a ${entity}`);
    }
  }
  return size;
}

/** Inserts any number of rows in one statement. A column that no row names takes its default. */
export async function insertMany<Table extends PgTable>(
  tx: Connection,
  table: Table,
  rows: Table["$inferInsert"][],
): Promise<void> {
  if (rows.length === 0) return;
  const names = [...new Set(rows.flatMap((row) => Object.keys(row)))];
  const columns = sql.join(
    names.map((name) => sql.identifier(name)),
    sql`, `,
  );
  await tx.execute(sql`
    insert into ${table} (${columns})
    select ${columns} from ${asRecords(table, JSON.stringify(rows))}`);
}

// One JSON parameter is about twice as fast as a parameter for each value, and has no
// limit of 65,535.
function asRecords(table: PgTable, json: string): SQL {
  return sql`json_populate_recordset(null::${table}, ${json})`;
}
