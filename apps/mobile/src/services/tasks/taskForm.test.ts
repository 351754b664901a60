import type { Task } from "@plumbmark/shared";
import { expect, test } from "vitest";
import { anId, aProject } from "../../../../../test/support/builders";
import { phoneOnFake } from "../../../../../test/support/phoneOnFake";
import { scopeOf } from "../../../../../test/support/scopeOf";
import { newTaskValues, taskValuesSchema, typeChange } from "./taskForm";

const drawingId = anId();

async function onADrawing() {
  const { backend, site, phone } = await phoneOnFake();
  async function valuesAfter(last: Partial<Task>) {
    backend.put("task", site.aTask({ drawingId, ...last }));
    await phone.sync();
    return newTaskValues(phone.db(), await scopeOf(phone), { drawingId });
  }
  return { backend, site, valuesAfter };
}

test("type, area, company, person and due date carry over from the last task on the drawing", async () => {
  const { site, valuesAfter } = await onADrawing();
  const carried = {
    type: "safety",
    areaId: site.building.id,
    responsibleCompanyId: site.painters.id,
    responsibleMemberId: site.painter.id,
    dueDate: "2027-03-08",
  } as const;

  expect(await valuesAfter(carried)).toMatchObject(carried);
});

test("the words of the last task don't carry over", async () => {
  const { valuesAfter } = await onADrawing();

  expect(await valuesAfter({ title: "Crack", description: "Long" })).toMatchObject({
    title: "",
    description: "",
  });
});

test("a due date that has passed doesn't carry over", async () => {
  const { valuesAfter } = await onADrawing();

  expect((await valuesAfter({ dueDate: "2027-02-28" })).dueDate).toBeNull();
});

test("a person who has been deactivated doesn't carry over", async () => {
  const { backend, site, valuesAfter } = await onADrawing();
  backend.put("member", { ...site.tiler, active: false });

  expect(
    (await valuesAfter({ responsibleMemberId: site.tiler.id })).responsibleMemberId,
  ).toBeNull();
});

test("nothing carries over from a colleague's task", async () => {
  const { site, valuesAfter } = await onADrawing();

  expect((await valuesAfter({ createdBy: site.inspector.id })).responsibleCompanyId).toBeNull();
});

test("choosing the 5-year review sets the due date five years after handover", () => {
  const project = aProject({ handoverDate: "2027-02-26" });

  expect(typeChange(project, taskValuesSchema.parse({ type: "snag" }), "review5y").dueDate).toBe(
    "2032-02-26",
  );
});

test("going back from a review to a snag drops the review's due date", () => {
  const review = taskValuesSchema.parse({ type: "review1y", dueDate: "2028-02-26" });

  expect(typeChange(aProject({ handoverDate: "2027-02-26" }), review, "snag").dueDate).toBeNull();
});
