import { expect, it } from 'vitest';
import { validateTimeEntry } from './timeEntry';

const context = {
  today: '2026-03-10',
  activityStartDate: '2026-03-01',
  loggedMinutesOnDate: 0,
};

it.each([
  ['2026-03-10', 1, null],
  ['2026-03-01', 1440, null],
  ['2026-03-10', 0, 'invalid_minutes'],
  ['2026-03-10', 1441, 'invalid_minutes'],
  ['2026-03-10', 1.5, 'invalid_minutes'],
  ['2026-03-11', 60, 'date_in_future'],
  ['2026-02-28', 60, 'date_before_start'],
])('validates %s with %d minutes as %s', (date, minutes, expectedError) => {
  expect(validateTimeEntry({ date, minutes }, context)).toBe(expectedError);
});

it.each([
  [40, null],
  [41, 'daily_limit_exceeded'],
])('validates %d minutes on top of 1,400 as %s', (minutes, expectedError) => {
  expect(
    validateTimeEntry(
      { date: '2026-03-10', minutes },
      { ...context, loggedMinutesOnDate: 1400 },
    ),
  ).toBe(expectedError);
});
