import {
  addDays,
  formatCalendarDate,
  getLocalDate,
  type CalendarDate,
} from '@waypost/domain';
import type { TFunction } from 'i18next';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;
const GIGABYTE = 1024 * MEGABYTE;

const DATE_STYLES = {
  /** 11 Jan */
  short: { day: 'numeric', month: 'short' },
  /** Monday 11 January */
  weekday: { weekday: 'long', day: 'numeric', month: 'long' },
  /** 11 January 2027 */
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  /** Mon */
  weekdayOnly: { weekday: 'short' },
  /** January 2027 */
  month: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

export type Formatters = ReturnType<typeof createFormatters>;

/** `languageTag` may carry the device's region, which decides the order of day and month. */
export function createFormatters(
  t: TFunction,
  languageTag: string,
  getNow: () => Date,
) {
  const numberFormat = new Intl.NumberFormat(languageTag, {
    maximumFractionDigits: 1,
  });
  const timeFormat = new Intl.DateTimeFormat(languageTag, {
    hour: 'numeric',
    minute: '2-digit',
  });

  // Hermes builds each `DateTimeFormat` in platform code, which is too slow for every row of a list.
  const dateTextsByKey = new Map<string, string>();

  /** Adds the year to a date outside the current one. */
  function formatDate(date: CalendarDate, style: DateStyle = 'short'): string {
    const needsYear =
      style !== 'weekdayOnly' &&
      !date.startsWith(String(getNow().getFullYear()));
    const key = `${date} ${style} ${needsYear}`;
    const text =
      dateTextsByKey.get(key) ??
      formatCalendarDate(date, languageTag, {
        ...DATE_STYLES[style],
        ...(needsYear && { year: 'numeric' }),
        // Saudi Arabia's default is the Hijri calendar, whose months are not those that the app lists.
        calendar: 'gregory',
      });
    dateTextsByKey.set(key, text);
    return text;
  }

  /** Today, Yesterday, Tomorrow, or the date. */
  function formatRelativeDate(
    date: CalendarDate,
    style: DateStyle = 'short',
  ): string {
    const today = getLocalDate(getNow());
    const names = {
      [today]: t('common.today'),
      [addDays(today, -1)]: t('common.yesterday'),
      [addDays(today, 1)]: t('common.tomorrow'),
    };
    return names[date] ?? formatDate(date, style);
  }

  /** At most one decimal. */
  function formatNumber(value: number): string {
    return numberFormat.format(value);
  }

  function formatTime(timestamp: string): string {
    return timeFormat.format(new Date(timestamp));
  }

  /** Today at 7:12 */
  function formatTimestamp(timestamp: string): string {
    return t('common.dateAtTime', {
      date: formatRelativeDate(getLocalDate(new Date(timestamp))),
      time: formatTime(timestamp),
    });
  }

  /** 1 h 30 min */
  function formatDuration(totalMinutes: number): string {
    const hours = t('common.hours', {
      value: formatNumber(Math.floor(totalMinutes / 60)),
    });
    const minutes = t('common.minutes', {
      value: formatNumber(totalMinutes % 60),
    });
    if (totalMinutes % 60 === 0) {
      return hours;
    }
    return totalMinutes < 60 ? minutes : `${hours} ${minutes}`;
  }

  function formatBytes(bytes: number): string {
    if (bytes >= GIGABYTE) {
      return t('common.gigabytes', { value: formatNumber(bytes / GIGABYTE) });
    }
    return bytes >= MEGABYTE
      ? t('common.megabytes', { value: formatNumber(bytes / MEGABYTE) })
      : t('common.kilobytes', {
          value: formatNumber(Math.ceil(bytes / KILOBYTE)),
        });
  }

  return {
    formatBytes,
    formatDate,
    formatDuration,
    formatNumber,
    formatRelativeDate,
    formatTime,
    formatTimestamp,
  };
}
