import compress from "@fastify/compress";
import cors from "@fastify/cors";
import helmet from "@fastify/helmet";
import { parseOrRefuse } from "@plumbmark/shared";
import Fastify from "fastify";
import { serializerCompiler, type ZodTypeProvider } from "fastify-type-provider-zod";
import type { z } from "zod";
import type { Dependencies } from "./dependencies";
import type { Api } from "./http/api";
import { answerError, answerUnknownRoute } from "./http/errors";
import { requireSignIn } from "./http/requireSignIn";
import { authRoutes } from "./routes/auth";
import { drawingRoutes } from "./routes/drawings";
import { failedMailRoutes } from "./routes/failedMails";
import { healthRoutes } from "./routes/health";
import { invitationRoutes } from "./routes/invitations";
import { linkRoutes } from "./routes/links";
import { mediaRoutes } from "./routes/media";
import { openApiRoutes } from "./routes/openApi";
import { projectRoutes } from "./routes/projects";
import { syncRoutes } from "./routes/sync";

const SMALL_BODY_BYTES = 64 * 1024;
const SILENT_CONNECTION_MS = 2 * 60_000;
// Long enough for the largest model over a poor link.
const LONGEST_REQUEST_MS = 2 * 60 * 60_000;

export async function buildApp(dependencies: Dependencies): Promise<Api> {
  const { log, settings } = dependencies;
  const app: Api = Fastify({
    loggerInstance: log,
    trustProxy: settings.TRUSTED_PROXIES,
    bodyLimit: SMALL_BODY_BYTES,
    connectionTimeout: SILENT_CONNECTION_MS,
    requestTimeout: LONGEST_REQUEST_MS,
    // A list may be called "__proto__". Refusing that key would refuse the whole push with it.
    onProtoPoisoning: "remove",
    onConstructorPoisoning: "remove",
    frameworkErrors: answerError,
    // Fastify's own answer while closing isn't in our error format.
    return503OnClosing: false,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler<z.ZodType>(({ schema }) => (input) => ({
    value: parseOrRefuse(schema, input),
  }));
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(answerUnknownRoute);

  await app.register(helmet);
  await app.register(cors, { origin: settings.CORS_ORIGINS, maxAge: 3600 });
  await app.register(compress, { global: false, encodings: ["gzip"] });

  await openApiRoutes(app);
  healthRoutes(app, dependencies);
  linkRoutes(app);
  authRoutes(app, dependencies);

  await app.register(async (signedIn: Api) => {
    requireSignIn(signedIn, dependencies);
    projectRoutes(signedIn, dependencies);
    invitationRoutes(signedIn, dependencies);
    failedMailRoutes(signedIn, dependencies);
    syncRoutes(signedIn, dependencies);
    drawingRoutes(signedIn, dependencies);
    await mediaRoutes(signedIn, dependencies);
  });
  return app;
}
