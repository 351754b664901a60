import { randomUUID } from "node:crypto";
import { beforeEach, describe, expect, test } from "vitest";
import { anEmail, aProject, aSite, tokenIn, type Site } from "../support/server";
import { serverForThisFile } from "../support/server/suite";

const server = await serverForThisFile();
let site: Site;
let path: string;
beforeEach(async () => {
  site = await aSite(server);
  path = `/projects/${site.id}/failed-mails`;
});

const listed = async () => (await site.admin.call(path)).body.mails;

async function failMailTo(address: string, action: () => Promise<unknown>) {
  server.sink.behave({ refuse: "recipient", code: 550, reason: "No such mailbox" }, address);
  await server.mailsFrom(action);
  server.sink.behave("accept");
  return (await listed())[0].id;
}

describe("a status mail that failed", () => {
  let resendPath: string;
  beforeEach(async () => {
    server.clock.freeze("2027-01-14T09:00:00Z");
    resendPath = `${path}/${await failMailTo(site.tiler.email, () => site.openTask())}/resend`;
  });

  test("is listed with the mail server's reason", async () => {
    expect(await listed()).toMatchObject([
      {
        to: site.tiler.email,
        subject: "[Harbour House] #1 Open: Cracked tile",
        reason: "550 No such mailbox",
        failedAt: "2027-01-14T09:00:00.000Z",
      },
    ]);
  });

  test("goes once, however many admins send it again", async () => {
    const mails = await server.mailsFrom(() =>
      Promise.all([site.admin.call(resendPath, {}), site.admin.call(resendPath, {})]),
    );

    expect(mails).toMatchObject([{ toName: "Tom Reed" }]);
  });

  test("leaves the list when it is sent again", async () => {
    await site.admin.call(resendPath, {});

    expect(await listed()).toEqual([]);
  });

  test("reads as sent in the task's history once it has gone", async () => {
    await server.mailsFrom(() => site.admin.call(resendPath, {}));

    expect((await site.tiler.rows("notice")).map((notice) => notice.state)).toEqual([
      "sent",
      "sent",
    ]);
  });

  test("can't be sent again by a supervisor", async () => {
    expect((await site.supervisor.call(resendPath, {})).status).toBe(403);
  });

  test("can't be sent again through another project", async () => {
    const other = await aProject(server);

    expect((await other.admin.call(resendPath.replace(site.id, other.id), {})).status).toBe(404);
  });
});

describe("an invitation mail that failed", () => {
  let mailId: string;
  beforeEach(async () => {
    const invitation = { email: anEmail("Nina"), role: "viewer", companyId: site.admin.companyId };
    mailId = await failMailTo(invitation.email, () =>
      site.admin.call(`/projects/${site.id}/invitations`, invitation),
    );
  });

  test("is sent again with a link that works", async () => {
    const [mail] = await server.mailsFrom(() => site.admin.call(`${path}/${mailId}/resend`, {}));

    expect((await server.call("/auth/invite/preview", { token: tokenIn(mail.text) })).status).toBe(
      200,
    );
  });

  test("leaves the list when it is sent again", async () => {
    await site.admin.call(`${path}/${mailId}/resend`, {});

    expect(await listed()).toEqual([]);
  });

  test("leaves the list when its invitation is withdrawn", async () => {
    const [{ id }] = (await site.admin.call(`/projects/${site.id}/invitations`)).body.invitations;

    await site.admin.call(`/projects/${site.id}/invitations/${id}/withdraw`, {});

    expect(await listed()).toEqual([]);
  });
});

test("only an admin sees the failed mails", async () => {
  expect((await site.supervisor.call(path)).status).toBe(403);
});

test("a mail that doesn't exist can't be sent again", async () => {
  expect((await site.admin.call(`${path}/${randomUUID()}/resend`, {})).status).toBe(404);
});
