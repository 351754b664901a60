import type { Mail, MailedChange } from "@plumbmark/db";
import type { Dependencies } from "../../dependencies";
import { readProject } from "../projects/transactions";
import { invitationMessage, passwordResetMessage } from "./content/accountMessages";
import { changeMessage } from "./content/changeMessage";
import { listMessage } from "./content/listMessage";
import type { Message } from "./mailer";
import { readNews } from "./news";
import { findPictureSources, isStillUploading, picturesOf } from "./pictures/taskPictures";

const PHOTO_WAIT_MS = 45_000;

export type Draft =
  { message: Message; changes: MailedChange[] } | "waitForPhotos" | "nothingToSay";

/**
 * Writes a mail from what is true now, which after days of retries may differ from
 * when it was queued.
 */
export async function draftMail(dependencies: Dependencies, mail: Mail): Promise<Draft> {
  if (mail.kind === "changes") return draftChanges(dependencies, mail);
  if (mail.token === null) return "nothingToSay";

  const write = mail.kind === "invitation" ? invitationMessage : passwordResetMessage;
  const message = await write(dependencies, mail.to, mail.token);
  return message ? { message, changes: [] } : "nothingToSay";
}

async function draftChanges(dependencies: Dependencies, mail: Mail): Promise<Draft> {
  const { projectId, memberId } = mail;
  if (projectId === null || memberId === null) return "nothingToSay";
  const { settings, clock } = dependencies;

  const news = await readProject(dependencies, projectId, (project) =>
    readNews(project, settings, memberId, mail.changes),
  );
  const changes = news.items.map((item) => item.change);
  const [item] = news.items;
  if (!item) return "nothingToSay";
  if (news.items.length > 1) return { message: listMessage(news), changes };

  const sources = await findPictureSources(dependencies, item.task);
  const mayWait = clock().getTime() - mail.queuedAt.getTime() < PHOTO_WAIT_MS;
  if (mayWait && isStillUploading(sources)) return "waitForPhotos";
  return { message: changeMessage(news, item, await picturesOf(dependencies, sources)), changes };
}
