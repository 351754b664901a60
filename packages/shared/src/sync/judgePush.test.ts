import { expect, test } from "vitest";
import { commenting, creating, updating, type Item } from "../../../../test/support/items";
import { siteOnFake } from "../../../../test/support/siteOn";

test("an item that can't be read doesn't stop the next", async () => {
  const { supervisor, task } = await siteOnFake();
  const unreadable = { ...commenting(task), entity: "invoice" } as unknown as Item;

  const results = await supervisor.push([unreadable, commenting(task)]);

  expect(results.map(({ outcome }) => outcome)).toEqual(["refused", "accepted"]);
});

test("an item that is twice in one batch is applied once", async () => {
  const { supervisor, site } = await siteOnFake();
  const draft = creating("task", site.taskFields);

  expect(await supervisor.push([draft, draft])).toMatchObject([{ number: 2 }, { number: 2 }]);
});

test("a refused task uses up no number", async () => {
  const { supervisor, site } = await siteOnFake();
  const untitled = creating("task", { ...site.taskFields, title: "" });

  const result = await supervisor.send(untitled, creating("task", site.taskFields));

  expect(result.number).toBe(2);
});

test("an admin who steps down has lost those rights by the next item", async () => {
  const { admin, site } = await siteOnFake();

  const result = await admin.send(
    updating("member", site.supervisor, { role: "admin" }),
    updating("member", site.admin, { role: "viewer" }),
    creating("company", { name: "Roofers" }),
  );

  expect(result.code).toBe("forbidden");
});

test("someone who sends another's item id doesn't get their receipt", async () => {
  const { supervisor, painter, site } = await siteOnFake();
  const draft = creating("task", site.taskFields);
  await supervisor.send(draft);

  expect(await painter.send(draft)).not.toHaveProperty("number");
});
