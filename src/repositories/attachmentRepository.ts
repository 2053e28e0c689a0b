import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { selectJsonValues } from '../database/jsonValues';
import type { Tables } from '../database/tables';

/** A file in durable storage. It gets an attachment id when its record is saved. */
export type ImportedFile = Pick<
  Tables['attachments'],
  'fileName' | 'mime' | 'bytes' | 'sha256'
> & { localPath: string };

export type RecordAttachment = Awaited<
  ReturnType<typeof listRecordAttachments>
>[number];

/** Call this in the transaction that inserts the record. */
export async function insertAttachments(
  transaction: Database,
  {
    id: recordId,
    activityId,
    userId,
    createdAt,
  }: Pick<Tables['updates'], 'id' | 'activityId' | 'userId' | 'createdAt'>,
  files: (ImportedFile & { id: string })[],
): Promise<void> {
  for (const file of files) {
    await transaction
      .insertInto('attachments')
      .values({ ...file, recordId, activityId, userId, createdAt })
      .execute();
    await transaction
      .insertInto('uploads')
      .values({ attachmentId: file.id, recordId, activityId })
      .execute();
  }
}

export function listRecordAttachments(database: Database, recordId: string) {
  return database
    .selectFrom('attachments')
    .leftJoin('uploads', 'uploads.attachmentId', 'attachments.id')
    .select([
      'id',
      'fileName',
      'mime',
      'bytes',
      'sha256',
      'localPath',
      'remoteKey',
      'sequence',
      'failureCause',
    ])
    .where('attachments.recordId', '=', recordId)
    .orderBy(sql`attachments.rowid`)
    .execute();
}

/** The paths of the attachments on this phone, each with whether the server has its content. */
export function listAttachmentPaths(database: Database) {
  return database
    .selectFrom('attachments')
    .select(['localPath', 'remoteKey'])
    .where('localPath', 'is not', null)
    .$narrowType<{ localPath: string }>()
    .execute();
}

export async function clearAttachmentPaths(
  database: Database,
  paths: string[],
): Promise<void> {
  await database
    .updateTable('attachments')
    .set({ localPath: null })
    .where('localPath', 'in', selectJsonValues(paths))
    .execute();
}

/** Gives up a file that the server refused, and returns its path. Its record is unaffected. */
export async function deleteRejectedUpload(
  transaction: Database,
  attachmentId: string,
): Promise<string[]> {
  const upload = await transaction
    .deleteFrom('uploads')
    .where('attachmentId', '=', attachmentId)
    .where('failureCause', '=', 'rejected')
    .returning('attachmentId')
    .executeTakeFirst();
  if (!upload) {
    return [];
  }
  const { localPath } = await transaction
    .selectFrom('attachments')
    .select('localPath')
    .where('id', '=', attachmentId)
    .executeTakeFirstOrThrow();
  await transaction
    .updateTable('attachments')
    .set({ localPath: null })
    .where('id', '=', attachmentId)
    .execute();
  return localPath === null ? [] : [localPath];
}
