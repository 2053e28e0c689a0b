import { z } from 'zod';
import { defineRoute } from '../../http/defineRoute';
import { createPageSchema } from '../../http/schemas';
import { actionRoutes } from './actionRoutes';
import { reviewRoutes } from './reviewRoutes';
import {
  dailyTimeQuerySchema,
  dailyTimeSchema,
  mapQuerySchema,
  mapSchema,
  monitoredActivitySchema,
  monitorQuerySchema,
  monitorScopeSchema,
  monitorSummarySchema,
} from './schemas';
import {
  countCompletionRequests,
  getDailyTime,
  getMapPoints,
  getMonitorSummary,
  listMonitoredActivities,
} from './service';
import { warningRoutes } from './warningRoutes';

export const monitorRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/admin/monitor',
      summary:
        'List released activities with their logged time, completion requests first',
      access: 'coordinator',
      query: monitorQuerySchema,
      response: createPageSchema(monitoredActivitySchema),
    },
    ({ context, actor, query }) =>
      listMonitoredActivities(context, actor, query),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/admin/monitor/summary',
      summary: 'Get the totals of released activities',
      access: 'coordinator',
      query: monitorScopeSchema,
      response: monitorSummarySchema,
    },
    ({ context, actor, query }) => getMonitorSummary(context, actor, query),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/admin/monitor/completion-request-count',
      summary: 'Count the open completion requests',
      access: 'coordinator',
      response: z.object({ count: z.int() }),
    },
    ({ context, actor }) => countCompletionRequests(context, actor),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/admin/monitor/daily-time',
      summary: 'Get the minutes logged on each day of a period',
      access: 'coordinator',
      query: dailyTimeQuerySchema,
      response: dailyTimeSchema,
    },
    ({ context, actor, query }) => getDailyTime(context, actor, query),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/admin/monitor/map',
      summary:
        'Get the positions of released activities, aggregated when there are over 500',
      access: 'coordinator',
      query: mapQuerySchema,
      response: mapSchema,
    },
    ({ context, actor, query }) => getMapPoints(context, actor, query),
  ),
  ...reviewRoutes,
  ...actionRoutes,
  ...warningRoutes,
];
