import { sendRequest, type ApiConnection, type ApiServices } from './client';
import { createForeignResponseError } from './requestError';
import type { PhoneSession, TokenPair } from './types';

const SHORT_TIMEOUT_MS = 10_000;

export type Credential = { email: string; code: string } | { qrToken: string };

function requireTokens<Body extends TokenPair>(body: Body | undefined): Body {
  if (!body?.accessToken || !body.refreshToken) {
    throw createForeignResponseError();
  }
  return body;
}

export async function fetchPhoneSession(
  services: ApiServices,
  serverUrl: string,
  credential: Credential,
): Promise<PhoneSession> {
  const { data } = await sendRequest({ services, serverUrl }, client =>
    'qrToken' in credential
      ? client.POST('/auth/qr', { body: credential })
      : client.POST('/auth/code', { body: credential }),
  );
  return requireTokens(data);
}

export async function fetchRefreshedTokens(
  connection: ApiConnection,
  refreshToken: string,
): Promise<TokenPair> {
  const { data } = await sendRequest(connection, client =>
    client.POST('/auth/refresh', { body: { refreshToken } }),
  );
  return requireTokens(data);
}

/** Resolves to whether a Waypost server answers at `serverUrl`. */
export function probeServer(
  services: ApiServices,
  serverUrl: string,
): Promise<boolean> {
  return sendRequest(
    { services, serverUrl },
    client => client.GET('/health'),
    SHORT_TIMEOUT_MS,
  ).then(
    ({ response }) => response.status === 204,
    () => false,
  );
}

/** Never rejects, because signing out must work offline. */
export async function endServerSession(
  services: ApiServices,
  serverUrl: string,
  accessToken: string,
): Promise<void> {
  await sendRequest(
    { services, serverUrl, accessToken },
    client => client.POST('/auth/sign-out'),
    SHORT_TIMEOUT_MS,
  ).catch(() => {});
}
