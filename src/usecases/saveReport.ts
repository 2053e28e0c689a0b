import type { Database } from '../database/connection';
import {
  insertAttachments,
  listRecordAttachments,
  type ImportedFile,
} from '../repositories/attachmentRepository';
import { deleteDraft, listDraftPaths } from '../repositories/draftRepository';
import { enqueueRecord } from '../repositories/outboxRepository';
import { deleteRejectedRecord } from '../repositories/rejectedRecordRepository';
import { deleteUnusedFiles } from './deleteUnusedFiles';
import { createRecordColumns } from './recordColumns';
import type { UserContext } from './userContext';

export interface ReportInput {
  activityId: string;
  draftId?: string;
  /** The rejected record that this one replaces. */
  correctedRecordId?: string;
}

interface Report extends ReportInput {
  type: 'update' | 'result';
  attachments: (ImportedFile & { id: string })[];
  insertRecord: (
    transaction: Database,
    columns: ReturnType<typeof createRecordColumns>,
  ) => Promise<void>;
}

/** The paths that a record and the draft with the same `id` refer to. */
export async function listOwnedPaths(
  database: Database,
  id: string,
): Promise<string[]> {
  const attachments = await listRecordAttachments(database, id);
  return [
    ...attachments.flatMap(({ localPath }) => localPath ?? []),
    ...(await listDraftPaths(database, id)),
  ];
}

/**
 * Stores and queues an update or a result in one transaction. Resolves to its id, or to null when
 * `correctedRecordId` is no longer rejected, in which case a correction would be a duplicate.
 */
export async function saveReport(
  context: UserContext,
  {
    activityId,
    draftId,
    correctedRecordId,
    type,
    attachments,
    insertRecord,
  }: Report,
): Promise<string | null> {
  const { database, synchronizer } = context;
  const record = createRecordColumns(context, activityId);
  const replacedId = correctedRecordId ?? draftId;
  const replacedPaths = replacedId
    ? await listOwnedPaths(database, replacedId)
    : [];

  const isSaved = await database.transaction().execute(async transaction => {
    if (
      correctedRecordId &&
      !(await deleteRejectedRecord(transaction, correctedRecordId))
    ) {
      return false;
    }
    await insertRecord(transaction, record);
    await enqueueRecord(transaction, type, record);
    await insertAttachments(transaction, record, attachments);
    if (draftId) {
      await deleteDraft(transaction, draftId);
    }
    return true;
  });
  if (!isSaved) {
    return null;
  }
  synchronizer.requestSync();
  await deleteUnusedFiles(context, replacedPaths);
  return record.id;
}
