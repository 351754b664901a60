import { strToU8, zipSync } from "fflate";
import { expect, test } from "vitest";
import { aCompoundFile } from "../../../test/support/compoundFile";
import { aJob } from "../../../test/support/conversionJob";
import { drawingFormatOf } from "./drawingFormat";

const WORD_TYPES =
  '<Override ContentType="application/vnd.openxmlformats-officedocument.wordprocessingml.document.main+xml"/>';

async function formatOf(content) {
  return drawingFormatOf((await aJob(content)).inputPath);
}

test.each([
  ["pdf", "%PDF-1.7\n"],
  ["dwg", "AC1032\0\0\0\0\0"],
  ["ifc", "\ufeffISO-10303-21;\r\nHEADER;"],
  ["rvt", aCompoundFile("BasicFileInfo")],
])("%s is told from the content", async (format, content) => {
  expect(await formatOf(content)).toBe(format);
});

test.each([
  ["an empty file", "", "This file is empty."],
  ["a DXF", "999\r\nexported\r\n  0\r\nSECTION\r\n  2\r\nHEADER\r\n", "This is a DXF file."],
  ["an iPhone photo", "\0\0\0\x18ftypheic\0\0\0\0mif1heic", "This picture is in HEIC format."],
  ["a Word file", zipSync({ "[Content_Types].xml": strToU8(WORD_TYPES) }), "an office document"],
  ["an old Word file", aCompoundFile("WordDocument"), "an office document"],
  ["a zip", zipSync({ "plan.pdf": strToU8("%PDF-1.7") }, { level: 0 }), "This is a ZIP archive."],
  ["a web page", "<!doctype html><title>Sign in</title>", "This is not a PDF, JPG, PNG, DWG"],
])("%s is refused for what it is", async (_name, content, message) => {
  await expect(formatOf(content)).rejects.toThrow(message);
});
