import { inTransaction, projectSource, storeRows, tables, type Connection } from "@plumbmark/db";
import {
  notFound,
  openLedger,
  stampRows,
  type EntityRow,
  type Ledger,
  type PullSource,
} from "@plumbmark/shared";
import { eq } from "drizzle-orm";
import type { Dependencies } from "../../dependencies";

const { projectCounter } = tables;

// A pull's page is a range of change numbers. Large rows use up more of them, to keep pages small.
const BYTES_PER_CHANGE = 2048;

/** One project, as one transaction sees it. */
export interface ProjectView {
  projectId: string;
  tx: Connection;
  source: PullSource;
  ledger: Ledger;
  now: Date;
}

export interface LockedProject extends ProjectView {
  /** Stored with the commit. */
  counters: { lastChangeNumber: number; lastTaskNumber: number };
  /** Stamps the rows with the next change numbers, stores them, and gives them back stamped. */
  save(rows: EntityRow[]): Promise<EntityRow[]>;
}

/** The only way to write a project's rows: in one transaction, under the project's lock. */
export function writeProject<Result>(
  { db, turns, clock }: Dependencies,
  projectId: string,
  work: (project: LockedProject) => Promise<Result>,
): Promise<Result> {
  const isThisProject = eq(projectCounter.projectId, projectId);

  async function lockAndWork(tx: Connection): Promise<Result> {
    const [stored] = await tx
      .select()
      .from(projectCounter)
      .where(isThisProject)
      .for("no key update");
    if (!stored) throw notFound("project");
    const view = viewOf(tx, projectId, clock());
    const counters = {
      lastChangeNumber: stored.lastChangeNumber,
      lastTaskNumber: stored.lastTaskNumber,
    };

    async function save(rows: EntityRow[]): Promise<EntityRow[]> {
      const stamped = stampRows(rows, counters.lastChangeNumber);
      const size = await storeRows(tx, stamped);
      counters.lastChangeNumber += Math.max(stamped.length, Math.ceil(size / BYTES_PER_CHANGE));
      stamped.forEach(view.ledger.remember);
      return stamped;
    }

    const result = await work({ ...view, counters, save });
    await tx.update(projectCounter).set(counters).where(isThisProject);
    return result;
  }

  // Writers wait here without a connection, so a busy project leaves the pool to the others.
  return turns(`write ${projectId}`, 1, () => inTransaction(db, lockAndWork));
}

const ONE_MOMENT = { isolationLevel: "repeatable read", accessMode: "read only" } as const;

/** Reads a project as it was at one moment. Its readers share half of the pool at most. */
export function readProject<Result>(
  { db, turns, clock, settings }: Dependencies,
  projectId: string,
  work: (project: ProjectView) => Promise<Result>,
): Promise<Result> {
  return turns(`read ${projectId}`, Math.floor(settings.DATABASE_POOL_SIZE / 2), () =>
    inTransaction(db, (tx) => work(viewOf(tx, projectId, clock())), ONE_MOMENT),
  );
}

function viewOf(tx: Connection, projectId: string, now: Date): ProjectView {
  const source = projectSource(tx, projectId);
  return { projectId, tx, source, ledger: openLedger(projectId, source), now };
}
