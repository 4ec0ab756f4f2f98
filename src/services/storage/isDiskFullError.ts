/** How SQLite, Android and iOS word a full disk. None of the libraries gives it an error code. */
const DISK_FULL_PATTERN = /disk is full|SQLITE_FULL|ENOSPC|no space|enough (free )?space/i;

export function isDiskFullError(error: unknown): boolean {
  return DISK_FULL_PATTERN.test(String(error));
}
