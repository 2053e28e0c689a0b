import type {
  ActivityStatus,
  CalendarDate,
  TemplateField,
} from '@waypost/domain';
import { getOnlyRow } from '../../database/queries';
import { defineStatement, type Connection } from '../../database/statements';
import type { Refusal } from './pushRepository';
import type { PushItem } from './pushSchemas';

export interface PushActivity {
  id: string;
  title: string;
  status: ActivityStatus;
  startDate: CalendarDate;
  isAssigned: boolean;
  isLeader: boolean;
  /** The current template, and those replaced within the grace period. */
  templateIds: (string | null)[];
}

/** `content` has the fields of the pushed item. */
export interface StoredItem {
  userId: string;
  activityId: string;
  content: Record<string, unknown> & Pick<PushItem, 'type'>;
}

/** Everything that the rules read. Deciding an item updates it for the items that follow. */
export interface PushState {
  activitiesById: Record<string, PushActivity>;
  storedItemsById: Record<string, StoredItem>;
  minutesByDate: Record<CalendarDate, number>;
  /** Keyed by `<templateId>/<version>`. */
  fieldsByVersion: Record<string, TemplateField[]>;
  refusalsById: Record<string, Pick<Refusal, 'code' | 'rejectionCount'>>;
}

export interface PushKeys {
  itemIds: string[];
  activityIds: string[];
  dates: CalendarDate[];
  templateVersions: { id: string; version: number }[];
}

// The subquery on users is evaluated before the first activity is locked.
const lockRows = defineStatement(`
  select from activities
  where id = any($2) and org_id = (select org_id from users where id = $1 for no key update)
  order by id for no key update
`);

/** The user's lock serialises the daily limit; the activities' locks exclude a concurrent completion. */
export async function lockUserAndActivities(
  connection: Connection,
  userId: string,
  activityIds: string[],
) {
  await lockRows(connection, [userId, activityIds]);
}

const selectState = defineStatement<PushState>(`
  with activity as (
    select a.id, a.title, a.status, a.start_date as "startDate",
      coalesce((select leader_id = $2 from teams where id = a.team_id), false) as "isLeader",
      a.status <> 'draft'
        and (select coalesce(archived_at > $3, true) from projects where id = a.project_id)
        and exists (
          select from team_members
          where user_id = $2 and coalesce(left_at > $3, true) and team_id = any(
            a.team_id || array(select team_id from former_activity_teams where activity_id = a.id and ended_at > $3))
        ) as "isAssigned",
      a.template_id || array(
        select template_id from former_activity_templates where activity_id = a.id and ended_at > $3
      ) as "templateIds"
    from activities a where a.id = any($5) and a.org_id = $1
  ), stored as (
    select id, user_id, activity_id, json_build_object(
      'type', 'time_entry', 'activityId', activity_id, 'date', date, 'minutes', minutes, 'note', note) as content
    from time_entries where id = any($4)
    union all
    select id, user_id, activity_id, json_build_object(
      'type', 'update', 'activityId', activity_id, 'body', body, 'attachmentIds', attachment_ids,
      'declarationAccepted', declaration_accepted, 'declarationText', declaration_text, 'lat', lat, 'lng', lng)
    from updates where id = any($4)
    union all
    select id, user_id, activity_id, json_build_object(
      'type', 'result', 'activityId', activity_id, 'templateId', template_id,
      'templateVersion', template_version, 'values', "values")
    from results where id = any($4)
    union all
    select id, user_id, activity_id, json_build_object(
      'type', 'attachment', 'updateId', update_id, 'resultId', result_id, 'fileName', file_name,
      'mime', mime, 'bytes', bytes, 'sha256', sha256)
    from attachments where id = any($4)
    union all
    select id, user_id, activity_id, json_build_object(
      'type', type, 'activityId', activity_id, 'note', case when type = 'completion_request' then note end)
    from status_requests where id = any($4)
  ), day as (
    select date, sum(minutes) as minutes from time_entries
    where user_id = $2 and date = any($6) and voided_at is null group by date
  )
  select
    (select coalesce(json_object_agg(id, activity), '{}') from activity) as "activitiesById",
    (select coalesce(json_object_agg(id, json_build_object(
      'userId', user_id, 'activityId', activity_id, 'content', content)), '{}')
      from stored) as "storedItemsById",
    (select coalesce(json_object_agg(date, minutes), '{}') from day) as "minutesByDate",
    (select coalesce(json_object_agg(template_id || '/' || version, fields), '{}') from template_versions
      where org_id = $1 and template_id = any($7) and version = any($8)) as "fieldsByVersion",
    (select coalesce(json_object_agg(record_id, json_build_object('code', code, 'rejectionCount', rejection_count)), '{}')
      from record_refusals where user_id = $2 and record_id = any($4)) as "refusalsById"
`);

/** A statement of its own after the locks, so that it sees what the previous lock holder committed. */
export async function readPushState(
  connection: Connection,
  { orgId, userId }: { orgId: string; userId: string },
  keys: PushKeys,
  graceStart: Date,
): Promise<PushState> {
  return getOnlyRow(
    await selectState(connection, [
      orgId,
      userId,
      graceStart,
      keys.itemIds,
      keys.activityIds,
      keys.dates,
      keys.templateVersions.map(({ id }) => id),
      keys.templateVersions.map(({ version }) => version),
    ]),
  );
}
