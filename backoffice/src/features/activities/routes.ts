import type { RouteObject } from 'react-router';

export const activitiesRoutes: RouteObject[] = [
  {
    path: '/activities',
    lazy: {
      Component: async () => (await import('./ActivitiesPage')).ActivitiesPage,
    },
  },
];
