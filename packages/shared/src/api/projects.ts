import { z } from "zod";
import { memberSchema, projectFields, projectSchema, ROLES } from "../entities";
import { email, id, instant, name } from "../entities/fields";

export const createProjectRequestSchema = projectFields
  .pick({ name: true, address: true, timeZone: true })
  .extend({ id, companyName: name });
export type CreateProjectRequest = z.infer<typeof createProjectRequestSchema>;

/** A project as its card shows it, before the phone has downloaded it. */
export const projectSummarySchema = projectSchema.extend({
  role: z.enum(ROLES),
  /** Of the tasks that this user can see. */
  openTaskCount: z.int(),
});
export type ProjectSummary = z.infer<typeof projectSummarySchema>;

export const projectsResponseSchema = z.object({
  projects: z.array(projectSummarySchema),
  canCreateProjects: z.boolean(),
});
export type ProjectsResponse = z.infer<typeof projectsResponseSchema>;

export const membersResponseSchema = z.object({
  members: z.array(memberSchema),
  next: z.string().nullable(),
});
export type MembersResponse = z.infer<typeof membersResponseSchema>;

export const invitationRequestSchema = z.object({ email, role: z.enum(ROLES), companyId: id });
export type InvitationRequest = z.infer<typeof invitationRequestSchema>;

export const invitationSchema = invitationRequestSchema.extend({ id, expiresAt: instant });
export type Invitation = z.infer<typeof invitationSchema>;

export const invitationsResponseSchema = z.object({ invitations: z.array(invitationSchema) });

export const failedMailSchema = z.object({
  id,
  to: z.string(),
  subject: z.string(),
  /** As the mail server gave it. */
  reason: z.string(),
  failedAt: instant,
});
export type FailedMail = z.infer<typeof failedMailSchema>;

export const failedMailsResponseSchema = z.object({ mails: z.array(failedMailSchema) });
