import { describe, expect, it } from 'vitest';
import { setUpServer } from '../support/setUpServer';
import {
  createAttachmentItem,
  createTimeEntryItem,
  createUpdateItem,
} from '../support/syncItems';
import { listInputs, listValues, OPERATIONS, replaceValue } from './operations';
import { ALLOWED, PUBLIC } from './policies';
import { ROUTE_CASES } from './routeCases';
import { sendRequest } from './sendRequest';
import { createTenant, FILE_CONTENT, listTenantRows } from './tenant';

const server = await setUpServer({ SIGN_IN_FAILURE_LIMIT: '1000000' });
const FOREIGN_ROLES = {
  foreignCoordinator: 'coordinator',
  foreignWorker: 'worker',
  foreignWriteKey: 'writeKey',
};
const REFUSAL_STATUSES = [403, 404, 422];
/** The test of a push below covers these. */
const BATCH_ID_NAMES = ['resultId'];

/** A push answers 200 and refuses per item, so the status of its first item counts. */
function getOutcome(route, { status, text }) {
  const finalStatus =
    route === 'POST /sync/push' && status === 200
      ? JSON.parse(text).itemStatuses[0].status
      : status;
  return finalStatus < 300 ? ALLOWED : finalStatus;
}

function getInputName({ path }) {
  return path.findLast(key => typeof key === 'string');
}

/** A caller's own rows are left out: a refused push is recorded under the user who sent it. */
async function listProtectedRows(tenant) {
  return (await listTenantRows(tenant)).filter(
    row => !row.includes(`"user_id": "${tenant.ids.otherLeader}"`),
  );
}

/** Sends the request, and checks that it neither changes nor reveals anything of `tenant`. */
async function sendIsolatedRequest(tenant, route, credentials, request) {
  const rowsBefore = await listProtectedRows(tenant);
  const response = await sendRequest(server, route, credentials, request);
  const requestText = JSON.stringify(request);
  const secrets = [
    tenant.marker,
    tenant.orgId,
    ...Object.values(tenant.ids),
  ].filter(secret => !requestText.includes(secret));
  expect(secrets.filter(secret => response.text.includes(secret))).toEqual([]);
  expect(await listProtectedRows(tenant)).toEqual(rowsBefore);
  return response;
}

describe('the cases', () => {
  it('cover exactly the routes of openapi.json', () => {
    expect([...new Set(ROUTE_CASES.map(([route]) => route))].sort()).toEqual(
      Object.keys(OPERATIONS).sort(),
    );
  });

  it('fill every id that a route accepts', async () => {
    const tenant = await createTenant(server);
    const filledInputs = new Set();
    for (const [route, , createRequest] of ROUTE_CASES) {
      for (const input of listValues(await createRequest(tenant))) {
        filledInputs.add(`${route} ${getInputName(input)}`);
      }
    }
    const idInputs = Object.keys(OPERATIONS).flatMap(route =>
      listInputs(route)
        .filter(
          input =>
            input.format === 'uuid' &&
            !BATCH_ID_NAMES.includes(getInputName(input)),
        )
        .map(input => `${route} ${getInputName(input)}`),
    );
    expect(idInputs.filter(input => !filledInputs.has(input))).toEqual([]);
  });
});

describe.each(ROUTE_CASES)('%s', (route, policy, createRequest) => {
  /** Replaces each id of a valid request in turn. A filter may match nothing instead of being refused. */
  async function checkForeignIds(tenant, foreignTenant) {
    const request = await createRequest(tenant);
    for (const { path, value } of listValues(request)) {
      const rowName = Object.keys(tenant.ids).find(
        name => tenant.ids[name] === value,
      );
      if (rowName) {
        const response = await sendIsolatedRequest(
          foreignTenant,
          route,
          tenant.headersByRole[policy.owner],
          replaceValue(request, path, foreignTenant.ids[rowName]),
        );
        expect
          .soft(
            [...REFUSAL_STATUSES, ...(path[0] === 'query' ? [ALLOWED] : [])],
            path.join('.'),
          )
          .toContain(getOutcome(route, response));
      }
    }
  }

  it("answers each role as its policy states, and refuses another organisation's ids", async () => {
    const [tenant, foreignTenant] = await Promise.all([
      createTenant(server),
      createTenant(server),
    ]);
    await checkForeignIds(tenant, foreignTenant);

    // The owner goes last, because its request may delete the row that the others ask for.
    const roles = [
      ...Object.keys(policy.outcomes).filter(role => role !== policy.owner),
      policy.owner,
    ];
    const outcomes = {};
    for (const role of roles) {
      const foreignRole = FOREIGN_ROLES[role];
      const credentials = foreignRole
        ? foreignTenant.headersByRole[foreignRole]
        : tenant.headersByRole[role];
      const request = await createRequest(tenant);
      const hasAccess =
        policy === PUBLIC ||
        (!foreignRole && policy.outcomes[role] === ALLOWED);
      const response = hasAccess
        ? await sendRequest(server, route, credentials, request)
        : await sendIsolatedRequest(tenant, route, credentials, request);
      outcomes[role] = getOutcome(route, response);
    }
    expect(outcomes).toEqual(policy.outcomes);
  });
});

describe("a push that names another organisation's records", () => {
  async function pushAcrossTenants(createItems) {
    const [tenant, foreignTenant] = await Promise.all([
      createTenant(server),
      createTenant(server),
    ]);
    const body = { items: createItems(tenant.activity, foreignTenant.ids) };
    const { text } = await sendIsolatedRequest(
      foreignTenant,
      'POST /sync/push',
      tenant.headersByRole.worker,
      { body },
    );
    return {
      tenant,
      foreignTenant,
      itemStatuses: JSON.parse(text).itemStatuses,
    };
  }

  it('neither replaces them nor attaches a file to them', async () => {
    const { itemStatuses } = await pushAcrossTenants((activity, ids) => [
      createTimeEntryItem(activity, { id: ids.timeEntry }),
      createAttachmentItem(FILE_CONTENT, { updateId: ids.update }),
      createAttachmentItem(FILE_CONTENT, { resultId: ids.result }),
    ]);
    expect(itemStatuses.map(({ code }) => code)).toEqual([
      'id_conflict',
      'not_found',
      'not_found',
    ]);
  });

  it('gains no access to a file by listing its id', async () => {
    const { tenant, foreignTenant } = await pushAcrossTenants(
      (activity, ids) => [
        createUpdateItem(activity, { attachmentIds: [ids.attachment] }),
      ],
    );
    const params = {
      id: tenant.ids.activity,
      dataset: 'updates',
      attachmentId: foreignTenant.ids.attachment,
    };
    for (const [role, route, status] of [
      ['worker', 'GET /sync/pull', 200],
      ['worker', 'GET /media/{attachmentId}', 404],
      ['coordinator', 'GET /media/{attachmentId}', 404],
      ['coordinator', 'GET /admin/activities/{id}/timeline', 200],
      ['coordinator', 'GET /admin/activities/{id}/attachments', 200],
      ['coordinator', 'GET /admin/exports/{dataset}', 200],
    ]) {
      expect(
        await sendIsolatedRequest(
          foreignTenant,
          route,
          tenant.headersByRole[role],
          { params },
        ),
        route,
      ).toMatchObject({ status });
    }
  });
});
