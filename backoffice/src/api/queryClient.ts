import { MutationCache, QueryClient } from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    // `always` makes a request fail visibly while offline, where the default would pause it.
    defaultOptions: {
      queries: {
        retry: false,
        networkMode: 'always',
        refetchOnReconnect: true,
      },
      mutations: { networkMode: 'always' },
    },
    // Every write refetches what is on screen, so no page lists the queries that a write affects.
    mutationCache: new MutationCache({
      onSuccess: () => void queryClient.invalidateQueries(),
    }),
  });
  return queryClient;
}

/**
 * Invalidation alone would cancel a pending refetch, so on a slow link frequent changes would let
 * none finish, and it would reuse a pending first load, whose answer may predate the change.
 */
export async function refreshAfterPendingRequests(queryClient: QueryClient) {
  await queryClient.refetchQueries(
    { fetchStatus: 'fetching' },
    { cancelRefetch: false },
  );
  // A hidden tab only marks its queries as stale; they are refetched when it becomes visible.
  await queryClient.invalidateQueries(
    { refetchType: document.hidden ? 'none' : 'active' },
    { cancelRefetch: false },
  );
}
