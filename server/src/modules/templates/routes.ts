import { defineRoute } from '../../http/defineRoute';
import {
  createPageSchema,
  idParamsSchema,
  pageQuerySchema,
} from '../../http/schemas';
import {
  newTemplateSchema,
  templateChangesSchema,
  templateQuerySchema,
  templateSchema,
  templateVersionParamsSchema,
  templateVersionSchema,
  templateVersionSummarySchema,
} from './schemas';
import {
  createTemplate,
  editTemplate,
  getTemplate,
  getTemplateVersion,
  listTemplates,
  listTemplateVersions,
  removeTemplate,
} from './service';

export const templateRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/admin/templates',
      summary: 'List templates',
      access: 'coordinator',
      query: templateQuerySchema,
      response: createPageSchema(templateSchema),
    },
    ({ context, actor, query }) => listTemplates(context, actor, query),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/admin/templates',
      summary: 'Create a template',
      access: 'coordinator',
      body: newTemplateSchema,
      response: templateSchema,
      status: 201,
    },
    ({ context, actor, body }) => createTemplate(context, actor, body),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/admin/templates/{id}',
      summary: 'Get a template at its latest version',
      access: 'coordinator',
      params: idParamsSchema,
      response: templateSchema,
    },
    ({ context, actor, params }) => getTemplate(context, actor, params.id),
  ),
  defineRoute(
    {
      method: 'patch',
      path: '/admin/templates/{id}',
      summary: 'Save a new version of a template, or archive or restore it',
      access: 'coordinator',
      params: idParamsSchema,
      body: templateChangesSchema,
      response: templateSchema,
    },
    ({ context, actor, params, body }) =>
      editTemplate(context, actor, params.id, body),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/admin/templates/{id}',
      summary: 'Delete a template that nothing refers to',
      access: 'coordinator',
      params: idParamsSchema,
    },
    ({ context, actor, params }) => removeTemplate(context, actor, params.id),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/admin/templates/{id}/versions',
      summary: "List a template's versions, newest first",
      access: 'coordinator',
      params: idParamsSchema,
      query: pageQuerySchema,
      response: createPageSchema(templateVersionSummarySchema),
    },
    ({ context, actor, params, query }) =>
      listTemplateVersions(context, actor, params.id, query),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/admin/templates/{id}/versions/{version}',
      summary: 'Get one version of a template',
      access: 'coordinator',
      params: templateVersionParamsSchema,
      response: templateVersionSchema,
    },
    ({ context, actor, params }) => getTemplateVersion(context, actor, params),
  ),
];
