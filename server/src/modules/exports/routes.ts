import type { Route } from '../../http/defineRoute';

export const exportRoutes: Route[] = [];
