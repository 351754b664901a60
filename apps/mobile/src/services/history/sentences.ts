import { fieldLabel, formatDay, NOTICE_STATES, t, type FieldChange } from "@plumbmark/shared";
import { listed } from "../wording";
import type { TimelineEvent } from "./timeline";

/** What follows the actor's name: "marked it fixed", "added a photo". */
export function describeAction({ entity, action, changes }: TimelineEvent): string {
  const [change] = changes;
  if (action === "statusChange") return change ? describeMove(change) : "";
  const isAttachment = entity === "photo" || entity === "comment" || entity === "voiceNote";
  return t(`history.${isAttachment ? entity : "it"}.${action}`);
}

function describeMove({ from, to, conflict }: FieldChange): string {
  const statusOf = (value: unknown): string =>
    t(`words.status.${value}`, { defaultValue: String(value) });
  if (conflict === "lost")
    return t("history.lostMove", { to: statusOf(to), status: statusOf(from) });
  if (from === to) return t("history.repeatedMove", { to: statusOf(to) });
  return t(`history.moved.${from === "closed" ? "reopened" : to}`, { defaultValue: String(to) });
}

/** A sentence for each changed field, with both values where two people wrote it. */
export function describeChanges({ action, entity, changes }: TimelineEvent): string[] {
  if (action !== "update" || entity === "photo") return [];
  const sentences = changes
    .filter(({ field }) => !UNSPOKEN_FIELDS.includes(field))
    .map(describeChange);
  return [...new Set(sentences)];
}

const UNSPOKEN_FIELDS = ["standardTextId", "drawingVersion"];
const FIELDS_WITHOUT_WORDS = [
  "pinX",
  "pinY",
  "answers",
  "workforce",
  "track",
  "recordings",
  "endedAt",
];

function describeChange({ field, key, from, to, conflict }: FieldChange): string {
  const outcome = conflict ?? "plain";
  if (FIELDS_WITHOUT_WORDS.includes(field))
    return t(`history.changedUnseen.${outcome}`, { field: fieldLabel(field) });
  return t(`history.changed.${outcome}`, {
    field: key ?? fieldLabel(field),
    from: describeValue(field, from),
    to: describeValue(field, to),
  });
}

function describeValue(field: string, value: unknown): string {
  const text =
    value !== null && typeof value === "object"
      ? Object.values(value).join(", ")
      : String(value ?? "");
  if (text === "") return t("history.nothing");
  if (field === "dueDate" || field === "date") return formatDay(text);
  return t("history.quoted", {
    text: field === "type" ? t(`words.type.${text}`, { defaultValue: text }) : text,
  });
}

/** Who was mailed, who is waiting and who failed: a line for each that applies. */
export function describeMail({ mailed }: TimelineEvent): { hasFailed: boolean; text: string }[] {
  return NOTICE_STATES.flatMap((state) => {
    const names = listed(mailed.map((notice) => notice.state === state && notice.name));
    return names
      ? { hasFailed: state === "failed", text: t(`history.mail.${state}`, { names }) }
      : [];
  });
}
