import { expect, test } from "vitest";
import { moving, photographing, updating } from "../../../../test/support/items";
import { siteOnFake } from "../../../../test/support/siteOn";

const BYTES = Uint8Array.of(1, 2, 3);

test("a log's author may send its photo after submitting it", async () => {
  const { supervisor } = await siteOnFake();
  const log = await supervisor.create("dailyLog", { date: "2027-03-01" });
  const photo = await supervisor.save(photographing(log, "dailyLog"));
  await supervisor.save(moving("dailyLog", log, "submitted"));

  expect((await supervisor.upload("photo", photo.id, BYTES)).status).toBe(200);
});

test("a contractor can't supply the bytes of someone else's photo", async () => {
  const { supervisor, tiler, task } = await siteOnFake();
  const photo = await supervisor.save(photographing(task));

  expect((await tiler.upload("photo", photo.id, BYTES)).status).toBe(403);
});

test("someone who is no longer an admin can't replace the drawing that they added", async () => {
  const { admin, site } = await siteOnFake();
  const drawing = await admin.create("drawing", { areaId: site.floor.id, name: "Plan" });
  await admin.upload("drawing", drawing.id, BYTES);
  await admin.save(
    updating("member", site.supervisor, { role: "admin" }),
    updating("member", site.admin, { role: "viewer" }),
  );

  expect((await admin.upload("drawing", drawing.id, Uint8Array.of(4))).status).toBe(403);
});

test("an archived project's logo can't be replaced", async () => {
  const { admin, site } = await siteOnFake();
  await admin.save(updating("project", site.project, { archived: true }));

  expect((await admin.upload("project", site.project.id, BYTES)).body.code).toBe("readOnly");
});
