import { getLocalDate, type ActivityStatus } from '@waypost/domain';
import { createApiClient, getData, type ApiClient } from './apiClient';
import { createFieldRecords, type FieldRecord } from './fieldRecords';
import { DEMO_COORDINATOR } from './people';
import { seedPlan } from './seedPlan';

export const DEMO_ORGANISATION_NAME = 'Demo Water Trust';

async function signInCoordinator(
  serverUrl: string,
  setupLink: string,
): Promise<ApiClient> {
  const publicClient = createApiClient(serverUrl);
  const token = setupLink.trim().split('#token=')[1] ?? '';
  await publicClient.POST('/auth/password-setup', {
    body: { token, password: DEMO_COORDINATOR.password },
  });
  const { response } = await publicClient.POST('/auth/password', {
    body: DEMO_COORDINATOR,
  });
  return createApiClient(serverUrl, {
    Cookie: response.headers.get('Set-Cookie')?.split(';')[0] ?? '',
  });
}

async function syncFromPhone(
  serverUrl: string,
  office: ApiClient,
  userId: string,
  records: FieldRecord[],
) {
  const { qrToken } = await getData(
    office.POST('/admin/users/{id}/access-codes', {
      params: { path: { id: userId } },
    }),
  );
  const { accessToken } = await getData(
    office.POST('/auth/qr', { body: { qrToken } }),
  );
  const headers = {
    Authorization: `Bearer ${accessToken}`,
    'X-App-Version': '1.0.0',
  };
  const phone = createApiClient(serverUrl, headers);

  const { itemStatuses } = await getData(
    phone.POST('/sync/push', {
      body: { items: records.map(({ item }) => item) },
    }),
  );
  const refusal = itemStatuses.find(({ status }) => status !== 201);
  if (refusal) {
    throw new Error(
      `The server refused a demo record: ${JSON.stringify(refusal)}`,
    );
  }
  for (const { item, file } of records) {
    if (file) {
      const form = new FormData();
      form.append('attachmentId', item.id);
      form.append('file', file);
      await phone.POST('/media', {
        body: { attachmentId: item.id, file: '' },
        bodySerializer: () => form,
      });
    }
  }
  await phone.GET('/sync/pull', {
    params: { query: { unsentCount: 0, deviceName: 'Demo phone' } },
  });
}

/** Fills a new organisation through the public API. `setupLink` ends with the first coordinator's token. */
export async function seedDemo(serverUrl: string, setupLink: string) {
  const today = getLocalDate(new Date());
  const office = await signInCoordinator(serverUrl, setupLink);
  await office.PATCH('/admin/organisation', {
    body: {
      timeZone: 'Africa/Nairobi',
      iatiIdentifier: 'XM-DEMO-1',
      iatiOrganisationType: '22',
    },
  });

  const teams = await seedPlan(office, today);
  const activities = teams.flatMap(team => team.activities);
  function listActivityIds(isIncluded: (status: ActivityStatus) => boolean) {
    return activities
      .filter(({ targetStatus }) => isIncluded(targetStatus))
      .map(({ id }) => id);
  }
  await office.POST('/admin/activities/release', {
    body: { activityIds: listActivityIds(status => status !== 'draft') },
  });

  const records = (
    await Promise.all(teams.map(team => createFieldRecords(team, today)))
  ).flat();
  for (const userId of new Set(records.map(record => record.userId))) {
    await syncFromPhone(
      serverUrl,
      office,
      userId,
      records.filter(record => record.userId === userId),
    );
  }
  await office.POST('/admin/activities/complete', {
    body: { activityIds: listActivityIds(status => status === 'completed') },
  });
  return teams;
}
