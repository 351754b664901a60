import { projectsResponseSchema } from "@plumbmark/shared";
import { listLostProjects, storeProjectList } from "../db/projectCards";
import type { Account } from "./account";

/** Fetches and stores the person's projects, and gives their number. */
export async function refreshProjectList({ api, database, sync }: Account): Promise<number> {
  const answer = await api.get("/projects", projectsResponseSchema);
  await database.write("rows", (tx) => storeProjectList(tx, answer));
  // Only a pull takes a project off the phone, and nobody opens one that has no card.
  const lost = await listLostProjects(database.db);
  if (lost.length > 0) sync.syncOnce(lost);
  return answer.projects.length;
}
