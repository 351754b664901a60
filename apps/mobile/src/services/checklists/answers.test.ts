import { describe, expect, test } from "vitest";
import { aChecklist, anId } from "../../../../../test/support/builders";
import { signedInPhone, type Phone } from "../../../../../test/support/phone";
import { phoneOnFake } from "../../../../../test/support/phoneOnFake";
import { putPhoto, scopeOn } from "../../../../../test/support/reports";
import { tinyJpeg } from "../../../../../test/support/tinyJpeg";
import { listCheckedAreaIds } from "../../db/checklists";
import { describeChanges } from "../history/sentences";
import { readTimeline } from "../history/timeline";
import { spellOutAnswers } from "./answerHistory";
import { answerItem, type AnswerChange } from "./answers";
import { copyReachablePhotos } from "./findings";

const TILES = { id: anId(), text: "Tiles are whole" };
const SEALANT = { id: anId(), text: "Sealant is unbroken" };

async function aStartedChecklist() {
  const scene = await phoneOnFake();
  const checklist = scene.backend.put(
    "checklist",
    aChecklist({ areaId: scene.site.floor.id, items: [TILES, SEALANT] }),
  );
  await scene.phone.sync();
  const answer = (phone: Phone, item: { id: string }, change: AnswerChange) =>
    phone.edit((editor) => answerItem(editor, checklist.id, item.id, change));
  async function history(phone: Phone) {
    const events = await readTimeline(phone.db(), await scopeOn(phone), checklist.id);
    return spellOutAnswers(checklist, events).flatMap(describeChanges);
  }
  return { ...scene, checklist, answer, history };
}

test("two answers given at once are both saved", async () => {
  const { phone, checklist, answer } = await aStartedChecklist();

  await Promise.all([
    answer(phone, TILES, { result: "ok" }),
    answer(phone, SEALANT, { result: "na" }),
  ]);

  expect(await phone.row("checklist", checklist.id)).toMatchObject({
    answers: [{ result: "ok" }, { result: "na" }],
  });
});

test("an answer keeps the note that was written before it", async () => {
  const { phone, checklist, answer } = await aStartedChecklist();
  await answer(phone, TILES, { note: "Two are chipped" });

  await answer(phone, TILES, { result: "notOk" });

  expect(await phone.row("checklist", checklist.id)).toMatchObject({
    answers: [{ result: "notOk", note: "Two are chipped" }],
  });
});

test("an unsent answer is in the history by its item's number", async () => {
  const { phone, answer, history } = await aStartedChecklist();
  phone.controls.setAirplaneMode(true);

  await answer(phone, SEALANT, { result: "notOk", note: "Gap" });

  expect(await history(phone)).toEqual(["Item 2 changed from nothing to “Not OK · Gap”."]);
});

describe("two people who are offline", () => {
  async function answerApart(samsItem: { id: string }, inesItem: { id: string }) {
    const scene = await aStartedChecklist();
    const { backend, site, clock, phone: sam, answer } = scene;
    const ines = await signedInPhone(backend, site.inspector, { clock });
    for (const phone of [sam, ines]) phone.controls.setAirplaneMode(true);
    await answer(sam, samsItem, { result: "ok" });
    await clock.advance(1_000);
    await answer(ines, inesItem, { result: "notOk" });
    for (const phone of [sam, ines]) await phone.reconnect();
    await sam.sync();
    return scene;
  }

  test("both keep their answers to different items", async () => {
    const { phone, checklist } = await answerApart(TILES, SEALANT);

    expect((await phone.row("checklist", checklist.id))?.answers).toMatchObject([
      { itemId: TILES.id, result: "ok" },
      { itemId: SEALANT.id, result: "notOk" },
    ]);
  });

  test("find both their answers to one item in the history", async () => {
    const { phone, history } = await answerApart(TILES, TILES);

    expect(await history(phone)).toContain(
      "Item 1 changed to “Not OK”, replacing “OK”, which someone had entered meanwhile.",
    );
  });
});

test.each([
  ["a finished checklist ticks its area", { status: "done" }, 1],
  ["an unfinished checklist ticks no area", { status: "inProgress" }, 0],
  ["a deleted checklist ticks no area", { status: "done", deleted: true }, 0],
] as const)("%s", async (_name, values, ticks) => {
  const { backend, site, phone } = await phoneOnFake();
  backend.put("checklist", aChecklist({ areaId: site.floor.id, ...values }));
  await phone.sync();

  expect(await listCheckedAreaIds(phone.db(), site.project.id)).toHaveLength(ticks);
});

test.each([
  ["is fetched for a task when there is signal", false, 1],
  ["is left out of a task when there is none", true, 0],
])("a colleague's photo of an item %s", async (_name, isOffline, copies) => {
  const { backend, phone, checklist } = await aStartedChecklist();
  const photo = putPhoto(backend, { rootEntity: "checklist", rootId: checklist.id }, tinyJpeg());
  await phone.sync();
  phone.controls.setAirplaneMode(isOffline);

  expect(await copyReachablePhotos(phone.account(), [photo])).toHaveLength(copies);
});
