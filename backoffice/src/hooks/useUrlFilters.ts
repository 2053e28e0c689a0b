import { useSearchParams } from 'react-router';

const DEFAULT_PAGE_SIZE = 25;

export interface Paging {
  page: number;
  pageSize: number;
  setPage: (page: number) => void;
  isFiltered: boolean;
  clearFilters: () => void;
}

type ParamChanges = Record<string, string | null | undefined>;

/** Reads the query string, and changes some of its parameters. An empty value removes its parameter. */
export function useUrlParams() {
  const [params, setSearchParams] = useSearchParams();

  function setParams(changes: ParamChanges) {
    // The address bar is read, because `params` is stale in a debounced or repeated call.
    const nextParams = new URLSearchParams(window.location.search);
    for (const [name, value] of Object.entries(changes)) {
      if (value) {
        nextParams.set(name, value);
      } else {
        nextParams.delete(name);
      }
    }
    setSearchParams(nextParams, { replace: true });
  }

  return { params, setParams };
}

/** Keeps the filters `names` and the page number in the URL. Changing a filter returns to page 1. */
export function useUrlFilters<Name extends string>(
  names: readonly Name[],
  pageSize = DEFAULT_PAGE_SIZE,
) {
  const { params, setParams } = useUrlParams();
  const filters = Object.fromEntries(
    names.map(name => [name, params.get(name) || undefined]),
  ) as Record<Name, string | undefined>;

  function setFilters(changes: Partial<Record<Name, string | null>>) {
    setParams({ ...changes, page: null });
  }

  const paging: Paging = {
    page: Math.max(1, Math.trunc(Number(params.get('page'))) || 1),
    pageSize,
    setPage: page => setParams({ page: page > 1 ? String(page) : null }),
    isFiltered: names.some(name => filters[name]),
    clearFilters: () =>
      setParams(
        Object.fromEntries([...names, 'page'].map(name => [name, null])),
      ),
  };

  return { filters, setFilters, paging };
}
