import type { RunningServer } from "@plumbmark/api/startServer";
import { tables } from "@plumbmark/db";
import type { SmtpSink } from "../smtp-sink";
import { raiseBuilding } from "./building";
import { fillInChecklists } from "./checklists";
import { writeDailyLogs } from "./dailyLogs";
import { addMapLayers } from "./mapLayers";
import { addModels } from "./models";
import { completeDetails } from "./projectDetails";
import { recordSnags } from "./snags";
import { gatherTeam } from "./team";
import { addWalk } from "./walk";

/** Fills a database that has no accounts yet, through the API. Any other is left as it is. */
export async function loadDemoOnce(
  server: RunningServer,
  sink: SmtpSink,
  wmtsUrl: string,
): Promise<void> {
  if ((await server.dependencies.db.$count(tables.account)) > 0) return;

  console.log("Loading the demo project…");
  const team = await gatherTeam(server, sink);
  await completeDetails(team);
  const building = await raiseBuilding(team.admin);
  await recordSnags(team, building);
  await fillInChecklists(team, building);
  await writeDailyLogs(team);
  await addModels(team, building);
  await addWalk(team);
  await addMapLayers(team, wmtsUrl);
}
