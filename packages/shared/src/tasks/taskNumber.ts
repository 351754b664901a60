import { t } from "../texts";

/** "#142", or "#pending" until the server has numbered the task. */
export function formatTaskNumber(number: number | null): string {
  return number === null ? t("words.pendingNumber") : t("words.taskNumber", { number });
}
