/** Well above the pull timeout, which bounds the age of a received `serverTime`. */
const MAX_CLOCK_OFFSET_MS = 10 * 60_000;

/** A clock that was reset can break TLS, so this check needs only an earlier response. */
export function isClockBehind(
  now: Date,
  serverTime: string | undefined,
): boolean {
  return (
    serverTime !== undefined &&
    Date.parse(serverTime) - now.getTime() > MAX_CLOCK_OFFSET_MS
  );
}

export function isClockOffset(
  now: Date,
  serverTime: string | undefined,
): boolean {
  return (
    serverTime !== undefined &&
    Math.abs(Date.parse(serverTime) - now.getTime()) > MAX_CLOCK_OFFSET_MS
  );
}
