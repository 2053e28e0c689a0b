import { sendRequest, type ApiConnection } from './client';
import { createForeignResponseError } from './requestError';
import type { paths } from './schema';
import type { ItemStatus, PullPage, PushBody } from './types';

/** A full batch takes about 30 s on a 2G link. */
const PUSH_TIMEOUT_MS = 60_000;
const PULL_TIMEOUT_MS = 120_000;

export type PullQuery = paths['/sync/pull']['get']['parameters']['query'];

export async function fetchItemStatuses(
  connection: ApiConnection,
  body: PushBody,
): Promise<ItemStatus[]> {
  const { data } = await sendRequest(
    connection,
    client => client.POST('/sync/push', { body }),
    PUSH_TIMEOUT_MS,
  );
  if (!Array.isArray(data?.itemStatuses)) {
    throw createForeignResponseError();
  }
  return data.itemStatuses;
}

export async function fetchPullPage(
  connection: ApiConnection,
  query: PullQuery,
): Promise<PullPage> {
  const { data } = await sendRequest(
    connection,
    client => client.GET('/sync/pull', { params: { query } }),
    PULL_TIMEOUT_MS,
  );
  if (
    !Array.isArray(data?.activities) ||
    !(data.nextPageToken ?? data.cursor)
  ) {
    throw createForeignResponseError();
  }
  return data;
}
