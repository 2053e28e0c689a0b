import { z } from 'zod';
import { defineRoute } from '../../http/defineRoute';
import { idParamsSchema } from '../../http/schemas';
import {
  activityIdListSchema,
  enteredTimeSchema,
  newTimeEntrySchema,
  reasonBodySchema,
  voidRequestSchema,
} from './actionSchemas';
import { enterTime, voidRecord } from './recordService';
import { monitoredActivitySchema } from './schemas';
import { changeActivityStatus, completeActivities } from './statusService';

export const actionRoutes = [
  defineRoute(
    {
      method: 'post',
      path: '/admin/activities/complete',
      summary: 'Complete activities, skipping drafts and completed ones',
      access: 'coordinator',
      body: z.object({ activityIds: activityIdListSchema }),
      response: z.object({ completedCount: z.int(), skippedCount: z.int() }),
    },
    ({ context, actor, body }) =>
      completeActivities(context, actor, body.activityIds),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/admin/activities/{id}/complete',
      summary: 'Complete an activity',
      access: 'coordinator',
      params: idParamsSchema,
      response: monitoredActivitySchema,
    },
    ({ context, actor, params }) =>
      changeActivityStatus(context, actor, params.id, { action: 'complete' }),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/admin/activities/{id}/reopen',
      summary: 'Reopen a completed activity',
      access: 'coordinator',
      params: idParamsSchema,
      response: monitoredActivitySchema,
    },
    ({ context, actor, params }) =>
      changeActivityStatus(context, actor, params.id, { action: 'reopen' }),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/admin/activities/{id}/reject-completion',
      summary: 'Send a completion request back to the team',
      access: 'coordinator',
      params: idParamsSchema,
      body: reasonBodySchema,
      response: monitoredActivitySchema,
    },
    ({ context, actor, params, body }) =>
      changeActivityStatus(context, actor, params.id, {
        action: 'reject_completion',
        reason: body.reason,
      }),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/admin/activities/{id}/time-entries',
      summary: 'Enter time for a worker',
      access: 'coordinator',
      params: idParamsSchema,
      body: newTimeEntrySchema,
      response: enteredTimeSchema,
      status: 201,
    },
    ({ context, actor, params, body }) =>
      enterTime(context, actor, params.id, body),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/admin/records/{id}/void',
      summary: 'Void a time entry, an update or a result',
      access: 'coordinator',
      params: idParamsSchema,
      body: voidRequestSchema,
    },
    ({ context, actor, params, body }) =>
      voidRecord(context, actor, params.id, body),
  ),
];
