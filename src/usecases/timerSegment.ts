import {
  getLocalDate,
  MAX_MINUTES_PER_DAY,
  type CalendarDate,
} from '@waypost/domain';

const MINUTE_MS = 60_000;

export interface TimerSegment {
  date: CalendarDate;
  minutes: number;
  /** The local midnight at which the next segment starts, or null for the last segment. */
  nextStartedAt: string | null;
}

export function getNextMidnight(instant: Date): Date {
  return new Date(
    instant.getFullYear(),
    instant.getMonth(),
    instant.getDate() + 1,
  );
}

/** The part of a timer that lies on its first local date, limited to what one entry can hold. */
export function getFirstSegment(
  startedAt: string,
  stoppedAt: string,
): TimerSegment {
  const start = new Date(startedAt);
  const midnight = getNextMidnight(start);
  const stopMs = Date.parse(stoppedAt);
  const minutes = Math.round(
    (Math.min(stopMs, midnight.getTime()) - start.getTime()) / MINUTE_MS,
  );
  const hasRemainder =
    Math.round((stopMs - midnight.getTime()) / MINUTE_MS) > 0;
  return {
    date: getLocalDate(start),
    minutes: Math.min(Math.max(minutes, 1), MAX_MINUTES_PER_DAY),
    nextStartedAt: hasRemainder ? midnight.toISOString() : null,
  };
}
