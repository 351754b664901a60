import { doneResponseSchema, failedMailsResponseSchema, field } from "@plumbmark/shared";
import type { Dependencies } from "../dependencies";
import { DONE, type Api } from "../http/api";
import { listFailedMails, resendFailedMail } from "../services/mail/failedMails";
import { projectParams } from "./projects";

const mailParams = projectParams.extend({ mailId: field.id });

export function failedMailRoutes(app: Api, dependencies: Dependencies): void {
  app.get(
    "/projects/:projectId/failed-mails",
    { schema: { params: projectParams, response: { 200: failedMailsResponseSchema } } },
    async ({ userId, params }) => ({
      mails: await listFailedMails(dependencies, { userId, ...params }),
    }),
  );

  app.post(
    "/projects/:projectId/failed-mails/:mailId/resend",
    { schema: { params: mailParams, response: { 200: doneResponseSchema } } },
    async ({ userId, params: { projectId, mailId } }) => {
      await resendFailedMail(dependencies, { userId, projectId }, mailId);
      return DONE;
    },
  );
}
