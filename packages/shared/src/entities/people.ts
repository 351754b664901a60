import { z } from "zod";
import { day, id, name } from "./fields";
import { syncedRow } from "./syncedRow";

export const companyFields = z.object({ name });
export const companySchema = syncedRow.extend(companyFields.shape);
export type Company = z.infer<typeof companySchema>;

export const ROLES = ["admin", "supervisor", "contractor", "viewer"] as const;
export type Role = (typeof ROLES)[number];

export const memberFields = z.object({
  companyId: id,
  role: z.enum(ROLES),
  active: z.boolean().default(true),
  mailOwnChanges: z.boolean().default(true),
});
export const memberSchema = syncedRow.extend({
  ...memberFields.shape,
  userId: id,
  name: z.string(),
  email: z.string(),
  /** How often the role, the company or `active` has changed. */
  accessChanges: z.int().default(0),
});
export type Member = z.infer<typeof memberSchema>;

export const substitutionFields = z.object({
  memberId: id,
  substituteMemberId: id,
  from: day,
  to: day,
});
export const substitutionSchema = syncedRow.extend(substitutionFields.shape);
export type Substitution = z.infer<typeof substitutionSchema>;
