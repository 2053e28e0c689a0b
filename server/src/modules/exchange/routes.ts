import type { Route } from '../../http/defineRoute';

export const exchangeRoutes: Route[] = [];
