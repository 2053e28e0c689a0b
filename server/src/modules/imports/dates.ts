import {
  DATE_ORDERS,
  formatCalendarDate,
  isCalendarDate,
  LOCALES,
  normalizeDigits,
  normalizeSearchText,
  type CalendarDate,
  type DateOrder,
} from '@waypost/domain';
import { Problem } from './problems';
import { formatCell, type Cell } from './reading/grid';
import type { ParseCell } from './rowReader';

const MAX_DATE_LENGTH = 60;
const MONTH_COUNT = 12;
/** A time with a UTC offset must be midnight, since the date of any other depends on the time zone. */
const TIME_SUFFIX =
  /(?:t|,? )(?:00:00(?::00(?:\.0+)?)? ?(?:z|utc|[+-]\d\d:?\d\d)|\d\d?:\d\d(?::\d\d(?:\.\d+)?)?(?: ?[ap]m)?)$/;
const YEAR_FIRST = /^(\d{4})(?:[-/. ](\d\d?)[-/. ](\d\d?)|(\d\d)(\d\d))$/;
/** With hyphens, a year of two digits may also be the first number. */
const YEAR_LAST = /^(\d\d?)[-/. ] ?(\d\d?)(?:[-/. ] ?(\d{4})|[/.](\d\d))$/;
/** A first number from 20 to 31 can be a day or a year. */
const SHORT_YEAR_FIRST = /^(2\d|3[01])[/.](\d\d?)[/.](\d\d)$/;
const FILLER_WORDS = new Set([
  'de',
  'del',
  'of',
  'st',
  'nd',
  'rd',
  'th',
  'er',
  'o',
]);

/** The date that a cell means under each order, or undefined where that date does not exist. */
type Readings = Partial<Record<DateOrder, CalendarDate>>;

function splitWords(text: string): string[] {
  return text.match(/\p{L}+|\d+/gu) ?? [];
}

/** Month numbers by name, and the weekday names, in every supported language. */
function createCalendarNames() {
  const months = new Map([['sept', '9']]);
  const weekdays = new Set<string>();
  for (const locale of LOCALES) {
    for (const style of ['long', 'short'] as const) {
      const formatName = (date: string, options: Intl.DateTimeFormatOptions) =>
        splitWords(
          normalizeSearchText(formatCalendarDate(date, locale, options)),
        ).join('');
      for (let index = 1; index <= MONTH_COUNT; index++) {
        const digits = String(index).padStart(2, '0');
        months.set(
          formatName(`2000-${digits}-01`, { month: style }),
          String(index),
        );
        weekdays.add(formatName(`2000-01-${digits}`, { weekday: style }));
      }
    }
  }
  return { months, weekdays };
}

const CALENDAR_NAMES = createCalendarNames();

function createDate(year = '', month = '', day = ''): CalendarDate | undefined {
  const date = `${year.length === 2 ? `20${year}` : year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isCalendarDate(date) ? date : undefined;
}

function parseNamedMonth(text: string): CalendarDate | undefined {
  const { months, weekdays } = CALENDAR_NAMES;
  const words = splitWords(text).filter(word => !FILLER_WORDS.has(word));
  const dateWords =
    words.length === 4 && weekdays.has(words[0] ?? '') ? words.slice(1) : words;
  const month = dateWords.map(word => months.get(word)).find(Boolean);
  const [first = '', second] = dateWords.filter(word => /\d/.test(word));
  if (!month || dateWords.length !== 3) {
    return undefined;
  }
  return first.length === 4
    ? createDate(first, month, second)
    : createDate(second, month, first);
}

function normalizeDateText(cell: Cell): string {
  return normalizeSearchText(
    normalizeDigits(formatCell(cell).slice(0, MAX_DATE_LENGTH)),
  )
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Pd}/gu, '-')
    .replace(TIME_SUFFIX, '');
}

function listReadings(cell: Cell): Readings {
  const text = normalizeDateText(cell);
  const [, first, second, year] = YEAR_LAST.exec(text)?.filter(Boolean) ?? [];
  if (year) {
    return {
      dayFirst: createDate(year, second, first),
      monthFirst: createDate(year, first, second),
    };
  }
  const parts = YEAR_FIRST.exec(text)?.filter(Boolean);
  const date = parts ? createDate(...parts.slice(1)) : parseNamedMonth(text);
  return { dayFirst: date, monthFirst: date };
}

function getSettledOrder(readings: Readings): DateOrder | undefined {
  const orders = DATE_ORDERS.filter(order => readings[order]);
  return orders.length === 1 ? orders[0] : undefined;
}

/** Opening a day-first file in a month-first Excel converts the days up to 12, swapped, and leaves the others as text. */
function hasSuspectDateCells(columnCells: Cell[]): boolean {
  const dates = columnCells.filter(cell => cell instanceof Date);
  return (
    dates.every(date => date.getUTCDate() <= MONTH_COUNT) &&
    dates.some(date => date.getUTCDate() !== date.getUTCMonth() + 1)
  );
}

/** `26/04/23` is 26 April 2023 or 23 April 2026, unless a cell of the column cannot start with its year. */
function isYearPositionAmbiguous(columnCells: Cell[]): boolean {
  return columnCells
    .map(normalizeDateText)
    .filter(text => YEAR_LAST.test(text))
    .every(text => {
      const parts = SHORT_YEAR_FIRST.exec(text);
      return parts && createDate(...parts.slice(1));
    });
}

/** One order holds for the whole column: `requestedOrder`, else that of the first cell that allows only one. */
export function createDateParser(
  columnCells: Cell[],
  requestedOrder: DateOrder | undefined,
): ParseCell<CalendarDate> {
  const order =
    requestedOrder ??
    columnCells.map(cell => getSettledOrder(listReadings(cell))).find(Boolean);
  const isColumnSuspect = hasSuspectDateCells(columnCells);
  const isYearAmbiguous = isYearPositionAmbiguous(columnCells);
  return cell => {
    if (isYearAmbiguous && SHORT_YEAR_FIRST.test(normalizeDateText(cell))) {
      return new Problem('ambiguous_year');
    }
    const readings = listReadings(cell);
    if (readings.dayFirst === readings.monthFirst) {
      return readings.dayFirst ?? new Problem('invalid_date');
    }
    if (isColumnSuspect && getSettledOrder(readings)) {
      return new Problem('mixed_date_cells');
    }
    return order
      ? (readings[order] ?? new Problem('mixed_date_order'))
      : new Problem('ambiguous_date');
  };
}
