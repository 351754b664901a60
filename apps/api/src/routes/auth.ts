import {
  acceptInvitationRequestSchema,
  doneResponseSchema,
  forgotPasswordRequestSchema,
  invitationPreviewRequestSchema,
  invitationPreviewSchema,
  loginRequestSchema,
  refreshRequestSchema,
  resetPasswordRequestSchema,
  sessionResponseSchema,
} from "@plumbmark/shared";
import type { Dependencies } from "../dependencies";
import { DONE, type Api } from "../http/api";
import { acceptInvitation, previewInvitation } from "../services/auth/acceptInvitation";
import { requestPasswordReset, resetPassword } from "../services/auth/passwordReset";
import { endSession, refreshSession } from "../services/auth/sessions";
import { signIn } from "../services/auth/signIn";

const session = { 200: sessionResponseSchema };
const done = { 200: doneResponseSchema };

export function authRoutes(app: Api, dependencies: Dependencies): void {
  app.post(
    "/auth/login",
    { schema: { body: loginRequestSchema, response: session } },
    ({ body, ip }) => signIn(dependencies, body, ip),
  );

  app.post(
    "/auth/refresh",
    { schema: { body: refreshRequestSchema, response: session } },
    ({ body }) => refreshSession(dependencies, body.refreshToken),
  );

  app.post(
    "/auth/logout",
    { schema: { body: refreshRequestSchema, response: done } },
    async ({ body }) => {
      await endSession(dependencies, body.refreshToken);
      return DONE;
    },
  );

  app.post(
    "/auth/invite/preview",
    {
      schema: { body: invitationPreviewRequestSchema, response: { 200: invitationPreviewSchema } },
    },
    ({ body }) => previewInvitation(dependencies, body.token),
  );

  app.post(
    "/auth/invite/accept",
    { schema: { body: acceptInvitationRequestSchema, response: session } },
    ({ body, ip }) => acceptInvitation(dependencies, body, ip),
  );

  app.post(
    "/auth/password/forgot",
    { schema: { body: forgotPasswordRequestSchema, response: done } },
    async ({ body, ip }) => {
      await requestPasswordReset(dependencies, body.email, ip);
      return DONE;
    },
  );

  app.post(
    "/auth/password/reset",
    { schema: { body: resetPasswordRequestSchema, response: session } },
    ({ body }) => resetPassword(dependencies, body),
  );
}
