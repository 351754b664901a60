import { describe, expect, test } from "vitest";
import { phoneOnFake } from "../../../../../test/support/phoneOnFake";
import { readItems, saveTemplate, startChecklist, templateFormSchema } from "./templates";

describe("pasted items", () => {
  test.each([
    ["plain lines", "Tiles\nSealant"],
    ["Windows lines with a blank one", "\uFEFFTiles\r\n\r\nSealant\r\n"],
    ["bullets", "• Tiles\n• Sealant"],
    ["a numbered list", "1. Tiles\n2. Sealant"],
    ["numbers with brackets", "1) Tiles\n2) Sealant"],
    ["a word processor's numbered list", "1.\tTiles\n2.\tSealant"],
    ["a spreadsheet's number column", "1\tTiles\r\n2\tSealant\r\n3\t\r\n"],
  ])("read the same from %s", (_name, pasted) => {
    expect(readItems(pasted)).toEqual(["Tiles", "Sealant"]);
  });

  test.each([
    ["amounts", ["1 socket on each wall", "2 coats of paint"]],
    ["clause numbers", ["1.1 Tiles", "1.2 Sealant"]],
    ["numbers that aren't the items' places", ["4. Tiles", "7. Sealant"]],
  ])("keep their %s", (_name, items) => {
    expect(readItems(items.join("\n"))).toEqual(items);
  });

  const problemWith = (items: string) =>
    templateFormSchema.safeParse({ name: "Bathroom", items }).error?.issues[0]?.message;

  test("are refused when there are none", () => {
    expect(problemWith(" \n\n")).toBe("Fill this in.");
  });

  test("are refused past 500", () => {
    expect(problemWith("Tiles\n".repeat(501))).toMatch(/500/);
  });

  test("are refused with the number of one that is too long", () => {
    expect(problemWith(`Tiles\n${"a".repeat(501)}`)).toMatch(/^Item 2: .*500/);
  });
});

async function adminWithTemplate() {
  const { phone, site } = await phoneOnFake("admin");
  const account = phone.account();
  const template = await saveTemplate(account, site.project.id, null, {
    name: "Bathroom",
    items: ["Tiles"],
  });
  return { phone, site, account, template };
}

test("changing a template leaves a started checklist as it was", async () => {
  const { phone, site, account, template } = await adminWithTemplate();
  await startChecklist(account, template, site.floor.id);

  await saveTemplate(account, site.project.id, template, {
    name: "Wet room",
    items: ["Drain", "Fan"],
  });
  await phone.sync();

  expect(await phone.rows("checklist")).toMatchObject([
    { name: "Bathroom", items: [{ text: "Tiles" }] },
  ]);
});

test("two checklists from one template share no item", async () => {
  const { site, account, template } = await adminWithTemplate();

  const first = await startChecklist(account, template, site.floor.id);
  const second = await startChecklist(account, template, site.floor.id);

  expect(first.items[0]?.id).not.toBe(second.items[0]?.id);
});
