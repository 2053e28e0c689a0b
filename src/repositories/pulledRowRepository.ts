import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { selectJsonValues } from '../database/jsonValues';
import type { Tables } from '../database/tables';

export const RECORD_TABLES = [
  'timeEntries',
  'updates',
  'results',
  'statusRequests',
] as const;

export type PulledTable =
  | (typeof RECORD_TABLES)[number]
  | 'activities'
  | 'activityTotals'
  | 'attachments'
  | 'projects'
  | 'teams'
  | 'templates'
  | 'users';

/** The key, and the columns that the phone owns. */
const INSERT_ONLY_COLUMNS = ['id', 'isVisible', 'localPath'];

function formatAssignment(column: string): string {
  // A page that was read before an upload finished must not undo its acknowledgement.
  return column === 'remoteKey'
    ? 'remoteKey = coalesce(excluded.remoteKey, remoteKey)'
    : `${column} = excluded.${column}`;
}

/** The rows travel as one JSON parameter, which SQLite unpacks off the JavaScript thread. */
export async function upsertPulledRows<Table extends PulledTable>(
  transaction: Database,
  table: Table,
  rows: Tables[Table][],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  const selections = columns.map((_column, index) => `value ->> ${index}`);
  const assignments = columns
    .filter(column => !INSERT_ONLY_COLUMNS.includes(column))
    .map(formatAssignment);
  // Without a `where` clause SQLite parses `on conflict` as a join constraint.
  await sql`insert into ${sql.table(table)} (${sql.raw(columns.join())})
    select ${sql.raw(selections.join())}
    from json_each(${JSON.stringify(rows.map(Object.values))}) where true
    on conflict do update set ${sql.raw(assignments.join())}`.execute(
    transaction,
  );
}

/** Visibility comes from the stored id list alone, so an interrupted pull cannot leave it wrong. */
export async function updateActivityVisibility(
  transaction: Database,
): Promise<void> {
  const isListed = sql<0 | 1>`(id in (select value from json_each(
    (select value from syncState where key = 'visibleActivityIdsJson'))))`;
  await transaction
    .updateTable('activities')
    .set({ isVisible: sql`1 - isVisible` })
    .where('isVisible', '!=', isListed)
    .execute();
}

/** Deletes other users' records outside the activities that `userId` leads, and returns the ids of their attachments. */
export async function deleteUnledRecords(
  transaction: Database,
  userId: string,
): Promise<string[]> {
  const ledActivityIds = transaction
    .selectFrom('activities')
    .innerJoin('teams', 'teams.id', 'activities.teamId')
    .select('activities.id')
    .where('isVisible', '=', 1)
    .where('leaderId', '=', userId);
  const deleteFromTable = (
    table: (typeof RECORD_TABLES)[number] | 'attachments',
  ) =>
    transaction
      .deleteFrom(table)
      .where('userId', '!=', userId)
      .where('activityId', 'not in', ledActivityIds);
  for (const table of RECORD_TABLES) {
    await deleteFromTable(table).execute();
  }
  const attachments = await deleteFromTable('attachments')
    .returning(sql<string>`id`.as('id'))
    .execute();
  return attachments.map(({ id }) => id);
}

export async function listQueuedContent(
  database: Database,
  recordIds: string[],
) {
  const ids = selectJsonValues(recordIds);
  const [timeEntries, updates, results, statusRequests, attachments] =
    await Promise.all([
      database
        .selectFrom('timeEntries')
        .selectAll()
        .where('id', 'in', ids)
        .execute(),
      database
        .selectFrom('updates')
        .selectAll()
        .where('id', 'in', ids)
        .execute(),
      database
        .selectFrom('results')
        .selectAll()
        .where('id', 'in', ids)
        .execute(),
      database
        .selectFrom('statusRequests')
        .selectAll()
        .where('id', 'in', ids)
        .execute(),
      database
        .selectFrom('attachments')
        .selectAll()
        .where('recordId', 'in', ids)
        .execute(),
    ]);
  return { timeEntries, updates, results, statusRequests, attachments };
}

export function getAttachmentFile(database: Database, attachmentId: string) {
  return database
    .selectFrom('attachments')
    .select(['fileName', 'localPath', 'sha256'])
    .where('id', '=', attachmentId)
    .executeTakeFirstOrThrow();
}

export async function setAttachmentPath(
  database: Database,
  attachmentId: string,
  localPath: string,
): Promise<void> {
  await database
    .updateTable('attachments')
    .set({ localPath })
    .where('id', '=', attachmentId)
    .execute();
}

export function findUserDetails(database: Database, userId: string) {
  return database
    .selectFrom('users')
    .select(['displayName', 'role'])
    .where('id', '=', userId)
    .executeTakeFirst();
}
