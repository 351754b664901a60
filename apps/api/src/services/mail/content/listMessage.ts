import {
  buildAreaTree,
  formatAreaPath,
  formatDay,
  html,
  PALETTE,
  t,
  taskName,
  type Project,
} from "@plumbmark/shared";
import type { Message } from "../mailer";
import type { News, NewsItem } from "../news";
import { heading, QUIET, quote, withLineBreaks, type Block } from "./blocks";
import { layOut } from "./layout";
import { companyAndPerson, statuses, whoAndWhen, whyYouGetThis } from "./sentences";

/** The one mail that stands for many changes, in the order of a walk through the areas. */
export function listMessage({ project, recipient, items }: News): Message {
  const title = t("mail.list.title", { count: items.length });
  const areas = new Map(items.flatMap((item) => item.areaPath).map((area) => [area.id, area]));
  const sections = [...buildAreaTree([...areas.values()]).values()].flatMap(({ area, path }) => {
    const here = items.filter((item) => item.task.areaId === area.id);
    if (here.length === 0) return [];
    return [areaHeading(formatAreaPath(path)), ...here.map((item) => listEntry(item, project))];
  });

  const letter = layOut({
    subject: t("mail.list.subject", { project: project.name, title }),
    projectName: project.name,
    blocks: [heading(title), ...sections],
    footer: whyYouGetThis(items),
  });
  return { ...letter, to: { name: recipient.name, address: recipient.email } };
}

function areaHeading(path: string): Block {
  const style = `margin:24px 0 12px;padding-bottom:6px;border-bottom:1px solid ${PALETTE.divider};font-size:16px`;
  return { text: `== ${path} ==`, html: html`<h2 style="${style}">${path}</h2>` };
}

function listEntry(item: NewsItem, project: Project): Block {
  const { task, entry, link } = item;
  const status = statuses(item);
  const note = entry.note === "" ? null : quote(entry.note, "margin:4px 0");
  const due = task.dueDate && t("mail.list.due", { day: formatDay(task.dueDate) });
  const details = [t(`words.type.${task.type}`), companyAndPerson(item), due]
    .filter(Boolean)
    .join(" · ");
  const deed = whoAndWhen(item, project);

  return {
    text: [taskName(task), status.text, note?.text, task.description, details, deed, link]
      .filter(Boolean)
      .join("\n"),
    html: html`<div style="margin:0 0 20px">
      <a href="${link}" style="color:${PALETTE.primary};font-weight:600">${taskName(task)}</a>
      <div style="margin:4px 0">${status.html}</div>
      ${note?.html} ${withLineBreaks(task.description)}
      <div style="${QUIET}">${details}<br />${deed}</div>
    </div>`,
  };
}
