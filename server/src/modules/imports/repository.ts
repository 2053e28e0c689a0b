import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection';
import { activities, teams, templates, users } from '../../database/schema';
import type { NewUser } from '../users/schemas';

type NamedEntity = { id: string; name: string };

export interface DraftRow {
  title: string;
  description: string;
  locationName: string;
  latitude?: number;
  longitude?: number;
  startDate: string;
  plannedHours?: number;
  teamId?: string;
  templateId?: string;
  searchText: string;
}

export function findProjectTeams(executor: Executor, projectId: string) {
  return executor
    .select({ id: teams.id, name: teams.name })
    .from(teams)
    .where(eq(teams.projectId, projectId));
}

export function findActiveTemplates(executor: Executor, orgId: string) {
  return executor
    .select({ id: templates.id, name: templates.name })
    .from(templates)
    .where(and(eq(templates.orgId, orgId), isNull(templates.archivedAt)));
}

export function findActivityIdentities(executor: Executor, projectId: string) {
  const { title, startDate, locationName } = activities;
  return executor
    .select({ title, startDate, locationName })
    .from(activities)
    .where(eq(activities.projectId, projectId));
}

export function findUserIdentities(executor: Executor, orgId: string) {
  return executor
    .select({ displayName: users.displayName, email: users.email })
    .from(users)
    .where(eq(users.orgId, orgId));
}

export async function insertDrafts(
  executor: Executor,
  orgId: string,
  projectId: string,
  drafts: DraftRow[],
) {
  const { rows } = await executor.execute<NamedEntity>(sql`
    insert into ${activities} (org_id, project_id, title, description, location_name, lat, lng,
      start_date, planned_hours, team_id, template_id, search_text)
    select ${orgId}, ${projectId}, draft.*
    from json_to_recordset(${JSON.stringify(drafts)}::json) as draft (
      title text, description text, "locationName" text, latitude float8, longitude float8,
      "startDate" date, "plannedHours" numeric, "teamId" uuid, "templateId" uuid, "searchText" text
    )
    returning id, title as name
  `);
  return rows;
}

export async function insertUsers(
  executor: Executor,
  orgId: string,
  newUsers: (NewUser & { email: string; searchText: string })[],
) {
  const { rows } = await executor.execute<NamedEntity>(sql`
    insert into ${users} (org_id, display_name, email, role, locale, search_text)
    select ${orgId}, new_user.*
    from json_to_recordset(${JSON.stringify(newUsers)}::json) as new_user (
      "displayName" text, email text, role user_role, locale text, "searchText" text
    )
    returning id, display_name as name
  `);
  return rows;
}
