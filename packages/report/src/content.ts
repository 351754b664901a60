import type { Html, MarkupShape, PinCrop, Size, TaskStatus } from "@plumbmark/shared";

export interface ReportFact {
  label: string;
  value: string;
  isUrgent?: boolean;
}

/** A status or an answer, in its colours. */
export interface Badge {
  label: string;
  colours: { text: string; fill: string };
}

/** What stands at the top of every part of a report. */
export interface Cover {
  title: string;
  subtitle: string;
  facts: ReportFact[];
  summary: (Badge & { count: number })[];
}

export interface ReportPicture extends Size {
  /** A data: address. A phone's printer loads no files. */
  source: string;
}

export interface ReportPhoto {
  caption: string;
  /** Null when the photo couldn't be fetched. */
  picture: ReportPicture | null;
  markup: MarkupShape[];
}

/** The frame to make a crop in. It prints at about 200 pixels to the inch. */
export const CROP_FRAME: Size = { width: 600, height: 320 };

export interface ReportPin {
  caption: string;
  status: TaskStatus;
  /** Null when the drawing couldn't be fetched. A tile's path is its key in the part's `tiles`. */
  crop: PinCrop | null;
}

/** A task, or an item of a checklist. */
export interface Section {
  number: string;
  title: string;
  badge: Badge;
  facts: ReportFact[];
  text: string;
  pin: ReportPin | null;
  photos: ReportPhoto[];
}

/** One PDF. */
export interface ReportPart {
  cover: Cover;
  /** Null in a project without a logo. Its source is null when it couldn't be fetched. */
  logo: { source: string | null } | null;
  /** Null when this is the whole report. */
  number: number | null;
  /** "10 tasks", or "Tasks 51–100 of 900". */
  extent: string;
  /** From sectionHtml. */
  sections: Html[];
  /** The data: address of each tile that the sections' crops use, by its key. */
  tiles: Map<string, string>;
}
