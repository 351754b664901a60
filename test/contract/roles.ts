import type { EntityName } from "@plumbmark/shared";
import { expect, test } from "vitest";
import { anId } from "../support/builders";
import {
  commenting,
  creating,
  deleting,
  moving,
  photographing,
  restoring,
  updating,
  type Item,
} from "../support/items";
import { NOW, type Person } from "../support/site";
import type { Scene, SetScene } from "./scene";

const EVERYONE: Person[] = ["admin", "supervisor", "tiler", "painter", "viewer"];
const ADMIN: Person[] = ["admin"];
const RECORDERS: Person[] = ["admin", "supervisor"];
const RECORDERS_AND_TILER: Person[] = ["admin", "supervisor", "tiler"];
const ALL_BUT_CONTRACTORS: Person[] = ["admin", "supervisor", "viewer"];
const ALL_BUT_PAINTER: Person[] = ["admin", "supervisor", "tiler", "viewer"];

/** Makes an item for one person to try, and whatever rows it needs. */
type MakeItem = (scene: Scene) => Item | Promise<Item>;

const items = [{ id: anId(), text: "Membrane is whole" }];
const openTask = ({ supervisor, site }: Scene) => supervisor.recordTask(site.taskFields);
const fixedTask = async (scene: Scene) =>
  scene.tiler.save(moving("task", await openTask(scene), "fixed"));

async function startingChecklist({ admin, site }: Scene) {
  const template = await admin.create("checklistTemplate", { name: "Wet room", items });
  return creating("checklist", { templateId: template.id, areaId: site.floor.id, items });
}

function namingSubstitute({ site }: Scene) {
  const people = { memberId: site.tiler.id, substituteMemberId: site.inspector.id };
  return creating("substitution", { ...people, from: "2027-04-01", to: "2027-04-02" });
}

const ROWS: [entity: EntityName, writers: Person[], readers: Person[], MakeItem][] = [
  ["comment", RECORDERS_AND_TILER, ALL_BUT_PAINTER, ({ task }) => commenting(task)],
  ["photo", RECORDERS_AND_TILER, ALL_BUT_PAINTER, ({ task }) => photographing(task)],
  ["checklist", RECORDERS, ALL_BUT_CONTRACTORS, startingChecklist],
  ["siteWalk", RECORDERS, ALL_BUT_CONTRACTORS, () => creating("siteWalk", { startedAt: NOW })],
  ["task", RECORDERS, ADMIN, ({ site }) => creating("task", site.taskFields)],
  ["dailyLog", RECORDERS, ADMIN, () => creating("dailyLog", { date: "2027-03-01" })],
  ["area", ADMIN, EVERYONE, () => creating("area", { kind: "zone", name: "Yard" })],
  [
    "drawing",
    ADMIN,
    EVERYONE,
    ({ site }) => creating("drawing", { areaId: site.floor.id, name: "Plan" }),
  ],
  ["company", ADMIN, EVERYONE, () => creating("company", { name: "Roofers" })],
  ["substitution", ADMIN, EVERYONE, namingSubstitute],
  ["standardText", ADMIN, EVERYONE, () => creating("standardText", { text: "Sealant missing" })],
  ["listField", ADMIN, EVERYONE, () => creating("listField", { name: "Room" })],
  [
    "checklistTemplate",
    ADMIN,
    EVERYONE,
    () => creating("checklistTemplate", { name: "Roof", items }),
  ],
  ["mapLayer", ADMIN, EVERYONE, () => creating("mapLayer", { kind: "gis" })],
];

const CHANGES: [name: string, allowed: Person[], MakeItem][] = [
  ["edit a task", RECORDERS, ({ task }) => updating("task", task, { title: "Loose tile" })],
  [
    "mark a task fixed",
    RECORDERS_AND_TILER,
    async (scene) => moving("task", await openTask(scene), "fixed"),
  ],
  ["close a task", RECORDERS, async (scene) => moving("task", await fixedTask(scene), "closed")],
  ["reject a fix", RECORDERS, async (scene) => moving("task", await fixedTask(scene), "rejected")],
  [
    "delete the supervisor's task",
    RECORDERS,
    async (scene) => deleting("task", await openTask(scene)),
  ],
  [
    "delete the tiler's comment",
    ["admin", "tiler"],
    async ({ tiler, task }) => deleting("comment", await tiler.save(commenting(task))),
  ],
  [
    "restore a task",
    ADMIN,
    async ({ admin, task }) => restoring("task", await admin.save(deleting("task", task))),
  ],
  [
    "delete history",
    [],
    async ({ admin }) => deleting("historyEntry", (await admin.rows("historyEntry"))[0]),
  ],
  ["change a role", ADMIN, ({ site }) => updating("member", site.inspector, { role: "viewer" })],
  ["rename the project", ADMIN, ({ site }) => updating("project", site.project, { name: "Quay" })],
];

async function peopleWho(holds: (person: Person) => Promise<boolean>) {
  const people: Person[] = [];
  for (const person of EVERYONE) if (await holds(person)) people.push(person);
  return people;
}

export function roleContract(setScene: SetScene) {
  async function peopleWhoMay(makeItem: MakeItem) {
    const scene = await setScene();
    return peopleWho(async (person) => {
      const { outcome } = await scene[person].send(await makeItem(scene));
      return outcome === "accepted";
    });
  }

  test.each(ROWS)("who may create a %s", async (_entity, writers, _readers, makeItem) => {
    expect(await peopleWhoMay(makeItem)).toEqual(writers);
  });

  test.each(ROWS)(
    "who receives the admin's new %s",
    async (entity, _writers, readers, makeItem) => {
      const scene = await setScene();
      const { id } = await scene.admin.save(await makeItem(scene));

      const receivers = await peopleWho(async (person) =>
        (await scene[person].rows(entity)).some((row) => row.id === id),
      );

      expect(receivers).toEqual(readers);
    },
  );

  test.each(CHANGES)("who may %s", async (_name, allowed, makeItem) => {
    expect(await peopleWhoMay(makeItem)).toEqual(allowed);
  });
}
