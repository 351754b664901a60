import { formatDay, t, taskName, type EntityRow } from "@plumbmark/shared";

/** What to call a row in a list of many kinds: "#142 Cracked tile", "Floor 2", "Photo". */
export function rowLabel({ entity, row }: EntityRow): string {
  const kind = t(`words.entity.${entity}`);
  if (entity === "task") return taskName(row);
  if (entity === "dailyLog") return `${kind} · ${formatDay(row.date)}`;
  if (entity === "mapLayer") return row.title || row.layerName || kind;
  if ("name" in row) return row.name || kind;
  if ("text" in row) return row.text;
  return kind;
}
