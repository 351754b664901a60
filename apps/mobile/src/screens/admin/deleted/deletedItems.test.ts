import { expect, test } from "vitest";
import { accessOf } from "../../../../../../test/support/accessOf";
import { aPhoto, aSubstitution, onTask } from "../../../../../../test/support/builders";
import { deleting } from "../../../../../../test/support/items";
import { offlinePhone, phoneOnFake } from "../../../../../../test/support/phoneOnFake";
import { wireClient } from "../../../../../../test/support/wireClient";
import { listDeletedItems } from "./deletedItems";

async function listedOn(
  { phone, site }: Awaited<ReturnType<typeof phoneOnFake>>,
  member = site.admin,
) {
  await phone.sync();
  return listDeletedItems(phone.db(), {
    project: site.project,
    access: accessOf(member),
    today: "2027-03-01",
  });
}

test("an admin sees who deleted a task at what time", async () => {
  const scene = await phoneOnFake("admin");
  await wireClient(scene.backend, scene.site.supervisor).save(deleting("task", scene.task));

  expect(await listedOn(scene)).toMatchObject([
    { label: "#1 Cracked tile", deletedBy: "Sam Berg", deletedAt: "2027-03-01T09:00:00.000Z" },
  ]);
});

test("a deletion that hasn't been sent yet is the person's own", async () => {
  const scene = await offlinePhone("admin");
  await scene.phone.edit((editor) => editor.remove("task", scene.task.id));

  expect(await listedOn(scene)).toMatchObject([{ deletedBy: "Ada Lund" }]);
});

test("a deleted photo names its task", async () => {
  const scene = await phoneOnFake("admin");
  scene.backend.put("photo", aPhoto({ ...onTask(scene.task), deleted: true }));

  expect(await listedOn(scene)).toMatchObject([{ kind: "Photo on #1 Cracked tile" }]);
});

test("a deleted substitution names both people", async () => {
  const scene = await phoneOnFake("admin");
  const { tiler, viewer } = scene.site;
  scene.backend.put(
    "substitution",
    aSubstitution({ memberId: tiler.id, substituteMemberId: viewer.id, deleted: true }),
  );

  expect(await listedOn(scene)).toMatchObject([{ label: "Vera Aas for Tom Dahl" }]);
});

test("a supervisor is offered only their own deleted drafts", async () => {
  const scene = await phoneOnFake("supervisor");
  const { backend, site } = scene;
  backend.put("task", site.aTask({ title: "Loose rail", status: "draft", deleted: true }));
  backend.put("task", site.aTask({ title: "Patchy paint", deleted: true }));

  expect(await listedOn(scene, site.supervisor)).toMatchObject([{ label: "#2 Loose rail" }]);
});
