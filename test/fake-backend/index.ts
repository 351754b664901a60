import { entityRow, withAccessCounted } from "@plumbmark/shared";
import type { EntityName, EntityRow, FileEntity, Rows, User } from "@plumbmark/shared";
import { anId } from "../support/builders";
import type { NodeCoreDevice } from "../support/device";
import { aSite, PASSWORD } from "../support/site";
import { createAccounts } from "./accounts";
import { mediaRoutes, storeFile } from "./media";
import { createLine } from "./modes";
import { invitationRoutes, projectRoutes } from "./projects";
import type { World } from "./route";
import { serve } from "./serve";
import { createStore } from "./store";
import { syncRoutes } from "./sync";

export * from "./modes";

export type FakeBackend = ReturnType<typeof createFakeBackend>;

/** The API in memory. What it accepts, merges and shows is decided by the shared rules. */
export function createFakeBackend({ now = () => new Date(), pageSize = 1_000 } = {}) {
  const store = createStore();
  const world: World = { store, files: new Map(), now };
  const accounts = createAccounts();
  const line = createLine();
  const routes = {
    ...accounts.routes,
    ...projectRoutes(world),
    ...invitationRoutes(world, accounts),
    ...syncRoutes(world, pageSize),
    ...mediaRoutes(world),
  };
  const radioFor = serve(routes, accounts);

  /** An account that signs in with PASSWORD. */
  function addUser(user: Partial<User> & { email: string }) {
    const defaults = { id: anId(), name: "Nora Vik", canCreateProjects: false };
    return accounts.add({ ...defaults, ...user }, PASSWORD);
  }

  return {
    ...line,
    url: "https://plumbmark.invalid",
    /** The same phone, with this backend as its fetch and its transfers. */
    connect: <Phone extends NodeCoreDevice>(device: Phone): Phone =>
      line.connect({ ...device, ...radioFor(device.files) }),
    now,
    sessionOf: ({ email }: Pick<User, "email">) =>
      accounts.startSession(accounts.checkPassword(email, PASSWORD)),
    addUser,
    addSite(site = aSite()) {
      for (const { userId, name, email, role } of site.members) {
        addUser({ id: userId, name, email, canCreateProjects: role === "admin" });
      }
      store.write(site.project.id, site.rows);
      return site;
    },
    /** Stores a row as it is, with no check and no history. A task gets the next number. */
    put<E extends EntityName>(entity: E, row: Rows[E]): Rows[E] {
      const subject: EntityRow = entityRow<EntityName>(entity, { ...row });
      if (subject.entity === "task") {
        subject.row.number ??= ++store.countersOf(row.projectId).lastTaskNumber;
      }
      if (subject.entity === "member") {
        const before = store.rows("member").find(({ id }) => id === row.id);
        if (before) subject.row = withAccessCounted(before, subject.row);
      }
      return store.write(row.projectId, [subject])[0]?.row as Rows[E];
    },
    /** Keeps a file for a row, and gives the address to put in that row. */
    putFile: (entity: FileEntity, id: string, bytes: Uint8Array) =>
      storeFile(world, entity, id, bytes),
    rows: store.rows,
    files: world.files,
    /** The token of the last invitation or password link that went to an address. */
    mailedToken: (email: string) => accounts.mailedTokens.get(email),
    expireAccessTokens: accounts.expireAccessTokens,
  };
}
