import { addDays } from '@waypost/domain';
import { listProjectProgress } from '../repositories/progressRepository';
import { getMinutesByDate } from '../repositories/timeEntryRepository';
import { useToday } from './useToday';
import { useUserQuery } from './useUserQuery';

const RECENT_DAY_COUNT = 7;

export function useProgress() {
  const today = useToday();
  return useUserQuery(['progress', today], async ({ database, user }) => {
    const firstDate = addDays(today, 1 - RECENT_DAY_COUNT);
    const minutesByDate = await getMinutesByDate(database, user.id, {
      firstDate,
      lastDate: today,
    });
    return {
      projects: await listProjectProgress(database, user.id),
      recentDays: Array.from({ length: RECENT_DAY_COUNT }, (_, index) => {
        const date = addDays(firstDate, index);
        return { date, minutes: minutesByDate[date] ?? 0 };
      }),
    };
  });
}
