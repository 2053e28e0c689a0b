import { ACTIVITY_STATUSES, addDays, getLocalDate } from '@waypost/domain';
import { useUrlFilters, useUrlParams } from '../../hooks/useUrlFilters';

export const PERIOD_DAY_COUNTS = [7, 30, 90, 365];
const DEFAULT_PERIOD_DAY_COUNT = 30;

export const MONITORED_STATUSES = ACTIVITY_STATUSES.filter(
  status => status !== 'draft',
);

export type MonitorFilters = ReturnType<typeof useMonitorFilters>;
export type MonitorScope = MonitorFilters['scope'];

/** Reads Monitor's state from the URL. `scope` narrows the whole page, `listQuery` its table. */
export function useMonitorFilters() {
  const { params, setParams } = useUrlParams();
  const { filters, setFilters, paging } = useUrlFilters([
    'projectId',
    'teamId',
    'status',
    'search',
  ]);
  const dayCount =
    PERIOD_DAY_COUNTS.find(count => String(count) === params.get('days')) ??
    DEFAULT_PERIOD_DAY_COUNT;
  const today = getLocalDate(new Date());

  return {
    filters,
    setFilters,
    paging,
    scope: { projectId: filters.projectId, teamId: filters.teamId },
    listQuery: {
      ...filters,
      status: MONITORED_STATUSES.find(status => status === filters.status),
      page: paging.page,
      pageSize: paging.pageSize,
    },
    period: { dayCount, from: addDays(today, 1 - dayCount), to: today },
    setPeriodDayCount: (days: string | null) => setParams({ days }),
    openActivityId: params.get('activity'),
    setOpenActivityId: (activity: string | null) => setParams({ activity }),
  };
}
