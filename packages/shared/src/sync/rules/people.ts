import type { Company, Member, Substitution } from "../../entities";
import { t } from "../../texts";
import { EDIT_OPS, invalid, isFiled, type EntityRule } from "./entityRule";

export const companyRule: EntityRule<Company> = {
  ops: EDIT_OPS,
  async check(company, before, ledger) {
    if (!company.deleted || before?.deleted) return;
    const isInUse =
      (await ledger.where("member", "companyId", company.id)).some((member) => member.active) ||
      (await ledger.where("task", "responsibleCompanyId", company.id)).some(isFiled);
    if (isInUse) throw invalid(t("rules.company.inUse", { name: company.name }));
  },
};

function isActiveAdmin(member: Member): boolean {
  return member.active && member.role === "admin";
}

/** The member as changed, with one more in `accessChanges` if their rights may now differ. */
export function withAccessCounted(before: Member, changes: Partial<Member>): Member {
  const after = { ...before, ...changes };
  const isChanged =
    after.role !== before.role ||
    after.companyId !== before.companyId ||
    after.active !== before.active;
  return { ...after, accessChanges: before.accessChanges + (isChanged ? 1 : 0) };
}

/** A member comes from an invitation, and is deactivated instead of deleted. */
export const memberRule: EntityRule<Member> = {
  ops: ["update"],
  references: (member) => [["company", member.companyId]],
  async check(member, before, ledger) {
    const company = await ledger.need("company", member.companyId);
    if (member.active && company.deleted)
      throw invalid(t("rules.deletedCompany", { name: company.name }));

    const stopsBeingAdmin = before !== undefined && isActiveAdmin(before) && !isActiveAdmin(member);
    if (!stopsBeingAdmin) return;
    const admins = await ledger.where("member", "role", "admin");
    if (!admins.some((other) => other.id !== member.id && other.active)) {
      throw invalid(t("rules.member.lastAdmin"));
    }
  },
};

export const substitutionRule: EntityRule<Substitution> = {
  ops: EDIT_OPS,
  setOnce: ["memberId", "substituteMemberId"],
  references: (substitution) => [
    ["member", substitution.memberId],
    ["member", substitution.substituteMemberId],
  ],
  check({ memberId, substituteMemberId, from, to }) {
    if (memberId === substituteMemberId) throw invalid(t("rules.substitution.samePerson"));
    if (to < from) throw invalid(t("rules.substitution.endsBeforeStart"));
  },
};
