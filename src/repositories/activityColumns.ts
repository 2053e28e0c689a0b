import { getNextStatus, type ActivityStatus } from '@waypost/domain';
import { sql } from 'kysely';
import { RECORD_TABLES } from './pulledRowRepository';

/** A rejected record stays readable, but counts in no total and advances no status. */
export const REJECTED_RECORD_IDS = sql<string>`(select recordId from outbox
  where failureCause = 'rejected')`;

/** For a query on `timeEntries`. The `exists` runs once, and usually spares the lookup of each id. */
export const IS_ENTRY_COUNTED = sql<boolean>`timeEntries.voidedAt is null
  and (not exists ${REJECTED_RECORD_IDS} or timeEntries.id not in ${REJECTED_RECORD_IDS})`;

/** Acknowledged records count too, so the status does not fall back between a push and its pull. */
const HAS_RECORDS = sql.join(
  RECORD_TABLES.map(
    table => sql`exists (select 1 from ${sql.table(table)} as record
      where record.activityId = activities.id and record.id not in ${REJECTED_RECORD_IDS})`,
  ),
  sql` or `,
);

/** For a query on `activities`. `getShownStatus` takes these columns. */
export const STATUS_COLUMNS = [
  sql<ActivityStatus>`activities.status`.as('serverStatus'),
  sql<
    0 | 1
  >`case when activities.status = 'released' then ${HAS_RECORDS} else 0 end`.as(
    'isStartedLocally',
  ),
  sql<0 | 1>`activities.id in (select activityId from outbox
    where recordType = 'completion_request' and failureCause is not 'rejected')`.as(
    'isCompletionQueued',
  ),
] as const;

/** The server's status, advanced by the records on this phone. */
export function getShownStatus(row: {
  serverStatus: ActivityStatus;
  isStartedLocally: 0 | 1;
  isCompletionQueued: 0 | 1;
}): ActivityStatus {
  const status = row.isStartedLocally
    ? getNextStatus(row.serverStatus, 'start')
    : row.serverStatus;
  return row.isCompletionQueued
    ? getNextStatus(status, 'request_completion')
    : status;
}

/** For a query on `activities`. */
export function selectOwnMinutes(userId: string) {
  return sql<number>`(select coalesce(sum(minutes), 0) from timeEntries
    where activityId = activities.id and userId = ${userId} and ${IS_ENTRY_COUNTED})`;
}

/** For a query on `activities`. The server's total leaves out this user, so no entry counts twice. */
export function selectLoggedMinutes(userId: string) {
  return sql<number>`${selectOwnMinutes(userId)} + coalesce((select otherUserMinutes
    from activityTotals where activityId = activities.id), 0)`;
}
