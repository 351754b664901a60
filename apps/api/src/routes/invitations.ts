import {
  doneResponseSchema,
  field,
  invitationRequestSchema,
  invitationSchema,
  invitationsResponseSchema,
} from "@plumbmark/shared";
import type { Dependencies } from "../dependencies";
import { DONE, type Api } from "../http/api";
import {
  inviteMember,
  listInvitations,
  resendInvitation,
  withdrawInvitation,
} from "../services/projects/inviteMembers";
import { projectParams } from "./projects";

const invitationParams = projectParams.extend({ invitationId: field.id });

export function invitationRoutes(app: Api, dependencies: Dependencies): void {
  app.get(
    "/projects/:projectId/invitations",
    { schema: { params: projectParams, response: { 200: invitationsResponseSchema } } },
    async ({ userId, params }) => ({
      invitations: await listInvitations(dependencies, { userId, ...params }),
    }),
  );

  app.post(
    "/projects/:projectId/invitations",
    {
      schema: {
        params: projectParams,
        body: invitationRequestSchema,
        response: { 200: invitationSchema },
      },
    },
    ({ userId, params, body }) => inviteMember(dependencies, { userId, ...params }, body),
  );

  app.post(
    "/projects/:projectId/invitations/:invitationId/resend",
    { schema: { params: invitationParams, response: { 200: invitationSchema } } },
    ({ userId, params: { projectId, invitationId } }) =>
      resendInvitation(dependencies, { userId, projectId }, invitationId),
  );

  app.post(
    "/projects/:projectId/invitations/:invitationId/withdraw",
    { schema: { params: invitationParams, response: { 200: doneResponseSchema } } },
    async ({ userId, params: { projectId, invitationId } }) => {
      await withdrawInvitation(dependencies, { userId, projectId }, invitationId);
      return DONE;
    },
  );
}
