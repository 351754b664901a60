import {
  LIMITS,
  pullQuerySchema,
  pullResponseSchema,
  pushRequestSchema,
  pushResponseSchema,
} from "@plumbmark/shared";
import type { Dependencies } from "../dependencies";
import type { Api } from "../http/api";
import { pull } from "../services/sync/pull";
import { push } from "../services/sync/push";

// These answers hold thousands of rows, each validated when it was stored and not again here.
const unchecked = { serializerCompiler: () => JSON.stringify };

export function syncRoutes(app: Api, dependencies: Dependencies): void {
  app.post(
    "/sync/push",
    {
      ...unchecked,
      bodyLimit: LIMITS.pushBytes,
      schema: { body: pushRequestSchema, response: { 200: pushResponseSchema } },
    },
    ({ userId, body }) => push(dependencies, userId, body),
  );

  app.get(
    "/sync/pull",
    {
      ...unchecked,
      compress: {},
      // Its headers would be half of every poll, and a browser can't open a route that needs a token.
      helmet: false,
      schema: { querystring: pullQuerySchema, response: { 200: pullResponseSchema } },
    },
    ({ userId, query }) => pull(dependencies, userId, query),
  );
}
