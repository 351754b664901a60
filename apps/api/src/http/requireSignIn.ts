import type { Dependencies } from "../dependencies";
import { findSignedInUserId } from "../services/auth/sessions";
import type { Api } from "./api";

declare module "fastify" {
  interface FastifyRequest {
    userId: string;
  }
}

/** Every route added to `app` after this needs an access token, and has request.userId. */
export function requireSignIn(app: Api, dependencies: Dependencies): void {
  app.decorateRequest("userId", "");
  app.addHook("onRequest", async (request) => {
    const [, accessToken = ""] = /^Bearer (.+)$/i.exec(request.headers.authorization ?? "") ?? [];
    request.userId = await findSignedInUserId(dependencies, accessToken);
  });
  app.addHook("onRoute", (route) => {
    route.schema = { ...route.schema, security: [{ accessToken: [] }] };
  });
}
