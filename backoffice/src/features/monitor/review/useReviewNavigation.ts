import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { api } from '../../../api/client';
import { useNotify } from '../../../hooks/useNotify';
import { useUrlParams } from '../../../hooks/useUrlFilters';
import type { MonitorListPage } from '../MonitorTable';
import type { MonitorFilters } from '../useMonitorFilters';

/**
 * Steps through the table's rows, across pages. The order is kept as it was when the drawer opened,
 * because completing an activity moves its row away from the requests that are still to review.
 */
export function useReviewNavigation(
  activityId: string,
  { listQuery }: MonitorFilters,
  currentPage: MonitorListPage | undefined,
) {
  const queryClient = useQueryClient();
  const { setParams } = useUrlParams();
  const { notifyError } = useNotify();
  const [snapshot, setSnapshot] = useState(currentPage);
  if (!snapshot && currentPage) {
    setSnapshot(currentPage);
  }
  const items = snapshot?.items ?? [];
  const index = items.findIndex(item => item.id === activityId);
  const rowIndex = (listQuery.page - 1) * listQuery.pageSize + index;

  async function moveBy(step: 1 | -1) {
    const neighbour = items[index + step];
    if (neighbour) {
      setParams({ activity: neighbour.id });
      return;
    }
    const page = listQuery.page + step;
    const adjacentPage = await queryClient.fetchQuery(
      api.queryOptions('get', '/admin/monitor', {
        params: { query: { ...listQuery, page } },
      }),
    );
    setSnapshot(adjacentPage);
    setParams({
      page: String(page),
      activity: adjacentPage.items.at(step === 1 ? 0 : -1)?.id,
    });
  }

  return {
    hasPrevious: index >= 0 && rowIndex > 0,
    hasNext: index >= 0 && rowIndex + 1 < (snapshot?.totalCount ?? 0),
    openPrevious: () => moveBy(-1).catch(notifyError),
    openNext: () => moveBy(1).catch(notifyError),
  };
}
