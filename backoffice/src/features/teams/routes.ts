import type { RouteObject } from 'react-router';

export const teamsRoutes: RouteObject[] = [
  {
    path: '/teams',
    lazy: async () => ({ Component: (await import('./TeamsPage')).TeamsPage }),
  },
  {
    path: '/teams/:teamId/codes',
    lazy: async () => ({
      Component: (await import('./CodeSheetPage')).CodeSheetPage,
    }),
  },
];
