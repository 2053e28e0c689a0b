import type { PullPage } from '../api/types';
import {
  listReopenedRecordIds,
  requeueRecords,
} from '../repositories/outboxRepository';
import {
  deleteUnledRecords,
  findUserDetails,
  updateActivityVisibility,
} from '../repositories/pulledRowRepository';
import {
  deleteMirroredRows,
  enqueueAllFiles,
  enqueueAllRecords,
} from '../repositories/restoreRepository';
import {
  deleteSyncState,
  saveSyncState,
} from '../repositories/syncStateRepository';
import { isClockWrong } from './clockCheck';
import { deleteDownloads } from './downloadAttachment';
import type { SyncContext } from './syncContext';

/** Saves the cursor together with everything that depends on having all pages. */
export async function finishPull(
  context: SyncContext,
  {
    cursor,
    scopeHash,
    databaseEpoch,
    serverTime,
    visibleActivityIds,
    organisation,
  }: PullPage,
  isScopeCheckNeeded: boolean,
): Promise<void> {
  const { database, services, userId } = context;
  const now = services.clock.getNow();
  const lastSyncAt = now.toISOString();
  const deletedAttachmentIds = await database
    .transaction()
    .execute(async transaction => {
      await saveSyncState(transaction, {
        cursor,
        scopeHash,
        databaseEpoch,
        serverTime,
        lastSyncAt,
        visibleActivityIdsJson:
          visibleActivityIds && JSON.stringify(visibleActivityIds),
      });
      await deleteSyncState(transaction, ['pageToken']);
      if (!isScopeCheckNeeded) {
        return [];
      }
      await updateActivityVisibility(transaction);
      return deleteUnledRecords(transaction, userId);
    });
  context.status.setState({
    lastSyncAt,
    isClockWrong: isClockWrong(now, { serverTime, lastSyncAt }),
    isStorageFull: false,
  });
  await deleteDownloads(context, deletedAttachmentIds);
  await context.saveProfile({
    ...(await findUserDetails(database, userId)),
    organisation,
  });
}

/** Returns whether any record that was refused with `activity_closed` is pending again. */
export function requeueReopenedRecords({
  database,
}: SyncContext): Promise<boolean> {
  return database.transaction().execute(async transaction => {
    const recordIds = await listReopenedRecordIds(transaction);
    if (recordIds.length > 0) {
      await requeueRecords(transaction, recordIds);
    }
    return recordIds.length > 0;
  });
}

/** No earlier acknowledgement holds for a restored server. The next pull acknowledges what it still has. */
export async function resetForRestoredServer(
  { database, userId }: SyncContext,
  databaseEpoch: string | undefined,
): Promise<void> {
  await database.transaction().execute(async transaction => {
    await deleteMirroredRows(transaction, userId);
    await enqueueAllRecords(transaction);
    await enqueueAllFiles(transaction);
    await deleteSyncState(transaction, ['cursor', 'pageToken', 'scopeHash']);
    await saveSyncState(transaction, { databaseEpoch });
  });
}
