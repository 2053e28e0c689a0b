import {
  countDaysBetween,
  formatCalendarDate,
  getLocalDate,
  type CalendarDate,
} from '@waypost/domain';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;
const MAX_RELATIVE_AGE_MS = 3 * DAY_MS;

/** Timestamps are ISO strings, shown in the browser's time zone. */
export function createFormatters(languageTag: string, getNow: () => Date) {
  const numberFormat = new Intl.NumberFormat(languageTag, {
    maximumFractionDigits: 2,
  });
  const relativeFormat = new Intl.RelativeTimeFormat(languageTag, {
    numeric: 'auto',
    style: 'short',
  });

  /** The year is left out when it is the current one. */
  function formatDate(date: CalendarDate) {
    const isCurrentYear = date.startsWith(String(getNow().getFullYear()));
    return formatCalendarDate(date, languageTag, {
      day: 'numeric',
      month: 'short',
      year: isCurrentYear ? undefined : 'numeric',
    });
  }

  function formatRelativeTime(timestamp: string) {
    const ageMs = getNow().getTime() - Date.parse(timestamp);
    if (ageMs < MINUTE_MS) {
      return relativeFormat.format(0, 'second');
    }
    if (ageMs < HOUR_MS) {
      return relativeFormat.format(-Math.floor(ageMs / MINUTE_MS), 'minute');
    }
    if (ageMs < DAY_MS) {
      return relativeFormat.format(-Math.floor(ageMs / HOUR_MS), 'hour');
    }
    const date = getLocalDate(new Date(timestamp));
    return ageMs < MAX_RELATIVE_AGE_MS
      ? relativeFormat.format(
          countDaysBetween(getLocalDate(getNow()), date),
          'day',
        )
      : formatDate(date);
  }

  return {
    formatDate,
    formatRelativeTime,
    /** For a chart's axis, which has no room for the year. */
    formatDayAndMonth: (date: CalendarDate) =>
      formatCalendarDate(date, languageTag, { day: 'numeric', month: 'short' }),
    formatFullDate: (date: CalendarDate) =>
      formatCalendarDate(date, languageTag, { dateStyle: 'medium' }),
    formatDateTime: (timestamp: string) =>
      new Date(timestamp).toLocaleString(languageTag, {
        dateStyle: 'medium',
        timeStyle: 'short',
      }),
    formatTime: (timestamp: string) =>
      new Date(timestamp).toLocaleTimeString(languageTag, {
        timeStyle: 'short',
      }),
    formatNumber: (value: number) => numberFormat.format(value),
    /** `percent` is 0 to 100. Rounding down keeps 100% for finished work. */
    formatPercent: (percent: number) =>
      (Math.floor(percent) / 100).toLocaleString(languageTag, {
        style: 'percent',
      }),
    formatList: (items: string[]) =>
      new Intl.ListFormat(languageTag).format(items),
  };
}
