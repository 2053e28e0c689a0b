import { and, eq, isNotNull, sql } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import type { Executor } from '../../database/connection';
import { matchAnyId } from '../../database/queries';
import { activities, projects } from '../../database/schema';

function addDaysToStartDate(dayCount: number) {
  return sql`${activities.startDate} + ${dayCount}::integer`;
}

export async function findArchivedProjectIds(
  executor: Executor,
  orgId: string,
) {
  const rows = await executor
    .select({ id: projects.id })
    .from(projects)
    .where(and(eq(projects.orgId, orgId), isNotNull(projects.archivedAt)));
  return new Set(rows.map(({ id }) => id));
}

/** A coordinator's edit, which unlike a status change increments `version`. The caller holds the locks. */
export async function reviseActivities(
  executor: Executor,
  ids: readonly string[],
  changes: PgUpdateSetSource<typeof activities>,
) {
  await executor
    .update(activities)
    .set({ ...changes, version: sql`${activities.version} + 1` })
    .where(matchAnyId(activities.id, ids));
}

export function shiftStartDates(
  executor: Executor,
  ids: readonly string[],
  dayCount: number,
) {
  return reviseActivities(executor, ids, {
    startDate: addDaysToStartDate(dayCount),
  });
}

export async function insertDraftCopies(
  executor: Executor,
  ids: readonly string[],
  dayCount: number,
) {
  const copiedColumns = sql`org_id, project_id, team_id, template_id, title, description, location_name, lat, lng, planned_hours, search_text`;
  const { rows } = await executor.execute<{ id: string; title: string }>(sql`
    insert into ${activities} (${copiedColumns}, start_date)
    select ${copiedColumns}, ${addDaysToStartDate(dayCount)} from ${activities}
    where ${matchAnyId(activities.id, ids)}
    returning id, title
  `);
  return rows;
}
