import type { Route } from '../../http/defineRoute';

export const userRoutes: Route[] = [];
