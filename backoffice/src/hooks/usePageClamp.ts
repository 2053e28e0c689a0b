import { useEffect } from 'react';
import type { Paging } from './useUrlFilters';

/** Moves to the last page when the current one no longer exists, as after a deletion. */
export function usePageClamp(
  { page, pageSize, setPage }: Paging,
  totalCount: number | undefined,
) {
  useEffect(() => {
    const lastPage = Math.max(
      1,
      Math.ceil((totalCount ?? Infinity) / pageSize),
    );
    if (page > lastPage) {
      setPage(lastPage);
    }
  }, [page, pageSize, setPage, totalCount]);
}
