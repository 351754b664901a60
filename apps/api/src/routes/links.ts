import { field } from "@plumbmark/shared";
import { z } from "zod";
import type { Api } from "../http/api";
import { linkPage } from "../http/linkPage";

const PAGE_HEADERS = { "content-type": "text/html; charset=utf-8", "cache-control": "no-store" };

const tokenParams = z.object({ token: z.string().regex(/^[\w-]+$/) });
const taskParams = z.object({ projectId: field.id, taskId: field.id });

export function linkRoutes(app: Api): void {
  app.get("/invite/:token", { schema: { params: tokenParams } }, ({ params }, reply) =>
    reply.headers(PAGE_HEADERS).send(linkPage("invite", `invite/${params.token}`)),
  );

  app.get("/reset/:token", { schema: { params: tokenParams } }, ({ params }, reply) =>
    reply.headers(PAGE_HEADERS).send(linkPage("reset", `reset/${params.token}`)),
  );

  app.get(
    "/open/projects/:projectId/tasks/:taskId",
    { schema: { params: taskParams } },
    ({ params }, reply) => {
      const appPath = `projects/${params.projectId}/tasks/${params.taskId}`;
      return reply.headers(PAGE_HEADERS).send(linkPage("task", appPath));
    },
  );
}
