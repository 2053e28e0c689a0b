import createClient from 'openapi-fetch';
import type { paths } from '../../src/api/schema';

export type ApiClient = ReturnType<typeof createApiClient>;

/** A client that throws on every refusal. */
export function createApiClient(
  baseUrl: string,
  headers: Record<string, string> = {},
) {
  const client = createClient<paths>({ baseUrl, headers });
  client.use({
    async onResponse({ request, response }) {
      if (!response.ok) {
        throw new Error(
          `${request.method} ${request.url} answered ${response.status}: ${await response.text()}`,
        );
      }
    },
  });
  return client;
}

export async function getData<Data>(
  request: Promise<{ data?: Data }>,
): Promise<Data> {
  return (await request).data as Data;
}
