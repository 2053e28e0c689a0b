import type { CalendarDate } from '@waypost/domain';
import { useMemo, useState } from 'react';
import {
  listActiveProjects,
  type ActivityFilters,
  type ActivitySummary,
} from '../repositories/activityListRepository';
import {
  readActivityPage,
  type ActivityPage,
  type ActivityPageRequest,
} from '../usecases/readActivityPage';
import { useUserQuery } from './useUserQuery';

const FIRST_PAGE_SIZE = 30;
const NO_FILTERS: ActivityFilters = {
  searchText: '',
  projectId: null,
  startDate: null,
};

export type ActivityListItem =
  | { type: 'date'; key: CalendarDate; activityCount: number }
  | { type: 'completed'; key: 'completed'; activityCount: number }
  | { type: 'activity'; key: string; activity: ActivitySummary };

function createActivityItem(activity: ActivitySummary): ActivityListItem {
  return { type: 'activity', key: activity.id, activity };
}

function createListItems({
  unfinished,
  completed,
  completedCount,
  lastDateCount,
}: ActivityPage) {
  const items: ActivityListItem[] = [];
  let heading: Extract<ActivityListItem, { type: 'date' }> | undefined;
  for (const activity of unfinished) {
    if (heading?.key !== activity.startDate) {
      heading = { type: 'date', key: activity.startDate, activityCount: 0 };
      items.push(heading);
    }
    heading.activityCount++;
    items.push(createActivityItem(activity));
  }
  if (heading && lastDateCount !== null) {
    heading.activityCount = lastDateCount;
  }
  if (completedCount > 0) {
    items.push({
      type: 'completed',
      key: 'completed',
      activityCount: completedCount,
    });
  }
  return items.concat(completed.map(createActivityItem));
}

/** A search or a date names what the user wants, so its completed matches start expanded. */
function createRequest(filters: ActivityFilters): ActivityPageRequest {
  return {
    filters,
    limit: FIRST_PAGE_SIZE,
    isCompletedExpanded:
      filters.searchText !== '' || filters.startDate !== null,
  };
}

export type ActivityListState = ReturnType<typeof useActivityList>;

export function useActivityList() {
  const [request, setRequest] = useState(() => createRequest(NO_FILTERS));
  const { filters, limit, isCompletedExpanded } = request;
  const query = useUserQuery(['activityPage', request], context =>
    readActivityPage(context, request),
  );
  const { data: projects = [] } = useUserQuery(
    ['activeProjects'],
    ({ database }) => listActiveProjects(database),
  );
  const items = useMemo(
    () => (query.data ? createListItems(query.data) : []),
    [query.data],
  );
  return {
    query,
    items,
    projects,
    filters,
    isCompletedExpanded,
    hasFilters: Object.values(filters).some(Boolean),
    changeFilters: (changes: Partial<ActivityFilters>) =>
      setRequest(createRequest({ ...filters, ...changes })),
    clearFilters: () => setRequest(createRequest(NO_FILTERS)),
    toggleCompleted: () =>
      setRequest({ ...request, isCompletedExpanded: !isCompletedExpanded }),
    /** Doubling the limit keeps the cost of scrolling to the end linear. */
    loadMore() {
      if (query.data?.hasMore && !query.isPlaceholderData) {
        setRequest({ ...request, limit: limit * 2 });
      }
    },
  };
}
