// As SQLite, Android and iOS word it. None of them gives JavaScript a code for it.
const DISK_FULL = /disk is full|ENOSPC|no space left|out of space|enough space/i;

export function isDiskFull(error: unknown): boolean {
  return DISK_FULL.test(String(error));
}
