import type { Access, Member } from "@plumbmark/shared";

/** A member's access while standing in for the others. */
export function accessOf(member: Member, ...absent: Member[]): Access {
  const grants = [member, ...absent].map(({ id, role, companyId }) => ({
    memberId: id,
    role,
    companyId,
  }));
  return { memberId: member.id, grants };
}
