import { expect, test } from "vitest";
import { anArea } from "../../../../../test/support/builders";
import { phoneOnFake } from "../../../../../test/support/phoneOnFake";
import { scopeOf } from "../../../../../test/support/scopeOf";
import { NO_FILTER } from "../../db/taskFilter";
import { listEntries } from "./listEntries";

/** Lists only safety tasks, of which there are none until the test makes some. */
async function aSafetyList() {
  const { backend, site, phone } = await phoneOnFake();
  return {
    backend,
    site,
    phone,
    put: (values: object) => backend.put("task", site.aTask({ type: "safety", ...values })),
    async page(limit: number) {
      await phone.sync();
      const scope = await scopeOf(phone);
      return listEntries(phone.db(), scope, { ...NO_FILTER, types: ["safety"] }, limit);
    },
  };
}

test("a floor's heading counts the tasks of its rooms that lie past the page", async () => {
  const { backend, site, put, page } = await aSafetyList();
  const room = backend.put("area", anArea({ kind: "zone", parentId: site.floor.id }));
  [site.floor, room, room].forEach(({ id }) => put({ areaId: id }));

  expect(await page(1)).toMatchObject([{ heading: { count: 3 } }]);
});

test("the first page of hundreds of tasks starts at the top of the area tree", async () => {
  const { site, put, page } = await aSafetyList();
  for (let number = 500; number > 10; number--) put({ number });
  put({ number: 501, areaId: site.building.id });

  expect((await page(3)).map(({ task }) => task.number)).toEqual([501, 11, 12]);
});

test("tasks that have no number yet stay in the order that they were recorded", async () => {
  const { site, phone, page } = await aSafetyList();
  phone.controls.setAirplaneMode(true);
  for (const dueDate of ["2027-05-02", "2027-05-03", "2027-05-01"])
    await phone.recordTask({ ...site.taskFields, type: "safety", dueDate });

  const dueDates = (await page(3)).map(({ task }) => task.dueDate);

  expect(dueDates).toEqual(["2027-05-02", "2027-05-03", "2027-05-01"]);
});
