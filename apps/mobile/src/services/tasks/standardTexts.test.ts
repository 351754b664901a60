import { expect, test } from "vitest";
import { aStandardText, PROJECT_ID } from "../../../../../test/support/builders";
import { phoneOnFake } from "../../../../../test/support/phoneOnFake";
import { listRankedTexts, standardTextChange } from "./standardTexts";
import { taskValuesSchema } from "./taskForm";

const crack = aStandardText({ text: "Crack" });
const stain = aStandardText({ text: "Stain" });
const form = (title: string, description: string) =>
  taskValuesSchema.parse({ type: "snag", title, description });

test("a standard text fills an empty title", () => {
  expect(standardTextChange(form("", ""), crack, undefined).title).toBe("Crack");
});

test("a standard text leaves what was typed", () => {
  expect(standardTextChange(form("Wall", "By the door"), crack, undefined)).toMatchObject({
    title: "Wall",
    description: "By the door\nCrack",
  });
});

test("a second standard text replaces the first", () => {
  expect(standardTextChange(form("Crack", "Crack"), stain, crack)).toMatchObject({
    title: "Stain",
    description: "Stain",
  });
});

async function rankingAfterUsingStain(day: string) {
  const { backend, site, phone } = await phoneOnFake();
  backend.put("standardText", crack);
  backend.put("standardText", stain);
  await phone.sync();
  await listRankedTexts(phone.db(), PROJECT_ID, "2027-03-01");
  await phone.recordTask({ ...site.taskFields, standardTextId: stain.id });
  return (await listRankedTexts(phone.db(), PROJECT_ID, day)).map(({ text }) => text);
}

test("the texts keep their places all day", async () => {
  expect(await rankingAfterUsingStain("2027-03-01")).toEqual(["Crack", "Stain"]);
});

test("the next day the most used text comes first", async () => {
  expect(await rankingAfterUsingStain("2027-03-02")).toEqual(["Stain", "Crack"]);
});
