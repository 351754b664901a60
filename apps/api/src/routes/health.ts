import { doneResponseSchema, Refusal, t } from "@plumbmark/shared";
import type { Dependencies } from "../dependencies";
import { DONE, type Api } from "../http/api";

export function healthRoutes(app: Api, { db, log }: Dependencies): void {
  app.get(
    "/health",
    { logLevel: "silent", schema: { response: { 200: doneResponseSchema } } },
    async () => {
      try {
        await db.$client.query("select 1");
        return DONE;
      } catch (err) {
        log.warn({ err }, "PostgreSQL doesn't answer");
        throw new Refusal("unavailable", t("server.noDatabase"));
      }
    },
  );
}
