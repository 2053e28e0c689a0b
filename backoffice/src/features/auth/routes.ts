import type { RouteObject } from 'react-router';

export const authRoutes: RouteObject[] = [
  {
    path: '/sign-in',
    lazy: { Component: async () => (await import('./SignInPage')).SignInPage },
  },
  {
    path: '/set-password',
    lazy: {
      Component: async () =>
        (await import('./SetPasswordPage')).SetPasswordPage,
    },
  },
];
