import {
  index,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from './accounts';
import {
  defineId,
  defineTimestamp,
  defineUpdatedAt,
  defineVersion,
  referenceWithinOrganisation,
} from './columns';
import { projects } from './projects';

export const teams = pgTable(
  'teams',
  {
    id: defineId(),
    orgId: uuid().notNull(),
    projectId: uuid().notNull(),
    name: text().notNull(),
    leaderId: uuid().notNull(),
    searchText: text().notNull(),
    version: defineVersion(),
    /** Every change of membership also updates the team row. */
    updatedAt: defineUpdatedAt(),
  },
  table => [
    unique('teams_org_id_unique').on(table.orgId, table.id),
    unique('teams_project_id_unique').on(table.projectId, table.id),
    index('teams_name_index').on(table.orgId, table.searchText, table.id),
    referenceWithinOrganisation(
      'teams_project_fk',
      [table.orgId, table.projectId],
      projects,
    ),
    referenceWithinOrganisation(
      'teams_leader_fk',
      [table.orgId, table.leaderId],
      users,
    ),
  ],
);

export const teamMembers = pgTable(
  'team_members',
  {
    orgId: uuid().notNull(),
    teamId: uuid().notNull(),
    userId: uuid().notNull(),
    /** Null for a current member. The row stays, because a former member's queued work is still accepted. */
    leftAt: defineTimestamp(),
    updatedAt: defineUpdatedAt(),
  },
  table => [
    primaryKey({ columns: [table.teamId, table.userId] }),
    referenceWithinOrganisation(
      'team_members_team_fk',
      [table.orgId, table.teamId],
      teams,
    ).onDelete('cascade'),
    referenceWithinOrganisation(
      'team_members_user_fk',
      [table.orgId, table.userId],
      users,
    ),
    index('team_members_user_index').on(table.userId),
  ],
);
