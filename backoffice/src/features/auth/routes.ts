import type { RouteObject } from 'react-router';

export const authRoutes: RouteObject[] = [
  {
    path: '/sign-in',
    lazy: async () => ({
      Component: (await import('./SignInPage')).SignInPage,
    }),
  },
  {
    path: '/set-password',
    lazy: async () => ({
      Component: (await import('./SetPasswordPage')).SetPasswordPage,
    }),
  },
];
