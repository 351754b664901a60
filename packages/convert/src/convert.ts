import { type Conversion, type ConversionJob, UnusableFile } from "./conversion";
import { drawingFormatOf } from "./drawingFormat";

export async function convert(job: ConversionJob): Promise<Conversion> {
  try {
    return await convertByFormat(job);
  } catch (error) {
    if (error instanceof UnusableFile) return { outcome: "failed", message: error.message };
    throw error;
  }
}

// Each converter brings large libraries, so it is loaded only when its format turns up.
async function convertByFormat(job: ConversionJob): Promise<Conversion> {
  if (job.kind === "mapLayer") {
    const { convertShapes } = await import("./shapes/convertShapes");
    return convertShapes(job);
  }

  const format = await drawingFormatOf(job.inputPath);
  switch (format) {
    case "pdf": {
      const { convertPdf } = await import("./pdf/convertPdf");
      return { outcome: "sheets", format, sheets: await convertPdf(job) };
    }
    case "jpg":
    case "png": {
      const { convertImage } = await import("./sheets/convertImage");
      return { outcome: "sheets", format, sheets: [await convertImage(job, format)] };
    }
    case "dwg": {
      const { convertDwg } = await import("./dwg/convertDwg");
      return { outcome: "sheets", format, sheets: [await convertDwg(job)] };
    }
    case "ifc":
    case "rvt": {
      const { convertModel } = await import("./models/convertModel");
      return convertModel(job, format);
    }
  }
}
