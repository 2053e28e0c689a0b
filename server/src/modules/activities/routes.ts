import type { Route } from '../../http/defineRoute';

export const activityRoutes: Route[] = [];
