import {
  html,
  markupSvg,
  PIN,
  pinSvg,
  t,
  type Html,
  type MarkupShape,
  type PinCrop,
  type TaskStatus,
} from "@plumbmark/shared";
import { CROP_FRAME, type ReportPhoto, type ReportPicture, type ReportPin } from "./content";

export const PHOTOS_IN_A_ROW = 3;
const PIN_SCALE = 1.6;

/** Each tile once, for all the crops of a part to point to. */
export function tileStore(tiles: Map<string, string>): Html {
  const images = [...tiles].map(
    ([key, source]) =>
      html`<image id="${key}" width="1" height="1" preserveAspectRatio="none" href="${source}" />`,
  );
  return html`<svg class="tiles" width="0" height="0"><defs>${images}</defs></svg>`;
}

export function pinFigure({ caption, status, crop }: ReportPin): Html {
  return html`<figure class="crop">
    ${crop ? cropSvg(crop, status) : missing(t("reports.pdf.missingDrawing"))}
    <figcaption>${caption}</figcaption>
  </figure>`;
}

function cropSvg({ tiles, pin }: PinCrop, status: TaskStatus): Html {
  const sheet = tiles.map(
    ({ path, x, y, width, height }) =>
      html`<use href="#${path}" transform="translate(${x} ${y}) scale(${width} ${height})" />`,
  );
  const left = pin.x - (PIN.width * PIN_SCALE) / 2;
  const top = pin.y - PIN.height * PIN_SCALE;
  return html`<svg viewBox="0 0 ${CROP_FRAME.width} ${CROP_FRAME.height}">
    ${sheet}
    <rect class="frame" width="100%" height="100%" />
    <g transform="translate(${left} ${top})">${pinSvg(status, PIN_SCALE)}</g>
  </svg>`;
}

export function photoRows(photos: ReportPhoto[]): Html[] {
  const rows: Html[] = [];
  for (let first = 0; first < photos.length; first += PHOTOS_IN_A_ROW) {
    const figures = photos.slice(first, first + PHOTOS_IN_A_ROW).map(photoFigure);
    rows.push(html`<div class="photos unbroken">${figures}</div>`);
  }
  return rows;
}

function photoFigure({ caption, picture, markup }: ReportPhoto): Html {
  return html`<figure>
    ${picture ? markedPicture(picture, markup) : missing(t("reports.pdf.missingPhoto"))}
    <figcaption>${caption}</figcaption>
  </figure>`;
}

// An upright photo is made narrower, so that all of it fits the same square as a wide one.
function markedPicture(picture: ReportPicture, markup: MarkupShape[]): Html {
  const { source, width, height } = picture;
  return html`<div class="marked" style="width: ${Math.min(1, width / height) * 100}%">
    <img src="${source}" width="${width}" height="${height}" alt="" />
    ${markup.length > 0 && markupSvg(markup, picture)}
  </div>`;
}

function missing(text: string): Html {
  return html`<p class="missing">${text}</p>`;
}
