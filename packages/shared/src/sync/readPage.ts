import { accessOn, canSee, isDraft, type Access } from "../access";
import type { PullQuery, PullResponse } from "../api";
import { dayIn } from "../dates";
import { addRow, ROOT_ENTITIES, type EntityRow, type RowsByEntity } from "../entities";
import { accessFingerprint, readCursor, writeCursor, type Cursor } from "./cursor";
import { openLedger, type Ledger, type RowSource } from "./ledger";
import { findRoot, findStanding } from "./lookups";

export interface PullSource extends RowSource {
  /** Every row, of any entity, whose change number is above `after` and at most `upTo`. */
  changesBetween(after: number, upTo: number): Promise<EntityRow[]>;
}

export interface PullContext {
  memberId: string;
  now: Date;
  lastChangeNumber: number;
  /** Restoring a backup changes it, so that phones that were ahead download again. */
  databaseId: string;
  /** How many change numbers a page covers, and so the most rows that it can hold. */
  pageSize: number;
}

/** One page of a pull. The source must show one moment of the database throughout. */
export async function readPage(
  source: PullSource,
  query: PullQuery,
  context: PullContext,
): Promise<PullResponse> {
  const { lastChangeNumber, now } = context;
  const ledger = openLedger(query.projectId, source);
  const project = await ledger.need("project", query.projectId);
  const today = dayIn(project.timeZone, now);
  const standing = await findStanding(ledger, context.memberId);

  const view = `${context.databaseId}.${accessFingerprint(standing, today)}`;
  const sent = query.since === undefined ? null : readCursor(query.since);
  const canContinue = sent?.view === view && sent.changeNumber <= lastChangeNumber;
  const cursor = canContinue ? sent : { view, changeNumber: 0, startedAt: lastChangeNumber };

  const after = standing.member.active ? cursor.changeNumber : lastChangeNumber;
  const upTo = Math.min(after + context.pageSize, lastChangeNumber);
  const changes = upTo > after ? await source.changesBetween(after, upTo) : [];

  return {
    ...(await sortByVisibility(ledger, accessOn(today, standing), changes, cursor)),
    cursor: writeCursor({ ...cursor, changeNumber: upTo }),
    more: upTo < lastChangeNumber,
    restart: query.since !== undefined && !canContinue,
    now: now.toISOString(),
  };
}

async function sortByVisibility(
  ledger: Ledger,
  access: Access,
  changes: EntityRow[],
  cursor: Cursor,
): Promise<Pick<PullResponse, "rows" | "hidden">> {
  changes.forEach(ledger.remember);
  for (const entity of ROOT_ENTITIES) {
    const hanging = changes.filter(({ row }) => row.rootEntity === entity);
    await ledger.preload(
      entity,
      hanging.flatMap(({ row }) => row.rootId ?? []),
    );
  }

  const rows: RowsByEntity = {};
  const hidden: string[] = [];
  for (const change of changes) {
    if (canSee(access, await findRoot(ledger, change))) addRow(rows, change);
    else if (mayBeOnPhone(change, cursor)) hidden.push(change.row.id);
  }
  return { rows, hidden };
}

// A task that hasn't changed since the pull began was hidden then too, so it was never sent.
function mayBeOnPhone(change: EntityRow, cursor: Cursor): boolean {
  return change.entity === "task" && !isDraft(change) && change.row.changeNumber > cursor.startedAt;
}
