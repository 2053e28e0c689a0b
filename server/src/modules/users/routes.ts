import { defineRoute } from '../../http/defineRoute';
import { createPageSchema, idParamsSchema } from '../../http/schemas';
import {
  issueUserAccessCode,
  issueUserPasswordLink,
  listPhones,
  signOutPhone,
} from './accessService';
import {
  accessCodeSchema,
  newUserSchema,
  passwordLinkSchema,
  phoneParamsSchema,
  phoneSchema,
  userChangesSchema,
  userQuerySchema,
  userSchema,
  userSummarySchema,
} from './schemas';
import {
  createUser,
  editUser,
  getUser,
  listUsers,
  removeUser,
} from './service';

export const userRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/admin/users',
      summary: 'List users',
      access: 'coordinator',
      query: userQuerySchema,
      response: createPageSchema(userSummarySchema),
    },
    ({ context, actor, query }) => listUsers(context, actor, query),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/admin/users',
      summary: 'Create a user',
      access: 'coordinator',
      body: newUserSchema,
      response: userSchema,
      status: 201,
    },
    ({ context, actor, body }) => createUser(context, actor, body),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/admin/users/{id}',
      summary: 'Get a user',
      access: 'coordinator',
      params: idParamsSchema,
      response: userSchema,
    },
    ({ context, actor, params }) => getUser(context, actor, params.id),
  ),
  defineRoute(
    {
      method: 'patch',
      path: '/admin/users/{id}',
      summary: 'Edit a user',
      access: 'coordinator',
      params: idParamsSchema,
      body: userChangesSchema,
      response: userSchema,
    },
    ({ context, actor, params, body }) =>
      editUser(context, actor, params.id, body),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/admin/users/{id}',
      summary: 'Delete a user that nothing refers to',
      access: 'coordinator',
      params: idParamsSchema,
    },
    ({ context, actor, params }) => removeUser(context, actor, params.id),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/admin/users/{id}/access-codes',
      summary: 'Issue a login code, which revokes the previous one',
      access: 'coordinator',
      params: idParamsSchema,
      response: accessCodeSchema,
      status: 201,
    },
    ({ context, actor, params }) =>
      issueUserAccessCode(context, actor, params.id),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/admin/users/{id}/password-links',
      summary: 'Issue a link with which a coordinator sets a password',
      access: 'coordinator',
      params: idParamsSchema,
      response: passwordLinkSchema,
      status: 201,
    },
    ({ context, actor, params }) =>
      issueUserPasswordLink(context, actor, params.id),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/admin/users/{id}/phones',
      summary: 'List the phones on which a user is signed in',
      access: 'coordinator',
      params: idParamsSchema,
      response: createPageSchema(phoneSchema),
    },
    ({ context, actor, params }) => listPhones(context, actor, params.id),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/admin/users/{id}/phones/{phoneId}',
      summary: 'Sign a phone out',
      access: 'coordinator',
      params: phoneParamsSchema,
    },
    ({ context, actor, params }) => signOutPhone(context, actor, params),
  ),
];
