import { and, eq, inArray, or, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection';
import { matchAnyId } from '../../database/queries';
import { activities, projects } from '../../database/schema';
import { listLookupKeys, type RecordKey } from './recordIndex';

export type ProjectRow = Pick<
  typeof projects.$inferSelect,
  | 'id'
  | 'externalRef'
  | 'name'
  | 'description'
  | 'startDate'
  | 'endDate'
  | 'countryCode'
  | 'sectorCode'
  | 'archivedAt'
>;

export type ActivityRow = Pick<
  typeof activities.$inferSelect,
  | 'id'
  | 'externalRef'
  | 'projectId'
  | 'teamId'
  | 'title'
  | 'description'
  | 'locationName'
  | 'lat'
  | 'lng'
  | 'startDate'
  | 'plannedHours'
>;

type WithSearchText<Row> = Row & { searchText: string };

function matchKeys(
  table: typeof projects | typeof activities,
  orgId: string,
  keys: RecordKey[],
) {
  const { ids, externalRefs } = listLookupKeys(keys);
  return and(
    eq(table.orgId, orgId),
    or(
      matchAnyId(table.id, ids),
      sql`${table.externalRef} = any(${sql.param(externalRefs)}::text[])`,
    ),
  );
}

/** Includes the current projects of the activities that `activityKeys` match. */
export function lockMatchingProjects(
  executor: Executor,
  orgId: string,
  keys: RecordKey[],
  activityKeys: RecordKey[],
): Promise<ProjectRow[]> {
  const currentProjectIds = executor
    .select({ id: activities.projectId })
    .from(activities)
    .where(matchKeys(activities, orgId, activityKeys));
  return executor
    .select()
    .from(projects)
    .where(
      and(
        eq(projects.orgId, orgId),
        or(
          matchKeys(projects, orgId, keys),
          inArray(projects.id, currentProjectIds),
        ),
      ),
    )
    .orderBy(projects.id)
    .for('no key update');
}

/** Locks in id order, like `lockActivities`. */
export function lockMatchingActivities(
  executor: Executor,
  orgId: string,
  keys: RecordKey[],
): Promise<ActivityRow[]> {
  return executor
    .select()
    .from(activities)
    .where(matchKeys(activities, orgId, keys))
    .orderBy(activities.id)
    .for('no key update');
}

/** Each row's `id` is new, or belongs to a row of `lockMatchingProjects`. */
export async function upsertProjects(
  executor: Executor,
  orgId: string,
  rows: WithSearchText<ProjectRow>[],
) {
  await executor.execute(sql`
    insert into ${projects} (org_id, id, external_ref, name, description, start_date, end_date, country_code, sector_code, search_text)
    select ${orgId}, * from json_to_recordset(${JSON.stringify(rows)}::json) as input (
      id uuid, "externalRef" text, name text, description text, "startDate" date, "endDate" date,
      "countryCode" text, "sectorCode" text, "searchText" text
    )
    on conflict (id) do update set
      external_ref = excluded.external_ref, name = excluded.name, description = excluded.description,
      start_date = excluded.start_date, end_date = excluded.end_date, country_code = excluded.country_code,
      sector_code = excluded.sector_code, search_text = excluded.search_text, version = projects.version + 1
  `);
}

/** Each row's `id` is new, or belongs to a row of `lockMatchingActivities`. Status, team and template are never written. */
export async function upsertActivities(
  executor: Executor,
  orgId: string,
  rows: WithSearchText<ActivityRow>[],
) {
  await executor.execute(sql`
    insert into ${activities} (org_id, id, external_ref, project_id, title, description, location_name, lat, lng, start_date, planned_hours, search_text)
    select ${orgId}, * from json_to_recordset(${JSON.stringify(rows)}::json) as input (
      id uuid, "externalRef" text, "projectId" uuid, title text, description text, "locationName" text,
      lat float8, lng float8, "startDate" date, "plannedHours" numeric, "searchText" text
    )
    on conflict (id) do update set
      external_ref = excluded.external_ref, project_id = excluded.project_id, title = excluded.title,
      description = excluded.description, location_name = excluded.location_name, lat = excluded.lat, lng = excluded.lng,
      start_date = excluded.start_date, planned_hours = excluded.planned_hours, search_text = excluded.search_text,
      version = activities.version + 1
  `);
}
