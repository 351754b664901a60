import { pullResponseSchema, pushResponseSchema } from "@plumbmark/shared";
import type {
  EntityName,
  Member,
  PullResponse,
  PushResult,
  Rows,
  SessionResponse,
} from "@plumbmark/shared";
import type { HttpAnswer } from "../../apps/mobile/src/device";
import { sendJson } from "../../apps/mobile/src/services/http";
import { creating, opening, type Item } from "./items";
import { aDevice, type Reachable } from "./phone";

export interface Backend extends Reachable {
  now: () => Date;
  /** A new session, without the cost of checking a password. */
  sessionOf(member: Member): SessionResponse | Promise<SessionResponse>;
}

export type WireClient = ReturnType<typeof wireClient>;

const withJson = ({ status, body }: HttpAnswer) => ({ status, body: JSON.parse(body) });

/** One member talking to a backend with no sync engine between, to see exactly what it answers. */
export function wireClient(backend: Backend, member: Member) {
  const { projectId } = member;
  const device = aDevice(backend);

  // A session for each call, so that a test can move the clock as far as it likes.
  async function headers() {
    return { authorization: `Bearer ${(await backend.sessionOf(member)).accessToken}` };
  }

  /** A POST when there is a body, else a GET. */
  async function call(path: string, body?: object) {
    return withJson(await sendJson(device, path, body, await headers()));
  }

  async function transferOf(address: string) {
    return {
      url: backend.url + address,
      headers: await headers(),
      path: device.newId(),
      signal: new AbortController().signal,
      onProgress: () => undefined,
    };
  }

  async function push(items: Item[], sentAt = backend.now().toISOString()) {
    const dated = items.map((item) => ({ ...item, editedAt: item.editedAt ?? sentAt }));
    const { body } = await call("/sync/push", { projectId, sentAt, items: dated });
    return pushResponseSchema.parse(body).results;
  }

  /** Pushes the items, and gives the result of the last. */
  async function send(...items: Item[]) {
    return (await push(items)).at(-1) as PushResult;
  }

  async function pull(since?: string) {
    const sinceQuery = since ? `&since=${encodeURIComponent(since)}` : "";
    const { body } = await call(`/sync/pull?projectId=${projectId}${sinceQuery}`);
    return pullResponseSchema.parse(body) as PullResponse;
  }

  /** For setting a scene: gives the last item's row, and throws if it is refused. */
  async function save<Row = Rows["task"]>(...items: Item[]) {
    const { outcome, message, row } = await send(...items);
    if (outcome === "refused") throw new Error(message);
    return row as Row;
  }

  return {
    call,
    push,
    send,
    save,
    pull,
    create: <E extends EntityName>(entity: E, fields: object) =>
      save<Rows[E]>(creating(entity, fields)),
    recordTask(fields: object) {
      const draft = creating("task", fields);
      return save(draft, opening(draft.entityId));
    },
    /** What the first page of a fresh download holds. */
    rows: async <E extends EntityName>(entity: E) =>
      ((await pull()).rows[entity] ?? []) as Rows[E][],
    async upload(entity: string, entityId: string, bytes: Uint8Array) {
      const transfer = await transferOf("/media");
      await device.files.write(transfer.path, bytes);
      const fields = { projectId, entity, entityId };
      return withJson(await device.transfers.upload({ ...transfer, fields }));
    },
    async download(address: string) {
      const transfer = await transferOf(address);
      const { status } = await device.transfers.download(transfer);
      return { status, bytes: await device.files.readBytes(device.files.uriOf(transfer.path)) };
    },
  };
}
