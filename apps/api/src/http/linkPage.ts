import { html, PALETTE, t } from "@plumbmark/shared";

const APP_SCHEME = "plumbmark://";

/** The page behind a link in a mail. It leads into the app and knows nothing of what it opens. */
export function linkPage(kind: "invite" | "reset" | "task", appPath: string): string {
  const title = t(`server.page.${kind}.title`);
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>${title}</title>
        <style>
          body {
            margin: 0;
            background: ${PALETTE.page};
            color: ${PALETTE.text};
            font:
              16px/1.5 system-ui,
              sans-serif;
          }
          header {
            padding: 16px;
            background: ${PALETTE.primary};
            color: ${PALETTE.onPrimary};
            font-size: 18px;
            font-weight: 600;
            text-align: center;
          }
          main {
            max-width: 420px;
            margin: 0 auto;
            padding: 32px 24px;
          }
          h1 {
            margin: 0 0 8px;
            font-size: 24px;
            line-height: 1.25;
          }
          a {
            display: block;
            margin: 24px 0;
            padding: 14px;
            border-radius: 8px;
            background: ${PALETTE.primary};
            color: ${PALETTE.onPrimary};
            font-weight: 600;
            text-align: center;
            text-decoration: none;
          }
          aside {
            color: ${PALETTE.secondaryText};
            font-size: 14px;
          }
        </style>
      </head>
      <body>
        <header>${t("words.product")}</header>
        <main>
          <h1>${title}</h1>
          <p>${t(`server.page.${kind}.text`)}</p>
          <a href="${APP_SCHEME + appPath}">${t("server.page.open")}</a>
          <aside>${t(`server.page.${kind}.help`)}</aside>
        </main>
      </body>
    </html>`.markup;
}
