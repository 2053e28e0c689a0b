import { defineRoute } from '../../http/defineRoute';
import {
  createPageSchema,
  idParamsSchema,
  pageQuerySchema,
} from '../../http/schemas';
import {
  activityReviewSchema,
  reviewAttachmentSchema,
  timelineItemSchema,
  timelineQuerySchema,
} from './reviewSchemas';
import {
  getActivityReview,
  listActivityAttachments,
  listTimeline,
} from './reviewService';

export const reviewRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/admin/activities/{id}/review',
      summary: 'Get an activity with its time per person',
      access: 'coordinator',
      params: idParamsSchema,
      response: activityReviewSchema,
    },
    ({ context, actor, params }) =>
      getActivityReview(context, actor, params.id),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/admin/activities/{id}/timeline',
      summary: "List an activity's records and status changes, newest first",
      access: 'coordinator',
      params: idParamsSchema,
      query: timelineQuerySchema,
      response: createPageSchema(timelineItemSchema),
    },
    ({ context, actor, params, query }) =>
      listTimeline(context, actor, params.id, query),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/admin/activities/{id}/attachments',
      summary: "List an activity's attachments, newest first",
      access: 'coordinator',
      params: idParamsSchema,
      query: pageQuerySchema,
      response: createPageSchema(reviewAttachmentSchema),
    },
    ({ context, actor, params, query }) =>
      listActivityAttachments(context, actor, params.id, query),
  ),
];
