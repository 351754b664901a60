import { stampRows } from "@plumbmark/shared";
import type { EntityName, EntityRow, PullSource, Rows } from "@plumbmark/shared";

export type Store = ReturnType<typeof createStore>;

/** Every project's rows and counters, in memory. */
export function createStore() {
  const stored = new Map<string, EntityRow>();
  const counters = new Map<string, { lastChangeNumber: number; lastTaskNumber: number }>();

  function countersOf(projectId: string) {
    const found = counters.get(projectId) ?? { lastChangeNumber: 0, lastTaskNumber: 0 };
    counters.set(projectId, found);
    return found;
  }

  /** In the order that they were first stored. */
  function rows<E extends EntityName>(entity: E): Rows[E][] {
    const ofEntity = [...stored.values()].filter((subject) => subject.entity === entity);
    return ofEntity.map(({ row }) => row as Rows[E]);
  }

  function write(projectId: string, subjects: EntityRow[]) {
    const counter = countersOf(projectId);
    const stamped = stampRows(subjects, counter.lastChangeNumber);
    counter.lastChangeNumber += stamped.length;
    for (const subject of stamped) stored.set(`${subject.entity}/${subject.row.id}`, subject);
    return stamped;
  }

  function source(projectId: string): PullSource {
    const isOfProject = (row: EntityRow["row"]) => row.projectId === projectId;
    return {
      async find(entity, field, values) {
        const wanted = new Set<unknown>(values);
        return rows(entity).filter((row) => isOfProject(row) && wanted.has(row[field]));
      },
      checklistHolding: async (itemId) =>
        rows("checklist")
          .filter(isOfProject)
          .find(({ items }) => items.some(({ id }) => id === itemId)),
      changesBetween: async (after, upTo) =>
        [...stored.values()]
          .filter(({ row }) => isOfProject(row))
          .filter(({ row }) => row.changeNumber > after && row.changeNumber <= upTo)
          .sort((a, b) => a.row.changeNumber - b.row.changeNumber),
    };
  }

  return { countersOf, rows, write, source };
}
