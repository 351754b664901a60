import { readFile } from "node:fs/promises";
import { expect, test } from "vitest";
import { demoModelFiles } from "../../../../dev/demo/modelFiles";
import { ifcText } from "../../../../dev/demo/modelIfc";
import { aJob } from "../../../../test/support/conversionJob";
import { convertModel } from "./convertModel";
import { revitToIfc } from "./revit";

function standIn(script: string, ...parameters: string[]) {
  return [process.execPath, "-e", script, "--", ...parameters];
}

const COPYING = standIn("fs.copyFileSync(process.argv[1], process.argv[2])", "{input}", "{output}");

async function convert(upload: string, rvtToIfcCommand: string[] | null) {
  return convertModel(await aJob(upload, { rvtToIfcCommand }), "rvt");
}

test("what the converter writes becomes the model", async () => {
  const conversion = await convert(demoModelFiles().structure, COPYING);

  expect(conversion).toMatchObject({ outcome: "model", format: "rvt", origin: [12, 4, -8] });
});

test("arguments reach the converter without a shell reading them", async () => {
  const script = "fs.writeFileSync(process.argv[1].slice('--to='.length), process.argv[2])";
  const job = await aJob("", { rvtToIfcCommand: standIn(script, "--to={output}", "$HOME; *") });

  expect(await readFile(await revitToIfc(job), "utf8")).toBe("$HOME; *");
});

test("with no converter, the refusal says how to export IFC", async () => {
  await expect(convert("", null)).rejects.toThrow(
    "This server has no Revit converter. In Revit, choose File > Export > IFC, and upload that file.",
  );
});

test("a converter that isn't installed is named as the cause", async () => {
  await expect(convert("", ["./no-such-converter"])).rejects.toThrow("couldn't be started");
});

test("what a failing converter leaves behind isn't used", async () => {
  const failing = standIn("fs.writeFileSync(process.argv[1], ''); process.exit(1)", "{output}");

  await expect(convert("", failing)).rejects.toThrow("couldn't convert this file");
});

test("a converter that writes nothing has failed", async () => {
  await expect(convert("", standIn("process.exit(0)"))).rejects.toThrow(
    "couldn't convert this file",
  );
});

test("a result with no geometry fails", async () => {
  await expect(convert(ifcText("Empty", []), COPYING)).rejects.toThrow("holds no 3D elements");
});
