import type { Route } from '../../http/defineRoute';

export const organisationRoutes: Route[] = [];
