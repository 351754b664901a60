import { expect, test } from "vitest";
import { commenting, creating, deleting, moving, updating } from "../../../../test/support/items";
import { siteOnFake } from "../../../../test/support/siteOn";
import type { WireClient } from "../../../../test/support/wireClient";
import { readDiff } from "../entities";

async function lastEntry(reader: WireClient) {
  const entry = (await reader.rows("historyEntry")).at(-1);
  return entry && { ...entry, changes: readDiff(entry.diffJson) };
}

async function afterReopening() {
  const scene = await siteOnFake();
  let task = scene.task;
  for (const status of ["fixed", "closed", "open"]) {
    task = await scene.supervisor.save(moving("task", task, status));
  }
  return scene;
}

test("a move that skips a status is refused", async () => {
  const { supervisor, task } = await siteOnFake();

  const { message } = await supervisor.send(moving("task", task, "closed"));

  expect(message).toBe("That status change isn't possible.");
});

test("a task's move must say how many moves it has seen", async () => {
  const { tiler, task } = await siteOnFake();

  const result = await tiler.send(moving("task", { ...task, moveCount: undefined }, "fixed"));

  expect(result.outcome).toBe("refused");
});

test("a move from before a reopening is superseded, in words", async () => {
  const { tiler, task } = await afterReopening();

  expect(await tiler.send(moving("task", task, "fixed"))).toMatchObject({
    outcome: "superseded",
    message: "Someone else moved this task on before your change arrived, so it stayed Open.",
    row: { status: "open", moveCount: 4 },
  });
});

test("a superseded move's note is kept", async () => {
  const { tiler, task } = await afterReopening();

  await tiler.send(moving("task", task, "fixed", "Regrouted"));

  expect(await lastEntry(tiler)).toMatchObject({
    note: "Regrouted",
    changes: [{ field: "status", from: "open", to: "fixed", conflict: "lost" }],
  });
});

test("a move to where the task is already counts as no second move", async () => {
  const { supervisor, tiler, task } = await siteOnFake();
  await supervisor.save(moving("task", task, "fixed"));

  const result = await tiler.send(moving("task", task, "fixed"));

  expect(result).toMatchObject({ outcome: "accepted", row: { moveCount: 2 } });
});

test("a move to where the task is already keeps its note", async () => {
  const { supervisor, tiler, task } = await siteOnFake();
  await supervisor.save(moving("task", task, "fixed"));

  await tiler.send(moving("task", task, "fixed", "Regrouted"));

  expect((await lastEntry(tiler))?.note).toBe("Regrouted");
});

test("a superseded edit names the fields that it lost", async () => {
  const { supervisor, inspector, task, clock } = await siteOnFake();
  clock.set("2027-03-03T09:00:00Z");
  await inspector.save(updating("task", task, { title: "Theirs", listValues: { Room: "Hall" } }));
  const changes = { title: "Mine", listValues: { Room: "Bath" }, description: "By the door" };

  const result = await supervisor.send(updating("task", task, changes, "2027-03-02T09:00:00Z"));

  expect(result.message).toBe(
    "Someone else's later change stands for: Title, List values. Yours is kept in the history.",
  );
});

test("an edit that changes nothing leaves no history", async () => {
  const { supervisor, task } = await siteOnFake();

  await supervisor.save(updating("task", task, { title: task.title }));

  expect((await lastEntry(supervisor))?.action).toBe("statusChange");
});

test("two sets of list values that pass the limit only together are refused", async () => {
  const { supervisor, task } = await siteOnFake();
  const sixtyOf = (name: string) => ({
    listValues: Object.fromEntries(Array.from({ length: 60 }, (_, n) => [name + n, "Yes"])),
  });
  await supervisor.save(updating("task", task, sixtyOf("A")));

  const { message } = await supervisor.send(updating("task", task, sixtyOf("B")));

  expect(message).toBe("List values: Use at most 100 entries.");
});

test("history says whose rights a substitute used", async () => {
  const { admin, viewer, site, task } = await siteOnFake();
  const people = { memberId: site.tiler.id, substituteMemberId: site.viewer.id };
  await admin.create("substitution", { ...people, from: "2027-03-01", to: "2027-03-01" });

  await viewer.save(moving("task", task, "fixed"));

  expect(await lastEntry(admin)).toMatchObject({
    actorId: site.viewer.id,
    onBehalfOfId: site.tiler.id,
  });
});

test("a move is never dated before the move that it follows", async () => {
  const { supervisor, tiler, task, clock } = await siteOnFake();
  clock.set("2027-03-03T09:00:00Z");
  const fixed = await tiler.save(moving("task", task, "fixed"));

  await supervisor.save({ ...moving("task", fixed, "closed"), editedAt: "2027-03-02T09:00:00Z" });

  expect((await lastEntry(supervisor))?.at).toBe("2027-03-03T09:00:00.000Z");
});

test("an edit to a deleted task is stored without bringing it back", async () => {
  const { admin, supervisor, task } = await siteOnFake();
  await admin.save(deleting("task", task));

  const edited = await supervisor.save(updating("task", task, { title: "Loose tile" }));

  expect(edited).toMatchObject({ title: "Loose tile", deleted: true });
});

test("an archived project takes no changes", async () => {
  const { admin, tiler, site, task } = await siteOnFake();
  await admin.save(updating("project", site.project, { archived: true }));

  expect((await tiler.send(commenting(task))).code).toBe("readOnly");
});

test("a reopened project takes changes again", async () => {
  const { admin, site } = await siteOnFake();
  const archived = await admin.save(updating("project", site.project, { archived: true }));

  const result = await admin.send(
    updating("project", archived, { archived: false }),
    creating("company", { name: "Roofers" }),
  );

  expect(result.outcome).toBe("accepted");
});
