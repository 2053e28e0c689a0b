import { createApiClient, getData } from '../demo/apiClient';
import { DEMO_COORDINATOR } from '../demo/people';
import { SERVER_PATH } from './serverProxy';

/** Signs in as the demo coordinator and issues a real access code. */
export async function issueDemoCode(email: string) {
  const client = createApiClient(SERVER_PATH);
  await client.POST('/auth/password', { body: DEMO_COORDINATOR });
  const {
    items: [user],
  } = await getData(
    client.GET('/admin/users', { params: { query: { search: email } } }),
  );
  if (!user) {
    throw new Error(`No active user has the e-mail ${email}`);
  }
  return getData(
    client.POST('/admin/users/{id}/access-codes', {
      params: { path: { id: user.id } },
    }),
  );
}
