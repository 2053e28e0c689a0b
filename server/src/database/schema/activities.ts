import { ACTIVITY_STATUSES } from '@waypost/domain';
import { sql } from 'drizzle-orm';
import {
  check,
  date,
  doublePrecision,
  foreignKey,
  index,
  integer,
  numeric,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  checkPosition,
  defineId,
  defineTimestamp,
  defineUpdatedAt,
  defineVersion,
  referenceWithinOrganisation,
} from './columns';
import { projects } from './projects';
import { teams } from './teams';
import { templates } from './templates';

export const activityStatus = pgEnum('activity_status', ACTIVITY_STATUSES);

export const activities = pgTable(
  'activities',
  {
    id: defineId(),
    orgId: uuid().notNull(),
    projectId: uuid().notNull(),
    teamId: uuid(),
    templateId: uuid(),
    title: text().notNull(),
    description: text().notNull().default(''),
    locationName: text().notNull().default(''),
    lat: doublePrecision(),
    lng: doublePrecision(),
    startDate: date().notNull(),
    plannedHours: numeric({ precision: 8, scale: 2, mode: 'number' }),
    status: activityStatus().notNull().default('draft'),
    /** Set by "Send back"; cleared by the next completion request or by completion. */
    sendBackReason: text(),
    externalRef: text(),
    releasedAt: defineTimestamp(),
    completedAt: defineTimestamp(),
    /** `normalizeSearchText` of the title and the location name. */
    searchText: text().notNull(),
    version: defineVersion(),
    updatedAt: defineUpdatedAt(),
  },
  table => [
    unique('activities_org_id_unique').on(table.orgId, table.id),
    unique('activities_external_ref_unique').on(table.orgId, table.externalRef),
    referenceWithinOrganisation(
      'activities_project_fk',
      [table.orgId, table.projectId],
      projects,
    ),
    referenceWithinOrganisation(
      'activities_template_fk',
      [table.orgId, table.templateId],
      templates,
    ),
    foreignKey({
      name: 'activities_team_fk',
      columns: [table.projectId, table.teamId],
      foreignColumns: [teams.projectId, teams.id],
    }),
    checkPosition('activities_position_check', table),
    check('activities_planned_hours_check', sql`${table.plannedHours} > 0`),
    check(
      'activities_team_check',
      sql`${table.status} = 'draft' or ${table.teamId} is not null`,
    ),
    index('activities_team_index').on(table.teamId, table.updatedAt),
    index('activities_team_page_index').on(table.teamId, table.id),
    index('activities_project_index').on(table.projectId, table.startDate),
    index('activities_start_date_index').on(
      table.orgId,
      table.startDate,
      table.id,
    ),
    index('activities_template_index').on(table.templateId),
    // The expression must equal the first key of Monitor's order.
    index('activities_monitor_index').on(
      table.orgId,
      sql`(case ${table.status} when 'completion_requested' then 0 when 'in_progress' then 1 when 'released' then 2 else 3 end)`,
      table.startDate.desc().nullsFirst(),
      table.id,
      table.status,
      table.projectId,
    ),
  ],
);

/**
 * One row per activity, maintained by triggers. It is separate from the activity row so that a new
 * record does not make phones pull the activity and all its records again.
 */
export const activityTotals = pgTable(
  'activity_totals',
  {
    activityId: uuid().primaryKey(),
    orgId: uuid().notNull(),
    /** Excludes voided entries. */
    loggedMinutes: integer().notNull().default(0),
    lastReportAt: defineTimestamp(),
    updatedAt: defineUpdatedAt(),
  },
  table => [
    referenceWithinOrganisation(
      'activity_totals_activity_fk',
      [table.orgId, table.activityId],
      activities,
    ).onDelete('cascade'),
  ],
);

/** Teams that a released activity has moved away from. Maintained by a trigger. */
export const formerActivityTeams = pgTable(
  'former_activity_teams',
  {
    orgId: uuid().notNull(),
    activityId: uuid().notNull(),
    teamId: uuid().notNull(),
    endedAt: defineTimestamp().notNull(),
  },
  table => [
    primaryKey({ columns: [table.activityId, table.teamId] }),
    referenceWithinOrganisation(
      'former_activity_teams_activity_fk',
      [table.orgId, table.activityId],
      activities,
    ),
    referenceWithinOrganisation(
      'former_activity_teams_team_fk',
      [table.orgId, table.teamId],
      teams,
    ),
  ],
);

/** Templates that a released activity has moved away from. Maintained by a trigger. */
export const formerActivityTemplates = pgTable(
  'former_activity_templates',
  {
    orgId: uuid().notNull(),
    activityId: uuid().notNull(),
    templateId: uuid().notNull(),
    endedAt: defineTimestamp().notNull(),
  },
  table => [
    primaryKey({ columns: [table.activityId, table.templateId] }),
    referenceWithinOrganisation(
      'former_activity_templates_activity_fk',
      [table.orgId, table.activityId],
      activities,
    ),
    referenceWithinOrganisation(
      'former_activity_templates_template_fk',
      [table.orgId, table.templateId],
      templates,
    ),
  ],
);
