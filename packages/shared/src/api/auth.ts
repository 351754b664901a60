import { z } from "zod";
import { ROLES } from "../entities";
import { email, id, name } from "../entities/fields";
import { LIMITS } from "../limits";
import { t } from "../texts";

const { min, max } = LIMITS.passwordLength;

const password = z
  .string()
  .min(1, t("rules.field.required"))
  .max(max, t("rules.field.tooLong", { max }));
const newPassword = password.min(min, t("rules.field.tooShort", { min }));
const token = z.string().min(1).max(500);

export const userSchema = z.object({
  id,
  name: z.string(),
  email: z.string(),
  canCreateProjects: z.boolean(),
});
export type User = z.infer<typeof userSchema>;

export const sessionResponseSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: userSchema,
});
export type SessionResponse = z.infer<typeof sessionResponseSchema>;

export const loginRequestSchema = z.object({ email, password });
export type LoginRequest = z.infer<typeof loginRequestSchema>;

/** Also the body of a sign-out. */
export const refreshRequestSchema = z.object({ refreshToken: token });

export const invitationPreviewRequestSchema = z.object({ token });

/** What an invitation is for. One to create projects has no project and no role. */
export const invitationPreviewSchema = z.object({
  email: z.string(),
  projectName: z.string().nullable(),
  role: z.enum(ROLES).nullable(),
  /** Someone with an account accepts with the password that they have. */
  hasAccount: z.boolean(),
});
export type InvitationPreview = z.infer<typeof invitationPreviewSchema>;

export const acceptInvitationRequestSchema = z.object({ token, name, password: newPassword });
export type AcceptInvitationRequest = z.infer<typeof acceptInvitationRequestSchema>;

export const forgotPasswordRequestSchema = z.object({ email });

export const resetPasswordRequestSchema = z.object({ token, password: newPassword });
export type ResetPasswordRequest = z.infer<typeof resetPasswordRequestSchema>;

/** The answer of a call that has nothing to tell. */
export const doneResponseSchema = z.object({ done: z.literal(true) });
