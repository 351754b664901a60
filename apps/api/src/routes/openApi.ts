import swagger from "@fastify/swagger";
import { t } from "@plumbmark/shared";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import manifest from "../../package.json" with { type: "json" };
import type { Api } from "../http/api";

/** Describes the routes that are added after it. */
export async function openApiRoutes(app: Api): Promise<void> {
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: "3.1.0",
      info: {
        title: t("words.product"),
        description: t("server.apiDescription"),
        version: manifest.version,
      },
      components: { securitySchemes: { accessToken: { type: "http", scheme: "bearer" } } },
    },
  });

  app.get("/openapi.json", { schema: { hide: true } }, () => app.swagger());
}
