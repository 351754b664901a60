import type { Member, Substitution, Task } from "@plumbmark/shared";
import type { TestServer } from "../support/server";

/** What decides who sees what, as one commit left it. */
export interface Moment {
  members: Map<string, Member>;
  substitutions: Map<string, Substitution>;
  tasks: Map<string, Task>;
  /** The history entries that exist by then. */
  entryIds: Set<string>;
}

const WATCHED_TABLES = ["member", "substitution", "task", "historyEntry"];

/** Has PostgreSQL note every version of those rows, so that the checks needn't trust the server. */
export async function watchCommits({ sql }: TestServer) {
  await sql(`
    create table "rowVersion" (position serial, commit bigint, entity text, row jsonb);
    create function note_version() returns trigger language plpgsql as $$ begin
      insert into "rowVersion" (commit, entity, row) values (txid_current(), tg_table_name, to_jsonb(new));
      return null;
    end $$`);
  for (const table of WATCHED_TABLES) {
    await sql(`create trigger note_version after insert or update on "${table}"
      for each row execute function note_version()`);
  }
}

/** A moment for each commit since the last call, building on the one before them. */
export async function takeMoments({ sql }: TestServer, before?: Moment) {
  const versions = await sql(
    `with taken as (delete from "rowVersion" returning *) select * from taken order by position`,
  );
  const byCommit = new Map<string, Moment>();
  let latest = before;
  for (const { commit, entity, row } of versions) {
    latest = byCommit.get(commit) ?? copyOf(latest);
    byCommit.set(commit, latest);
    if (entity === "member") latest.members.set(row.id, row);
    if (entity === "substitution") latest.substitutions.set(row.id, row);
    if (entity === "task") latest.tasks.set(row.id, row);
    if (entity === "historyEntry") latest.entryIds.add(row.id);
  }
  return [...byCommit.values()];
}

function copyOf(moment?: Moment): Moment {
  return {
    members: new Map(moment?.members),
    substitutions: new Map(moment?.substitutions),
    tasks: new Map(moment?.tasks),
    entryIds: new Set(moment?.entryIds),
  };
}
