import { degrees, PDFDocument, PDFHexString, PDFName, rgb, StandardFonts } from "pdf-lib";
import sharp from "sharp";
import { expect, test } from "vitest";
import { aJob } from "../../../../test/support/conversionJob";
import { colourAt, darkestInk } from "../../../../test/support/sheetPictures";
import { convert } from "../convert";

const SMALL_PAGE = [400, 50];

async function aPdf(fill) {
  const document = await PDFDocument.create();
  await fill(document);
  return Buffer.from(await document.save({ addDefaultPage: false, useObjectStreams: false }));
}

async function converted(fill) {
  return convert(await aJob(await aPdf(fill)));
}

test("each page becomes a sheet, at 200 dpi", async () => {
  const { sheets } = await converted((pdf) => [pdf.addPage([1800, 72]), pdf.addPage([36, 2160])]);

  expect(sheets).toMatchObject([
    { width: 5000, height: 200 },
    { width: 100, height: 6000 },
  ]);
});

test("a small page still gets 4096 pixels", async () => {
  const { sheets } = await converted((pdf) => pdf.addPage(SMALL_PAGE));

  expect(sheets).toMatchObject([{ width: 4096, height: 512 }]);
});

test("a rotated page is turned upright", async () => {
  const { sheets } = await converted((pdf) => pdf.addPage(SMALL_PAGE).setRotation(degrees(90)));

  expect(sheets).toMatchObject([{ width: 512, height: 4096 }]);
});

test("each sheet shows its own page's colours", async () => {
  const { sheets } = await converted((pdf) => {
    for (const color of [rgb(1, 0, 0), rgb(0, 0, 1)]) {
      pdf.addPage(SMALL_PAGE).drawRectangle({ x: 0, y: 0, width: 30, height: 20, color });
    }
  });

  expect(await colourAt(sheets[0], 0.05, 0.9)).toEqual([255, 0, 0]);
  expect(await colourAt(sheets[1], 0.05, 0.9)).toEqual([0, 0, 255]);
});

test("a scan gets no more pixels than it has", async () => {
  const scan = sharp({ create: { width: 4500, height: 90, channels: 3, background: "grey" } });

  const { sheets } = await converted(async (pdf) => {
    const image = await pdf.embedPng(await scan.png().toBuffer());
    pdf.addPage([3600, 72]).drawImage(image, { width: 3600, height: 72 });
  });

  expect(sheets).toMatchObject([{ width: 4500, height: 90 }]);
});

test("a reviewer's markup is drawn", async () => {
  const { sheets } = await converted((pdf) => {
    const square = { Type: "Annot", Subtype: "Square", Rect: [100, 0, 300, 50], IC: [0, 1, 0] };
    pdf.addPage(SMALL_PAGE).node.addAnnot(pdf.context.register(pdf.context.obj(square)));
  });

  expect(await colourAt(sheets[0], 0.5, 0.5)).toEqual([0, 255, 0]);
});

test.each([
  ["ą", "ArialMT", "aogonek"],
  ["Ж", "Times-Roman", "afii10024"],
])("%s shows in %s when that isn't embedded", async (_letter, BaseFont, glyph) => {
  const { sheets } = await converted((pdf) => {
    const { context } = pdf;
    const Encoding = { BaseEncoding: "WinAnsiEncoding", Differences: [65, glyph] };
    const font = context.obj({ Type: "Font", Subtype: "Type1", BaseFont, Encoding });
    const page = pdf.addPage(SMALL_PAGE).node;
    page.setFontDictionary(PDFName.of("F"), context.register(font));
    page.addContentStream(context.register(context.stream("BT /F 40 Tf 10 10 Td (A) Tj ET")));
  });

  expect(await darkestInk(sheets[0])).toBe(255);
});

test("each of the 14 standard fonts is drawn without being embedded", async () => {
  const { sheets } = await converted((pdf) => {
    for (const name of Object.values(StandardFonts)) {
      const text = name === StandardFonts.ZapfDingbats ? "✔" : "8";
      pdf.addPage(SMALL_PAGE).drawText(text, { font: pdf.embedStandardFont(name), size: 60 });
    }
  });

  expect(sheets).toHaveLength(14);
  for (const sheet of sheets) expect(await darkestInk(sheet)).toBeGreaterThan(200);
});

test("a plotter's lines before the PDF are passed over", async () => {
  const pdf = await aPdf((document) => document.addPage(SMALL_PAGE));

  const job = await aJob(Buffer.concat([Buffer.from("@PJL ENTER LANGUAGE=PDF\n"), pdf]));

  expect(await convert(job)).toMatchObject({ outcome: "sheets", format: "pdf" });
});

test("a cut-off PDF is refused", async () => {
  const whole = await aPdf((pdf) => pdf.addPage(SMALL_PAGE).drawText("Ground floor"));

  const { message } = await convert(await aJob(whole.subarray(0, whole.length / 2)));

  expect(message).toContain("damaged or cut off");
});

test("a PDF with a password is refused as locked", async () => {
  const { message } = await converted((pdf) => {
    const key = PDFHexString.of("ab".repeat(32));
    const lock = { Filter: "Standard", V: 1, R: 2, P: -4, O: key, U: key };
    pdf.addPage(SMALL_PAGE);
    pdf.context.trailerInfo.Encrypt = pdf.context.register(pdf.context.obj(lock));
  });

  expect(message).toContain("locked with a password");
});

test("a PDF without pages is refused", async () => {
  const { message } = await converted((pdf) => pdf.setTitle("Nothing"));

  expect(message).toContain("has no pages");
});

test("a PDF with too many pages is refused", async () => {
  const { message } = await converted((pdf) => Array.from({ length: 201 }, () => pdf.addPage()));

  expect(message).toContain("has 201 pages, and the limit is 200");
});
