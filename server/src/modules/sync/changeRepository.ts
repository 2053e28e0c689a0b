import { defineStatement, type Connection } from '../../database/statements';
import type { PullPage } from './pullSchemas';
import { CURRENT_TEAMS, VISIBLE_ACTIVITIES } from './scopeRepository';

/** The paged lists of a pull, in the order in which they are sent. */
export const STREAMS = [
  'activities',
  'timeEntries',
  'updates',
  'results',
  'attachments',
  'statusRequests',
  'activityTotals',
] as const;

export type Stream = (typeof STREAMS)[number];

/** PostgreSQL writes the ISO text several times faster than Node parses and serialises a `Date`. */
function formatTimestamp(column: string): string {
  return `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

const VOID_COLUMNS = `${formatTimestamp('voided_at')} as "voidedAt", void_reason as "voidReason"`;

/** The first condition lets an index start at the last id sent. */
const FOLLOWS_LAST_ID = `id >= coalesce($3::uuid, '00000000-0000-0000-0000-000000000000') and id is distinct from $3`;

// In each statement $1 is the user, $2 is `since`, $3 is the last id sent and $4 is the row limit.

// `offset 0` fixes the join order. Without it PostgreSQL may read every activity's records before it tests who leads.
const LED_ACTIVITIES = `(select id, changed_at from ${VISIBLE_ACTIVITIES} activity where leader_id = $1 offset 0)`;

/** The user's own records on any activity, and their teammates' on the activities that they lead. */
function defineRecordStream(table: string, columns: string) {
  return defineStatement(`
    select id, activity_id as "activityId", user_id as "userId",
      ${formatTimestamp('created_at')} as "createdAt", ${columns}
    from (
      select * from ${table} where user_id = $1 and updated_at >= $2
      union all
      select record.* from ${LED_ACTIVITIES} activity join ${table} record on record.activity_id = activity.id
      where record.user_id <> $1
        and record.updated_at >= case when activity.changed_at >= $2 then '-infinity' else $2 end
    ) record
    where ${FOLLOWS_LAST_ID} order by id limit $4
  `);
}

const SELECT_BY_STREAM = {
  // Reading team by team keeps the cost independent of the other teams' activities.
  activities: defineStatement(`
    select id, project_id as "projectId", team_id as "teamId", template_id as "templateId", title, description,
      location_name as "locationName", lat, lng, start_date::text as "startDate",
      planned_hours::float8 as "plannedHours", status, send_back_reason as "sendBackReason",
      ${formatTimestamp('released_at')} as "releasedAt",
      ${formatTimestamp('completed_at')} as "completedAt",
      ${formatTimestamp('updated_at')} as "updatedAt"
    from (
      select activity.* from ${CURRENT_TEAMS} team cross join lateral (
        select * from activities
        where team_id = team.id and status <> 'draft' and ${FOLLOWS_LAST_ID}
          and updated_at >= case when team.changed_at >= $2 then '-infinity' else $2 end
        order by id limit $4
      ) activity
    ) activity
    order by id limit $4
  `),
  timeEntries: defineRecordStream(
    'time_entries',
    `${VOID_COLUMNS}, date::text, minutes, note, entered_by_id as "enteredById", entry_reason as "entryReason"`,
  ),
  updates: defineRecordStream(
    'updates',
    `${VOID_COLUMNS}, body, attachment_ids as "attachmentIds", declaration_accepted as "declarationAccepted",
    declaration_text as "declarationText", lat, lng`,
  ),
  results: defineRecordStream(
    'results',
    `${VOID_COLUMNS}, template_id as "templateId", template_version as "templateVersion", "values"`,
  ),
  attachments: defineRecordStream(
    'attachments',
    `update_id as "updateId", result_id as "resultId", file_name as "fileName", mime, bytes, sha256,
    remote_key as "remoteKey"`,
  ),
  statusRequests: defineRecordStream('status_requests', 'type, note'),
  activityTotals: defineStatement(`
    select id as "activityId",
      logged_minutes - (select coalesce(sum(minutes), 0)::integer from time_entries
        where activity_id = page.id and user_id = $1 and voided_at is null) as "otherUserMinutes",
      (select count(*)::integer from results
        where activity_id = page.id and user_id <> $1 and voided_at is null) as "otherUserResultCount"
    from (
      select id, logged_minutes
      from ${VISIBLE_ACTIVITIES} activity join activity_totals totals on totals.activity_id = activity.id
      where last_report_at is not null and greatest(changed_at, totals.updated_at) >= $2
        and ${FOLLOWS_LAST_ID}
      order by id limit $4
    ) page
    order by id
  `),
};

export function findChangedRows<Name extends Stream>(
  connection: Connection,
  stream: Name,
  filter: {
    userId: string;
    since: string;
    afterId: string | null;
    limit: number;
  },
): Promise<PullPage[Name]> {
  return SELECT_BY_STREAM[stream](connection, [
    filter.userId,
    filter.since,
    filter.afterId,
    filter.limit,
  ]);
}
