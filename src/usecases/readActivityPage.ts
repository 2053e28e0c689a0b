import {
  countActivities,
  listActivities,
  type ActivityFilters,
} from '../repositories/activityListRepository';
import type { UserContext } from './userContext';

export interface ActivityPageRequest {
  filters: ActivityFilters;
  limit: number;
  isCompletedExpanded: boolean;
}

export type ActivityPage = Awaited<ReturnType<typeof readActivityPage>>;

/** Reads the first `limit` rows of the list. Completed activities follow the last unfinished one. */
export async function readActivityPage(
  { database, user }: UserContext,
  { filters, limit, isCompletedExpanded }: ActivityPageRequest,
) {
  const unfinished = await listActivities(database, user.id, filters, {
    isCompleted: false,
    limit,
  });
  const lastDate = unfinished.at(-1)?.startDate;
  if (lastDate && unfinished.length === limit) {
    return {
      unfinished,
      completed: [],
      completedCount: 0,
      hasMore: true,
      /** The page may end in the middle of its last date. */
      lastDateCount: await countActivities(
        database,
        { ...filters, startDate: lastDate },
        { isCompleted: false },
      ),
    };
  }
  const completed = isCompletedExpanded
    ? await listActivities(database, user.id, filters, {
        isCompleted: true,
        limit: limit - unfinished.length,
      })
    : [];
  const completedCount = await countActivities(database, filters, {
    isCompleted: true,
  });
  return {
    unfinished,
    completed,
    completedCount,
    hasMore: isCompletedExpanded && completed.length < completedCount,
    lastDateCount: null,
  };
}
