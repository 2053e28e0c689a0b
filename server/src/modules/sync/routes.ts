import { z } from 'zod';
import { defineRoute } from '../../http/defineRoute';
import { describeJson } from '../../http/openApi';
import { createTextSchema } from '../../http/schemas';
import { pullPageSchema, pullQuerySchema } from './pullSchemas';
import { pullChanges } from './pullService';
import {
  createPushBodySchema,
  pushItemSchema,
  pushResponseSchema,
} from './pushSchemas';
import { pushItems } from './pushService';

/** An unusable version is no reason to refuse a sync. */
const appVersionSchema = createTextSchema(50).optional().catch(undefined);

export const syncRoutes = [
  defineRoute(
    {
      method: 'post',
      path: '/sync/push',
      summary: "Store a phone's queued items, each once",
      access: 'phone',
      // The service parses each item, so that a malformed one fails alone.
      body: createPushBodySchema(z.unknown()),
      response: pushResponseSchema,
      openApi: {
        requestBody: {
          required: true,
          ...describeJson(createPushBodySchema(pushItemSchema)),
        },
      },
    },
    ({ context, actor, body }) =>
      pushItems(context, actor, body.items, body.rejectionCounts),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/sync/pull',
      summary: 'Get what has changed for the signed-in user',
      access: 'phone',
      query: pullQuerySchema,
      response: pullPageSchema,
    },
    ({ context, actor, query, request }) =>
      pullChanges(context, actor, {
        ...query,
        appVersion: appVersionSchema.parse(request.get('X-App-Version')),
      }),
  ),
];
