import type { RouteObject } from 'react-router';

export const teamsRoutes: RouteObject[] = [
  {
    path: '/teams',
    lazy: { Component: async () => (await import('./TeamsPage')).TeamsPage },
  },
  {
    path: '/teams/:teamId/codes',
    lazy: {
      Component: async () => (await import('./CodeSheetPage')).CodeSheetPage,
    },
  },
];
