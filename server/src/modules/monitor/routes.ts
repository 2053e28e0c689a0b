import type { Route } from '../../http/defineRoute';

export const monitorRoutes: Route[] = [];
