import { z } from 'zod';
import { defineRoute } from '../../http/defineRoute';
import { createPageSchema } from '../../http/schemas';
import {
  dismissalSchema,
  refusalQuerySchema,
  refusalSchema,
  unsyncedPersonSchema,
  unsyncedPhoneQuerySchema,
} from './warningSchemas';
import {
  dismissRefusals,
  listRefusals,
  listUnsyncedPeople,
} from './warningService';

export const warningRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/admin/monitor/refusals',
      summary: 'List refused records that nobody has dismissed',
      access: 'coordinator',
      query: refusalQuerySchema,
      response: createPageSchema(refusalSchema),
    },
    ({ context, actor, query }) => listRefusals(context, actor, query),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/admin/monitor/refusals/dismiss',
      summary: 'Dismiss refusals',
      access: 'coordinator',
      body: dismissalSchema,
    },
    ({ context, actor, body }) =>
      dismissRefusals(context, actor, body.refusals),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/admin/monitor/unsynced-phones',
      summary:
        'List people whose phones last synced over 24 hours ago or reported unsent work',
      access: 'coordinator',
      body: unsyncedPhoneQuerySchema,
      response: z.object({ people: z.array(unsyncedPersonSchema) }),
    },
    ({ context, actor, body, response }) => {
      // The method is POST only because `activityIds` can exceed the length of a URL.
      response.locals.isReadOnly = true;
      return listUnsyncedPeople(context, actor, body);
    },
  ),
];
