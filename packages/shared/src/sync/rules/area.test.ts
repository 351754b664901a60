import { expect, test } from "vitest";
import { deleting, opening, updating } from "../../../../../test/support/items";
import { siteOnFake } from "../../../../../test/support/siteOn";
import type { WireClient } from "../../../../../test/support/wireClient";

const TOO_DEEP = "Areas can be nested 8 levels deep at most.";

/** Gives the id of the innermost. */
async function nestZones(admin: WireClient, levels: number) {
  let parentId: string | null = null;
  for (let level = 0; level < levels; level += 1) {
    const fields: object = { kind: "zone", name: "Zone", parentId };
    parentId = (await admin.create("area", fields)).id;
  }
  return parentId;
}

test.each([
  ["a task", "floor", "Floor 1 still holds"],
  ["another area", "building", "Building A still holds"],
] as const)("an area that holds %s can't be deleted", async (_name, area, message) => {
  const { admin, site } = await siteOnFake();

  expect((await admin.send(deleting("area", site[area]))).message).toContain(message);
});

test("an area that holds a drawing can't be deleted", async () => {
  const { admin } = await siteOnFake();
  const yard = await admin.create("area", { kind: "zone", name: "Yard" });
  await admin.create("drawing", { areaId: yard.id, name: "Plan" });

  expect((await admin.send(deleting("area", yard))).outcome).toBe("refused");
});

test("an area can be deleted in the batch that empties it", async () => {
  const { admin, site, task } = await siteOnFake();

  const result = await admin.send(
    updating("task", task, { areaId: site.building.id }),
    deleting("area", site.floor),
  );

  expect(result.outcome).toBe("accepted");
});

test("a building can't be moved into its own floor", async () => {
  const { admin, site } = await siteOnFake();

  const result = await admin.send(updating("area", site.building, { parentId: site.floor.id }));

  expect(result.message).toBe("An area can't be moved into itself.");
});

test("a ninth level is refused", async () => {
  const { admin } = await siteOnFake();
  const parentId = await nestZones(admin, 8);

  const ninth = admin.create("area", { kind: "zone", name: "Zone", parentId });

  await expect(ninth).rejects.toThrow(TOO_DEEP);
});

test("a move is refused when an area under the moved one would lie too deep", async () => {
  const { admin, site } = await siteOnFake();
  const parentId = await nestZones(admin, 7);

  const { message } = await admin.send(updating("area", site.building, { parentId }));

  expect(message).toBe(TOO_DEEP);
});

async function withDraftInYard() {
  const scene = await siteOnFake();
  const yard = await scene.admin.create("area", { kind: "zone", name: "Yard" });
  const draft = await scene.supervisor.create("task", {
    ...scene.site.taskFields,
    areaId: yard.id,
  });
  return { ...scene, yard, draft };
}

test("someone's draft doesn't keep an area from being deleted", async () => {
  const { admin, yard } = await withDraftInYard();

  expect((await admin.send(deleting("area", yard))).outcome).toBe("accepted");
});

test("a draft can't be opened in an area that has been deleted", async () => {
  const { admin, supervisor, yard, draft } = await withDraftInYard();
  await admin.save(deleting("area", yard));

  const { message } = await supervisor.send(opening(draft.id));

  expect(message).toBe("The area Yard has been deleted.");
});
