import { sql } from 'kysely';
import { selectSyncState } from '../../src/repositories/timelineRepository';

/** Every record on the phone, with the state that its screens show. */
export async function listPhoneRecords(database) {
  const { rows } = await sql`
    select record.*, ${selectSyncState('record.id')} as syncState, failureCause, errorCode, recordType
    from (
      select id, activityId, userId, voidedAt, minutes, note as marker from timeEntries
      union all select id, activityId, userId, voidedAt, null, body from updates
      union all select id, activityId, userId, voidedAt, null, valuesJson ->> 'marker' from results
      union all select id, activityId, userId, null, null, note from statusRequests
    ) as record left join outbox on outbox.recordId = record.id
    order by marker, record.id`.execute(database);
  return rows;
}

export function listPhoneRows(database, table) {
  return database.selectFrom(table).selectAll().execute();
}
