import { z } from 'zod';
import { defineRoute } from '../../http/defineRoute';
import { checkReadiness } from './service';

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
  defineRoute(
    {
      method: 'get',
      path: '/health/ready',
      summary: 'Report that PostgreSQL and the media store answer',
      access: 'public',
    },
    ({ context }) => checkReadiness(context),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/client-config',
      summary: "Get the operator's settings for the back-office",
      access: 'public',
      response: z.object({ tileUrl: z.string().nullable() }),
    },
    async ({ context }) => ({ tileUrl: context.config.tileUrl }),
  ),
];
