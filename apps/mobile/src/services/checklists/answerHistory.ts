import {
  checklistFields,
  t,
  type Checklist,
  type ChecklistAnswer,
  type FieldChange,
} from "@plumbmark/shared";
import type { TimelineEvent } from "../history/timeline";
import { dotted } from "../wording";

/** The server's history holds one answer or null. A change that is still unsent holds a list. */
function readAnswers(value: unknown): ChecklistAnswer[] {
  return checklistFields.shape.answers.parse([value ?? []].flat());
}

function inWords(answer: ChecklistAnswer | undefined): string {
  return dotted(answer?.result && t(`words.result.${answer.result}`), answer?.note);
}

/** Makes a checklist's history say which item changed, and from what to what. */
export function spellOutAnswers({ items }: Checklist, events: TimelineEvent[]): TimelineEvent[] {
  const numbers = new Map(items.map(({ id }, index) => [id, index + 1]));

  function spellOut(change: FieldChange): FieldChange[] {
    if (change.field !== "answers") return [change];
    return readAnswers(change.to)
      .map((after) => ({
        ...change,
        field: "answer",
        key: t("checklists.item", { number: numbers.get(after.itemId) }),
        from: inWords(readAnswers(change.from).find(({ itemId }) => itemId === after.itemId)),
        to: inWords(after),
      }))
      .filter(({ from, to }) => from !== to);
  }

  return events
    .map((event) => ({ ...event, changes: event.changes.flatMap(spellOut) }))
    .filter(({ action, changes }) => action !== "update" || changes.length > 0);
}
