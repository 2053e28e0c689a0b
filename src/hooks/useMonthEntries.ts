import { addDays, type CalendarDate } from '@waypost/domain';
import { useState } from 'react';
import {
  getMinutesByDate,
  listOwnTimeEntries,
  type OwnTimeEntry,
} from '../repositories/timeEntryRepository';
import type { UserContext } from '../usecases/userContext';
import { useToday } from './useToday';
import { useUserQuery } from './useUserQuery';

const MAX_DAYS_PER_MONTH = 31;

export type MonthItem =
  | { type: 'date'; key: CalendarDate; minutes: number }
  | { type: 'entry'; key: string; entry: OwnTimeEntry };

function getMonthStart(date: CalendarDate): CalendarDate {
  return `${date.slice(0, 7)}-01`;
}

function getNextMonthStart(monthStart: CalendarDate): CalendarDate {
  return getMonthStart(addDays(monthStart, MAX_DAYS_PER_MONTH));
}

async function readMonth(
  { database, user }: UserContext,
  firstDate: CalendarDate,
) {
  const range = {
    firstDate,
    lastDate: addDays(getNextMonthStart(firstDate), -1),
  };
  const minutesByDate = await getMinutesByDate(database, user.id, range);
  const entries = await listOwnTimeEntries(database, user.id, range);
  const items = entries.flatMap((entry, index): MonthItem[] => {
    const entryItem = { type: 'entry', key: entry.id, entry } as const;
    return entries[index - 1]?.date === entry.date
      ? [entryItem]
      : [
          {
            type: 'date',
            key: entry.date,
            minutes: minutesByDate[entry.date] ?? 0,
          },
          entryItem,
        ];
  });
  return {
    items,
    totalMinutes: Object.values(minutesByDate).reduce(
      (sum, minutes) => sum + minutes,
      0,
    ),
  };
}

/** The user's own time entries of one month, grouped by date. */
export function useMonthEntries() {
  const today = useToday();
  const [monthStart, setMonthStart] = useState(getMonthStart(today));
  return {
    query: useUserQuery(['monthEntries', monthStart], context =>
      readMonth(context, monthStart),
    ),
    monthStart,
    hasNextMonth: getNextMonthStart(monthStart) <= today,
    showPreviousMonth: () =>
      setMonthStart(getMonthStart(addDays(monthStart, -1))),
    showNextMonth: () => setMonthStart(getNextMonthStart(monthStart)),
  };
}
