import {
  PAGE_MARGIN,
  reportHtml,
  sectionHtml,
  type ReportPart,
  type ReportPhoto,
} from "@plumbmark/report";
import { readMarkup, t } from "@plumbmark/shared";
import type { Device } from "../../device";
import type { Account } from "../account";
import { reportFileName } from "./fileName";
import type { Outline, OutlineEntry } from "./outline";
import { createPictureReader, type PictureReader } from "./pictureReader";

// A part is printed once it reaches either limit, so memory never holds much more. The size also
// keeps it well under what Android's web view loads: 20 MiB, after it has made the page base64.
const PART_CHARACTERS = 8_000_000;
const PART_SECTIONS = 500;
/** Further photos go on in another section, which may be in the next part. */
const SECTION_PHOTOS = 12;

export interface ReportFile {
  path: string;
  name: string;
  /** "10 tasks", or "Tasks 51–100 of 900". */
  extent: string;
}

export interface BuiltReport {
  files: ReportFile[];
  missingPictures: number;
}

export interface BuildOptions {
  /** From 0 to 1. */
  onProgress: (fraction: number) => void;
  signal: AbortSignal;
}

/** An entry, or some of its photos, with the entry's place in the report from 1. */
type Piece = OutlineEntry & { place: number };

/** A part that is being filled, from the entry at one place to that at another. */
type Batch = Pick<ReportPart, "sections" | "tiles"> & {
  first: number;
  last: number;
  characters: number;
};

/** Prints a report in place of the last one. Null when it was called off. */
export async function buildReport(
  account: Account,
  { images, documents }: Pick<Device, "images" | "documents">,
  outline: Outline,
  { onProgress, signal }: BuildOptions,
): Promise<BuiltReport | null> {
  const folder = `${account.folder}/reports`;
  await account.device.files.removeFolder(folder);
  const pictures = createPictureReader(account, images);
  const logo = await pictures.logo(outline.project);
  const pieces = outline.entries.flatMap((entry, index) =>
    splitByPhotos({ ...entry, place: index + 1 }),
  );
  const files: ReportFile[] = [];

  async function print(batch: Batch, isLast: boolean): Promise<void> {
    const number = isLast && files.length === 0 ? null : files.length + 1;
    const range = { first: batch.first, last: batch.last, count: outline.entries.length };
    const extent = t(`reports.extent.${outline.unit}.${number === null ? "all" : "some"}`, range);
    const page = reportHtml({ ...batch, cover: outline.cover, logo, number, extent });
    const uri = await documents.printPdf(page, PAGE_MARGIN);
    // By now the person may have asked for another report, whose file has the same name.
    if (signal.aborted) return account.device.files.remove(uri);
    const name = reportFileName(outline.nameParts, number);
    const path = `${folder}/${name}`;
    await account.device.files.move(uri, path);
    files.push({ path, name, extent });
  }

  let batch: Batch | null = null;
  for (const [index, piece] of pieces.entries()) {
    batch ??= {
      sections: [],
      tiles: new Map(),
      first: piece.place,
      last: piece.place,
      characters: 0,
    };
    await addPiece(batch, piece, pictures);
    if (signal.aborted) return null;
    const isLast = index === pieces.length - 1;
    if (isLast || isFull(batch)) {
      await print(batch, isLast);
      batch = null;
    }
    onProgress((index + 1) / pieces.length);
  }
  return signal.aborted ? null : { files, missingPictures: pictures.missingCount() };
}

function splitByPhotos(whole: Piece): Piece[] {
  const pieces = [{ ...whole, photos: whole.photos.slice(0, SECTION_PHOTOS) }];
  for (let first = SECTION_PHOTOS; first < whole.photos.length; first += SECTION_PHOTOS) {
    const title = t("reports.pdf.continued", { title: whole.title });
    const photos = whole.photos.slice(first, first + SECTION_PHOTOS);
    pieces.push({ ...whole, title, facts: [], text: "", pin: null, photos });
  }
  return pieces;
}

async function addPiece(batch: Batch, piece: Piece, pictures: PictureReader): Promise<void> {
  const pin = piece.pin && { ...piece.pin, crop: await pictures.crop(piece.pin, batch.tiles) };
  const photos: ReportPhoto[] = [];
  // One at a time, so that only one is ever decoded.
  for (const { photo, caption } of piece.photos) {
    photos.push({
      caption,
      picture: await pictures.photo(photo),
      markup: readMarkup(photo.markupJson),
    });
  }
  const section = sectionHtml({ ...piece, pin, photos });
  batch.sections.push(section);
  batch.characters += section.markup.length;
  batch.last = piece.place;
}

function isFull({ sections, tiles, characters }: Batch): boolean {
  const withTiles = [...tiles.values()].reduce((sum, source) => sum + source.length, characters);
  return withTiles >= PART_CHARACTERS || sections.length >= PART_SECTIONS;
}
