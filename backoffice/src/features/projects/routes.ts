import type { RouteObject } from 'react-router';

export const projectsRoutes: RouteObject[] = [
  {
    path: '/projects',
    lazy: async () => ({
      Component: (await import('./ProjectsPage')).ProjectsPage,
    }),
  },
  {
    path: '/projects/:id',
    lazy: async () => ({
      Component: (await import('./ProjectPage')).ProjectPage,
    }),
  },
];
