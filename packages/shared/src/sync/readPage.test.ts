import { expect, test } from "vitest";
import { aSubstitution } from "../../../../test/support/builders";
import { updating } from "../../../../test/support/items";
import { siteOnFake } from "../../../../test/support/siteOn";

test("a download comes in pages that bring each row once", async () => {
  const { admin } = await siteOnFake({ pageSize: 6 });

  const first = await admin.pull();
  const second = await admin.pull(first.cursor);
  const third = await admin.pull(second.cursor);

  const pages = [first, second, third];
  expect(pages.map(({ rows, more }) => [Object.values(rows).flat().length, more])).toEqual([
    [6, true],
    [6, true],
    [3, false],
  ]);
});

test("a first download names no task that the reader can't see", async () => {
  const { painter } = await siteOnFake();

  expect((await painter.pull()).hidden).toEqual([]);
});

test("a cursor that can't be read starts the pull again", async () => {
  const { admin } = await siteOnFake();

  expect((await admin.pull("nonsense")).restart).toBe(true);
});

test("a cursor from another database starts the pull again", async () => {
  const { cursor } = await (await siteOnFake()).admin.pull();
  const restored = await siteOnFake();

  expect((await restored.admin.pull(cursor)).restart).toBe(true);
});

test("only the first page of a restart says so", async () => {
  const { admin } = await siteOnFake({ pageSize: 6 });
  const first = await admin.pull("nonsense");

  expect((await admin.pull(first.cursor)).restart).toBe(false);
});

test("a change to someone else's role restarts nobody else", async () => {
  const { admin, tiler, site } = await siteOnFake();
  const { cursor } = await tiler.pull();

  await admin.save(updating("member", site.painter, { role: "viewer" }));

  expect((await tiler.pull(cursor)).restart).toBe(false);
});

test("a midnight in the middle of a substitution restarts nothing", async () => {
  const { backend, painter, site, clock } = await siteOnFake();
  const people = { memberId: site.tiler.id, substituteMemberId: site.painter.id };
  backend.put("substitution", aSubstitution({ ...people, from: "2027-03-01", to: "2027-03-12" }));
  const { cursor } = await painter.pull();

  clock.set("2027-03-02T09:00:00Z");

  expect((await painter.pull(cursor)).restart).toBe(false);
});

test("switching off mail about one's own changes restarts nothing", async () => {
  const { tiler, site } = await siteOnFake();
  const { cursor } = await tiler.pull();

  await tiler.save(updating("member", site.tiler, { mailOwnChanges: false }));

  expect((await tiler.pull(cursor)).restart).toBe(false);
});

test("a role that was changed and changed back between two pulls restarts the pull", async () => {
  const { admin, tiler, site } = await siteOnFake();
  const { cursor } = await tiler.pull();

  const asViewer = await admin.save(updating("member", site.tiler, { role: "viewer" }));
  await admin.save(updating("member", asViewer, { role: "contractor" }));

  expect((await tiler.pull(cursor)).restart).toBe(true);
});
