import { isDraft, isRoot } from "../access";
import { entityRow, type EntityRow } from "../entities";
import type { RowSource } from "./ledger";

const HANGING_ENTITIES = ["photo", "comment", "historyEntry", "notice"] as const;

/** Whether a change gives a task or a log other readers. */
export function changesReaders(before: EntityRow, after: EntityRow): boolean {
  if (!isRoot(before) || !isRoot(after)) return false;
  if (isDraft(before) !== isDraft(after)) return true;
  return (
    before.entity === "task" &&
    after.entity === "task" &&
    before.row.responsibleCompanyId !== after.row.responsibleCompanyId
  );
}

/** The stored rows that hang on these roots, oldest change first. */
export async function rowsHangingOn(source: RowSource, rootIds: string[]): Promise<EntityRow[]> {
  if (rootIds.length === 0) return [];
  const hanging: EntityRow[] = [];
  for (const entity of HANGING_ENTITIES) {
    for (const row of await source.find(entity, "rootId", rootIds))
      hanging.push(entityRow(entity, row));
  }
  return hanging.sort((a, b) => a.row.changeNumber - b.row.changeNumber);
}

/** Gives each row the project's next change number, so that the next pull brings it. */
export function stampRows(rows: EntityRow[], lastChangeNumber: number): EntityRow[] {
  return rows.map(({ entity, row }, index) =>
    entityRow(entity, { ...row, changeNumber: lastChangeNumber + index + 1 }),
  );
}
