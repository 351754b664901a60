import { renameSync } from "node:fs";
import { sql } from "drizzle-orm";
import { expect, onTestFinished, test } from "vitest";
import migrations from "../../apps/mobile/src/db/migrations/scripts.json";
import { tinyJpeg } from "../support/tinyJpeg";
import { useRealSite } from "./realSite";

const realSite = useRealSite();

function installNextVersion() {
  migrations.push("ALTER TABLE outbox ADD COLUMN addedByUpgrade text;");
  onTestFinished(() => void migrations.pop());
}

test("a full outbox syncs after an upgrade that moves the documents folder", async () => {
  const { backend, site, phoneOf } = await realSite();
  const oldApp = await phoneOf("supervisor");
  oldApp.controls.setAirplaneMode(true);
  for (let count = 0; count < 260; count += 1) await oldApp.recordTask(site.taskFields);
  await oldApp.addPhoto(await oldApp.recordTask(site.taskFields), tinyJpeg());
  oldApp.controls.close();
  const folder = `${oldApp.controls.folder}-moved`;
  renameSync(oldApp.controls.folder, folder);
  installNextVersion();

  const newApp = await oldApp.restart(backend, { folder });

  const [photo] = await backend.rows("photo");
  expect(await newApp.db().values(sql`SELECT addedByUpgrade FROM outbox`)).toEqual([]);
  expect((await backend.rows("task")).filter(({ status }) => status === "open")).toHaveLength(262);
  expect(await backend.readFile(photo.remoteUrl)).toEqual(tinyJpeg());
});
