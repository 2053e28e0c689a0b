import type { CalendarDate } from '@waypost/domain';
import type { DatePickerProps } from '../../nativeViews';

/** Without a time the text is parsed as UTC, which is the previous day west of Greenwich. */
function parseLocalTime(date: CalendarDate, time: string): Date {
  return new Date(`${date}T${time}`);
}

/** `value` is at noon, which exists on days whose midnight daylight saving skips. */
export function getDateProps({
  date,
  minimumDate,
  maximumDate,
}: Pick<DatePickerProps, 'date' | 'minimumDate' | 'maximumDate'>) {
  return {
    value: parseLocalTime(date, '12:00:00'),
    minimumDate: minimumDate
      ? parseLocalTime(minimumDate, '00:00:00')
      : undefined,
    maximumDate: maximumDate
      ? parseLocalTime(maximumDate, '23:59:59')
      : undefined,
  };
}
