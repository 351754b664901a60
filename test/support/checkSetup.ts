// Runs before the tests, so that a missing prerequisite is one sentence and not a thousand failures.
import { runCommand } from "@plumbmark/api/runCommand";
import { onPostgres } from "../../dev/database";
import { findChromium } from "./chromium";

await runCommand(async () => {
  await onPostgres("select");
  findChromium();
});
