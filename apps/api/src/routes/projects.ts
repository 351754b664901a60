import {
  createProjectRequestSchema,
  field,
  membersResponseSchema,
  projectsResponseSchema,
  projectSummarySchema,
} from "@plumbmark/shared";
import { z } from "zod";
import type { Dependencies } from "../dependencies";
import type { Api } from "../http/api";
import { createProject } from "../services/projects/createProject";
import { listMembers } from "../services/projects/listMembers";
import { listProjects } from "../services/projects/listProjects";

export const projectParams = z.object({ projectId: field.id });

export function projectRoutes(app: Api, dependencies: Dependencies): void {
  app.get("/projects", { schema: { response: { 200: projectsResponseSchema } } }, ({ userId }) =>
    listProjects(dependencies, userId),
  );

  app.post(
    "/projects",
    { schema: { body: createProjectRequestSchema, response: { 200: projectSummarySchema } } },
    ({ userId, body }) => createProject(dependencies, userId, body),
  );

  app.get(
    "/projects/:projectId/members",
    {
      schema: {
        params: projectParams,
        querystring: z.object({ after: field.id.or(z.literal("")).optional() }),
        response: { 200: membersResponseSchema },
      },
    },
    ({ userId, params, query }) => listMembers(dependencies, { userId, ...params }, query.after),
  );
}
