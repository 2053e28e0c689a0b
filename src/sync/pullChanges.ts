import { hasErrorCode } from '../api/requestError';
import { fetchPullPage, type PullQuery } from '../api/syncApi';
import {
  deleteSyncState,
  getSyncState,
  saveSyncState,
} from '../repositories/syncStateRepository';
import { countUnsentRecords } from '../repositories/unsyncedWorkRepository';
import { applyPage, hasRows, isScopeAffected } from './applyPage';
import {
  finishPull,
  requeueReopenedRecords,
  resetForRestoredServer,
} from './finishPull';
import type { SyncContext } from './syncContext';

const MAX_DEVICE_NAME_LENGTH = 120;

async function fetchPage(context: SyncContext, query: PullQuery) {
  try {
    return await context.session.authorize(connection =>
      fetchPullPage(connection, query),
    );
  } catch (error) {
    // A server upgrade can invalidate a stored page token.
    if (hasErrorCode(error, 'invalid_input', 'malformed_request')) {
      await deleteSyncState(context.database, ['pageToken']);
    }
    throw error;
  }
}

async function createPhoneReport({ database, services }: SyncContext) {
  return {
    unsentCount: await countUnsentRecords(database),
    deviceName: services.appInfo.deviceName.slice(0, MAX_DEVICE_NAME_LENGTH),
  };
}

/**
 * Pulls every page, continuing an interrupted pull from its stored page token. Resolves to whether
 * another cycle is needed, because records were requeued or the first pages are from an earlier cycle.
 */
export async function pullChanges(
  context: SyncContext,
  pageSize: number | undefined,
): Promise<boolean> {
  const { database, userId } = context;
  const state = await getSyncState(database);
  const query = { since: state.cursor, scopeHash: state.scopeHash, pageSize };
  const isResumed = state.pageToken !== undefined;
  let hasChanges = isResumed;
  try {
    let page = await fetchPage(context, {
      ...query,
      ...(await createPhoneReport(context)),
      pageToken: state.pageToken,
    });
    while (page.nextPageToken) {
      hasChanges = true;
      await applyPage(database, userId, page);
      await saveSyncState(database, { pageToken: page.nextPageToken });
      page = await fetchPage(context, {
        ...query,
        pageToken: page.nextPageToken,
      });
    }
    if (state.databaseEpoch && state.databaseEpoch !== page.databaseEpoch) {
      hasChanges = true;
      await resetForRestoredServer(context, page.databaseEpoch);
      await pullChanges(context, pageSize);
      return true;
    }
    const isScopeCheckNeeded = hasChanges || isScopeAffected(page, userId);
    hasChanges ||= hasRows(page) || page.visibleActivityIds !== undefined;
    await applyPage(database, userId, page);
    await finishPull(context, page, isScopeCheckNeeded);
    return (await requeueReopenedRecords(context)) || isResumed;
  } finally {
    if (hasChanges) {
      context.onDataChange();
    }
  }
}
