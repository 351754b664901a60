import { expect, test } from "vitest";
import { accessOf } from "../../../../test/support/accessOf";
import { aPhoto, aSubstitution } from "../../../../test/support/builders";
import { aSite } from "../../../../test/support/site";
import { entityRow, TASK_STATUSES, type Member, type Op, type Task } from "../entities";
import { allowedMoves, can, canRecord, grantFor, isAdmin, seesWholeSite } from "./rights";

const site = aSite();
const { admin, supervisor, inspector, tiler, painter, viewer } = site;

function toTask(op: Op, values: Partial<Task> = {}, to?: string) {
  const root = entityRow("task", site.aTask(values));
  return { op, subject: root, root, to };
}

function toPhotoBy(author: Member, op: Op) {
  return { ...toTask(op), subject: entityRow("photo", aPhoto({ createdBy: author.id })) };
}

function toMember(member: Member, field: string) {
  return {
    op: "update" as const,
    subject: entityRow("member", member),
    root: null,
    fields: [field],
  };
}

function toSubstitution(memberId: string, substituteMemberId: string) {
  const subject = entityRow("substitution", aSubstitution({ memberId, substituteMemberId }));
  return { op: "create" as const, subject, root: null };
}

function movesOf(member: Member) {
  return TASK_STATUSES.flatMap((status) => {
    const task = site.aTask({ status, createdBy: member.id });
    return allowedMoves(accessOf(member), task).map((to) => `${status}>${to}`);
  });
}

test.each([admin, supervisor])("every move is open to the role $role", (member) => {
  expect(movesOf(member)).toEqual([
    "draft>open",
    "open>fixed",
    "fixed>rejected",
    "fixed>closed",
    "closed>open",
    "rejected>fixed",
  ]);
});

test("a contractor may only mark a task fixed", () => {
  expect(movesOf(tiler)).toEqual(["open>fixed", "rejected>fixed"]);
});

test("a contractor may not move another company's task", () => {
  expect(movesOf(painter)).toEqual([]);
});

test("a viewer may move nothing", () => {
  expect(movesOf(viewer)).toEqual([]);
});

test.each([
  ["an admin deletes anyone's task", admin, toTask("delete"), true],
  ["a supervisor deletes their own task", supervisor, toTask("delete"), true],
  ["a supervisor can't delete a colleague's task", inspector, toTask("delete"), false],
  ["a supervisor edits a colleague's task", inspector, toTask("update"), true],
  ["a contractor can't edit a task", tiler, toTask("update"), false],
  ["a contractor adds a photo", tiler, toPhotoBy(tiler, "create"), true],
  ["a contractor marks up their own photo", tiler, toPhotoBy(tiler, "update"), true],
  ["a contractor can't mark up another's photo", tiler, toPhotoBy(supervisor, "update"), false],
  ["a contractor deletes their own photo", tiler, toPhotoBy(tiler, "delete"), true],
  ["a contractor can't delete another's photo", tiler, toPhotoBy(supervisor, "delete"), false],
  ["a viewer can't add a photo", viewer, toPhotoBy(viewer, "create"), false],
  ["an admin restores a task", admin, toTask("restore"), true],
  ["a supervisor can't restore an opened task", supervisor, toTask("restore"), false],
  ["an author restores their draft", supervisor, toTask("restore", { status: "draft" }), true],
  ["an admin can't restore another's draft", admin, toTask("restore", { status: "draft" }), false],
  ["an admin changes a role", admin, toMember(tiler, "role"), true],
  ["a supervisor can't change their own role", supervisor, toMember(supervisor, "role"), false],
  ["a viewer sets their own mail preference", viewer, toMember(viewer, "mailOwnChanges"), true],
  ["an admin can't set another's preference", admin, toMember(viewer, "mailOwnChanges"), false],
  ["a contractor can't name a substitute", tiler, toSubstitution(tiler.id, viewer.id), false],
])("%s", (_name, member, attempt, isAllowed) => {
  expect(can(accessOf(member), attempt)).toBe(isAllowed);
});

test("a viewer who stands in for a contractor may fix that company's tasks", () => {
  expect(allowedMoves(accessOf(viewer, tiler), site.aTask())).toEqual(["fixed"]);
});

test("a viewer who stands in for a contractor may not fix the other tasks that they see", () => {
  expect(allowedMoves(accessOf(viewer, painter), site.aTask())).toEqual([]);
});

test("a person's own rights are used before borrowed ones", () => {
  const grant = grantFor(accessOf(supervisor, tiler), toTask("statusChange", {}, "fixed"));

  expect(grant?.memberId).toBe(supervisor.id);
});

test("an admin's substitute may change other people's roles", () => {
  expect(can(accessOf(viewer, admin), toMember(tiler, "role"))).toBe(true);
});

test("an admin's substitute can't change their own role", () => {
  expect(can(accessOf(viewer, admin), toMember(viewer, "role"))).toBe(false);
});

test("an admin's substitute can't give themselves a further substitution", () => {
  expect(can(accessOf(viewer, admin), toSubstitution(admin.id, viewer.id))).toBe(false);
});

test.each([
  [admin, { isAdmin: true, canRecord: true, seesWholeSite: true }],
  [supervisor, { isAdmin: false, canRecord: true, seesWholeSite: true }],
  [tiler, { isAdmin: false, canRecord: false, seesWholeSite: false }],
  [viewer, { isAdmin: false, canRecord: false, seesWholeSite: true }],
])("what the screens offer the role $0.role", (member, offered) => {
  const access = accessOf(member);

  expect({
    isAdmin: isAdmin(access),
    canRecord: canRecord(access),
    seesWholeSite: seesWholeSite(access),
  }).toEqual(offered);
});
