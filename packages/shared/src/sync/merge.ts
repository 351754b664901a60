import { dequal } from "dequal";
import type { Diff, SyncedRow, ValueChange } from "../entities";
import { groupOf, isKeyed, joinKeys, splitIntoPaths, type Values } from "./mergeUnits";

/** The same fields twice: as the person saw them, and as they left them. */
export interface Edit {
  from: Values;
  to: Values;
}

export interface Merge {
  /** The edited fields as they now stand. */
  values: Values;
  editTimes: SyncedRow["editTimes"];
  diff: Diff;
}

/** Lays an edit over a row. Where someone else wrote a field meanwhile, the later edit wins. */
export function mergeEdit(row: SyncedRow & Values, edit: Edit, editedAt: string): Merge {
  const fields = Object.keys(edit.to);
  const current = splitIntoPaths(row, fields);
  const from = splitIntoPaths(edit.from, fields);
  const to = splitIntoPaths(edit.to, fields);
  const editTimes = { ...row.editTimes };
  const diff: Diff = {};

  for (const [unit, paths] of editedUnits(from, to)) {
    const lastEditedAt = editTimes[unit] ?? row.createdAt;
    const isLater = editedAt >= lastEditedAt;
    const isContested = paths.some((path) => !dequal(current.get(path), from.get(path)));
    if (isLater) editTimes[unit] = editedAt;

    for (const path of paths.filter((path) => !dequal(current.get(path), to.get(path)))) {
      const change = valueChange(path, current.get(path) ?? null, to.get(path) ?? null);
      if (isContested) change.conflict = isLater ? "won" : "lost";
      if (change.conflict !== "lost") current.set(path, to.get(path));
      diff[path] = change;
    }
  }

  const values = fields.map((field) => [
    field,
    isKeyed(field) ? joinKeys(field, current) : current.get(field),
  ]);
  return { values: Object.fromEntries(values), editTimes, diff };
}

// A walk's track grows with every recording. Every phone downloads history, so the points that
// both values start with are left out of it.
function valueChange(path: string, from: unknown, to: unknown): ValueChange {
  if (path !== "track" || !Array.isArray(from) || !Array.isArray(to)) return { from, to };
  const firstDifference = from.findIndex((point, index) => !dequal(point, to[index]));
  const shared = firstDifference === -1 ? from.length : firstDifference;
  return { from: from.slice(shared), to: to.slice(shared) };
}

/** The paths that an edit touches, by the unit that they win or lose in. */
function editedUnits(from: Map<string, unknown>, to: Map<string, unknown>): Map<string, string[]> {
  const units = new Map<string, string[]>();
  for (const path of new Set([...from.keys(), ...to.keys()])) {
    const isUntouchedKey = path.includes(".") && dequal(from.get(path), to.get(path));
    if (isUntouchedKey) continue;
    const [unit = path] = groupOf(path);
    units.set(unit, [...(units.get(unit) ?? []), path]);
  }
  return units;
}
