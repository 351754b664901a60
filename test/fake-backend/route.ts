import { findAccess, notFound, openLedger, type User } from "@plumbmark/shared";
import type { Store } from "./store";

/** What all routes work on. */
export interface World {
  store: Store;
  files: Map<string, Uint8Array>;
  now: () => Date;
}

export interface Call {
  /** What stands in place of the route's `*`. */
  param: string;
  /** The JSON body, the form's fields or the query. */
  input: unknown;
  file: Uint8Array;
  /** Refuses unless the call has a valid access token. */
  user: () => User;
}

/** By method and path, such as "GET /drawings/*". A route gives its answer or throws a Refusal. */
export type Routes = Record<string, (call: Call) => unknown>;

/** A project as one user reaches it. To anyone but a member it doesn't exist. */
export async function enterProject({ store, now }: World, user: User, projectId: string) {
  const source = store.source(projectId);
  const [member] = await source.find("member", "userId", [user.id]);
  if (!member) throw notFound("project");
  const ledger = openLedger(projectId, source);
  return { source, member, ledger, access: await findAccess(ledger, member.id, now()) };
}
