import { dequal } from "dequal";
import { z } from "zod";

export type Values = Record<string, unknown>;

/** Fields that mean something only together, and so are sent and merged as one. */
const FIELD_GROUPS = [
  ["drawingId", "drawingVersion", "pinX", "pinY"],
  ["lat", "lng"],
  ["responsibleCompanyId", "responsibleMemberId"],
];

export function groupOf(field: string): string[] {
  return FIELD_GROUPS.find((group) => group.includes(field)) ?? [field];
}

/** Lists that merge entry by entry, with the property that tells their entries apart. */
const KEYED_LISTS = new Map([
  ["answers", "itemId"],
  ["workforce", "companyId"],
]);
const KEYED_RECORD = "listValues";

export function isKeyed(field: string): boolean {
  return field === KEYED_RECORD || KEYED_LISTS.has(field);
}

const record = z.record(z.string(), z.unknown());
const listOfRecords = z.array(record);

function splitKeys(field: string, value: unknown): [string, unknown][] {
  const key = KEYED_LISTS.get(field);
  if (key === undefined) return Object.entries(record.parse(value));
  return listOfRecords.parse(value).map((entry) => [String(entry[key]), entry]);
}

/** Each value under its path: "title" for a plain field, "listValues.Room" for a keyed one. */
export function splitIntoPaths(values: Values, fields: string[]): Map<string, unknown> {
  const paths = new Map<string, unknown>();
  for (const field of fields) {
    if (!isKeyed(field)) {
      paths.set(field, values[field]);
      continue;
    }
    for (const [key, value] of splitKeys(field, values[field])) paths.set(`${field}.${key}`, value);
  }
  return paths;
}

/** A keyed field's value without the entries that the other value has too. */
export function differingKeys(field: string, value: unknown, other: unknown): unknown {
  const others = splitIntoPaths({ [field]: other }, [field]);
  const differing = [...splitIntoPaths({ [field]: value }, [field])].filter(
    ([path, entry]) => !dequal(entry, others.get(path)),
  );
  return joinKeys(field, new Map(differing));
}

/** Puts a keyed field together again from its paths. */
export function joinKeys(field: string, paths: Map<string, unknown>): unknown {
  const prefix = `${field}.`;
  const entries = [...paths].filter(
    ([path, value]) => path.startsWith(prefix) && value !== undefined,
  );
  if (KEYED_LISTS.has(field)) return entries.map(([, value]) => value);
  return Object.fromEntries(entries.map(([path, value]) => [path.slice(prefix.length), value]));
}
