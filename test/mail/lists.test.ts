import { describe, expect, test } from "vitest";
import { aJpeg, aSite, fix, photoOn } from "../support/server";
import { serverForThisFile } from "../support/server/suite";

const server = await serverForThisFile();
const site = await aSite(server);

const times = <Value>(length: number, make: (index: number) => Value) =>
  Array.from({ length }, (_, index) => make(index));

async function mailsToTiler(action: () => Promise<unknown>) {
  return (await server.mailsFrom(action)).filter(({ to }) => to === site.tiler.email);
}

test("three changes in one push are three mails", async () => {
  const mails = await mailsToTiler(() =>
    site.supervisor.save(...times(3, () => site.taskItems()).flat()),
  );

  expect(mails).toHaveLength(3);
});

test("four changes in one push are one list", async () => {
  const mails = await mailsToTiler(() =>
    site.supervisor.save(...times(4, () => site.taskItems()).flat()),
  );

  expect(mails).toMatchObject([{ subject: "[Harbour House] 4 task changes" }]);
});

test("each person's changes are counted on their own", async () => {
  const forPainter = site.taskItems({
    title: "Streaks",
    responsibleCompanyId: site.painter.companyId,
  });

  const mails = await server.mailsFrom(() =>
    site.supervisor.save(...times(4, () => site.taskItems()).flat(), ...forPainter),
  );

  expect(mails.find(({ to }) => to === site.painter.email)?.subject).toMatch(/Open: Streaks$/);
});

describe("a list", async () => {
  const flat = (name: string, sort: number) =>
    site.addArea({ kind: "zone", name, sort, parentId: site.floorId });
  const [west, east] = [await flat("West", 1), await flat("East", 2)];
  const taskIds = [
    await site.openTask({ title: "Sill", areaId: east }),
    await site.openTask({ title: "Door", areaId: west }),
    await site.openTask({ title: "Vent", areaId: east }),
    await site.openTask({ title: "Step", areaId: west }),
  ];
  const photo = photoOn(taskIds[0]);
  await site.tiler.save(photo);
  await site.tiler.upload("photo", photo.entityId, await aJpeg());
  await server.skipDelays();
  const [list] = await mailsToTiler(() =>
    site.tiler.save(...taskIds.map((id, index) => fix(id, `Note ${index + 1}`))),
  );

  test("is grouped by area, in the areas' own order", () => {
    expect(list.text.match(/== .* ==|(?<=#\d+ )\w+/g)).toEqual([
      "== Building A › Floor 2 › West ==",
      "Door",
      "Step",
      "== Building A › Floor 2 › East ==",
      "Sill",
      "Vent",
    ]);
  });

  test("has the note of every change", () => {
    expect(list.html.match(/Note \d/g)).toEqual(["Note 2", "Note 4", "Note 1", "Note 3"]);
  });

  test("has no pictures", () => {
    expect(list.pictures).toEqual([]);
  });
});

describe("a backlog of 900 tasks for six companies, in four pushes", async () => {
  const { supervisor, addCompany, addPerson, taskItems } = await aSite(server);
  const foremen = await Promise.all(
    times(6, async (index) =>
      addPerson(`Foreman ${index}`, "contractor", await addCompany(`Trade ${index}`)),
    ),
  );
  const items = times(900, (index) =>
    taskItems({
      title: `Snag of trade ${index % 6}`,
      responsibleCompanyId: foremen[index % 6].companyId,
    }),
  ).flat();
  const mails = await server.mailsFrom(async () => {
    for (let start = 0; start < items.length; start += 500) {
      await supervisor.save(...items.slice(start, start + 500));
    }
  });
  const mailsTo = ({ email }: { email: string }) => mails.filter(({ to }) => to === email);

  test("gives each person, the creator too, one mail a push", () => {
    expect([supervisor, ...foremen].map((person) => mailsTo(person).length)).toEqual([
      4, 4, 4, 4, 4, 4, 4,
    ]);
  });

  test("tells a foreman of exactly his own 150 tasks", () => {
    const titles = mailsTo(foremen[2]).flatMap((mail) => mail.text.match(/Snag of trade \d/g));

    expect(titles).toEqual(times(150, () => "Snag of trade 2"));
  });
});
