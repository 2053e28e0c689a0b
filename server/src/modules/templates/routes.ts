import type { Route } from '../../http/defineRoute';

export const templateRoutes: Route[] = [];
