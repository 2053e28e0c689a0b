import { addDays, countDaysBetween } from '@waypost/domain';
import { groupBy, sumBy } from '../collections';

const WEEK_DAY_COUNT = 7;

/** The first unit whose `maxDayCount` covers the period keeps the chart at about 16 bars. */
const UNITS = [
  { unit: 'day', maxDayCount: 16 },
  { unit: 'week', maxDayCount: 112 },
  { unit: 'month', maxDayCount: 480 },
] as const;

/** Totals `days` per day, seven days, month or year, from the first day with time to the last. */
export function listTimeBuckets(days: { date: string; minutes: number }[]) {
  const minutesByDate = new Map(days.map(day => [day.date, day.minutes]));
  const loggedDates = [...minutesByDate.keys()].sort();
  const [from = '', to = from] = [loggedDates[0], loggedDates.at(-1)];
  const dayCount = countDaysBetween(from, to) + 1;
  const unit =
    UNITS.find(({ maxDayCount }) => dayCount <= maxDayCount)?.unit ?? 'year';

  function getBucketStart(date: string) {
    switch (unit) {
      case 'day':
        return date;
      case 'week':
        return addDays(date, -(countDaysBetween(from, date) % WEEK_DAY_COUNT));
      case 'month':
        return `${date.slice(0, 7)}-01`;
      case 'year':
        return `${date.slice(0, 4)}-01-01`;
    }
  }

  const dates = Array.from({ length: dayCount }, (_, index) =>
    addDays(from, index),
  );
  const buckets = [...groupBy(dates, getBucketStart)].map(
    ([startDate, bucketDates]) => ({
      startDate,
      minutes: sumBy(bucketDates, date => minutesByDate.get(date) ?? 0),
    }),
  );
  return { unit, buckets } as const;
}
