import { actorName, formatInstant, html, t, type Project } from "@plumbmark/shared";
import type { NewsItem } from "../news";
import { statusPill, type Block } from "./blocks";

/** "Open → Fixed", or the one status of a task that was handed over. */
export function statuses({ move, task }: NewsItem): Block {
  if (!move) return { text: t(`words.status.${task.status}`), html: statusPill(task.status) };
  return {
    text: `${t(`words.status.${move.from}`)} → ${t(`words.status.${move.to}`)}`,
    html: html`${statusPill(move.from)} → ${statusPill(move.to)}`,
  };
}

/** "Marked fixed by Ana Costa for Tom Reed on 14 Jan 2027, 09:38" */
export function whoAndWhen({ move, entry, names }: NewsItem, { timeZone }: Project): string {
  const who = actorName(names.actor, names.onBehalfOf);
  const deed = move?.from === "closed" ? "reopened" : (move?.to ?? "handedOver");
  return t(`mail.deed.${deed}`, { who, when: formatInstant(entry.at, timeZone) });
}

/** "North Tiling · Tom Reed" */
export function companyAndPerson({ names }: NewsItem): string {
  return [names.company, names.person].filter((name) => name !== null).join(" · ");
}

/** One sentence for each reason that brings a person this mail. */
export function whyYouGetThis(items: NewsItem[]): string {
  const context = items.length === 1 ? "one" : "list";
  const sentences = items.map(({ change, names }) =>
    names.standsInFor === null
      ? t(`mail.why.${context}.${change.reason}`, { company: names.company })
      : t(`mail.why.${context}.substitute`, { name: names.standsInFor }),
  );
  return [...new Set(sentences)].join(" ");
}
