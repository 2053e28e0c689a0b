import { Navigate, type RouteObject } from 'react-router';
import { activitiesRoutes } from './features/activities/routes';
import { authRoutes } from './features/auth/routes';
import { exchangeRoutes } from './features/exchange/routes';
import { monitorRoutes } from './features/monitor/routes';
import { projectsRoutes } from './features/projects/routes';
import { reportsRoutes } from './features/reports/routes';
import { settingsRoutes } from './features/settings/routes';
import { teamsRoutes } from './features/teams/routes';
import { templatesRoutes } from './features/templates/routes';
import { NotFoundPage, RouteErrorPage } from './shell/errorPages';
import { Shell, StartupLoader } from './shell/Shell';

/**
 * Each feature lists its pages with `lazy`, so a page's code loads when it is opened. `lazy` must be a
 * function: in its object form, a failed import reaches no error boundary.
 */
const pageRoutes: RouteObject[] = [
  { index: true, element: <Navigate to="/monitor" replace /> },
  ...monitorRoutes,
  ...projectsRoutes,
  ...activitiesRoutes,
  ...teamsRoutes,
  ...templatesRoutes,
  ...reportsRoutes,
  ...exchangeRoutes,
  ...settingsRoutes,
  { path: '*', Component: NotFoundPage },
];

export const routes: RouteObject[] = [
  {
    ErrorBoundary: RouteErrorPage,
    HydrateFallback: StartupLoader,
    children: [
      ...authRoutes,
      {
        Component: Shell,
        // The inner boundary keeps the sidebar on screen when a page fails.
        children: [{ ErrorBoundary: RouteErrorPage, children: pageRoutes }],
      },
    ],
  },
];
