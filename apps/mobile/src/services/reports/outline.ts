import type { Cover, ReportFact, ReportPin, Section } from "@plumbmark/report";
import {
  dayIn,
  formatAreaPath,
  formatDay,
  formatInstant,
  Refusal,
  t,
  type Photo,
  type Point,
  type Project,
  type Size,
  type SyncedRow,
} from "@plumbmark/shared";
import type { Db } from "../../db/database";
import type { Viewpoint } from "../../db/projects";
import { getRow } from "../../db/rows";
import type { Download } from "../../db/schema";
import type { TaskScope } from "../../db/taskFilter";
import { dotted } from "../wording";

/** A section whose pictures are still to be fetched. */
export interface OutlineEntry extends Omit<Section, "pin" | "photos"> {
  pin: SheetPin | null;
  photos: { photo: Photo; caption: string }[];
}

export interface SheetPin extends Omit<ReportPin, "crop"> {
  tiles: Download | null;
  sheet: Size;
  at: Point;
}

/** All that a report says, and which pictures it shows. */
export interface Outline {
  project: Project;
  cover: Cover;
  /** The words of its file's name. */
  nameParts: string[];
  unit: "tasks" | "items";
  entries: OutlineEntry[];
}

export function nothingChosen(): Refusal {
  return new Refusal("invalid", t("reports.nothingChosen"));
}

/** The project, the date and the author. */
export async function readCoverFacts(
  db: Db,
  { project, today, access }: Viewpoint,
): Promise<ReportFact[]> {
  const author = await getRow(db, "member", access.memberId);
  return [
    { label: t("words.entity.project"), value: project.name },
    { label: t("words.field.date"), value: formatDay(today) },
    { label: t("reports.pdf.author"), value: author?.name ?? "" },
  ];
}

export function captioned(photos: Photo[], { timeZone }: Project): OutlineEntry["photos"] {
  return photos.map((photo, index) => ({
    photo,
    caption: dotted(
      t("photos.numbered", { number: index + 1 }),
      photo.showsFix && t("tasks.fixPhotos"),
      formatInstant(photo.takenAt, timeZone),
    ),
  }));
}

export function formatCreationDay({ createdAt }: SyncedRow, { timeZone }: Project): string {
  return formatDay(dayIn(timeZone, new Date(createdAt)));
}

export function describePlace({ areaTree }: TaskScope, areaId: string | null): string {
  return formatAreaPath(areaTree.get(areaId ?? "")?.path ?? []);
}
