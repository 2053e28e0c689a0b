import { defineRoute } from '../../http/defineRoute';
import { userResponseSchema } from '../auth/schemas';
import { changePassword, editAccount } from './accountService';
import {
  accountChangesSchema,
  organisationChangesSchema,
  organisationSchema,
  passwordChangeSchema,
  timeZonesSchema,
} from './schemas';
import { editOrganisation, getOwnOrganisation, listTimeZones } from './service';

export const organisationRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/admin/organisation',
      summary: 'Get the organisation',
      access: 'coordinator',
      response: organisationSchema,
    },
    ({ context, actor }) => getOwnOrganisation(context, actor),
  ),
  defineRoute(
    {
      method: 'patch',
      path: '/admin/organisation',
      summary: 'Edit the organisation',
      access: 'coordinator',
      body: organisationChangesSchema,
      response: organisationSchema,
    },
    ({ context, actor, body }) => editOrganisation(context, actor, body),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/admin/time-zones',
      summary: 'List the time zones that an organisation can have',
      access: 'coordinator',
      response: timeZonesSchema,
    },
    ({ context }) => listTimeZones(context),
  ),
  defineRoute(
    {
      method: 'patch',
      path: '/admin/account',
      summary: "Set the signed-in user's language",
      access: 'coordinator',
      body: accountChangesSchema,
      response: userResponseSchema,
    },
    ({ context, actor, body }) => editAccount(context, actor, body),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/admin/account/password',
      summary: "Change the signed-in user's password",
      access: 'coordinator',
      body: passwordChangeSchema,
    },
    ({ context, actor, body }) => changePassword(context, actor, body),
  ),
];
