import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import {
  acceptAs,
  anAccount,
  anEmail,
  aProject,
  aSite,
  PASSWORD,
  remove,
  tokenIn,
  update,
} from "../support/server";
import { serverForThisFile } from "../support/server/suite";

const server = await serverForThisFile();
const site = await aSite(server);
const other = await aProject(server);
const { admin } = site;

const DAY = 24 * 60 * 60_000;
const path = `/projects/${site.id}/invitations`;
const offer = (values = {}) => ({
  email: anEmail("Nina"),
  role: "contractor",
  companyId: site.tiler.companyId,
  ...values,
});
const preview = (token: string) => server.call("/auth/invite/preview", { token });
const accept = (token: string, password = PASSWORD) =>
  server.call("/auth/invite/accept", { token, name: "Nina Holt", password });
const listed = async () => (await admin.call(path)).body.invitations;

async function invite(values = {}) {
  await server.idle();
  const { body } = await admin.call(path, offer(values));
  await server.idle();
  const mail = server.sink.mails.findLast(({ to }) => to === body.email);
  return { ...body, mail, token: tokenIn(mail?.text ?? "") };
}

describe("inviting", () => {
  test("mails who invites to which project", async () => {
    expect((await invite()).mail.subject).toBe(
      "[Harbour House] Alice Archer has invited you to Plumbmark",
    );
  });

  test("gives an invitation that lasts seven days", async () => {
    server.clock.freeze("2027-01-14T09:00:00Z");

    expect((await invite()).expiresAt).toBe("2027-01-21T09:00:00.000Z");
  });

  test("stores the token only as a hash once its mail has gone", async () => {
    const { token } = await invite();

    const stored = await Promise.all(
      ["mail", "invitation"].map((table) => server.sql(`select * from ${table}`)),
    );

    expect(JSON.stringify(stored)).not.toContain(token);
  });

  test("an address again ends its earlier link", async () => {
    const { email, token } = await invite({ role: "admin" });

    await invite({ email, role: "viewer" });

    expect((await accept(token)).status).toBe(410);
  });

  test.each([
    ["a member", { email: site.tiler.email.toUpperCase() }, 409],
    ["something that isn't an address", { email: "nina" }, 400],
    ["with an unknown role", { role: "owner" }, 400],
    ["to another project's company", { companyId: other.admin.companyId }, 404],
  ])("%s is refused", async (_name, values, status) => {
    expect((await admin.call(path, offer(values))).status).toBe(status);
  });

  test("to an archived project is refused", async () => {
    const { id, admin } = await aProject(server);
    await admin.save(update("project", id, { archived: { from: false, to: true } }));

    const { body } = await admin.call(
      `/projects/${id}/invitations`,
      offer({ companyId: admin.companyId }),
    );

    expect(body.code).toBe("readOnly");
  });

  test("one address an eleventh time within an hour is refused", async () => {
    const same = offer();
    for (let count = 0; count < 10; count++) await admin.call(path, same);

    expect((await admin.call(path, same)).status).toBe(429);
  });
});

describe("a preview", () => {
  test("says what the invitation is for", async () => {
    const { email, token } = await invite();

    expect((await preview(token)).body).toEqual({
      email,
      projectName: "Harbour House",
      role: "contractor",
      hasAccount: false,
    });
  });

  test("of a link that is seven days old says what to do next", async () => {
    const { token } = await invite();

    server.clock.advance(7 * DAY);

    expect(await preview(token)).toMatchObject({
      status: 410,
      body: {
        code: "linkExpired",
        message: expect.stringContaining("ask the person who invited you"),
      },
    });
  });
});

