import type { RunningServer } from "@plumbmark/api/startServer";
import { tables } from "@plumbmark/db";
import type { SmtpSink } from "../smtp-sink";
import { raiseBuilding } from "./building";
import { recordSnags } from "./snags";
import { gatherTeam } from "./team";

/** Fills a database that has no accounts yet, through the API. Any other is left as it is. */
export async function loadDemoOnce(server: RunningServer, sink: SmtpSink): Promise<void> {
  if ((await server.dependencies.db.$count(tables.account)) > 0) return;

  console.log("Loading the demo project…");
  const team = await gatherTeam(server, sink);
  const building = await raiseBuilding(team.admin);
  await recordSnags(team, building);
}
