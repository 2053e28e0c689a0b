import type { CalendarDate } from './calendarDate';

export const MAX_MINUTES_PER_DAY = 1440;

export type TimeEntryError =
  | 'invalid_minutes'
  | 'date_in_future'
  | 'date_before_start'
  | 'daily_limit_exceeded';

export interface TimeEntryContext {
  today: CalendarDate;
  activityStartDate: CalendarDate;
  /** The user's minutes on the entry's date over all activities, without this entry. */
  loggedMinutesOnDate: number;
}

export function validateTimeEntry(
  { date, minutes }: { date: CalendarDate; minutes: number },
  context: TimeEntryContext,
): TimeEntryError | null {
  if (
    !Number.isInteger(minutes) ||
    minutes < 1 ||
    minutes > MAX_MINUTES_PER_DAY
  ) {
    return 'invalid_minutes';
  }
  if (date > context.today) {
    return 'date_in_future';
  }
  if (date < context.activityStartDate) {
    return 'date_before_start';
  }
  if (context.loggedMinutesOnDate + minutes > MAX_MINUTES_PER_DAY) {
    return 'daily_limit_exceeded';
  }
  return null;
}
