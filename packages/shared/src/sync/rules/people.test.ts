import { expect, test } from "vitest";
import { creating, deleting, opening, updating } from "../../../../../test/support/items";
import { siteOnFake } from "../../../../../test/support/siteOn";

test.each([{ role: "viewer" }, { active: false }])(
  "the last admin can't become %j",
  async (change) => {
    const { admin, site } = await siteOnFake();

    const { message } = await admin.send(updating("member", site.admin, change));

    expect(message).toBe("A project needs an admin. Make someone else an admin first.");
  },
);

test("a deactivated admin doesn't count as another admin", async () => {
  const { admin, site } = await siteOnFake();
  await admin.save(updating("member", site.supervisor, { role: "admin", active: false }));

  const result = await admin.send(updating("member", site.admin, { role: "viewer" }));

  expect(result.outcome).toBe("refused");
});

test("a member is never deleted", async () => {
  const { admin, site } = await siteOnFake();

  expect((await admin.send(deleting("member", site.viewer))).code).toBe("forbidden");
});

test("a company with an active member can't be deleted", async () => {
  const { admin, site } = await siteOnFake();

  const { message } = await admin.send(deleting("company", site.painters));

  expect(message).toContain("Painters still has members or tasks.");
});

test("a company with a task can't be deleted", async () => {
  const { admin, site } = await siteOnFake();
  await admin.save(updating("member", site.tiler, { active: false }));

  expect((await admin.send(deleting("company", site.tilers))).outcome).toBe("refused");
});

test("a member can't come back to a company that has been deleted", async () => {
  const { admin, site } = await siteOnFake();
  const gone = await admin.save(updating("member", site.painter, { active: false }));
  await admin.save(deleting("company", site.painters));

  const { message } = await admin.send(updating("member", gone, { active: true }));

  expect(message).toBe("The company Painters has been deleted.");
});

test.each([
  ["tiler", "2027-03-12", "Nobody can stand in for themselves."],
  ["painter", "2027-02-28", "The last day can't be before the first."],
] as const)(
  "the %s can't stand in for the tiler from 1 March to %s",
  async (person, to, message) => {
    const { admin, site } = await siteOnFake();
    const people = { memberId: site.tiler.id, substituteMemberId: site[person].id };

    const result = await admin.send(
      creating("substitution", { ...people, from: "2027-03-01", to }),
    );

    expect(result.message).toBe(message);
  },
);

test("a draft whose company has been deleted under it can't be opened", async () => {
  const { admin, supervisor, site } = await siteOnFake();
  const roofers = await admin.create("company", { name: "Roofers" });
  const draft = await supervisor.create("task", {
    ...site.taskFields,
    responsibleCompanyId: roofers.id,
  });
  await admin.save(deleting("company", roofers));

  const { message } = await supervisor.send(opening(draft.id));

  expect(message).toBe("The company Roofers has been deleted.");
});
