import { sql } from 'kysely';
import type { Database } from '../database/connection';

export type QueuedRecord = Awaited<
  ReturnType<typeof listQueuedRecords>
>[number];
export type QueuedFile = Awaited<ReturnType<typeof listQueuedFiles>>[number];
export type BlockedDraft = Awaited<
  ReturnType<typeof listBlockedDrafts>
>[number];

/** For a query that left-joins `activities`: the user's own records can outlive their activity's row. */
const IS_ACTIVITY_OPEN = sql<
  0 | 1
>`coalesce(activities.isVisible and activities.status != 'completed', 0)`;

export function findOutboxRow(database: Database, recordId: string) {
  return database
    .selectFrom('outbox')
    .select(['failureCause', 'errorCode'])
    .where('recordId', '=', recordId)
    .executeTakeFirst();
}

export function listQueuedRecords(database: Database) {
  return database
    .selectFrom('outbox')
    .leftJoin('activities', 'activities.id', 'outbox.activityId')
    .leftJoin('timeEntries', 'timeEntries.id', 'recordId')
    .leftJoin('updates', 'updates.id', 'recordId')
    .leftJoin('results', 'results.id', 'recordId')
    .leftJoin('statusRequests', 'statusRequests.id', 'recordId')
    .select([
      'recordId as id',
      'recordType',
      'outbox.activityId',
      'title as activityTitle',
      'minutes',
      'failureCause',
      'errorCode',
      IS_ACTIVITY_OPEN.as('isActivityOpen'),
      sql<string>`coalesce(timeEntries.createdAt, updates.createdAt, results.createdAt, statusRequests.createdAt)`.as(
        'createdAt',
      ),
    ])
    .orderBy('sequence')
    .execute();
}

/** Leaves out the files of a failed record, which are retried and discarded with it. */
export function listQueuedFiles(database: Database) {
  return database
    .selectFrom('uploads')
    .innerJoin('attachments', 'attachments.id', 'attachmentId')
    .leftJoin('activities', 'activities.id', 'uploads.activityId')
    .leftJoin('updates', 'updates.id', 'uploads.recordId')
    .select([
      'attachments.id',
      'uploads.recordId',
      'title as activityTitle',
      'fileName',
      'mime',
      'bytes',
      'localPath',
      'isCellularAllowed',
      'failureCause',
      'errorCode',
      sql<'update' | 'result'>`iif(updates.id is null, 'result', 'update')`.as(
        'recordType',
      ),
    ])
    .where(
      'uploads.recordId',
      'not in',
      database
        .selectFrom('outbox')
        .select('recordId')
        .where('failureCause', 'is not', null),
    )
    .orderBy('sequence')
    .execute();
}

/** The drafts that cannot be submitted, because their activity is closed or hidden. */
export function listBlockedDrafts(database: Database) {
  return database
    .selectFrom('drafts')
    .leftJoin('activities', 'activities.id', 'activityId')
    .select(['drafts.id', 'type', 'activityId', 'title as activityTitle'])
    .where(IS_ACTIVITY_OPEN, '=', 0)
    .orderBy('updatedAt')
    .execute();
}
