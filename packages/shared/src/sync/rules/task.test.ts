import { expect, test } from "vitest";
import { creating, deleting, restoring, updating } from "../../../../../test/support/items";
import { siteOnFake } from "../../../../../test/support/siteOn";

const NEEDS_BOTH = "A task needs a responsible company and an area to be open.";

test("a new task is a draft, which needs no company or area", async () => {
  const { supervisor } = await siteOnFake();

  const task = await supervisor.create("task", { type: "snag", title: "Crack" });

  expect(task.status).toBe("draft");
});

test.each(["areaId", "responsibleCompanyId"])(
  "a task with no %s can't be opened",
  async (field) => {
    const { supervisor, site } = await siteOnFake();

    const opened = supervisor.recordTask({ ...site.taskFields, [field]: null });

    await expect(opened).rejects.toThrow(NEEDS_BOTH);
  },
);

test("an open task can't lose its area", async () => {
  const { supervisor, task } = await siteOnFake();

  const { message } = await supervisor.send(updating("task", task, { areaId: null }));

  expect(message).toBe(NEEDS_BOTH);
});

test("the responsible person works for the responsible company", async () => {
  const { supervisor, site, task } = await siteOnFake();

  const result = await supervisor.send(
    updating("task", task, { responsibleMemberId: site.painter.id }),
  );

  expect(result.message).toBe("Pia Moen doesn't work for the responsible company.");
});

test("a task stays editable after its responsible person has changed company", async () => {
  const { admin, site, task } = await siteOnFake();
  await admin.save(updating("task", task, { responsibleMemberId: site.tiler.id }));
  await admin.save(updating("member", site.tiler, { companyId: site.painters.id }));

  const result = await admin.send(updating("task", task, { title: "Loose tile" }));

  expect(result.outcome).toBe("accepted");
});

test.each([
  [{ pinX: 0.5, pinY: 0.5 }, "A pin needs a drawing and both of its coordinates."],
  [{ lat: 59.9 }, "A position needs both latitude and longitude."],
  [{ type: "review1y" }, "Reviews can be recorded once the project has a handover date."],
])("a task with only %j is refused", async (fields, message) => {
  const { supervisor, site } = await siteOnFake();

  const result = await supervisor.send(creating("task", { ...site.taskFields, ...fields }));

  expect(result.message).toBe(message);
});

test("a review can be recorded once there is a handover date", async () => {
  const { admin, site } = await siteOnFake();
  await admin.save(updating("project", site.project, { handoverDate: "2027-02-01" }));

  const result = await admin.send(creating("task", { ...site.taskFields, type: "review5y" }));

  expect(result.outcome).toBe("accepted");
});

test("a task can't be recorded in an area that has been deleted", async () => {
  const { admin, site, task } = await siteOnFake();
  await admin.save(deleting("task", task), deleting("area", site.floor));

  const { message } = await admin.send(creating("task", site.taskFields));

  expect(message).toBe("The area Floor 1 has been deleted.");
});

test("a task can't be restored into an area that was deleted after it", async () => {
  const { admin, site, task } = await siteOnFake();
  await admin.save(deleting("task", task), deleting("area", site.floor));

  const { message } = await admin.send(restoring("task", task));

  expect(message).toBe("The area Floor 1 has been deleted.");
});

test("a pin on a drawing that was deleted meanwhile doesn't cost the task", async () => {
  const { admin, supervisor, site } = await siteOnFake();
  const drawing = await admin.create("drawing", { areaId: site.floor.id, name: "Plan" });
  await admin.save(deleting("drawing", drawing));
  const pin = { drawingId: drawing.id, pinX: 0.5, pinY: 0.5 };

  const result = await supervisor.send(creating("task", { ...site.taskFields, ...pin }));

  expect(result.outcome).toBe("accepted");
});
