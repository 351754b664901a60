import { randomUUID } from "node:crypto";
import { pushResponseSchema, sessionResponseSchema } from "@plumbmark/shared";
import type {
  EntityName,
  Fields,
  FileEntity,
  MovePayload,
  PushItem,
  UpdatePayload,
} from "@plumbmark/shared";
import { DEMO_PASSWORD } from "./logins";

export const PROJECT_ID = "0a4b0c55-7d1e-4a52-9b63-5f2d8c1e7a01";

const DAY_MS = 24 * 60 * 60 * 1000;

/** Someone signed in, who works on the demo project through the API as their phone would. */
export interface Person {
  /** A POST when there is a body, else a GET. */
  call(path: string, body?: object): Promise<unknown>;
  push(items: PushItem[]): Promise<void>;
  upload(entity: FileEntity, entityId: string, content: Uint8Array | string): Promise<void>;
}

async function call(url: string, body?: object, accessToken?: string): Promise<unknown> {
  const response = await fetch(url, {
    method: body ? "POST" : "GET",
    headers: accessToken ? { authorization: `Bearer ${accessToken}` } : {},
    body:
      body instanceof FormData
        ? body
        : body && new Blob([JSON.stringify(body)], { type: "application/json" }),
  });
  if (!response.ok) throw new Error(`${url} answered ${response.status}: ${await response.text()}`);
  return response.json();
}

/** `invitation` is any text that holds the invitation's link. */
export async function acceptInvitation(
  apiUrl: string,
  invitation: string,
  name: string,
): Promise<Person> {
  const token = /\/invite\/([\w-]+)/.exec(invitation)?.[1];
  const session = await call(`${apiUrl}/auth/invite/accept`, {
    token,
    name,
    password: DEMO_PASSWORD,
  });
  const { accessToken } = sessionResponseSchema.parse(session);
  const send: Person["call"] = (path, body) => call(apiUrl + path, body, accessToken);

  return {
    call: send,
    async push(items) {
      const answer = await send("/sync/push", { projectId: PROJECT_ID, sentAt: daysAgo(0), items });
      const failed = pushResponseSchema
        .parse(answer)
        .results.find(({ outcome }) => outcome !== "accepted");
      if (failed) throw new Error(`The server didn't accept the demo's data: ${failed.message}`);
    },
    async upload(entity, entityId, content) {
      const form = new FormData();
      form.set("projectId", PROJECT_ID);
      form.set("entity", entity);
      form.set("entityId", entityId);
      form.set("file", new Blob([Buffer.from(content)]));
      await send("/media", form);
    },
  };
}

export function daysAgo(days: number): string {
  return new Date(Date.now() - days * DAY_MS).toISOString();
}

export function create<E extends EntityName>(
  entity: E,
  payload: Fields[E],
  editedAt = daysAgo(30),
): PushItem {
  return { id: randomUUID(), entity, entityId: randomUUID(), op: "create", payload, editedAt };
}

export function move(created: PushItem, payload: MovePayload, editedAt: string): PushItem {
  return { ...created, id: randomUUID(), op: "statusChange", payload, editedAt };
}

export function update(entity: EntityName, entityId: string, payload: UpdatePayload): PushItem {
  return { id: randomUUID(), entity, entityId, op: "update", payload, editedAt: daysAgo(0) };
}
