import type { Database } from '../database/connection';
import type { RecordType } from '../database/tables';
import { listRecordAttachments } from '../repositories/attachmentRepository';
import { findOutboxRow } from '../repositories/queueRepository';
import {
  findRecordSummary,
  findStatusRequest,
  findTimeEntryDetail,
} from '../repositories/recordRepository';
import { findResult } from '../repositories/resultRepository';
import { findTemplate } from '../repositories/templateRepository';
import { findUpdate } from '../repositories/updateRepository';
import type { UserContext } from './userContext';

export type RecordDetail = NonNullable<
  Awaited<ReturnType<typeof getRecordDetail>>
>;

async function findContent(database: Database, type: RecordType, id: string) {
  switch (type) {
    case 'time_entry': {
      const entry = await findTimeEntryDetail(database, id);
      return entry && { ...entry, type };
    }
    case 'update': {
      const update = await findUpdate(database, id);
      return update && { ...update, type };
    }
    case 'result': {
      const result = await findResult(database, id);
      return (
        result && {
          ...result,
          type,
          template: await findTemplate(
            database,
            result.templateId,
            result.templateVersion,
          ),
        }
      );
    }
    default: {
      const request = await findStatusRequest(database, id);
      return request && { ...request, type, voidedAt: null, voidReason: null };
    }
  }
}

/** Resolves to null for a record that is not on this phone. */
export async function getRecordDetail(
  { database }: UserContext,
  recordType: RecordType,
  id: string,
) {
  const [summary, content, attachments, outboxRow] = await Promise.all([
    findRecordSummary(database, recordType, id),
    findContent(database, recordType, id),
    listRecordAttachments(database, id),
    findOutboxRow(database, id),
  ]);
  return summary && content
    ? { ...summary, content, attachments, outboxRow }
    : null;
}
