import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  addDays,
  countDaysBetween,
  formatCalendarDate,
  getLatestDateOnEarth,
  isCalendarDate,
} from './calendarDate';

it.each([
  ['2028-02-29', true],
  ['2026-02-29', false],
  ['2026-13-01', false],
  ['0000-01-01', false],
  ['2026-3-1', false],
  ['2026-03-01T00:00', false],
])('checks %s as %s', (text, expected) => {
  expect(isCalendarDate(text)).toBe(expected);
});

it('counts the days that were added', () => {
  const property = fc.property(
    fc.integer({ min: -20_000, max: 20_000 }),
    dayCount => {
      expect(
        countDaysBetween('2026-03-29', addDays('2026-03-29', dayCount)),
      ).toBe(dayCount);
    },
  );
  fc.assert(property, { seed: 1 });
});

it('reaches the next day at 10:00 UTC', () => {
  expect(getLatestDateOnEarth(new Date('2026-03-10T10:00:00Z'))).toBe(
    '2026-03-11',
  );
});

it('formats a date without shifting it to a time zone', () => {
  expect(
    formatCalendarDate('2026-03-01', 'en-GB', {
      dateStyle: 'long',
      timeZone: 'America/Lima',
    }),
  ).toBe('1 March 2026');
});
