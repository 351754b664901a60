import { expect, test } from "vitest";
import { phoneOnFake } from "../../../../test/support/phoneOnFake";
import { keepPickedFile, sizeRefusal, splitFileName } from "./pickedFile";

const aPlan = (size: number) => ({ uri: "", name: "Plan.pdf", size });

test.each([
  ["Floor 2.03.PDF", { stem: "Floor 2.03", extension: "pdf" }],
  ["Floor 2.03", { stem: "Floor 2.03", extension: "" }],
])("%s is split at its extension", (name, parts) => {
  expect(splitFileName(name)).toEqual(parts);
});

test("an empty file is refused by name", () => {
  expect(sizeRefusal("drawing", aPlan(0))?.message).toBe("“Plan.pdf” is empty.");
});

test("a drawing of exactly the limit is taken", () => {
  expect(sizeRefusal("drawing", aPlan(524_288_000))).toBeNull();
});

test("a drawing past the limit is refused with the limit", () => {
  expect(sizeRefusal("drawing", aPlan(524_288_001))?.message).toBe(
    "“Plan.pdf” is larger than 500 MB.",
  );
});

test("a picked file is moved under the account's folder", async () => {
  const { phone } = await phoneOnFake("admin");
  const uri = await phone.controls.cacheFile("Plan.pdf", "%PDF");

  const path = await keepPickedFile(phone.account(), "drawing", { ...aPlan(4), uri });

  expect(path.startsWith(phone.account().folder)).toBe(true);
  expect(await phone.device.files.exists(path)).toBe(true);
});
