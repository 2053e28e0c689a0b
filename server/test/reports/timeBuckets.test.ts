import { expect, it } from 'vitest';
import { listTimeBuckets } from '../../src/modules/reports/pdf/timeBuckets';

it.each([
  [
    '2026-03-04',
    'day',
    { '2026-03-02': 60, '2026-03-03': 0, '2026-03-04': 30 },
  ],
  [
    '2026-03-22',
    'week',
    { '2026-03-02': 60, '2026-03-09': 0, '2026-03-16': 30 },
  ],
  [
    '2026-06-30',
    'month',
    { '2026-03-01': 60, '2026-04-01': 0, '2026-05-01': 0, '2026-06-01': 30 },
  ],
  ['2027-12-31', 'year', { '2026-01-01': 60, '2027-01-01': 30 }],
])('totals 2 March to %s per %s', (date, unit, expectedMinutes) => {
  expect(
    listTimeBuckets([
      { date, minutes: 30 },
      { date: '2026-03-02', minutes: 60 },
    ]),
  ).toEqual({
    unit,
    buckets: Object.entries(expectedMinutes).map(([startDate, minutes]) => ({
      startDate,
      minutes,
    })),
  });
});
