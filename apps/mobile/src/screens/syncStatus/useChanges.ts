import { t } from "@plumbmark/shared";
import { listOutbox } from "../../db/outbox";
import type { OutboxItem } from "../../db/schema";
import { useLocalQuery } from "../../hooks/useLocalQuery";
import { groupBy } from "../../services/groupBy";

/** The outbox items about one task or other row, as the one change that the person made. */
export interface Change {
  subjectId: string;
  label: string;
  savedAt: string;
  /** "Task added, Photo added" */
  summary: string;
  /** The server's first message. Later ones mostly follow from it. */
  message: string | null;
}

function describeDeed({ op, entity }: OutboxItem): string {
  return t(`sync.did.${op}`, { entity: t(`words.entity.${entity}`) });
}

function groupBySubject(items: OutboxItem[]): Change[] {
  return [...groupBy(items, (item) => item.subjectId).values()].flatMap((group) => {
    const [first] = group;
    const summary = [...new Set(group.map(describeDeed))].join(", ");
    return first ? { ...first, savedAt: first.editedAt, summary } : [];
  });
}

export function useChanges(state: OutboxItem["state"]): Change[] {
  return (
    useLocalQuery(["changes", state], async (db) => groupBySubject(await listOutbox(db, state))) ??
    []
  );
}
