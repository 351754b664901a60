import type { RunningServer } from "@plumbmark/api/startServer";
import { afterAll, afterEach, beforeAll, onTestFailed, test } from "vitest";
import { z } from "zod";
import { discardPhones } from "../support/phone";
import { startTestServer, type TestServer } from "../support/server";
import { startSecondServer } from "../support/siteOnServer";
import { watchCommits } from "./moments";
import * as onPhones from "./phoneChecks";
import { startRun } from "./run";
import * as onServer from "./serverChecks";
import { stepsOf } from "./steps";

const wholeNumber = z.coerce.number().int().positive();
const { SIMULATION_SEED, SIMULATION_RUNS } = z
  .object({ SIMULATION_SEED: wholeNumber.default(1), SIMULATION_RUNS: wholeNumber.default(20) })
  .parse(process.env);
const seeds = Array.from({ length: SIMULATION_RUNS }, (_, index) => SIMULATION_SEED + index);

let server: TestServer;
let secondServer: RunningServer;

beforeAll(async () => {
  server = await startTestServer({ environment: { RUN_JOBS: "false", PULL_PAGE_SIZE: "60" } });
  secondServer = await startSecondServer(server);
  await watchCommits(server);
});
afterEach(discardPhones);
afterAll(async () => {
  await secondServer.stop();
  await server.stop();
});

test.each(seeds)("seed %i: five phones lose, leak and stick nothing", async (seed) => {
  const stepsTaken: string[] = [];
  onTestFailed(() => {
    console.error(
      `To repeat it: SIMULATION_SEED=${seed} SIMULATION_RUNS=1\n${stepsTaken.join("\n")}`,
    );
  });
  const run = await startRun(server, [server.url, secondServer.url]);

  for (const step of stepsOf(seed)) {
    stepsTaken.push(JSON.stringify(step));
    await run.take(step);
    await onPhones.expectWaitingEditsToShow(run);
  }
  await run.heal();

  await onPhones.expectNothingStuck(run);
  await onPhones.expectPhonesToEqualFreshDownloads(run);
  await onPhones.expectNoLeak(run);

  const aftermath = await onServer.readAftermath(run);
  onServer.expectEachItemSettledOnce(aftermath);
  onServer.expectNoServerFault(aftermath);
  onServer.expectUnbrokenNumbers(aftermath);
  onServer.expectLaterEditsToStand(aftermath);
  onServer.expectOverwrittenValuesInHistory(aftermath);
  onServer.expectNoStaleMove(aftermath);
  await onServer.expectPhotosToHaveTheirBytes(aftermath);
  await onServer.expectOneNoticeForEachRecipient(aftermath);
});
