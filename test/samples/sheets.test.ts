import { expect, test } from "vitest";
import { darkestInk, tileNames, tilesAskedFor } from "../support/sheetPictures";
import { convertSample, samplesEndingIn } from "./samples";

const drawings = [".pdf", ".jpg", ".jpeg", ".png", ".dwg"].flatMap(samplesEndingIn);

/** The first page's width over its height when it is upright, if the manifest tells. */
function statedProportions(facts: string) {
  const picture = /upright=(\d+)x(\d+)/.exec(facts);
  if (picture) return picture[1] / picture[2];
  const page = /([\d.]+) x ([\d.]+) pt \(before rotation\) rot (\d+)/.exec(facts);
  if (!page) return null;
  return page[3] % 180 === 0 ? page[1] / page[2] : page[2] / page[1];
}

test.each(drawings)("$name becomes whole, upright sheets with ink on them", async (sample) => {
  const conversion = await convertSample(sample);

  expect(conversion).toMatchObject({ outcome: "sheets" });
  const [first] = conversion.sheets;
  const pages = /pages=(\d+)/.exec(sample.facts)?.[1];
  if (pages) expect(conversion.sheets).toHaveLength(Number(pages));
  const proportions = statedProportions(sample.facts);
  if (proportions) expect(first.width / first.height).toBeCloseTo(proportions, 2);
  for (const sheet of conversion.sheets) {
    expect(tileNames(sheet)).toEqual(
      tilesAskedFor(sheet)
        .map((tile) => tile.path)
        .sort(),
    );
    expect(await darkestInk(sheet)).toBeGreaterThan(50);
  }
});

test.each(samplesEndingIn(".heic"))(
  "$name is refused as a drawing, by its format",
  async (sample) => {
    expect(await convertSample(sample)).toEqual({
      outcome: "failed",
      message: "This picture is in HEIC format. Save it as JPG or PNG and upload that.",
    });
  },
);
