import { tables } from "@plumbmark/db";
import type { MembersResponse } from "@plumbmark/shared";
import { and, eq, sql } from "drizzle-orm";
import type { Dependencies } from "../../dependencies";
import { needActiveAccess, type Caller } from "./membership";
import { readProject } from "./transactions";

const { member } = tables;

const PAGE_SIZE = 100;

/** One page of members by name. `afterId` is the last member of the page before. */
export function listMembers(
  dependencies: Dependencies,
  { userId, projectId }: Caller,
  afterId: string | undefined,
): Promise<MembersResponse> {
  return readProject(dependencies, projectId, async (project) => {
    await needActiveAccess(project, userId);
    const { tx, ledger } = project;

    const last = afterId ? await ledger.need("member", afterId) : undefined;
    const comesLater =
      last && sql`(lower(${member.name}), ${member.id}) > (lower(${last.name}), ${last.id})`;
    const found = await tx
      .select({ id: member.id })
      .from(member)
      .where(and(eq(member.projectId, projectId), comesLater))
      .orderBy(sql`lower(${member.name})`, member.id)
      .limit(PAGE_SIZE + 1);

    const ids = found.slice(0, PAGE_SIZE).map(({ id }) => id);
    await ledger.preload("member", ids);
    return {
      members: await Promise.all(ids.map((id) => ledger.need("member", id))),
      next: found.length > PAGE_SIZE ? (ids.at(-1) ?? null) : null,
    };
  });
}
