import type { Standing } from "../access";
import type { CalendarDay } from "../dates";

/** How far a phone has pulled. It travels as opaque text. */
export interface Cursor {
  /** The database and the access that the phone's rows came from. Another means: start again. */
  view: string;
  changeNumber: number;
  /** The project's change number when the pull began from nothing. */
  startedAt: number;
}

/** Differs whenever a person's access may have changed, at midnight too, when nothing is written. */
export function accessFingerprint(
  { member, substitutions, members }: Standing,
  today: CalendarDay,
): string {
  const accessChanges = [member, ...members].reduce((sum, row) => sum + row.accessChanges, 0);
  const lastChange = Math.max(0, ...substitutions.map((row) => row.changeNumber));
  const begun = substitutions.filter((substitution) => substitution.from <= today);
  const ended = substitutions.filter((substitution) => substitution.to < today);
  return [accessChanges, lastChange, begun.length, ended.length].join(".");
}

export function writeCursor({ view, changeNumber, startedAt }: Cursor): string {
  return [view, changeNumber, startedAt].join("_");
}

export function readCursor(text: string): Cursor | null {
  const [, view, changeNumber, startedAt] = /^(.+)_(\d{1,15})_(\d{1,15})$/.exec(text) ?? [];
  if (view === undefined) return null;
  return { view, changeNumber: Number(changeNumber), startedAt: Number(startedAt) };
}
