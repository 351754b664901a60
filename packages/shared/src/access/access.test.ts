import { expect, test } from "vitest";
import { aMember, aSubstitution } from "../../../../test/support/builders";
import { accessOn, isActiveOn } from "./access";

const viewer = aMember({ role: "viewer" });
const contractor = aMember({ role: "contractor" });
const admin = aMember({ role: "admin" });
const holiday = aSubstitution({
  memberId: contractor.id,
  substituteMemberId: viewer.id,
  from: "2027-03-01",
  to: "2027-03-12",
});

function rolesOf(standing: Partial<Parameters<typeof accessOn>[1]>) {
  const defaults = { member: viewer, substitutions: [holiday], members: [contractor, admin] };
  return accessOn("2027-03-05", { ...defaults, ...standing }).grants.map(({ role }) => role);
}

test.each([
  ["the day before its first", "2027-02-28", false],
  ["its first day", "2027-03-01", true],
  ["its last day", "2027-03-12", true],
  ["the day after its last", "2027-03-13", false],
])("whether a substitution holds on %s", (_name, day, holds) => {
  expect(isActiveOn(holiday, day)).toBe(holds);
});

test("a substitute has their own rights first, then the borrowed ones", () => {
  expect(rolesOf({})).toEqual(["viewer", "contractor"]);
});

test("the member who is away gains nothing", () => {
  expect(rolesOf({ member: contractor, members: [viewer] })).toEqual(["contractor"]);
});

test("a deleted substitution gives nothing", () => {
  expect(rolesOf({ substitutions: [{ ...holiday, deleted: true }] })).toEqual(["viewer"]);
});

test("substitutions don't chain", () => {
  const forAdmin = { ...holiday, memberId: admin.id, substituteMemberId: contractor.id };

  expect(rolesOf({ substitutions: [holiday, forAdmin] })).toEqual(["viewer", "contractor"]);
});

test("a deactivated member has no rights to lend", () => {
  expect(rolesOf({ members: [{ ...contractor, active: false }] })).toEqual(["viewer"]);
});

test("a deactivated substitute has no rights at all", () => {
  expect(rolesOf({ member: { ...viewer, active: false } })).toEqual([]);
});
