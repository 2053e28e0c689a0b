import type { RouteObject } from 'react-router';

export const projectsRoutes: RouteObject[] = [
  {
    path: '/projects',
    lazy: {
      Component: async () => (await import('./ProjectsPage')).ProjectsPage,
    },
  },
  {
    path: '/projects/:id',
    lazy: {
      Component: async () => (await import('./ProjectPage')).ProjectPage,
    },
  },
];
