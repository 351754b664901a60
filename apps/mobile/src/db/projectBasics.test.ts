import { expect, test } from "vitest";
import { aCompany, PROJECT_ID } from "../../../../test/support/builders";
import { phoneOnFake } from "../../../../test/support/phoneOnFake";
import { findProjectBasics, type ProjectBasics } from "./projects";

/** Each reading hands the one before it in, as the project's layout does. */
async function aReader() {
  const scene = await phoneOnFake("admin");
  const { phone } = scene;
  let last: ProjectBasics | null = null;
  const read = async () =>
    (last = await findProjectBasics(phone.db(), PROJECT_ID, phone.account().user.id, last));
  return { ...scene, read, first: await read() };
}

test("saving a task doesn't make the areas be read again", async () => {
  const { phone, site, read, first } = await aReader();

  await phone.recordTask(site.taskFields);

  expect((await read())?.areas).toBe(first?.areas);
});

test("an area that is renamed here shows its new name", async () => {
  const { phone, site, read } = await aReader();

  await phone.edit((editor) => editor.update("area", site.floor, { name: "Attic" }));

  expect((await read())?.areas.map(({ name }) => name)).toContain("Attic");
});

test("a pulled company shows", async () => {
  const { backend, phone, read } = await aReader();
  backend.put("company", aCompany({ name: "Glaziers" }));

  await phone.sync();

  expect((await read())?.companies.map(({ name }) => name)).toContain("Glaziers");
});

test("an area that the server refuses goes again", async () => {
  const { backend, phone, read } = await aReader();
  phone.controls.setAirplaneMode(true);
  await phone.edit((editor) => editor.create("area", { kind: "building", name: "Hut" }));
  await read();
  backend.setMode("400", "POST /sync/push");

  await phone.reconnect();

  expect((await read())?.areas.map(({ name }) => name)).not.toContain("Hut");
});
