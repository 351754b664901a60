import { t } from "@plumbmark/shared";
import { listOutbox } from "../../db/outbox";
import type { OutboxItem } from "../../db/schema";
import { useLocalQuery } from "../../hooks/useLocalQuery";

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

function groupBySubject(items: OutboxItem[]): Change[] {
  const groups = new Map<string, { first: OutboxItem; deeds: Set<string> }>();
  for (const item of items) {
    const group = groups.get(item.subjectId) ?? { first: item, deeds: new Set<string>() };
    group.deeds.add(t(`sync.did.${item.op}`, { entity: t(`words.entity.${item.entity}`) }));
    groups.set(item.subjectId, group);
  }
  return [...groups.values()].map(({ first: { subjectId, label, editedAt, message }, deeds }) => ({
    subjectId,
    label,
    message,
    savedAt: editedAt,
    summary: [...deeds].join(", "),
  }));
}

export function useChanges(state: OutboxItem["state"]): Change[] {
  return (
    useLocalQuery(["changes", state], async (db) => groupBySubject(await listOutbox(db, state))) ??
    []
  );
}
