import { Refusal } from "../../api";
import type { EntityName, Op, SyncedRow } from "../../entities";
import type { Ledger } from "../ledger";
import type { Values } from "../mergeUnits";

/** What is particular to one entity when a row of it changes. Who may do it is in access/. */
export interface EntityRule<Row> {
  /** What a phone may send for it. */
  ops: Op[];
  /** Fields that a create sets and no update changes. */
  setOnce?: (keyof Row & string)[];
  /** Where each status can go. */
  moves?: Record<string, string[]>;
  /** The server's own fields of a new row, where they have no plain default. */
  initial?: (payload: Values, authorId: string) => Values;
  /** What a new row hangs on. */
  root?: (row: Row, ledger: Ledger) => Promise<Pick<SyncedRow, "rootEntity" | "rootId">>;
  /** The other rows that it names. The sender must be able to see each. */
  references?: (row: Row) => Reference[];
  /** It records what was, so it may name an area or a company that has been deleted since. */
  mayNameDeleted?: boolean;
  /** Throws a Refusal if the row must not be stored like this. A new row has no `before`. */
  check?: (row: Row, before: Row | undefined, ledger: Ledger) => Promise<void> | void;
}

export type Reference = [entity: EntityName, id: string | null];

export const EDIT_OPS: Op[] = ["create", "update", "delete", "restore"];

export function invalid(message: string): Refusal {
  return new Refusal("invalid", message);
}

export function isLive(row: SyncedRow): boolean {
  return !row.deleted;
}

/** Only its author sees a draft, so it can't keep an admin from deleting its area or company. */
export function isFiled(row: SyncedRow & { status?: string }): boolean {
  return isLive(row) && row.status !== "draft";
}
