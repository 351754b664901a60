import { expect, test } from "vitest";
import { deleting } from "../support/items";
import { useRealSite } from "./realSite";

const realSite = useRealSite();

test("one invalid item in a push of 500 leaves 499 accepted", async () => {
  const { backend, admin, site, phoneOf } = await realSite();
  const yard = await admin.create("area", { kind: "zone", name: "Yard" });
  const phone = await phoneOf("supervisor");
  await admin.save(deleting("area", yard));

  await phone.edit(async (editor) => {
    for (let index = 0; index < 500; index += 1) {
      const areaId = index === 250 ? yard.id : site.floor.id;
      await editor.create("task", { ...site.taskFields, areaId });
    }
  });
  await phone.settled();

  expect((await backend.rows("task")).filter(({ status }) => status === "draft")).toHaveLength(499);
  expect(await phone.outbox("refused")).toMatchObject([
    { message: "The area Yard has been deleted." },
  ]);
});
