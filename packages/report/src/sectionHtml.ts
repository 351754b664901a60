import { html, type Html } from "@plumbmark/shared";
import type { Badge, ReportFact, Section } from "./content";
import { photoRows, PHOTOS_IN_A_ROW, pinFigure } from "./pictures";

// A section of up to this many lines and one row of photos fills half a page at most.
const MOST_UNBROKEN_LINES = 14;
const LETTERS_IN_A_LINE = 100;

export function sectionHtml(section: Section): Html {
  const { number, title, badge, facts, text, pin, photos } = section;
  return html`<section class="${isSmall(section) && "unbroken"}">
    <div class="unbroken">
      <div class="heading">
        <b>${number}</b>
        <h3><bdi>${title}</bdi></h3>
        <span class="badge" style="${badgeStyle(badge)}">${badge.label}</span>
      </div>
      <div class="details">
        <dl class="words">${facts.map(factHtml)}</dl>
        ${pin && pinFigure(pin)}
      </div>
    </div>
    ${text !== "" && html`<p class="text">${text}</p>`} ${photoRows(photos)}
  </section>`;
}

export function badgeStyle({ colours }: Badge): string {
  return `color: ${colours.text}; background: ${colours.fill}`;
}

function factHtml({ label, value, isUrgent }: ReportFact): Html {
  return html`<div class="fact">
    <dt>${label}</dt>
    <dd dir="auto" class="${isUrgent && "urgent"}">${value}</dd>
  </div>`;
}

function isSmall({ facts, text, photos }: Section): boolean {
  const lines = facts.length + text.split("\n").length + text.length / LETTERS_IN_A_LINE;
  return lines <= MOST_UNBROKEN_LINES && photos.length <= PHOTOS_IN_A_ROW;
}
