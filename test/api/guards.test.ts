import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { aProject, aSite, create, update } from "../support/server";
import { serverForThisFile } from "../support/server/suite";

const server = await serverForThisFile();
const site = await aSite(server);
const { admin: stranger } = await aProject(server);
const formerAdmin = await site.addPerson("Dan Ford", "admin");
const plan = create("drawing", { areaId: site.floorId, name: "Plan" });
await site.admin.save(
  plan,
  update("member", formerAdmin.memberId, { active: { from: true, to: false } }),
);

type Call = [route: string, body?: object];

const adminCalls: Call[] = [
  ["/projects/:project/invitations"],
  [
    "/projects/:project/invitations",
    { email: "nina@example.com", role: "admin", companyId: site.admin.companyId },
  ],
  ["/projects/:project/invitations/:id/resend", {}],
  ["/projects/:project/invitations/:id/withdraw", {}],
  ["/projects/:project/failed-mails"],
  ["/projects/:project/failed-mails/:id/resend", {}],
];
const memberCalls: Call[] = [...adminCalls, ["/projects/:project/members"], ["/drawings/:drawing"]];
const projectCalls: Call[] = [
  ...memberCalls,
  ["/sync/pull?projectId=:project"],
  ["/sync/push", { projectId: site.id, sentAt: "2027-01-14T09:00:00Z", items: [] }],
];
const signedInCalls: Call[] = [
  ...projectCalls,
  ["/projects"],
  ["/projects", {}],
  ["/media", {}],
  ["/media/:project/drawing/:drawing/tiles.zip"],
];

const fillIn = (route: string) =>
  route
    .replace(":project", site.id)
    .replace(":drawing", plan.entityId)
    .replace(":id", randomUUID());
const named = (calls: Call[]) =>
  calls.map(([route, body]) => ({
    name: `${body ? "POST" : "GET"} ${route}`,
    path: fillIn(route),
    body,
  }));

test.each(named(signedInCalls))("$name needs an access token", async ({ path, body }) => {
  expect(await server.call(path, body)).toMatchObject({
    status: 401,
    body: { code: "unauthorized" },
  });
});

test.each(named(projectCalls))(
  "$name is a 404 to another project's admin",
  async ({ path, body }) => {
    expect((await stranger.call(path, body)).status).toBe(404);
  },
);

test.each(named(memberCalls))("$name is a 404 to a deactivated member", async ({ path, body }) => {
  expect((await formerAdmin.call(path, body)).status).toBe(404);
});

test.each(named(adminCalls))("$name is forbidden to a supervisor", async ({ path, body }) => {
  expect((await site.supervisor.call(path, body)).status).toBe(403);
});

test("a hidden project answers just like a missing one", async () => {
  const hidden = await stranger.call(`/sync/pull?projectId=${site.id}`);
  const missing = await stranger.call(`/sync/pull?projectId=${randomUUID()}`);

  expect(hidden.body).toEqual(missing.body);
});

describe("an admin's substitute", async () => {
  const dates = { from: "2027-03-01", to: "2027-03-12" };
  await site.admin.save(
    create("substitution", {
      memberId: site.admin.memberId,
      substituteMemberId: site.viewer.memberId,
      ...dates,
    }),
  );

  test.each([
    ["2027-03-12T23:00:00Z", 200],
    ["2027-03-13T00:00:00Z", 403],
  ])("who lists invitations at %s gets a %i", async (now, status) => {
    server.clock.set(now);

    expect((await site.viewer.call(`/projects/${site.id}/invitations`)).status).toBe(status);
  });
});
