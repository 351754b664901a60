import { beforeEach, describe, expect, test } from "vitest";
import {
  aSite,
  create,
  fix,
  move,
  remove,
  update,
  type Person,
  type Site,
} from "../support/server";
import { serverForThisFile } from "../support/server/suite";

const server = await serverForThisFile();
let site: Site;
beforeEach(async () => {
  site = await aSite(server);
});

async function namesMailed(action: () => Promise<unknown>) {
  return (await server.mailsFrom(action)).map((mail) => mail.toName).sort();
}

function standIn(substitute: Person, absent: Person) {
  const dates = { from: "2027-03-01", to: "2027-03-12" };
  return create("substitution", {
    memberId: absent.memberId,
    substituteMemberId: substitute.memberId,
    ...dates,
  });
}

function handToPainters(taskId: string) {
  return update("task", taskId, {
    responsibleCompanyId: { from: site.tiler.companyId, to: site.painter.companyId },
  });
}

const deactivate = ({ memberId }: Person) =>
  update("member", memberId, { active: { from: true, to: false } });

test("a task for one person spares their colleagues", async () => {
  await site.addPerson("Tia Moss", "contractor", site.tiler.companyId);

  const names = await namesMailed(() =>
    site.openTask({ responsibleMemberId: site.tiler.memberId }),
  );

  expect(names).toEqual(["Sam Stone", "Tom Reed"]);
});

test("a task for a company mails its members, viewers aside", async () => {
  await site.addPerson("Tia Moss", "contractor", site.tiler.companyId);
  await site.addPerson("Vic Lowe", "viewer", site.tiler.companyId);

  expect(await namesMailed(() => site.openTask())).toEqual(["Sam Stone", "Tia Moss", "Tom Reed"]);
});

test("every kind of move is mailed", async () => {
  const taskId = await site.openTask();
  const path = ["open", "fixed", "rejected", "fixed", "closed", "open"];

  for (let moveCount = 1; moveCount < path.length; moveCount++) {
    await server.idle();
    await site.supervisor.save(
      move(taskId, { from: path[moveCount - 1], to: path[moveCount], moveCount }),
    );
  }
  await server.idle();

  const toTiler = server.sink.mails.filter((mail) => mail.to === site.tiler.email);
  expect(toTiler.flatMap((mail) => mail.text.match(/\w+ → \w+/) ?? [])).toEqual([
    "Draft → Open",
    "Open → Fixed",
    "Fixed → Rejected",
    "Rejected → Fixed",
    "Fixed → Closed",
    "Closed → Open",
  ]);
});

test("the substitutes of both sides are mailed", async () => {
  server.clock.set("2027-03-05T12:00:00Z");
  await site.admin.save(standIn(site.painter, site.tiler), standIn(site.viewer, site.supervisor));

  expect(await namesMailed(() => site.openTask())).toEqual([
    "Paula Pike",
    "Sam Stone",
    "Tom Reed",
    "Vera Vale",
  ]);
});

test("a substitution ends at the project's midnight, not at UTC's", async () => {
  const toAuckland = update("project", site.id, {
    timeZone: { from: "Europe/London", to: "Pacific/Auckland" },
  });
  await site.admin.save(toAuckland, standIn(site.painter, site.tiler));
  server.clock.set("2027-03-12T11:30:00Z");

  expect(await namesMailed(() => site.openTask())).toEqual(["Sam Stone", "Tom Reed"]);
});

test("a deactivated member gets no mail", async () => {
  await site.admin.save(deactivate(site.tiler));

  expect(await namesMailed(() => site.openTask())).toEqual(["Sam Stone"]);
});

test("a member can turn off mail about their own changes", async () => {
  await site.supervisor.save(
    update("member", site.supervisor.memberId, { mailOwnChanges: { from: true, to: false } }),
  );

  expect(await namesMailed(() => site.openTask())).toEqual(["Tom Reed"]);
});

test("handing a task over mails the new company", async () => {
  const taskId = await site.openTask();

  const mails = await server.mailsFrom(() => site.supervisor.save(handToPainters(taskId)));

  expect(mails).toMatchObject([
    { toName: "Paula Pike", subject: "[Harbour House] #1 Assigned: Cracked tile" },
  ]);
});

test("a company that has a task only in the middle of a push hears nothing", async () => {
  const [draft, open] = site.taskItems();

  const names = await namesMailed(() =>
    site.supervisor.save(draft, open, handToPainters(draft.entityId)),
  );

  expect(names).toEqual(["Paula Pike", "Paula Pike", "Sam Stone"]);
});

describe("nobody is mailed about", () => {
  test("a repeated push", async () => {
    const items = site.taskItems();
    await site.supervisor.save(...items);

    expect(await namesMailed(() => site.supervisor.save(...items))).toEqual([]);
  });

  test("a superseded move", async () => {
    const taskId = await site.openTask();
    await site.supervisor.save(
      fix(taskId),
      move(taskId, { from: "fixed", to: "closed", moveCount: 2 }),
    );

    expect(await namesMailed(() => site.tiler.push(fix(taskId)))).toEqual([]);
  });

  test("a move to the status that the task has", async () => {
    const taskId = await site.openTask();
    await site.supervisor.save(fix(taskId));

    expect(await namesMailed(() => site.tiler.save(fix(taskId, "Done on Monday")))).toEqual([]);
  });

  test("a move of a deleted task", async () => {
    const taskId = await site.openTask();
    await site.admin.save(remove("task", taskId));

    expect(await namesMailed(() => site.tiler.save(fix(taskId)))).toEqual([]);
  });
});

describe("a mail that had to wait", () => {
  let taskId: string;
  beforeEach(async () => {
    server.sink.behave({ refuse: "recipient", code: 451 });
    taskId = await site.openTask();
    await server.idle();
  });

  function mendMailServer() {
    server.sink.behave("accept");
    return server.skipDelays();
  }

  test("isn't sent to someone who has been deactivated since", async () => {
    await site.admin.save(deactivate(site.tiler));

    expect(await namesMailed(mendMailServer)).toEqual(["Sam Stone"]);
  });

  test("isn't sent about a task that has been deleted since", async () => {
    await site.supervisor.save(remove("task", taskId));

    expect(await namesMailed(mendMailServer)).toEqual([]);
  });

  test("isn't sent to a company that has lost the task since", async () => {
    await site.supervisor.save(handToPainters(taskId));

    expect(await namesMailed(mendMailServer)).toEqual(["Paula Pike", "Sam Stone"]);
  });
});
