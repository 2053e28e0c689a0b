import { defineRoute } from '../../http/defineRoute';
import {
  activityIdsSchema,
  bulkResultSchema,
  dateShiftSchema,
  duplicationSchema,
  releaseResultSchema,
  teamChangeSchema,
  templateChangeSchema,
} from './bulkSchemas';
import {
  changeTeam,
  changeTemplate,
  duplicateActivities,
  moveStartDates,
  releaseActivities,
  removeDrafts,
} from './bulkService';
import { activityFilterSchema } from './schemas';
import { listActivityIds } from './service';

export const bulkActivityRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/admin/activities/ids',
      summary:
        'List the ids of the activities that match a filter, up to the limit of a bulk action',
      access: 'coordinator',
      query: activityFilterSchema,
      response: activityIdsSchema,
    },
    ({ context, actor, query }) => listActivityIds(context, actor, query),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/admin/activities/release',
      summary: 'Release drafts that have a team, and skip the rest',
      access: 'coordinator',
      body: activityIdsSchema,
      response: releaseResultSchema,
    },
    ({ context, actor, body }) =>
      releaseActivities(context, actor, body.activityIds),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/admin/activities/change-team',
      summary: 'Assign a team to the unfinished activities of its project',
      access: 'coordinator',
      body: teamChangeSchema,
      response: bulkResultSchema,
    },
    ({ context, actor, body }) => changeTeam(context, actor, body),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/admin/activities/change-template',
      summary: 'Set or remove the template of unfinished activities',
      access: 'coordinator',
      body: templateChangeSchema,
      response: bulkResultSchema,
    },
    ({ context, actor, body }) => changeTemplate(context, actor, body),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/admin/activities/move-dates',
      summary:
        'Move the start dates of unfinished activities by a number of days',
      access: 'coordinator',
      body: dateShiftSchema,
      response: bulkResultSchema,
    },
    ({ context, actor, body }) => moveStartDates(context, actor, body),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/admin/activities/duplicate',
      summary: 'Copy activities as drafts',
      access: 'coordinator',
      body: duplicationSchema,
      response: bulkResultSchema,
    },
    ({ context, actor, body }) => duplicateActivities(context, actor, body),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/admin/activities/delete-drafts',
      summary: 'Delete drafts, and skip the rest',
      access: 'coordinator',
      body: activityIdsSchema,
      response: bulkResultSchema,
    },
    ({ context, actor, body }) =>
      removeDrafts(context, actor, body.activityIds),
  ),
];
