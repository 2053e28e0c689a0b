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
