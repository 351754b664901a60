import { html, i18n, t, type Html } from "@plumbmark/shared";
import type { ReportPart } from "./content";
import { tileStore } from "./pictures";
import { badgeStyle } from "./sectionHtml";
import { STYLES } from "./styles";

/** A page that needs nothing outside itself, ready to print. */
export function reportHtml(part: ReportPart): string {
  const page = html`<!doctype html>
    <html lang="${i18n.language}">
      <head>
        <meta charset="utf-8" />
        <title>${part.cover.title}</title>
        <style>
          ${STYLES}
        </style>
      </head>
      <body>
        ${tileStore(part.tiles)}
        <header>${masthead(part)} ${coverFacts(part)} ${summary(part)}</header>
        ${part.sections}
      </body>
    </html>`;
  return page.markup;
}

function masthead({ cover, logo, number }: ReportPart): Html {
  return html`<div class="masthead">
    <div>
      <h1><bdi>${cover.title}</bdi>${number !== null && ` · ${t("reports.part", { number })}`}</h1>
      <p class="quiet">${cover.subtitle}</p>
    </div>
    ${logo && logoHtml(logo.source)}
  </div>`;
}

function logoHtml(source: string | null): Html {
  if (source === null) return html`<p class="quiet">${t("reports.pdf.missingLogo")}</p>`;
  return html`<img class="logo" src="${source}" alt="" />`;
}

function coverFacts({ cover, extent }: ReportPart): Html {
  const cells = [...cover.facts, { label: t("reports.pdf.contents"), value: extent }].map(
    ({ label, value }) =>
      html`<div>
        <dt>${label}</dt>
        <dd>${value}</dd>
      </div>`,
  );
  return html`<dl class="cover-facts">${cells}</dl>`;
}

function summary({ cover, number }: ReportPart): Html {
  const counts = cover.summary.map(
    (badge) => html`<p style="${badgeStyle(badge)}"><b>${badge.count}</b> ${badge.label}</p>`,
  );
  return html`<h2>
      ${t(number === null ? "reports.pdf.summary" : "reports.pdf.summaryOfAllParts")}
    </h2>
    <div class="summary">${counts}</div>`;
}
