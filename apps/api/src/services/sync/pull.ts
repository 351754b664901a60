import { tables } from "@plumbmark/db";
import {
  notFound,
  readCursor,
  readPage,
  type PullQuery,
  type PullResponse,
} from "@plumbmark/shared";
import { and, eq, sql } from "drizzle-orm";
import type { Dependencies } from "../../dependencies";
import { readProject } from "../projects/transactions";

const { installation, member, projectCounter } = tables;

// A table that is restored from a dump gets a new oid, which covers an operator who forgets to
// give the installation a new id.
const databaseId = sql<string>`(select left(md5(id::text || tableoid), 16) from ${installation})`;

/** A project's large pages take turns, so that a crew's first morning doesn't slow anyone's polls. */
export async function pull(
  dependencies: Dependencies,
  userId: string,
  query: PullQuery,
): Promise<PullResponse> {
  const read = (): Promise<PullResponse> => readPageOf(dependencies, userId, query);
  if (!(await isFarBehind(dependencies, query))) return read();
  return dependencies.turns(`download ${query.projectId}`, 1, read);
}

async function isFarBehind({ db, settings }: Dependencies, query: PullQuery): Promise<boolean> {
  const [counter] = await db
    .select()
    .from(projectCounter)
    .where(eq(projectCounter.projectId, query.projectId));
  const pulled = readCursor(query.since ?? "")?.changeNumber ?? 0;
  return (counter?.lastChangeNumber ?? 0) - pulled > settings.PULL_PAGE_SIZE / 2;
}

function readPageOf(
  dependencies: Dependencies,
  userId: string,
  query: PullQuery,
): Promise<PullResponse> {
  return readProject(dependencies, query.projectId, async ({ tx, source, now }) => {
    const [reader] = await tx
      .select({
        memberId: member.id,
        lastChangeNumber: projectCounter.lastChangeNumber,
        databaseId,
      })
      .from(member)
      .innerJoin(projectCounter, eq(projectCounter.projectId, member.projectId))
      .where(and(eq(member.userId, userId), eq(member.projectId, query.projectId)));
    if (!reader) throw notFound("project");

    return readPage(source, query, {
      ...reader,
      now,
      pageSize: dependencies.settings.PULL_PAGE_SIZE,
    });
  });
}
