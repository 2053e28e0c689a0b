import { keepPreviousData } from '@tanstack/react-query';
import { ACTIVITY_STATUSES, isCalendarDate } from '@waypost/domain';
import type { DataTableSortStatus } from 'mantine-datatable';
import { api, type Schemas } from '../../api/client';
import { useNotify } from '../../hooks/useNotify';
import { useSelection } from '../../hooks/useSelection';
import { useUrlFilters, useUrlParams } from '../../hooks/useUrlFilters';

const FILTER_NAMES = [
  'search',
  'projectId',
  'teamId',
  'templateId',
  'status',
  'startDateFrom',
  'startDateTo',
] as const;
const SORT_NAMES = [
  'title',
  'projectName',
  'teamName',
  'templateName',
  'locationName',
  'startDate',
  'plannedHours',
  'status',
] as const;

export type ActivityList = ReturnType<typeof useActivityList>;

function parseDate(text: string | undefined) {
  return text && isCalendarDate(text) ? text : undefined;
}

export function useActivityList() {
  const { notifyError } = useNotify();
  const { params, setParams } = useUrlParams();
  const {
    filters: urlFilters,
    setFilters,
    paging,
  } = useUrlFilters(FILTER_NAMES);
  const filters = {
    ...urlFilters,
    status: ACTIVITY_STATUSES.find(status => status === urlFilters.status),
    startDateFrom: parseDate(urlFilters.startDateFrom),
    startDateTo: parseDate(urlFilters.startDateTo),
  };
  const sort =
    SORT_NAMES.find(name => name === params.get('sort')) ?? 'startDate';
  const direction: 'asc' | 'desc' =
    params.get('direction') === 'asc' ? 'asc' : 'desc';
  const selection = useSelection(filters);

  const query = api.useQuery(
    'get',
    '/admin/activities',
    {
      params: {
        query: {
          ...filters,
          sort,
          direction,
          page: paging.page,
          pageSize: paging.pageSize,
        },
      },
    },
    { placeholderData: keepPreviousData },
  );
  const idsRequest = api.useMutation('get', '/admin/activities/ids', {
    onError: notifyError,
  });

  return {
    query,
    filters,
    setFilters,
    paging,
    selection,
    sort: {
      status: { columnAccessor: sort, direction },
      onChange: (status: DataTableSortStatus<Schemas['Activity']>) =>
        setParams({
          sort: status.columnAccessor,
          direction: status.direction,
          page: null,
        }),
    },
    selectAll: () =>
      idsRequest.mutate(
        { params: { query: filters } },
        { onSuccess: ({ activityIds }) => selection.replaceIds(activityIds) },
      ),
  };
}
