import type { Updateable } from 'kysely';
import type { Database } from '../database/connection';
import { selectJsonValues } from '../database/jsonValues';
import type { Tables } from '../database/tables';
import { createFailedAttemptColumns, PENDING_COLUMNS } from './queueColumns';

export type QueuedUpload = Awaited<ReturnType<typeof listReadyUploads>>[number];

/** The pending files whose metadata the server has, oldest first. */
export function listReadyUploads(database: Database) {
  return database
    .selectFrom('uploads')
    .innerJoin('attachments', 'attachments.id', 'uploads.attachmentId')
    .select([
      'sequence',
      'attachmentId',
      'attemptCount',
      'isCellularAllowed',
      'localPath',
      'mime',
      'bytes',
      'sha256',
    ])
    .where('failureCause', 'is', null)
    .where(
      'uploads.recordId',
      'not in',
      database.selectFrom('outbox').select('recordId'),
    )
    .orderBy('sequence')
    .execute();
}

export function findUpload(database: Database, attachmentId: string) {
  return database
    .selectFrom('uploads')
    .selectAll()
    .where('attachmentId', '=', attachmentId)
    .executeTakeFirst();
}

export async function updateUpload(
  database: Database,
  attachmentId: string,
  columns: Updateable<Tables['uploads']>,
): Promise<void> {
  await database
    .updateTable('uploads')
    .set(columns)
    .where('attachmentId', '=', attachmentId)
    .execute();
}

/**
 * The functions that record a request's outcome take the row's `sequence`. A restored server gives
 * every row a new one, which voids the outcome of a request that was in flight. This one returns the
 * new `attemptCount`.
 */
export async function countFailedUpload(
  database: Database,
  sequence: number,
  maxAttemptCount: number,
): Promise<number> {
  const upload = await database
    .updateTable('uploads')
    .set(createFailedAttemptColumns(maxAttemptCount))
    .where('sequence', '=', sequence)
    .returning('attemptCount')
    .executeTakeFirst();
  return upload?.attemptCount ?? 1;
}

export async function rejectUpload(
  database: Database,
  sequence: number,
  errorCode: Tables['uploads']['errorCode'],
): Promise<void> {
  await database
    .updateTable('uploads')
    .set({ failureCause: 'rejected', errorCode })
    .where('sequence', '=', sequence)
    .execute();
}

export async function acknowledgeUpload(
  transaction: Database,
  sequence: number,
  remoteKey: string,
): Promise<void> {
  const upload = await transaction
    .deleteFrom('uploads')
    .where('sequence', '=', sequence)
    .returning('attachmentId')
    .executeTakeFirst();
  if (upload) {
    await transaction
      .updateTable('attachments')
      .set({ remoteKey })
      .where('id', '=', upload.attachmentId)
      .execute();
  }
}

export async function deleteUploads(
  transaction: Database,
  attachmentIds: string[],
): Promise<void> {
  await transaction
    .deleteFrom('uploads')
    .where('attachmentId', 'in', selectJsonValues(attachmentIds))
    .execute();
}

export async function requeueRecordUploads(
  transaction: Database,
  recordIds: string[],
): Promise<void> {
  if (recordIds.length > 0) {
    await transaction
      .updateTable('uploads')
      .set(PENDING_COLUMNS)
      .where('recordId', 'in', selectJsonValues(recordIds))
      .execute();
  }
}
