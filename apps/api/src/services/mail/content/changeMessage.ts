import { formatAreaPath, formatDay, formatTaskNumber, html, t, taskName } from "@plumbmark/shared";
import type { Message } from "../mailer";
import type { News, NewsItem } from "../news";
import type { TaskPictures } from "../pictures/taskPictures";
import { button, facts, heading, paragraph, quote, type Block } from "./blocks";
import { layOut } from "./layout";
import { pictureBlocks } from "./pictureBlocks";
import { companyAndPerson, statuses, whoAndWhen, whyYouGetThis } from "./sentences";

/** The mail about one change. It holds enough to do the work without the app. */
export function changeMessage(
  { project, recipient }: News,
  item: NewsItem,
  pictures: TaskPictures,
): Message {
  const { task, move, entry } = item;
  const event = move ? t(`words.status.${move.to}`) : t("mail.change.handedOver");
  const status = statuses(item);

  const letter = layOut({
    subject: t("mail.change.subject", {
      project: project.name,
      number: formatTaskNumber(task.number),
      event,
      title: task.title,
    }),
    projectName: project.name,
    blocks: [
      heading(taskName(task)),
      { text: status.text, html: html`<p style="margin:0 0 12px">${status.html}</p>` },
      paragraph(whoAndWhen(item, project)),
      entry.note !== "" && quote(entry.note),
      taskFacts(item),
      ...pictureBlocks(pictures),
      button(t("mail.change.open"), item.link),
    ],
    footer: whyYouGetThis([item]),
  });
  return {
    ...letter,
    to: { name: recipient.name, address: recipient.email },
    threadId: `task-${task.id}`,
  };
}

function taskFacts(item: NewsItem): Block {
  const { task, areaPath } = item;
  const rows: [string, string][] = [
    [t("words.field.type"), t(`words.type.${task.type}`)],
    [t("words.field.description"), task.description],
    ...Object.entries(task.listValues),
    [t("words.field.areaId"), formatAreaPath(areaPath)],
    [t("mail.change.responsible"), companyAndPerson(item)],
    [t("words.field.dueDate"), task.dueDate === null ? "" : formatDay(task.dueDate)],
  ];
  return facts(rows.filter(([, value]) => value !== ""));
}
