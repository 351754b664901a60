import { randomBytes } from "node:crypto";
import { inviteFirstAdmin } from "@plumbmark/api/services/auth/invitations";
import type { EntityName, FileEntity, PullResponse, PushResult, Rows } from "@plumbmark/shared";
import { accepted, type Answer } from "./callApi";
import type { Item } from "./items";
import type { TestServer } from "./testServer";

export const PASSWORD = "plumb line and level";

export interface Account {
  userId: string;
  name: string;
  email: string;
  password: string;
  accessToken(): string;
  /**
   * A GET, or with a body a POST. Signs in again when the test has moved the clock
   * past the token.
   */
  call(path: string, body?: object): Promise<Answer>;
}

/** An account as a member of one project. */
export interface Person extends Account {
  memberId: string;
  companyId: string;
  push(...items: Item[]): Promise<PushResult[]>;
  /** Like `push`, but throws unless every item is accepted. */
  save(...items: Item[]): Promise<PushResult[]>;
  pull(since?: string): Promise<PullResponse>;
  /** Every row of an entity that a fresh download gives this person. */
  rows<E extends EntityName>(entity: E): Promise<Rows[E][]>;
  upload(entity: FileEntity, entityId: string, content: Uint8Array | string): Promise<Answer>;
}

/** The token of the invitation or reset link in a text. */
export function tokenIn(text: string): string {
  const [, token] = /\/(?:invite|reset)\/([\w-]+)/.exec(text) ?? [];
  if (!token) throw new Error(`There is no link in: ${text}`);
  return token;
}

/** A new one each time, so that many tests can share a server. */
export function anEmail(name: string): string {
  const [firstName = "someone"] = /[a-z]+/.exec(name.toLowerCase()) ?? [];
  return `${firstName}.${randomBytes(4).toString("hex")}@example.com`;
}

/** Someone whom the operator has invited, and who has no project yet. */
export async function anAccount(
  server: TestServer,
  name = "Alice Archer",
  email = anEmail(name),
): Promise<Account> {
  const link = await inviteFirstAdmin(server.dependencies, email);
  return acceptAs(server, name, tokenIn(link));
}

export async function acceptAs(server: TestServer, name: string, token: string): Promise<Account> {
  const password = PASSWORD;
  let session = await accepted(server.call("/auth/invite/accept", { token, name, password }));
  const { id: userId, email } = session.user;
  const send = (path: string, body?: object) =>
    server.call(path, body, { authorization: `Bearer ${session.accessToken}` });

  async function call(path: string, body?: object) {
    const answer = await send(path, body);
    if (answer.status !== 401) return answer;
    session = await accepted(server.call("/auth/login", { email, password }));
    return send(path, body);
  }
  return { userId, name, email, password, call, accessToken: () => session.accessToken };
}

export async function asPerson(
  server: TestServer,
  account: Account,
  projectId: string,
): Promise<Person> {
  async function push(...items: Item[]): Promise<PushResult[]> {
    const sentAt = server.clock.now().toISOString();
    const edited = items.map((item) => ({ editedAt: sentAt, ...item }));
    return (await accepted(account.call("/sync/push", { projectId, sentAt, items: edited })))
      .results;
  }

  async function save(...items: Item[]) {
    const results = await push(...items);
    const failure = results.find((result) => result.outcome !== "accepted");
    if (failure) throw new Error(`An item was ${failure.outcome}: ${failure.message}`);
    return results;
  }

  function pull(since?: string): Promise<PullResponse> {
    return accepted(
      account.call(`/sync/pull?${new URLSearchParams({ projectId, ...(since && { since }) })}`),
    );
  }

  async function rows<E extends EntityName>(entity: E, since?: string): Promise<Rows[E][]> {
    const page = await pull(since);
    const found: Rows[E][] = page.rows[entity] ?? [];
    return [...found, ...(page.more ? await rows(entity, page.cursor) : [])];
  }

  function upload(entity: FileEntity, entityId: string, content: Uint8Array | string) {
    const form = new FormData();
    for (const [name, value] of Object.entries({ projectId, entity, entityId })) {
      form.set(name, value);
    }
    form.set("file", new Blob([Buffer.from(content)]), "upload");
    return account.call("/media", form);
  }

  const ownRow = `select id, "companyId" from member where "userId" = $1 and "projectId" = $2`;
  const [{ id: memberId, companyId }] = await server.sql(ownRow, [account.userId, projectId]);
  return { ...account, memberId, companyId, push, save, pull, rows, upload };
}
