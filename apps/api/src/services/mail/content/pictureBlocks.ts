import { randomUUID } from "node:crypto";
import { html, PALETTE, t, type Html } from "@plumbmark/shared";
import type { InlinePicture } from "../mailer";
import type { TaskPictures } from "../pictures/taskPictures";
import { aside, QUIET, SPACED, type Block } from "./blocks";

const FULL_WIDTH = 560;
const HALF_WIDTH = 274;

interface Figure {
  picture: InlinePicture;
  html: Html;
}

export function pictureBlocks({ place, photos, photosToCome }: TaskPictures): (Block | false)[] {
  return [
    photos.length > 0 && photoGrid(photos),
    photosToCome > 0 && aside(t("mail.change.photosToCome", { count: photosToCome })),
    place !== null &&
      placeBlock(place.jpeg, t("mail.change.place", { drawing: place.drawingName })),
  ];
}

function placeBlock(jpeg: Buffer, caption: string): Block {
  const place = figure("place.jpg", jpeg, caption, FULL_WIDTH);
  return { text: caption, html: place.html, pictures: [place.picture] };
}

function photoGrid(photos: TaskPictures["photos"]): Block {
  const figures = photos.map(({ jpeg, showsFix }, index) => {
    const caption = showsFix ? t("mail.change.fixPhoto") : t("mail.change.photo");
    return figure(`photo-${index + 1}.jpg`, jpeg, caption, HALF_WIDTH);
  });

  // Two columns and no rows, so an upright photo leaves no gap beside it.
  const column = (side: number): Html[] =>
    figures.filter((_, index) => index % 2 === side).map((shown) => shown.html);
  return {
    text: t("mail.change.photosAttached", { count: photos.length }),
    html: html`<table role="presentation" width="100%" cellspacing="0" style="table-layout:fixed">
      <tr valign="top">
        <td style="padding:0 6px 0 0">${column(0)}</td>
        <td style="padding:0 0 0 6px">${column(1)}</td>
      </tr>
    </table>`,
    pictures: figures.map(({ picture }) => picture),
  };
}

function figure(filename: string, content: Buffer, caption: string, width: number): Figure {
  // Some mail programs mix up pictures that have the same id within one thread.
  const cid = `${randomUUID()}@plumbmark`;
  const style = `display:block;box-sizing:border-box;width:100%;border:1px solid ${PALETTE.divider};border-radius:8px`;
  return {
    picture: { cid, filename, content },
    html: html`<img src="cid:${cid}" alt="${caption}" width="${width}" style="${style}" />
      <p style="${SPACED};padding-top:4px;${QUIET}">${caption}</p>`,
  };
}
