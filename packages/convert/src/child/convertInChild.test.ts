import { spawn } from "node:child_process";
import { once } from "node:events";
import { readdir, rm } from "node:fs/promises";
import sharp from "sharp";
import { expect, test } from "vitest";
import { aJob } from "../../../../test/support/conversionJob";
import { aCompoundFile } from "../../../../test/support/compoundFile";
import { convertInChild } from "./convertInChild";

async function aPngJob() {
  const picture = sharp({ create: { width: 30, height: 20, channels: 3, background: "white" } });
  return aJob(await picture.png().toBuffer());
}

test("the child answers with its sheets", async () => {
  expect(await convertInChild(await aPngJob())).toMatchObject({
    outcome: "sheets",
    format: "png",
    sheets: [{ width: 30, height: 20, warnings: [] }],
  });
});

test("a conversion that runs past its time fails with that cause", async () => {
  const conversion = await convertInChild(await aPngJob(), { timeMs: 1 });

  expect(conversion.message).toContain("took too long");
});

test("a conversion that outgrows its memory outside V8's heap fails with that cause", async () => {
  const large = sharp({ create: { width: 8000, height: 8000, channels: 3, background: "white" } });
  const job = await aJob(await large.jpeg({ optimiseCoding: false }).toBuffer());

  const conversion = await convertInChild(job, { memoryBytes: 200_000_000 });

  expect(conversion.message).toContain("needs more memory");
});

test("a crash in the child is a failed conversion", async () => {
  const job = await aPngJob();
  await rm(job.outputDir, { recursive: true });

  expect((await convertInChild(job)).message).toContain("The converter stopped");
});

test("a conversion that the server stops rejects, so the file isn't blamed", async () => {
  const shutdown = new AbortController();
  const conversion = convertInChild(await aPngJob(), { signal: shutdown.signal });

  shutdown.abort(new Error("Shutting down"));

  await expect(conversion).rejects.toThrow("Shutting down");
});

test("a busy child ends when its parent is killed", async () => {
  const endless = "fs.writeFileSync(process.argv[1], ''); setInterval(() => {}, 1000)";
  const rvtToIfcCommand = [process.execPath, "-e", endless, "{output}.started", "{input}"];
  const job = await aJob(aCompoundFile("BasicFileInfo"), { rvtToIfcCommand });
  const server = `(await import("@plumbmark/convert")).convertInChild(${JSON.stringify(job)})`;
  const parent = spawn(process.execPath, ["--import", "tsx", "--input-type=module", "-e", server]);
  await expect
    .poll(() => readdir(job.outputDir), { timeout: 50_000 })
    .toContainEqual(expect.stringContaining(".started"));

  parent.kill("SIGKILL");

  // The child shares its parent's error stream, which closes only when both are gone.
  expect(await once(parent, "close")).toEqual([null, "SIGKILL"]);
});
