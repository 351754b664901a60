import { randomUUID } from "node:crypto";
import type { CreateProjectRequest, Fields, Role } from "@plumbmark/shared";
import { accepted } from "./callApi";
import { create, move, type Item } from "./items";
import { acceptAs, anAccount, anEmail, asPerson, tokenIn, type Person } from "./people";
import type { TestServer } from "./testServer";

export interface TestProject {
  id: string;
  /** Alice Archer of Harbour Build, who created it. */
  admin: Person;
  /** Each gives the new row's id. */
  addCompany(name: string): Promise<string>;
  addArea(fields: Fields["area"]): Promise<string>;
  /** Invites someone, to the admin's company unless told, who accepts the link in their mail. */
  addPerson(name: string, role: Role, companyId?: string): Promise<Person>;
}

/** "Harbour House" in Europe/London, with only its admin. */
export async function aProject(
  server: TestServer,
  fields: Partial<CreateProjectRequest> = {},
): Promise<TestProject> {
  const account = await anAccount(server);
  const { id } = await accepted(
    account.call("/projects", {
      id: randomUUID(),
      name: "Harbour House",
      address: "1 Quay Street",
      timeZone: "Europe/London",
      companyName: "Harbour Build",
      ...fields,
    }),
  );
  const admin = await asPerson(server, account, id);

  async function add(item: Item) {
    await admin.save(item);
    return item.entityId;
  }

  return {
    id,
    admin,
    addCompany: (name) => add(create("company", { name })),
    addArea: (area) => add(create("area", area)),
    async addPerson(name, role, companyId = admin.companyId) {
      const email = anEmail(name);
      await accepted(admin.call(`/projects/${id}/invitations`, { email, role, companyId }));
      const { text } = await server.waitForMail(email);
      return asPerson(server, await acceptAs(server, name, tokenIn(text)), id);
    },
  };
}

export interface Site extends TestProject {
  /** Sam Stone, of Harbour Build. */
  supervisor: Person;
  /** Tom Reed, a contractor of North Tiling. */
  tiler: Person;
  /** Paula Pike, a contractor of Bright Paint. */
  painter: Person;
  /** Vera Vale, of Harbour Build. */
  viewer: Person;
  /** Building A, and Floor 2 in it. */
  buildingId: string;
  floorId: string;
  /**
   * The items that create and open a task: unless told, "Cracked tile" on Floor 2 for
   * North Tiling.
   */
  taskItems(fields?: Partial<Fields["task"]>): [Item, Item];
  /** The supervisor pushes those items. Gives the task's id. */
  openTask(fields?: Partial<Fields["task"]>): Promise<string>;
}

/** A project with a floor, three companies and someone in each role. */
export async function aSite(
  server: TestServer,
  fields: Partial<CreateProjectRequest> = {},
): Promise<Site> {
  const project = await aProject(server, fields);
  const buildingId = await project.addArea({ kind: "building", name: "Building A" });
  const floorId = await project.addArea({ kind: "floor", name: "Floor 2", parentId: buildingId });
  const tilingId = await project.addCompany("North Tiling");
  const paintingId = await project.addCompany("Bright Paint");
  const [supervisor, tiler, painter, viewer] = await Promise.all([
    project.addPerson("Sam Stone", "supervisor"),
    project.addPerson("Tom Reed", "contractor", tilingId),
    project.addPerson("Paula Pike", "contractor", paintingId),
    project.addPerson("Vera Vale", "viewer"),
  ]);

  const taskItems: Site["taskItems"] = (task) => {
    const draft = create("task", {
      type: "snag",
      title: "Cracked tile",
      areaId: floorId,
      responsibleCompanyId: tilingId,
      ...task,
    });
    return [draft, move(draft.entityId, { from: "draft", to: "open", moveCount: 0 })];
  };
  const openTask: Site["openTask"] = async (task) => {
    const items = taskItems(task);
    await supervisor.save(...items);
    return items[0].entityId;
  };
  return {
    ...project,
    supervisor,
    tiler,
    painter,
    viewer,
    buildingId,
    floorId,
    taskItems,
    openTask,
  };
}
