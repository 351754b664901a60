import { html, PALETTE, t } from "@plumbmark/shared";
import type { Message } from "../mailer";
import { QUIET, type Block } from "./blocks";

interface Letter {
  subject: string;
  /** Shown beside our name at the top. */
  projectName?: string;
  blocks: (Block | false)[];
  /** Why this person gets the mail. */
  footer: string;
}

const FONT =
  "font-family:-apple-system,Segoe UI,Roboto,Arial,sans-serif;font-size:16px;line-height:1.45";
const PAGE = `margin:0;padding:16px 8px;background:${PALETTE.detailPage}`;
const CARD = `max-width:600px;table-layout:fixed;overflow-wrap:break-word;color:${PALETTE.text};${FONT}`;
const HEADER = `padding:14px 20px;border-radius:8px 8px 0 0;background:${PALETTE.primary};color:${PALETTE.onPrimary}`;
const BODY = `padding:20px 20px 4px;border-radius:0 0 8px 8px;background:${PALETTE.surface}`;

/** Puts blocks in the frame that every mail has. */
export function layOut({ subject, projectName, blocks, footer }: Letter): Omit<Message, "to"> {
  const shown = blocks.filter((block) => block !== false);
  const product = t("words.product");
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${subject}</title>
      </head>
      <body style="${PAGE}">
        <table role="presentation" align="center" width="100%" cellspacing="0" style="${CARD}">
          <tr>
            <td style="${HEADER}"><b>${product}</b>${projectName && ` · ${projectName}`}</td>
          </tr>
          <tr>
            <td style="${BODY}">${shown.map((block) => block.html)}</td>
          </tr>
          <tr>
            <td style="padding:12px 20px;${QUIET}">${footer}</td>
          </tr>
        </table>
      </body>
    </html>`;

  return {
    subject,
    // Gmail cuts a mail off at about 100 KB, so the source's indentation isn't sent.
    html: page.markup.replace(/\n\s+/g, "\n"),
    text: [...shown.map((block) => block.text), `-- \n${product}\n${footer}\n`].join("\n\n"),
    pictures: shown.flatMap((block) => block.pictures ?? []),
  };
}
