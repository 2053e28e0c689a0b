import { defineRoute } from '../../http/defineRoute';
import { createPageSchema, idParamsSchema } from '../../http/schemas';
import { projectOverviewRoutes } from './overviewRoutes';
import {
  newProjectSchema,
  projectChangesSchema,
  projectQuerySchema,
  projectSchema,
} from './schemas';
import {
  createProject,
  editProject,
  getProject,
  listProjects,
  removeProject,
} from './service';

export const projectRoutes = [
  ...projectOverviewRoutes,
  defineRoute(
    {
      method: 'get',
      path: '/admin/projects',
      summary: 'List projects',
      access: 'coordinator',
      query: projectQuerySchema,
      response: createPageSchema(projectSchema),
    },
    ({ context, actor, query }) => listProjects(context, actor, query),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/admin/projects',
      summary: 'Create a project',
      access: 'coordinator',
      body: newProjectSchema,
      response: projectSchema,
      status: 201,
    },
    ({ context, actor, body }) => createProject(context, actor, body),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/admin/projects/{id}',
      summary: 'Get a project',
      access: 'coordinator',
      params: idParamsSchema,
      response: projectSchema,
    },
    ({ context, actor, params }) => getProject(context, actor, params.id),
  ),
  defineRoute(
    {
      method: 'patch',
      path: '/admin/projects/{id}',
      summary: 'Edit, archive or restore a project',
      access: 'coordinator',
      params: idParamsSchema,
      body: projectChangesSchema,
      response: projectSchema,
    },
    ({ context, actor, params, body }) =>
      editProject(context, actor, params.id, body),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/admin/projects/{id}',
      summary: 'Delete a project that nothing refers to',
      access: 'coordinator',
      params: idParamsSchema,
    },
    ({ context, actor, params }) => removeProject(context, actor, params.id),
  ),
];
