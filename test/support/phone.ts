import { sessionResponseSchema } from "@plumbmark/shared";
import type { EntityName, Fields, Member, Rows, Task } from "@plumbmark/shared";
import { sql } from "drizzle-orm";
import { setImmediate } from "node:timers";
import { listOutbox } from "../../apps/mobile/src/db/outbox";
import { getRow, listRows } from "../../apps/mobile/src/db/rows";
import type { OutboxItem } from "../../apps/mobile/src/db/schema";
import { listUnsentUploads } from "../../apps/mobile/src/db/uploads";
import type { CoreDevice } from "../../apps/mobile/src/device";
import { createAuth } from "../../apps/mobile/src/services/auth";
import { readAnswer, sendJson } from "../../apps/mobile/src/services/http";
import { storeTokens } from "../../apps/mobile/src/services/session";
import type { Signal } from "../../apps/mobile/src/services/signal";
import type { Editor } from "../../apps/mobile/src/sync/editor";
import { nodeCoreDevice, type NodeCoreDevice, type NodeDeviceOptions } from "./device";
import { PASSWORD } from "./site";

/** The fake backend, or a real server behind a line. */
export interface Reachable {
  url: string;
  connect(device: NodeCoreDevice): NodeCoreDevice;
}

export type Phone = Awaited<ReturnType<typeof startApp>>;
type PhoneOptions = Omit<NodeDeviceOptions, "apiUrl">;

const devices: NodeCoreDevice[] = [];

/** For afterEach. */
export function discardPhones() {
  for (const device of devices.splice(0)) device.controls.discard();
}

export function aDevice(server: Reachable, options: PhoneOptions = {}) {
  const device = server.connect(nodeCoreDevice({ ...options, apiUrl: server.url }));
  devices.push(device);
  return device;
}

/** Leaves a session on a device, so that the app starts signed in. */
export async function storeSession(device: CoreDevice, email: string, password = PASSWORD) {
  const answer = await sendJson(device, "/auth/login", { email, password });
  await storeTokens(device, readAnswer(sessionResponseSchema, answer));
}

/** A member's phone, with their project open and downloaded. It has no screens. */
export async function signedInPhone(server: Reachable, member: Member, options?: PhoneOptions) {
  const device = aDevice(server, options);
  await storeSession(device, member.email);
  const phone = await startApp(device, member.projectId);
  await phone.sync();
  return phone;
}

function nextValue<Value>(signal: Signal<Value>) {
  return new Promise<void>((resolve) => {
    const stop = signal.subscribe(() => {
      stop();
      resolve();
    });
  });
}

/** Starts the app on a device that holds a session. */
export async function startApp(device: NodeCoreDevice, projectId: string) {
  const auth = createAuth(device);
  auth.state.subscribe((state) => {
    if (state.phase === "signedIn") state.account.sync.openProject(projectId);
  });
  await auth.restore();

  function account() {
    const state = auth.state.get();
    if (state.phase !== "signedIn") throw new Error("Nobody is signed in on this phone.");
    return state.account;
  }

  const db = () => account().database.db;
  const edit = <Result>(work: (editor: Editor) => Promise<Result>) =>
    account().edit(projectId, work);

  /** Waits until the phone has stopped syncing by itself. */
  async function settled(): Promise<void> {
    await new Promise((resolve) => setImmediate(resolve));
    if (auth.state.get().phase !== "signedIn") return;
    const { status, transfers } = account().sync;
    const { isUploading, isDownloading } = transfers;
    if (status.get().isSyncing) return nextValue(status).then(settled);
    if (isUploading.get()) return nextValue(isUploading).then(settled);
    if (isDownloading.get()) return nextValue(isDownloading).then(settled);
  }

  return {
    device,
    controls: device.controls,
    auth,
    account,
    db,
    edit,
    settled,
    /** "Sync now", and all that follows from it: the transfers, and the round after them. */
    async sync() {
      await account().sync.syncNow();
      await settled();
    },
    problem: () => account().sync.status.get().problem,
    async reconnect() {
      device.controls.setAirplaneMode(false);
      await settled();
    },
    async signIn({ email }: Member) {
      await auth.signIn({ email, password: PASSWORD });
      await settled();
    },
    /** Kills the app and starts it again, which gives a new Phone. */
    async restart(server: Reachable, options?: PhoneOptions) {
      device.controls.close();
      const { folder } = device.controls;
      const phone = await startApp(aDevice(server, { folder, ...options }), projectId);
      await phone.settled();
      return phone;
    },
    updateTask: (opened: Task, changes: Partial<Task>) =>
      edit((editor) => editor.update("task", opened, changes)),
    moveTask: (seen: Task, to: Task["status"], note?: string) =>
      edit((editor) => editor.move("task", seen, to, note)),
    /** Creates a task and opens it, as Save does. */
    recordTask: (fields: Fields["task"]) =>
      edit(async (editor) => editor.move("task", await editor.create("task", fields), "open")),
    async addPhoto(task: Pick<Task, "id">, bytes: Uint8Array) {
      const path = `${account().folder}/photos/${device.newId()}.jpg`;
      await device.files.write(path, bytes);
      const takenAt = device.clock.now().toISOString();
      return edit(async (editor) => {
        const fields = { parentType: "task", parentId: task.id, takenAt } as const;
        const photo = await editor.create("photo", fields);
        await editor.attachFile("photo", photo.id, path);
        return photo;
      });
    },
    row: <E extends EntityName>(entity: E, id: string) => getRow(db(), entity, id),
    /** Deleted ones too. */
    rows: <E extends EntityName>(entity: E): Promise<Rows[E][]> =>
      listRows(db(), projectId, entity, sql`true`),
    outbox: (state: OutboxItem["state"] = "waiting") => listOutbox(db(), state),
    unsentFiles: () => listUnsentUploads(db()),
  };
}
