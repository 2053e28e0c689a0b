import { defineRoute } from '../../http/defineRoute';

export const healthRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/health',
      summary: 'Report that the process is reachable',
      access: 'public',
    },
    async () => {},
  ),
];
