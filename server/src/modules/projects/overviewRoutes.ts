import { defineRoute } from '../../http/defineRoute';
import { createPageSchema, idParamsSchema } from '../../http/schemas';
import {
  onboardingSchema,
  projectOverviewSchema,
  projectWithProgressSchema,
} from './overviewSchemas';
import {
  getOnboarding,
  getProjectOverview,
  listProjectsWithProgress,
} from './overviewService';
import { projectQuerySchema } from './schemas';

export const projectOverviewRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/admin/project-progress',
      summary: 'List projects with their progress',
      access: 'coordinator',
      query: projectQuerySchema,
      response: createPageSchema(projectWithProgressSchema),
    },
    ({ context, actor, query }) =>
      listProjectsWithProgress(context, actor, query),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/admin/projects/{id}/overview',
      summary:
        "Get a project's progress, activity counts per week and latest updates",
      access: 'coordinator',
      params: idParamsSchema,
      response: projectOverviewSchema,
    },
    ({ context, actor, params }) =>
      getProjectOverview(context, actor, params.id),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/admin/onboarding',
      summary: 'Get which first steps the organisation has taken',
      access: 'coordinator',
      response: onboardingSchema,
    },
    ({ context, actor }) => getOnboarding(context, actor),
  ),
];
