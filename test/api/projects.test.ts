import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import {
  anAccount,
  aProject,
  aSite,
  create,
  fix,
  move,
  remove,
  update,
  type Account,
} from "../support/server";
import { serverForThisFile } from "../support/server/suite";

const server = await serverForThisFile();
const site = await aSite(server);

const request = (values = {}) => ({
  id: randomUUID(),
  name: "Mill Yard",
  timeZone: "Europe/Oslo",
  companyName: "Mill Build",
  ...values,
});
const projectsOf = async (account: Account) => (await account.call("/projects")).body.projects;

test("a fresh account has no projects", async () => {
  const { body } = await (await anAccount(server)).call("/projects");

  expect(body).toEqual({ projects: [], canCreateProjects: true });
});

describe("creating a project", () => {
  test("makes its creator the admin", async () => {
    const account = await anAccount(server);

    await account.call("/projects", request());

    expect(await projectsOf(account)).toMatchObject([
      { name: "Mill Yard", role: "admin", openTaskCount: 0 },
    ]);
  });

  test("twice at once with one id makes it once", async () => {
    const account = await anAccount(server);
    const same = request();

    const answers = await Promise.all([
      account.call("/projects", same),
      account.call("/projects", same),
    ]);

    const { rows } = (await account.call(`/sync/pull?projectId=${same.id}`)).body;
    expect(answers.map(({ status }) => status)).toEqual([200, 200]);
    expect(rows.company).toMatchObject([{ name: "Mill Build" }]);
  });

  test("with the id of someone else's is refused", async () => {
    expect(
      (await (await anAccount(server)).call("/projects", request({ id: site.id }))).status,
    ).toBe(409);
  });

  test("is open to an admin of another project", async () => {
    const invitedAdmin = await site.addPerson("Ada Lund", "admin");

    expect((await invitedAdmin.call("/projects", request())).status).toBe(200);
  });

  test("is forbidden to a supervisor", async () => {
    expect((await site.supervisor.call("/projects", request())).status).toBe(403);
  });

  test("in an unknown time zone names the field", async () => {
    const { body } = await site.admin.call("/projects", request({ timeZone: "Mars/Olympus" }));

    expect(body).toEqual({
      code: "invalid",
      message: "Time zone: Choose a time zone such as Europe/London.",
    });
  });
});

describe("the count of open tasks", async () => {
  const [, rejected, fixed, deleted] = [
    await site.openTask(),
    await site.openTask(),
    await site.openTask(),
    await site.openTask(),
  ];
  await site.openTask({ responsibleCompanyId: site.painter.companyId });
  await site.supervisor.save(
    create("task", { type: "snag", title: "A draft" }),
    fix(rejected),
    move(rejected, { from: "fixed", to: "rejected", moveCount: 2 }),
    fix(fixed),
    remove("task", deleted),
  );

  test("covers the live tasks that are open or rejected", async () => {
    expect(await projectsOf(site.supervisor)).toMatchObject([{ openTaskCount: 3 }]);
  });

  test("covers only a contractor's own company", async () => {
    expect(await projectsOf(site.painter)).toMatchObject([{ openTaskCount: 1 }]);
  });

  test("covers the company of someone whom a contractor stands in for", async () => {
    const dates = { from: "2020-01-01", to: "2099-01-01" };
    await site.admin.save(
      create("substitution", {
        memberId: site.painter.memberId,
        substituteMemberId: site.tiler.memberId,
        ...dates,
      }),
    );

    expect(await projectsOf(site.tiler)).toMatchObject([{ openTaskCount: 3 }]);
  });
});

test("a deactivated member's project leaves their list", async () => {
  const dan = await site.addPerson("Dan Ford", "supervisor");

  await site.admin.save(update("member", dan.memberId, { active: { from: true, to: false } }));

  expect(await projectsOf(dan)).toEqual([]);
});

describe("the members of a project that has 251", async () => {
  const { id, admin } = await aProject(server);
  await server.sql(
    `with accounts as (
       insert into account (email, name, "passwordHash")
       select 'worker' || n || '@example.com', 'worker ' || n % 7, '' from generate_series(1, 250) n
       returning id, email, name
     )
     insert into member
     select (jsonb_populate_record(member, to_jsonb(accounts) || jsonb_build_object('userId', accounts.id))).*
     from member, accounts where member.id = $1`,
    [admin.memberId],
  );
  const page = async (after = "") =>
    (await admin.call(`/projects/${id}/members?after=${after}`)).body;
  const first = await page();
  const second = await page(first.next);
  const last = await page(second.next);
  const members = [first, second, last].flatMap((page) => page.members);

  test("come a hundred to a page", () => {
    expect([first.members.length, second.members.length, last.members.length, last.next]).toEqual([
      100,
      100,
      51,
      null,
    ]);
  });

  test("come once each, though many share a name", () => {
    expect(new Set(members.map((member) => member.id)).size).toBe(251);
  });

  test("come in the order of their names", () => {
    expect([0, 1, 250].map((index) => members[index].name)).toEqual([
      "Alice Archer",
      "worker 0",
      "worker 6",
    ]);
  });
});
