import { issueOperatorPasswordLink } from '../../src/modules/organisation/setupService';
import {
  createEmail,
  issueAccessCode,
  TEST_PASSWORD,
} from '../support/factories';
import { OWN_ORGANISATION, OWN_ROW, OWN_SESSION, PUBLIC } from './policies';
import { withBody, withId, withoutInput, withQuery } from './requestBuilders';

async function createCodeRequest({ server, unusedUser }) {
  const { code } = await issueAccessCode(server, unusedUser);
  return { body: { email: unusedUser.email, code } };
}

async function createQrRequest({ server, unusedUser }) {
  const { qrToken } = await issueAccessCode(server, unusedUser);
  return { body: { qrToken } };
}

async function createPasswordSetupRequest({ server, otherCoordinator }) {
  const { url } = await issueOperatorPasswordLink(
    server.context,
    otherCoordinator.email,
  );
  return { body: { token: url.split('#token=')[1], password: TEST_PASSWORD } };
}

function createTeamBody(ids) {
  return {
    projectId: ids.unusedProject,
    name: 'Wells',
    leaderId: ids.leader,
    memberIds: [ids.worker],
  };
}

export const ACCOUNT_CASES = [
  ['GET /health', PUBLIC, withoutInput],
  ['GET /health/ready', PUBLIC, withoutInput],
  ['GET /client-config', PUBLIC, withoutInput],
  ['POST /auth/code', PUBLIC, createCodeRequest],
  ['POST /auth/qr', PUBLIC, createQrRequest],
  [
    'POST /auth/refresh',
    PUBLIC,
    ({ refreshToken }) => ({ body: { refreshToken } }),
  ],
  ['POST /auth/password-setup', PUBLIC, createPasswordSetupRequest],
  [
    'POST /auth/password',
    PUBLIC,
    ({ coordinator }) => ({
      body: { email: coordinator.email, password: TEST_PASSWORD },
    }),
  ],
  ['GET /auth/session', OWN_SESSION, withoutInput],
  ['POST /auth/sign-out', OWN_SESSION, withoutInput],

  ['GET /admin/organisation', OWN_ORGANISATION, withoutInput],
  [
    'PATCH /admin/organisation',
    OWN_ORGANISATION,
    withBody(() => ({ name: 'Renamed' })),
  ],
  ['GET /admin/time-zones', OWN_ORGANISATION, withoutInput],
  [
    'PATCH /admin/account',
    OWN_ORGANISATION,
    withBody(() => ({ locale: 'fr' })),
  ],
  [
    'POST /admin/account/password',
    OWN_ORGANISATION,
    withBody(() => ({
      currentPassword: TEST_PASSWORD,
      newPassword: TEST_PASSWORD,
    })),
  ],
  [
    'GET /admin/audit-logs',
    OWN_ORGANISATION,
    withQuery(ids => ({ actorId: ids.coordinator, entityId: ids.activity })),
  ],

  [
    'GET /admin/users',
    OWN_ORGANISATION,
    withQuery(ids => ({ teamId: ids.team })),
  ],
  [
    'POST /admin/users',
    OWN_ORGANISATION,
    withBody(() => ({ displayName: 'Amina', email: createEmail() })),
  ],
  ['GET /admin/users/{id}', OWN_ROW, withId('worker')],
  [
    'PATCH /admin/users/{id}',
    OWN_ROW,
    withId('worker', () => ({ displayName: 'Amina' })),
  ],
  ['DELETE /admin/users/{id}', OWN_ROW, withId('unusedUser')],
  ['POST /admin/users/{id}/access-codes', OWN_ROW, withId('worker')],
  [
    'POST /admin/users/{id}/password-links',
    OWN_ROW,
    withId('otherCoordinator'),
  ],
  ['GET /admin/users/{id}/phones', OWN_ROW, withId('worker')],
  [
    'DELETE /admin/users/{id}/phones/{phoneId}',
    OWN_ROW,
    ({ ids }) => ({ params: { id: ids.worker, phoneId: ids.phone } }),
  ],

  [
    'GET /admin/teams',
    OWN_ORGANISATION,
    withQuery(ids => ({ projectId: ids.project })),
  ],
  ['POST /admin/teams', OWN_ROW, withBody(createTeamBody)],
  ['GET /admin/teams/{id}', OWN_ROW, withId('team')],
  ['PATCH /admin/teams/{id}', OWN_ROW, withId('otherTeam', createTeamBody)],
  ['DELETE /admin/teams/{id}', OWN_ROW, withId('otherTeam')],
  [
    'POST /admin/teams/{id}/copy',
    OWN_ROW,
    withId('team', ids => ({ projectId: ids.unusedProject })),
  ],
  ['POST /admin/teams/{id}/access-codes', OWN_ROW, withId('team')],
];
