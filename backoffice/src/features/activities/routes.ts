import type { RouteObject } from 'react-router';

export const activitiesRoutes: RouteObject[] = [
  {
    path: '/activities',
    lazy: async () => ({
      Component: (await import('./ActivitiesPage')).ActivitiesPage,
    }),
  },
];
