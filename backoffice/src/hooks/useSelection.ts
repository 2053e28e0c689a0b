import { useState } from 'react';

export type Selection = ReturnType<typeof useSelection>;

const NO_IDS: ReadonlySet<string> = new Set();

/** Selected row ids across pages. A change of `filters` clears them, so no hidden row is acted on. */
export function useSelection(filters: object) {
  const filterKey = JSON.stringify(filters);
  const [state, setState] = useState({ filterKey, ids: NO_IDS });
  if (state.filterKey !== filterKey) {
    setState({ filterKey, ids: NO_IDS });
  }
  const { ids } = state;

  function replaceIds(nextIds: readonly string[]) {
    setState({ filterKey, ids: new Set(nextIds) });
  }

  return {
    ids,
    replaceIds,
    clear: () => replaceIds([]),
    replacePage: (pageIds: readonly string[], selectedIds: readonly string[]) =>
      replaceIds([
        ...[...ids].filter(id => !pageIds.includes(id)),
        ...selectedIds,
      ]),
  };
}
