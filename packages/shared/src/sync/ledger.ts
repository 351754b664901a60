import { Refusal } from "../api";
import type { Checklist, EntityName, EntityRow, Rows } from "../entities";
import { t } from "../texts";

export type FieldOf<E extends EntityName> = keyof Rows[E] & string;

/** One project's stored rows, deleted ones too: PostgreSQL on the server, SQLite on the phone. */
export interface RowSource {
  /** The rows whose field has one of these values. */
  find<E extends EntityName>(entity: E, field: FieldOf<E>, values: string[]): Promise<Rows[E][]>;
  checklistHolding(itemId: string): Promise<Checklist | undefined>;
}

/** A project's rows with unsaved writes laid over them. Each row is read from the source once. */
export interface Ledger {
  projectId: string;
  /** Reads many rows in one query, so that later calls of `get` need none. */
  preload(entity: EntityName, ids: string[]): Promise<void>;
  get<E extends EntityName>(entity: E, id: string): Promise<Rows[E] | undefined>;
  /** Like `get`, but refuses when the project has no such row. */
  need<E extends EntityName>(entity: E, id: string): Promise<Rows[E]>;
  where<E extends EntityName>(entity: E, field: FieldOf<E>, value: string): Promise<Rows[E][]>;
  checklistHolding(itemId: string): Promise<Checklist | undefined>;
  /** Takes a row that the caller has read from the source already. */
  remember(subject: EntityRow): void;
  write(subject: EntityRow): void;
  /** The latest state of each written row, in the order of their first writes. */
  writes(): EntityRow[];
}

export function notFound(entity: EntityName): Refusal {
  return new Refusal("notFound", t("rules.notFound", { entity: t(`words.entity.${entity}`) }));
}

type KnownRows<Entity extends EntityName> = { [E in Entity]?: Map<string, Rows[E] | undefined> };

function knownOf<E extends EntityName>(
  known: KnownRows<E>,
  entity: E,
): Map<string, Rows[E] | undefined> {
  const rows = known[entity] ?? new Map<string, Rows[E] | undefined>();
  known[entity] = rows;
  return rows;
}

export function openLedger(projectId: string, source: RowSource): Ledger {
  const known: KnownRows<EntityName> = {};
  const written = new Map<string, EntityRow>();

  function remember<E extends EntityName>({ entity, row }: EntityRow<E>): void {
    knownOf(known, entity).set(row.id, row);
  }

  function knownRows<E extends EntityName>(entity: E): Rows[E][] {
    return [...knownOf(known, entity).values()].filter((row) => row !== undefined);
  }

  async function preload(entity: EntityName, ids: string[]): Promise<void> {
    const rows = knownOf(known, entity);
    const unread = [...new Set(ids)].filter((id) => !rows.has(id));
    if (unread.length === 0) return;
    const found = await source.find(entity, "id", unread);
    for (const id of unread) rows.set(id, undefined);
    for (const row of found) rows.set(row.id, row);
  }

  async function get<E extends EntityName>(entity: E, id: string): Promise<Rows[E] | undefined> {
    const rows = knownOf(known, entity);
    if (!rows.has(id)) await preload(entity, [id]);
    return rows.get(id);
  }

  return {
    projectId,
    preload,
    get,
    remember,
    async need(entity, id) {
      const row = await get(entity, id);
      if (!row) throw notFound(entity);
      return row;
    },
    async where(entity, field, value) {
      const rows = knownOf(known, entity);
      for (const row of await source.find(entity, field, [value])) {
        if (!rows.has(row.id)) rows.set(row.id, row);
      }
      return knownRows(entity).filter((row) => row[field] === value);
    },
    async checklistHolding(itemId) {
      const holdsItem = ({ items }: Checklist): boolean => items.some(({ id }) => id === itemId);
      return knownRows("checklist").find(holdsItem) ?? source.checklistHolding(itemId);
    },
    write(subject) {
      remember(subject);
      written.set(`${subject.entity}/${subject.row.id}`, subject);
    },
    writes: () => [...written.values()],
  };
}
