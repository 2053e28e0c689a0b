import type { Database } from '../database/connection';
import type { RecordType } from '../database/tables';
import { selectSyncState } from './timelineRepository';

const TABLES_BY_TYPE = {
  time_entry: 'timeEntries',
  update: 'updates',
  result: 'results',
  activity_start: 'statusRequests',
  completion_request: 'statusRequests',
} as const;

/** What every type of record has. */
export function findRecordSummary(
  database: Database,
  recordType: RecordType,
  id: string,
) {
  const records = database
    .selectFrom(TABLES_BY_TYPE[recordType])
    .select(['id', 'activityId', 'userId', 'createdAt'])
    .where('id', '=', id);
  return database
    .selectFrom(records.as('record'))
    .leftJoin('users', 'users.id', 'record.userId')
    .leftJoin('activities', 'activities.id', 'record.activityId')
    .select([
      'userId',
      'createdAt',
      'displayName as userName',
      'title as activityTitle',
      selectSyncState('record.id').as('syncState'),
    ])
    .executeTakeFirst();
}

export function findTimeEntryDetail(database: Database, id: string) {
  return database
    .selectFrom('timeEntries')
    .leftJoin('users', 'users.id', 'enteredById')
    .selectAll('timeEntries')
    .select('displayName as enteredByName')
    .where('timeEntries.id', '=', id)
    .executeTakeFirst();
}

export function findStatusRequest(database: Database, id: string) {
  return database
    .selectFrom('statusRequests')
    .select('note')
    .where('id', '=', id)
    .executeTakeFirst();
}
