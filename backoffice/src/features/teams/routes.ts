import type { RouteObject } from 'react-router';

export const teamsRoutes: RouteObject[] = [];
