import type { CalendarDate } from '@waypost/domain';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import type { RecordType } from '../database/tables';

export type RecordSyncState = 'pending' | 'failed' | 'incomplete' | 'synced';

export interface TimelineRecord {
  id: string;
  recordType: RecordType;
  userId: string;
  userName: string | null;
  createdAt: string;
  voidedAt: string | null;
  /** A note, an update's body or the name of a result's template. */
  text: string | null;
  date: CalendarDate | null;
  minutes: number | null;
  attachmentCount: number;
  syncState: RecordSyncState;
}

/** One row per record or file that the server has not acknowledged. */
export const QUEUED_ROWS = sql`(select recordId, activityId, failureCause from outbox
  union all select recordId, activityId, failureCause from uploads)`;

/**
 * A record is synced only when the server has acknowledged it and all of its files. It is incomplete
 * when the server lacks a file that this phone will not send: one that was discarded, or is on another phone.
 */
export function selectSyncState(idColumn: string) {
  const recordId = sql.ref(idColumn);
  return sql<RecordSyncState>`case
    when ${recordId} in (select recordId from ${QUEUED_ROWS} where failureCause is not null) then 'failed'
    when ${recordId} in (select recordId from ${QUEUED_ROWS}) then 'pending'
    when exists (select 1 from attachments as file where file.recordId = ${recordId} and file.remoteKey is null)
      then 'incomplete'
    else 'synced' end`;
}

/** The latest record comes first. A worker's phone holds only their own records. */
export async function listTimelineRecords(
  database: Database,
  activityId: string,
): Promise<TimelineRecord[]> {
  const { rows } = await sql<TimelineRecord>`
    select record.*, users.displayName as userName,
      (select count(*) from attachments where recordId = record.id) as attachmentCount,
      ${selectSyncState('record.id')} as syncState
    from (
      select id, 'time_entry' as recordType, userId, createdAt, voidedAt, note as text, date, minutes
        from timeEntries where activityId = ${activityId}
      union all
      select id, 'update', userId, createdAt, voidedAt, body, null, null
        from updates where activityId = ${activityId}
      union all
      select id, 'result', userId, createdAt, voidedAt,
          (select name from templates where id = templateId and version = templateVersion), null, null
        from results where activityId = ${activityId}
      union all
      select id, type, userId, createdAt, null, note, null, null
        from statusRequests where activityId = ${activityId} and type = 'completion_request'
    ) as record
    left join users on users.id = record.userId
    order by createdAt desc, record.id`.execute(database);
  return rows;
}

/** Leaves out the draft of a correction, which has the id of its rejected record. */
export function listActivityDrafts(database: Database, activityId: string) {
  return database
    .selectFrom('drafts')
    .select(['id', 'type', 'updatedAt'])
    .where('activityId', '=', activityId)
    .where('id', 'not in', database.selectFrom('outbox').select('recordId'))
    .orderBy('updatedAt', 'desc')
    .execute();
}

/** A record counts once, whether it, its files or both are queued. */
export async function countQueuedRecords(database: Database) {
  const { rows } = await sql<{ queuedCount: number; failedCount: number }>`
    select count(distinct recordId) as queuedCount,
      count(distinct case when failureCause is not null then recordId end) as failedCount
    from ${QUEUED_ROWS}`.execute(database);
  const { queuedCount = 0, failedCount = 0 } = rows[0] ?? {};
  return { pendingCount: queuedCount - failedCount, failedCount };
}
