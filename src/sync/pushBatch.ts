import { MAX_PUSH_ITEM_COUNT } from '@waypost/domain';
import type { PushBody, PushItem } from '../api/types';
import type { Database } from '../database/connection';
import type { Tables } from '../database/tables';
import { listSendableRecords } from '../repositories/outboxRepository';
import { listQueuedContent } from '../repositories/pulledRowRepository';

const MAX_BATCH_BYTES = 64_000;

/** A record's item, then the metadata of its attachments. They always share a request. */
type RecordItems = [PushItem, ...PushItem[]];

export interface BatchRecord {
  recordId: string;
  rejectionCount: number;
  items: RecordItems;
}

type QueuedContent = Awaited<ReturnType<typeof listQueuedContent>>;

function getCommonFields({
  id,
  activityId,
  createdAt,
}: Pick<Tables['updates'], 'id' | 'activityId' | 'createdAt'>) {
  return { id, activityId, createdAt };
}

function createRecordItems(content: QueuedContent): PushItem[] {
  return [
    ...content.timeEntries.map((row): PushItem => ({
      ...getCommonFields(row),
      type: 'time_entry',
      date: row.date,
      minutes: row.minutes,
      note: row.note,
    })),
    ...content.updates.map((row): PushItem => ({
      ...getCommonFields(row),
      type: 'update',
      body: row.body,
      attachmentIds: JSON.parse(row.attachmentIdsJson),
      declarationAccepted: row.declarationAccepted === 1,
      declarationText: row.declarationText,
      lat: row.lat,
      lng: row.lng,
    })),
    ...content.results.map((row): PushItem => ({
      ...getCommonFields(row),
      type: 'result',
      templateId: row.templateId,
      templateVersion: row.templateVersion,
      values: JSON.parse(row.valuesJson),
    })),
    ...content.statusRequests.map((row): PushItem =>
      row.type === 'activity_start'
        ? { ...getCommonFields(row), type: row.type }
        : { ...getCommonFields(row), type: row.type, note: row.note },
    ),
  ];
}

function createAttachmentItem(
  { id, createdAt, fileName, mime, bytes, sha256 }: Tables['attachments'],
  record: PushItem,
): PushItem {
  const parent =
    record.type === 'update'
      ? { updateId: record.id }
      : { resultId: record.id };
  return {
    type: 'attachment',
    id,
    createdAt,
    ...parent,
    fileName,
    mime,
    bytes,
    sha256,
  };
}

/** An upper bound: a UTF-16 code unit outside ASCII takes at most 3 bytes in UTF-8. */
function estimateBytes({
  items,
  recordId,
  rejectionCount,
}: BatchRecord): number {
  const json = JSON.stringify(
    rejectionCount > 0 ? [items, recordId, rejectionCount] : items,
  );
  return json.length + 2 * (json.match(/[\u0080-\uffff]/g)?.length ?? 0);
}

/** `rejectionCounts` lets the server tell a retry from a delayed copy of a request that it has refused. */
export function createPushBody(batch: BatchRecord[]): PushBody {
  return {
    items: batch.flatMap(({ items }) => items),
    rejectionCounts: Object.fromEntries(
      batch
        .filter(({ rejectionCount }) => rejectionCount > 0)
        .map(({ recordId, rejectionCount }) => [recordId, rejectionCount]),
    ),
  };
}

/** The oldest sendable records that fit in one request. A record above the size limit goes alone. */
export async function readPushBatch(
  database: Database,
  excludedIds: string[] = [],
): Promise<BatchRecord[]> {
  const queue = await listSendableRecords(
    database,
    MAX_PUSH_ITEM_COUNT,
    excludedIds,
  );
  const content = await listQueuedContent(
    database,
    queue.map(row => row.recordId),
  );
  const itemsByRecordId = new Map<string, RecordItems>(
    createRecordItems(content).map(item => [item.id, [item]]),
  );
  for (const attachment of content.attachments) {
    const items = itemsByRecordId.get(attachment.recordId);
    items?.push(createAttachmentItem(attachment, items[0]));
  }

  const batch: BatchRecord[] = [];
  let byteCount = 0;
  let itemCount = 0;
  for (const { recordId, rejectionCount } of queue) {
    const items = itemsByRecordId.get(recordId);
    if (!items) {
      throw new Error(`The outbox refers to the missing record ${recordId}`);
    }
    const record = { recordId, rejectionCount, items };
    byteCount += estimateBytes(record);
    itemCount += items.length;
    if (
      batch.length > 0 &&
      (byteCount > MAX_BATCH_BYTES || itemCount > MAX_PUSH_ITEM_COUNT)
    ) {
      break;
    }
    batch.push(record);
  }
  return batch;
}
