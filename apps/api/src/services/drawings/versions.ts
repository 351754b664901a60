import { drawingSchema, drawingVersionSchema, LIMITS, t, type Drawing } from "@plumbmark/shared";
import { newServerRow } from "../projects/newRows";
import type { LockedProject } from "../projects/transactions";
import type { Page } from "./keepResult";

// Rounding to whole pixels, or printing on A3 instead of A1, changes a sheet's shape by less.
const SHAPE_TOLERANCE = 0.002;

/** Why a file that converted can't be this drawing's next version, or null if it can. */
export function findMisfit(drawing: Drawing, pages: Page[]): string | null {
  const page = pageFor(drawing, pages);
  if (!page) return t("server.drawing.lacksPage", { page: drawing.page });
  if (drawing.tilesUrl !== null && page.tilesUrl === null) return t("server.drawing.modelForSheet");
  if (drawing.modelUrl !== null && page.modelUrl === null) return t("server.drawing.sheetForModel");
  return null;
}

/** A file for a first page also renews, or makes, the drawings of its further pages. */
export async function saveVersions(
  project: LockedProject,
  drawing: Drawing,
  pages: Page[],
): Promise<void> {
  const own = withVersion(drawing, pageFor(drawing, pages));
  const further = drawing.firstPageId === null ? await furtherPages(project, drawing, pages) : [];
  const updatedAt = project.now.toISOString();
  await project.save(
    [own, ...further].map((row) => ({ entity: "drawing", row: { ...row, updatedAt } })),
  );
}

/** A file of one page is meant for the drawing that it was sent to, whichever page that is. */
function pageFor(drawing: Drawing, pages: Page[]): Page | undefined {
  return pages.length === 1 ? pages[0] : pages[drawing.page - 1];
}

async function furtherPages(
  project: LockedProject,
  first: Drawing,
  pages: Page[],
): Promise<Drawing[]> {
  const drawings = await project.source.find("drawing", "firstPageId", [first.id]);
  for (let page = drawings.length + 2; page <= pages.length; page++) {
    drawings.push(newPageDrawing(project, first, page));
  }
  return drawings.map((drawing) => ({
    ...withVersion(drawing, pages[drawing.page - 1]),
    state: "ready",
    error: null,
  }));
}

function newPageDrawing(project: LockedProject, first: Drawing, page: number): Drawing {
  const ending = t("server.drawing.pageEnding", { page });
  const start = first.name
    .slice(0, LIMITS.nameLength - ending.length)
    .replace(/\p{Surrogate}$/u, "");
  return drawingSchema.parse({
    ...newServerRow(project),
    name: start + ending,
    areaId: first.areaId,
    deleted: first.deleted,
    firstPageId: first.id,
    page,
  });
}

function withVersion(drawing: Drawing, page: Page | undefined): Drawing {
  if (!page) {
    return {
      ...drawing,
      warnings: [...new Set([...drawing.warnings, t("server.drawing.pageLeftOut")])],
    };
  }
  if (drawing.fileUrl === null) return { ...drawing, ...page };

  const earlierVersions = [...drawing.earlierVersions, drawingVersionSchema.parse(drawing)];
  const georef = hasSameShape(drawing, page) ? drawing.georef : null;
  return { ...drawing, ...page, version: drawing.version + 1, earlierVersions, georef };
}

function hasSameShape(old: Drawing, next: Page): boolean {
  if (!old.width || !old.height || !next.width || !next.height) return false;
  const stretch = next.width / next.height / (old.width / old.height);
  return Math.abs(stretch - 1) < SHAPE_TOLERANCE;
}
