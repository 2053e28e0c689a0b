import createClient, { type Client } from 'openapi-fetch';
import type { Services } from '../services';
import { createResponseError } from './requestError';
import type { paths } from './schema';
import { sendWithTimeout } from './timeout';

const DEFAULT_TIMEOUT_MS = 30_000;

export type ApiServices = Pick<Services, 'appInfo' | 'clock' | 'fetch'>;

export interface ApiConnection {
  services: ApiServices;
  serverUrl: string;
  accessToken?: string;
  signal?: AbortSignal;
}

export function createHeaders({
  services,
  accessToken,
}: ApiConnection): Record<string, string> {
  return {
    'X-App-Version': services.appInfo.version,
    ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
  };
}

/** Rejects with a `RequestError` unless the status is 2xx. The caller checks that `data` is ours. */
export async function sendRequest<Data>(
  connection: ApiConnection,
  send: (
    client: Client<paths>,
  ) => Promise<{ data?: Data; error?: unknown; response: Response }>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<{ data: Data | undefined; response: Response }> {
  const { services, serverUrl, signal } = connection;
  const { data, error, response } = await sendWithTimeout(
    { clock: services.clock, timeoutMs, signal },
    requestSignal =>
      send(
        createClient<paths>({
          baseUrl: serverUrl,
          fetch: request => services.fetch(request),
          headers: createHeaders(connection),
          // The bearer token is the only credential; the cookie jar is shared by all users of the phone.
          credentials: 'omit',
          signal: requestSignal,
        }),
      ),
  );
  if (!response.ok) {
    throw createResponseError(response.status, error);
  }
  return { data, response };
}
