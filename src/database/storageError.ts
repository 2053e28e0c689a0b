/** SQLite, Android and iOS each report a full disk in their own words, and only in the message. */
export function isStorageFullError(error: unknown): boolean {
  return /SQLITE_FULL|disk is full|ENOSPC|no space left|enough space/i.test(
    String(error),
  );
}
