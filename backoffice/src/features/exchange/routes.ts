import type { RouteObject } from 'react-router';

export const exchangeRoutes: RouteObject[] = [
  {
    path: '/data-exchange',
    lazy: async () => ({
      Component: (await import('./ExchangePage')).ExchangePage,
    }),
  },
];
