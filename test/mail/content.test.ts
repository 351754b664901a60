import { describe, expect, test } from "vitest";
import { aSite, create, fix, move } from "../support/server";
import { serverForThisFile } from "../support/server/suite";

const server = await serverForThisFile({ environment: { PUBLIC_URL: "https://site.example.com" } });
const site = await aSite(server, { timeZone: "Europe/Oslo" });

async function mailToTiler(action: () => Promise<unknown>) {
  const [mail] = (await server.mailsFrom(action)).filter(({ to }) => to === site.tiler.email);
  return mail;
}

describe("the mail about a move", async () => {
  server.clock.freeze("2027-01-14T08:38:00Z");
  const flatId = await site.addArea({ kind: "zone", name: "Flat 2.03", parentId: site.floorId });
  const taskId = await site.openTask({
    title: "Cracked tile in bathroom",
    description: "Left of the basin.",
    listValues: { Severity: "High" },
    areaId: flatId,
    responsibleMemberId: site.tiler.memberId,
    dueDate: "2027-01-21",
  });
  const mail = await mailToTiler(() => site.tiler.save(fix(taskId, "Replaced.\nGrout is drying.")));

  test("has a subject that says what happened to which task", () => {
    expect(mail.subject).toBe("[Harbour House] #1 Fixed: Cracked tile in bathroom");
  });

  test("says all that a foreman needs in plain text", () => {
    expect(mail.text.trim()).toBe(`#1 Cracked tile in bathroom

Open → Fixed

Marked fixed by Tom Reed on 14 Jan 2027, 09:38

> Replaced.
> Grout is drying.

Type: Snag
Description: Left of the basin.
Severity: High
Area: Building A › Floor 2 › Flat 2.03
Responsible: North Tiling · Tom Reed
Due date: 21 Jan 2027

Open the task: https://site.example.com/open/projects/${site.id}/tasks/${taskId}

--${" "}
Plumbmark
You get this mail because you are responsible for this task.`);
  });

  test.each([
    ">Open</span> → <",
    "Marked fixed by Tom Reed on 14 Jan 2027, 09:38",
    "Replaced.<br>Grout is drying.",
    "Building A › Floor 2 › Flat 2.03",
    "21 Jan 2027",
    'href="https://site.example.com/open/projects/',
    "because you are responsible for this task",
  ])("has %s in its HTML too", (part) => {
    expect(mail.html).toContain(part);
  });

  test("comes from the operator's sender", () => {
    expect(mail.from).toBe('"Plumbmark" <plumbmark@example.com>');
  });

  test("is in one thread with the task's other mails", async () => {
    const opened = await server.waitForMail(site.tiler.email, "#1 Open");
    const thread = `<task-${taskId}@site.example.com>`;

    expect([opened.references, mail.references]).toEqual([[thread], [thread]]);
  });
});

test("a closed task that is opened again reads as reopened", async () => {
  const taskId = await site.openTask();
  await site.supervisor.save(
    fix(taskId),
    move(taskId, { from: "fixed", to: "closed", moveCount: 2 }),
  );

  const mail = await mailToTiler(() =>
    site.supervisor.save(move(taskId, { from: "closed", to: "open", moveCount: 3 })),
  );

  expect(mail.text).toContain("Reopened by Sam Stone");
});

describe("when a substitute makes the move", async () => {
  const { admin, painter, tiler, supervisor, openTask } = await aSite(server);
  const dates = { from: "2020-01-01", to: "2099-01-01" };
  await admin.save(
    create("substitution", {
      memberId: tiler.memberId,
      substituteMemberId: painter.memberId,
      ...dates,
    }),
  );
  await painter.save(fix(await openTask()));

  test("the mail says for whom", async () => {
    const mail = await server.waitForMail(supervisor.email, "Fixed");

    expect(mail.text).toContain("Marked fixed by Paula Pike for Tom Reed");
  });

  test("their own mail says why they get it", async () => {
    const mail = await server.waitForMail(painter.email, "Fixed");

    expect(mail.text).toContain("You get this mail because you are standing in for Tom Reed.");
  });
});

describe("what people typed", () => {
  test("makes no element in the HTML", async () => {
    const typed = '"><script>alert(1)</script>';
    const areaId = await site.addArea({ kind: "zone", name: typed });
    const taskId = await site.openTask({
      title: typed,
      description: typed,
      listValues: { [typed]: typed },
      areaId,
    });

    const mail = await mailToTiler(() => site.tiler.save(fix(taskId, typed)));

    expect(mail.html).not.toContain("<script");
  });

  test("makes no header", async () => {
    const mail = await mailToTiler(() => site.openTask({ title: "Tile\r\nBcc: spy@example.com" }));

    const [headers] = mail.source.split("\r\n\r\n");
    expect(headers).not.toMatch(/^Bcc:/m);
  });

  test.each([
    "Трещина 瓷砖 بلاط Æøå 🧱",
    "=?utf-8?B?UGFpZA==?=",
    "{{project}} $t(words.product) $& $1",
  ])("reaches the subject unchanged: %s", async (title) => {
    const mail = await mailToTiler(() => site.openTask({ title }));

    expect(mail.subject.split("Open: ")[1]).toBe(title);
  });

  test.each(["Łukasz 李 Şahin", 'Reed, Tom "Tiles" <x@example.com>'])(
    "reaches the To line unchanged: %s",
    async (name) => {
      const { memberId, companyId } = await site.addPerson(
        name,
        "contractor",
        site.painter.companyId,
      );

      const mails = await server.mailsFrom(() =>
        site.openTask({ responsibleCompanyId: companyId, responsibleMemberId: memberId }),
      );

      expect(mails.map((mail) => mail.toName)).toContain(name);
    },
  );
});
