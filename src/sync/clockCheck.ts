import type { SyncState } from '../repositories/syncStateRepository';

/** Well above the pull timeout, which bounds the age of a received `serverTime`. */
const MAX_CLOCK_OFFSET_MS = 10 * 60_000;
/** An older measurement may predate a correction of the clock. */
const MEASUREMENT_LIFETIME_MS = 3_600_000;

/** Needs only the last pull, because a clock that was reset can break TLS and so every later request. */
export function isClockWrong(
  now: Date,
  { serverTime, lastSyncAt }: SyncState,
): boolean {
  if (serverTime === undefined || lastSyncAt === undefined) {
    return false;
  }
  const serverTimeMs = Date.parse(serverTime);
  const lastSyncMs = Date.parse(lastSyncAt);
  const isBehindLastPull = serverTimeMs - now.getTime() > MAX_CLOCK_OFFSET_MS;
  const wasOffset = Math.abs(serverTimeMs - lastSyncMs) > MAX_CLOCK_OFFSET_MS;
  const isMeasurementRecent =
    Math.abs(now.getTime() - lastSyncMs) < MEASUREMENT_LIFETIME_MS;
  return isBehindLastPull || (wasOffset && isMeasurementRecent);
}
