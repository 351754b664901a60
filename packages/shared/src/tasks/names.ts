import type { Task } from "../entities";
import { t } from "../texts";

/** "#142", or "#pending" until the server has numbered the task. */
export function formatTaskNumber(number: number | null): string {
  return number === null ? t("words.pendingNumber") : t("words.taskNumber", { number });
}

/** "#142 Cracked tile in bathroom" */
export function taskName({ number, title }: Task): string {
  return `${formatTaskNumber(number)} ${title}`;
}

/** "Ana Berg", or "Ana Berg for Ola Dahl" when she stood in for him. */
export function actorName(actor: string | null, onBehalfOf: string | null | undefined): string {
  return onBehalfOf ? t("words.actorFor", { actor, onBehalfOf }) : (actor ?? "");
}
