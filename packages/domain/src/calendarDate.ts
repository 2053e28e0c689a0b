/** A `YYYY-MM-DD` string. It has no time zone, and string order is date order. */
export type CalendarDate = string;

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;

function formatUtcDate(timestampMs: number): CalendarDate {
  return new Date(timestampMs).toISOString().slice(0, 10);
}

/** Accepts existing dates in the years 1900 to 2999. */
export function isCalendarDate(text: string): boolean {
  if (!/^(19|2\d)\d\d-\d\d-\d\d$/.test(text)) {
    return false;
  }
  const timestampMs = Date.parse(text);
  return !Number.isNaN(timestampMs) && formatUtcDate(timestampMs) === text;
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return formatUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** The date of `instant` in the time zone of the running device. */
export function getLocalDate(instant: Date): CalendarDate {
  return formatUtcDate(
    Date.UTC(instant.getFullYear(), instant.getMonth(), instant.getDate()),
  );
}

/** The date of `instant` in UTC+14, which no device's local date can exceed. */
export function getLatestDateOnEarth(instant: Date): CalendarDate {
  return formatUtcDate(instant.getTime() + MAX_UTC_OFFSET_MS);
}

export function formatCalendarDate(
  date: CalendarDate,
  locale: string,
  options: Intl.DateTimeFormatOptions,
): string {
  return new Intl.DateTimeFormat(locale, {
    ...options,
    timeZone: 'UTC',
  }).format(Date.parse(date));
}
