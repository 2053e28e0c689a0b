import type { RouteObject } from 'react-router';

export const monitorRoutes: RouteObject[] = [
  {
    path: '/monitor',
    lazy: async () => ({
      Component: (await import('./MonitorPage')).MonitorPage,
    }),
  },
];
