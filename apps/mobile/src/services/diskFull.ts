// As SQLite, Android and iOS word it. None of them gives JavaScript a code for it.
const DISK_FULL = /disk is full|ENOSPC|no space left|out of space|enough space/i;

/** Drizzle wraps SQLite's error in one that quotes the query, with all that people typed in it. */
export function rootCause(error: unknown): unknown {
  return error instanceof Error && error.cause ? rootCause(error.cause) : error;
}

export function isDiskFull(error: unknown): boolean {
  return DISK_FULL.test(String(rootCause(error)));
}
