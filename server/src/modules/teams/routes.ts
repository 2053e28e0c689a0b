import { defineRoute } from '../../http/defineRoute';
import { createPageSchema, idParamsSchema } from '../../http/schemas';
import { accessCodeSchema } from '../users/schemas';
import {
  newTeamSchema,
  teamChangesSchema,
  teamCopySchema,
  teamQuerySchema,
  teamSchema,
} from './schemas';
import {
  copyTeam,
  createTeam,
  editTeam,
  getTeam,
  issueTeamAccessCodes,
  listTeams,
  removeTeam,
} from './service';

export const teamRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/admin/teams',
      summary: 'List teams',
      access: 'coordinator',
      query: teamQuerySchema,
      response: createPageSchema(teamSchema),
    },
    ({ context, actor, query }) => listTeams(context, actor, query),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/admin/teams',
      summary: 'Create a team',
      access: 'coordinator',
      body: newTeamSchema,
      response: teamSchema,
      status: 201,
    },
    ({ context, actor, body }) => createTeam(context, actor, body),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/admin/teams/{id}',
      summary: 'Get a team',
      access: 'coordinator',
      params: idParamsSchema,
      response: teamSchema,
    },
    ({ context, actor, params }) => getTeam(context, actor, params.id),
  ),
  defineRoute(
    {
      method: 'patch',
      path: '/admin/teams/{id}',
      summary: 'Edit a team',
      access: 'coordinator',
      params: idParamsSchema,
      body: teamChangesSchema,
      response: teamSchema,
    },
    ({ context, actor, params, body }) =>
      editTeam(context, actor, params.id, body),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/admin/teams/{id}',
      summary: 'Delete a team that nothing refers to',
      access: 'coordinator',
      params: idParamsSchema,
    },
    ({ context, actor, params }) => removeTeam(context, actor, params.id),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/admin/teams/{id}/copy',
      summary: 'Copy a team with its leader and active members to a project',
      access: 'coordinator',
      params: idParamsSchema,
      body: teamCopySchema,
      response: teamSchema,
      status: 201,
    },
    ({ context, actor, params, body }) =>
      copyTeam(context, actor, params.id, body),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/admin/teams/{id}/access-codes',
      summary: 'Issue a login code for each active member',
      access: 'coordinator',
      params: idParamsSchema,
      response: createPageSchema(accessCodeSchema),
      status: 201,
    },
    ({ context, actor, params }) =>
      issueTeamAccessCodes(context, actor, params.id),
  ),
];
