import type { EntityName, Rows } from "@plumbmark/shared";
import type { PgTable } from "drizzle-orm/pg-core";
import * as schema from "./schema";

/**
 * Each entity's table has the entity's name. The type proves that it has a column for
 * each field.
 */
export const entityTables: { [E in EntityName]: PgTable & { $inferSelect: Rows[E] } } = schema;
