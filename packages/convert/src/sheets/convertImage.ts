import { t } from "@plumbmark/shared/texts";
import sharp from "sharp";
import { type ConversionJob, type Sheet, UnusableFile } from "../conversion";
import { cappedSize, rasterOf } from "./raster";
import { writeSheet } from "./writeSheet";

const MAX_MEGAPIXELS = 600;

export async function convertImage(job: ConversionJob, format: "jpg" | "png"): Promise<Sheet> {
  // Cameras and scanners write harmless oddities, so a decoder's warning isn't a failure.
  const image = sharp(job.inputPath, { failOn: "error", limitInputPixels: false });
  const { autoOrient: upright } = await image.metadata().catch(refuseAsDamaged);
  const megapixels = Math.ceil((upright.width * upright.height) / 1_000_000);
  if (megapixels > MAX_MEGAPIXELS) {
    throw new UnusableFile(t("conversion.image.tooLarge", { megapixels, limit: MAX_MEGAPIXELS }));
  }

  const size = cappedSize(upright);
  const bytes = await image
    .autoOrient()
    .flatten({ background: "white" })
    .resize({ ...size, fit: "fill" })
    .toColourspace("srgb")
    .ensureAlpha()
    .raw()
    .toBuffer()
    .catch(refuseAsDamaged);
  return writeSheet(rasterOf(size, bytes), { outputDir: job.outputDir, isScan: format === "jpg" });
}

function refuseAsDamaged(cause: unknown): never {
  throw new UnusableFile(t("conversion.image.damaged"), { cause });
}
