import { expect, test } from "vitest";
import { aMember, anId } from "../../../../test/support/builders";
import type { Member } from "../entities";
import { responsiblePerson } from "./responsible";

const foreman = aMember({ role: "contractor" });
const task = { responsibleCompanyId: foreman.companyId, responsibleMemberId: foreman.id };

test("the person whom a task names answers for it", () => {
  expect(responsiblePerson(task, [foreman])).toBe(foreman);
});

test.each<[string, Partial<Member>]>([
  ["been deactivated", { active: false }],
  ["left the company", { companyId: anId() }],
  ["become a viewer", { role: "viewer" }],
])("a person who has %s no longer does", (_change, values) => {
  expect(responsiblePerson(task, [{ ...foreman, ...values }])).toBeUndefined();
});
