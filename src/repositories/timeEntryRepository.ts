import type { CalendarDate } from '@waypost/domain';
import type { Database } from '../database/connection';
import type { Tables } from '../database/tables';
import { IS_ENTRY_COUNTED } from './activityColumns';
import { selectSyncState } from './timelineRepository';

export interface DateRange {
  firstDate: CalendarDate;
  lastDate: CalendarDate;
}

export type OwnTimeEntry = Awaited<
  ReturnType<typeof listOwnTimeEntries>
>[number];

function selectEntriesInRange(
  database: Database,
  userId: string,
  { firstDate, lastDate }: DateRange,
) {
  return database
    .selectFrom('timeEntries')
    .where('userId', '=', userId)
    .where('date', '>=', firstDate)
    .where('date', '<=', lastDate);
}

export async function insertTimeEntry(
  transaction: Database,
  entry: Tables['timeEntries'],
): Promise<void> {
  await transaction.insertInto('timeEntries').values(entry).execute();
}

export function findTimeEntry(database: Database, entryId: string) {
  return database
    .selectFrom('timeEntries')
    .select(['date', 'minutes', 'note'])
    .where('id', '=', entryId)
    .executeTakeFirst();
}

/** The user's minutes over all activities. A date without entries has no key. */
export async function getMinutesByDate(
  database: Database,
  userId: string,
  range: DateRange,
): Promise<Record<CalendarDate, number>> {
  const rows = await selectEntriesInRange(database, userId, range)
    .select(({ fn }) => ['date', fn.sum<number>('minutes').as('minutes')])
    .where(IS_ENTRY_COUNTED)
    .groupBy('date')
    .execute();
  return Object.fromEntries(rows.map(({ date, minutes }) => [date, minutes]));
}

/** Includes voided and rejected entries. The latest date comes first. */
export function listOwnTimeEntries(
  database: Database,
  userId: string,
  range: DateRange,
) {
  return selectEntriesInRange(database, userId, range)
    .leftJoin('activities', 'activities.id', 'timeEntries.activityId')
    .select([
      'timeEntries.id',
      'date',
      'minutes',
      'note',
      'voidedAt',
      'title as activityTitle',
      selectSyncState('timeEntries.id').as('syncState'),
    ])
    .orderBy('date', 'desc')
    .orderBy('createdAt', 'desc')
    .execute();
}

/** Complete only for a leader, whose phone holds the entries of the whole team. */
export function listMemberMinutes(database: Database, activityId: string) {
  return database
    .selectFrom('timeEntries')
    .leftJoin('users', 'users.id', 'timeEntries.userId')
    .select(({ fn }) => [
      'userId',
      'displayName',
      fn.sum<number>('minutes').as('totalMinutes'),
    ])
    .where('activityId', '=', activityId)
    .where(IS_ENTRY_COUNTED)
    .groupBy('userId')
    .orderBy('totalMinutes', 'desc')
    .execute();
}
