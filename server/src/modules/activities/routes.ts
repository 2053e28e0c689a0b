import { defineRoute } from '../../http/defineRoute';
import { createPageSchema, idParamsSchema } from '../../http/schemas';
import { bulkActivityRoutes } from './bulkRoutes';
import {
  activityChangesSchema,
  activityQuerySchema,
  activitySchema,
  newActivitySchema,
} from './schemas';
import {
  createActivity,
  editActivity,
  getActivity,
  listActivities,
  removeActivity,
} from './service';

export const activityRoutes = [
  // These come first, or `/{id}` would match `/ids`.
  ...bulkActivityRoutes,
  defineRoute(
    {
      method: 'get',
      path: '/admin/activities',
      summary: 'List activities',
      access: 'coordinator',
      query: activityQuerySchema,
      response: createPageSchema(activitySchema),
    },
    ({ context, actor, query }) => listActivities(context, actor, query),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/admin/activities',
      summary: 'Create a draft activity',
      access: 'coordinator',
      body: newActivitySchema,
      response: activitySchema,
      status: 201,
    },
    ({ context, actor, body }) => createActivity(context, actor, body),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/admin/activities/{id}',
      summary: 'Get an activity',
      access: 'coordinator',
      params: idParamsSchema,
      response: activitySchema,
    },
    ({ context, actor, params }) => getActivity(context, actor, params.id),
  ),
  defineRoute(
    {
      method: 'patch',
      path: '/admin/activities/{id}',
      summary: 'Edit an activity',
      access: 'coordinator',
      params: idParamsSchema,
      body: activityChangesSchema,
      response: activitySchema,
    },
    ({ context, actor, params, body }) =>
      editActivity(context, actor, params.id, body),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/admin/activities/{id}',
      summary: 'Delete a draft activity',
      access: 'coordinator',
      params: idParamsSchema,
    },
    ({ context, actor, params }) => removeActivity(context, actor, params.id),
  ),
];