describe("accepting", () => {
  test("makes a member with the invitation's role, in its company", async () => {
    const { email, token } = await invite();

    await accept(token);

    expect(await admin.rows("member")).toContainEqual(
      expect.objectContaining({
        email,
        name: "Nina Holt",
        role: "contractor",
        companyId: site.tiler.companyId,
      }),
    );
  });

  test("works once, even when it is sent twice at once", async () => {
    const { token } = await invite();

    const answers = await Promise.all([accept(token), accept(token)]);

    expect(answers.map(({ status }) => status).sort()).toEqual([200, 410]);
  });

  test("with an account keeps that account", async () => {
    const { email, userId } = await anAccount(server, "Olga Berg");

    const { body } = await accept((await invite({ email })).token);

    expect(body.user).toMatchObject({ id: userId, name: "Olga Berg" });
  });

  test("with an account takes no other password than its own", async () => {
    const { token } = await invite({ email: (await anAccount(server)).email });

    const statuses = [
      (await accept(token, "another password")).status,
      (await accept(token)).status,
    ];

    expect(statuses).toEqual([401, 200]);
  });

  test("brings a deactivated member back in the new role", async () => {
    const { email, memberId } = await site.addPerson("Dan Ford", "supervisor");
    await admin.save(update("member", memberId, { active: { from: true, to: false } }));

    const dan = await acceptAs(server, "Dan Ford", (await invite({ email, role: "viewer" })).token);

    expect((await dan.call("/projects")).body.projects).toMatchObject([
      { id: site.id, role: "viewer" },
    ]);
  });

  test("puts a returning member's new role in history", async () => {
    const { email, memberId } = await site.addPerson("Eva Ford", "supervisor");
    await admin.save(update("member", memberId, { active: { from: true, to: false } }));

    await acceptAs(server, "Eva Ford", (await invite({ email, role: "viewer" })).token);

    expect((await admin.rows("historyEntry")).at(-1)).toMatchObject({
      entityId: memberId,
      actorId: memberId,
      diffJson: expect.stringContaining('"role":{"from":"supervisor","to":"viewer"}'),
    });
  });

  test("restarts a returning member's pull", async () => {
    const { email, memberId, call } = await site.addPerson("Ida Ford", "viewer");
    await admin.save(update("member", memberId, { active: { from: true, to: false } }));
    const { cursor } = (await call(`/sync/pull?projectId=${site.id}`)).body;

    await acceptAs(server, "Ida Ford", (await invite({ email, role: "viewer" })).token);

    expect((await call(`/sync/pull?projectId=${site.id}&since=${cursor}`)).body.restart).toBe(true);
  });

  test("is refused when the company has been deleted since", async () => {
    const companyId = await site.addCompany("Gone Roofing");
    const { token } = await invite({ companyId });
    await admin.save(remove("company", companyId));

    expect((await accept(token)).status).toBe(410);
  });
});

test("the list holds only those who are neither in nor withdrawn", async () => {
  const [waiting, accepted, withdrawn] = [await invite(), await invite(), await invite()];
  await accept(accepted.token);
  await admin.call(`${path}/${withdrawn.id}/withdraw`, {});

  const ids = (await listed()).map(({ id }: { id: string }) => id);

  expect([waiting, accepted, withdrawn].map(({ id }) => ids.includes(id))).toEqual([
    true,
    false,
    false,
  ]);
});

test("an expired invitation that is sent again works", async () => {
  const { id } = await invite();
  server.clock.advance(8 * DAY);

  const [mail] = await server.mailsFrom(() => admin.call(`${path}/${id}/resend`, {}));

  expect((await accept(tokenIn(mail.text))).status).toBe(200);
});

test("a withdrawn invitation's link stops working", async () => {
  const { id, token } = await invite();

  await admin.call(`${path}/${id}/withdraw`, {});

  expect((await accept(token)).status).toBe(410);
});

describe.each(["resend", "withdraw"])("%s", (action) => {
  test("of an invitation that doesn't exist is a 404", async () => {
    expect((await admin.call(`${path}/${randomUUID()}/${action}`, {})).status).toBe(404);
  });

  test("of another project's invitation is a 404", async () => {
    const { id } = await invite();

    expect(
      (await other.admin.call(`/projects/${other.id}/invitations/${id}/${action}`, {})).status,
    ).toBe(404);
  });
});
