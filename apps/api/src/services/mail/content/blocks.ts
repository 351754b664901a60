import { html, PALETTE, STATUS_COLOURS, t, type Html, type TaskStatus } from "@plumbmark/shared";
import type { InlinePicture } from "../mailer";

/** One part of a mail, in both of the forms that it is sent in. */
export interface Block {
  html: Html;
  text: string;
  pictures?: InlinePicture[];
}

// Mail programs drop style sheets, so every style is inline.
export const QUIET = `color:${PALETTE.secondaryText};font-size:14px`;
export const SPACED = "margin:0 0 16px";

export function withLineBreaks(text: string): Html {
  const lines = text.split(/\r\n|\r|\n/).map((line) => html`${line}`.markup);
  return { markup: lines.join("<br>") };
}

export function heading(text: string): Block {
  return {
    text,
    html: html`<h1 dir="auto" style="margin:0 0 12px;font-size:22px;line-height:1.25">${text}</h1>`,
  };
}

export function paragraph(text: string): Block {
  return { text, html: html`<p dir="auto" style="${SPACED}">${withLineBreaks(text)}</p>` };
}

export function aside(text: string): Block {
  return { text, html: html`<p style="${SPACED};${QUIET}">${text}</p>` };
}

export function quote(text: string, margin = SPACED): Block {
  const style = `${margin};padding:8px 12px;border-left:3px solid ${PALETTE.primary};background:${PALETTE.selected}`;
  return {
    text: text.replace(/^/gm, "> "),
    html: html`<div dir="auto" style="${style}">${withLineBreaks(text)}</div>`,
  };
}

export function statusPill(status: TaskStatus): Html {
  const { text, fill } = STATUS_COLOURS[status];
  const style = `padding:3px 10px;border-radius:12px;background:${fill};color:${text};font-size:13px;font-weight:600;white-space:nowrap`;
  return html`<span style="${style}">${t(`words.status.${status}`)}</span>`;
}

export function facts(rows: [label: string, value: string][]): Block {
  const cell = `padding:8px 0;border-top:1px solid ${PALETTE.divider};vertical-align:baseline`;
  const htmlRows = rows.map(
    ([label, value]) =>
      html`<tr>
        <td width="96" style="${cell};padding-right:12px;${QUIET}">${label}</td>
        <td dir="auto" style="${cell}">${withLineBreaks(value)}</td>
      </tr>`,
  );
  return {
    text: rows.map(([label, value]) => t("mail.fact", { label, value })).join("\n"),
    html: html`<table width="100%" cellspacing="0" style="${SPACED};table-layout:fixed">
      ${htmlRows}
    </table>`,
  };
}

export function button(label: string, link: string): Block {
  const style = `display:inline-block;padding:12px 24px;border-radius:8px;background:${PALETTE.primary};color:${PALETTE.onPrimary};font-weight:600;text-decoration:none`;
  return {
    text: t("mail.fact", { label, value: link }),
    html: html`<p style="${SPACED}"><a href="${link}" style="${style}">${label}</a></p>`,
  };
}
