import { addDays, type CalendarDate } from '@waypost/domain';

export const WEEK_DAY_COUNT = 7;

/** The week, Monday to Sunday, that contains `date`, as the filter of an activity list. */
export function getWeekRange(date: CalendarDate) {
  const daysSinceMonday =
    (new Date(date).getUTCDay() + WEEK_DAY_COUNT - 1) % WEEK_DAY_COUNT;
  const monday = addDays(date, -daysSinceMonday);
  return {
    startDateFrom: monday,
    startDateTo: addDays(monday, WEEK_DAY_COUNT - 1),
  };
}
