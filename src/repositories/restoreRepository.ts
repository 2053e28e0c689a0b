import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { RECORD_TABLES } from './pulledRowRepository';
import { PENDING_COLUMNS } from './queueColumns';

/** Deletes what the phone only mirrors, because a restored server may no longer have it. */
export async function deleteMirroredRows(
  transaction: Database,
  userId: string,
): Promise<void> {
  for (const table of [...RECORD_TABLES, 'attachments'] as const) {
    await transaction.deleteFrom(table).where('userId', '!=', userId).execute();
  }
  await transaction
    .deleteFrom('timeEntries')
    .where('enteredById', 'is not', null)
    .execute();
  await transaction.deleteFrom('activityTotals').execute();
}

/** Queues every record, oldest first, ahead of those that are queued already. */
export async function enqueueAllRecords(transaction: Database): Promise<void> {
  await transaction.updateTable('outbox').set(PENDING_COLUMNS).execute();
  await sql`insert into outbox (sequence, recordType, recordId, activityId)
    select (select coalesce(min(sequence), 0) from outbox)
        - row_number() over (order by createdAt desc),
      type, id, activityId
    from (
      select 'time_entry' as type, id, activityId, createdAt from timeEntries
      union all select 'update', id, activityId, createdAt from updates
      union all select 'result', id, activityId, createdAt from results
      union all select type, id, activityId, createdAt from statusRequests
    )
    where id not in (select recordId from outbox)`.execute(transaction);
}

/** Queues every file that is still on the phone, each under a new `sequence`. */
export async function enqueueAllFiles(transaction: Database): Promise<void> {
  await transaction
    .updateTable('attachments')
    .set({ remoteKey: null })
    .execute();
  await sql`replace into uploads (attachmentId, recordId, activityId)
    select id, recordId, activityId from attachments where localPath is not null`.execute(
    transaction,
  );
}
