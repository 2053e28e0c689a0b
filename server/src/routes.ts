import type { Route } from './http/defineRoute';
import { activityRoutes } from './modules/activities/routes';
import { auditRoutes } from './modules/audit/routes';
import { authRoutes } from './modules/auth/routes';
import { exchangeRoutes } from './modules/exchange/routes';
import { exportRoutes } from './modules/exports/routes';
import { healthRoutes } from './modules/health/routes';
import { importRoutes } from './modules/imports/routes';
import { mediaRoutes } from './modules/media/routes';
import { monitorRoutes } from './modules/monitor/routes';
import { organisationRoutes } from './modules/organisation/routes';
import { projectRoutes } from './modules/projects/routes';
import { reportRoutes } from './modules/reports/routes';
import { syncRoutes } from './modules/sync/routes';
import { teamRoutes } from './modules/teams/routes';
import { templateRoutes } from './modules/templates/routes';
import { userRoutes } from './modules/users/routes';

export const routes: Route[] = [
  ...healthRoutes,
  ...authRoutes,
  ...organisationRoutes,
  ...auditRoutes,
  ...userRoutes,
  ...teamRoutes,
  ...projectRoutes,
  ...templateRoutes,
  ...activityRoutes,
  ...monitorRoutes,
  ...syncRoutes,
  ...mediaRoutes,
  ...exchangeRoutes,
  ...importRoutes,
  ...exportRoutes,
  ...reportRoutes,
];
