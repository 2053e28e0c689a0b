import type { RouteObject } from 'react-router';

async function loadTemplatePage() {
  return { Component: (await import('./TemplatePage')).TemplatePage };
}

export const templatesRoutes: RouteObject[] = [
  {
    path: '/templates',
    lazy: async () => ({
      Component: (await import('./TemplatesPage')).TemplatesPage,
    }),
  },
  { path: '/templates/new', lazy: loadTemplatePage },
  { path: '/templates/:id', lazy: loadTemplatePage },
];
