import type { Database } from '../database/connection';
import type { Tables } from '../database/tables';
import { enqueueRecord } from './outboxRepository';

export async function enqueueStatusRequest(
  transaction: Database,
  request: Tables['statusRequests'],
): Promise<void> {
  await transaction.insertInto('statusRequests').values(request).execute();
  await enqueueRecord(transaction, request.type, request);
}
