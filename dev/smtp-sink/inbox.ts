import { html, PALETTE, type Html } from "@plumbmark/shared";
import Fastify from "fastify";
import type { ReceivedMail } from "./receivedMail";

const HTML = "text/html; charset=utf-8";

/** Serves a list of the mails, and a page for each. */
export async function startInbox(
  mails: ReceivedMail[],
  host: string,
  port: number,
): Promise<{ url: string; stop(): Promise<void> }> {
  const app = Fastify({ forceCloseConnections: true });
  app.get("/", (_request, reply) => reply.type(HTML).send(listPage(mails)));
  app.get<{ Params: { index: string } }>("/mails/:index", ({ params }, reply) => {
    const mail = mails[Number(params.index)];
    return mail ? reply.type(HTML).send(mailPage(mail)) : reply.redirect("/");
  });
  return { url: await app.listen({ host, port }), stop: () => app.close() };
}

function listPage(mails: ReceivedMail[]): string {
  const rows = mails.map(
    (mail, index) => html`<a class="row" href="/mails/${index}">${summary(mail)}</a>`,
  );
  const empty = html`<div class="row">
    No mail yet. Change a task's status, and it arrives here.
  </div>`;
  return page(
    html`<meta http-equiv="refresh" content="5" />${rows.length > 0 ? rows.reverse() : empty}`,
  );
}

function mailPage(mail: ReceivedMail): string {
  // The mail runs no script, and its links open in a tab of their own.
  const document = mail.html.replace("<head>", '<head><base target="_blank">');
  return page(
    html`<div class="row">${summary(mail)}</div>
      <iframe
        title="The mail"
        sandbox="allow-popups allow-popups-to-escape-sandbox"
        srcdoc="${document}"
      ></iframe>
      <details class="row">
        <summary>Plain text</summary>
        <pre>${mail.text}</pre>
      </details>`,
  );
}

function summary({ subject, to, receivedAt }: ReceivedMail): Html {
  return html`<b>${subject}</b><small>To ${to} · ${receivedAt.toLocaleTimeString("en-GB")}</small>`;
}

function page(content: Html): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Development inbox</title>
        <style>
          body {
            display: flex;
            flex-direction: column;
            min-height: 100vh;
            margin: 0;
            background: ${PALETTE.page};
            color: ${PALETTE.text};
            font:
              15px/1.4 system-ui,
              sans-serif;
          }
          a {
            color: inherit;
            text-decoration: none;
          }
          header {
            padding: 14px 16px;
            background: ${PALETTE.text};
            color: ${PALETTE.onPrimary};
            font-weight: 600;
          }
          .row {
            padding: 12px 16px;
            border-bottom: 1px solid ${PALETTE.divider};
            background: ${PALETTE.surface};
            overflow-wrap: anywhere;
          }
          a.row:hover {
            background: ${PALETTE.selected};
          }
          small {
            display: block;
            color: ${PALETTE.secondaryText};
          }
          iframe {
            flex: 1;
            min-height: 60vh;
            border: 0;
          }
          pre {
            white-space: pre-wrap;
          }
        </style>
      </head>
      <body>
        <header><a href="/">Development inbox</a></header>
        ${content}
      </body>
    </html>`.markup;
}
