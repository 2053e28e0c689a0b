import {
  and,
  eq,
  getTableColumns,
  isNotNull,
  isNull,
  not,
  sql,
} from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Executor } from '../../database/connection';
import {
  getOnlyRow,
  getPageOffset,
  matchAnyId,
  matchOptional,
  matchSearch,
} from '../../database/queries';
import { projects, teamMembers, teams, users } from '../../database/schema';
import type { Team, TeamQuery } from './schemas';

type TeamRow = typeof teams.$inferInsert;

const { searchText, ...teamColumns } = getTableColumns(teams);
const leaders = alias(users, 'leaders');

function selectTeams(executor: Executor) {
  const roster = executor
    .select({
      memberIds: sql<
        string[]
      >`array_agg(${users.id} order by ${users.searchText})`.as('member_ids'),
      members: sql<Team['members']>`json_agg(json_build_object(
        'id', ${users.id}, 'displayName', ${users.displayName}, 'email', ${users.email}, 'active', ${users.active}
      ) order by ${users.searchText})`.as('members'),
    })
    .from(teamMembers)
    .innerJoin(users, eq(users.id, teamMembers.userId))
    .where(and(eq(teamMembers.teamId, teams.id), isNull(teamMembers.leftAt)))
    .as('roster');
  return executor
    .select({
      ...teamColumns,
      projectName: projects.name,
      leaderName: leaders.displayName,
      memberIds: roster.memberIds,
      members: roster.members,
    })
    .from(teams)
    .innerJoin(projects, eq(projects.id, teams.projectId))
    .innerJoin(leaders, eq(leaders.id, teams.leaderId))
    .crossJoinLateral(roster);
}

export async function findTeam(executor: Executor, orgId: string, id: string) {
  const [team] = await selectTeams(executor).where(
    and(eq(teams.orgId, orgId), eq(teams.id, id)),
  );
  return team;
}

/** Reads in a second statement, whose snapshot includes the members that the previous lock holder wrote. */
export async function lockTeam(executor: Executor, orgId: string, id: string) {
  await executor
    .select({ id: teams.id })
    .from(teams)
    .where(and(eq(teams.orgId, orgId), eq(teams.id, id)))
    .for('no key update');
  return findTeam(executor, orgId, id);
}

export async function findTeamPage(
  executor: Executor,
  orgId: string,
  query: TeamQuery,
) {
  const filter = and(
    eq(teams.orgId, orgId),
    matchSearch(searchText, query.search),
    matchOptional(teams.projectId, query.projectId),
  );
  const [items, totalCount] = await Promise.all([
    selectTeams(executor)
      .where(filter)
      .orderBy(searchText, teams.id)
      .limit(query.pageSize)
      .offset(getPageOffset(query)),
    executor.$count(teams, filter),
  ]);
  return { items, totalCount };
}

export async function insertTeam(executor: Executor, team: TeamRow) {
  return getOnlyRow(
    await executor.insert(teams).values(team).returning(teamColumns),
  );
}

export async function updateTeam(
  executor: Executor,
  id: string,
  changes: Partial<TeamRow>,
) {
  return getOnlyRow(
    await executor
      .update(teams)
      .set(changes)
      .where(eq(teams.id, id))
      .returning(teamColumns),
  );
}

/** Leavers keep their row with `leftAt`. The rows of unchanged members are not written. */
export async function replaceMembers(
  executor: Executor,
  team: { id: string; orgId: string },
  userIds: readonly string[],
  now: Date,
) {
  await executor
    .update(teamMembers)
    .set({ leftAt: now })
    .where(
      and(
        eq(teamMembers.teamId, team.id),
        isNull(teamMembers.leftAt),
        not(matchAnyId(teamMembers.userId, userIds)),
      ),
    );
  await executor
    .insert(teamMembers)
    .values(
      userIds.map(userId => ({ orgId: team.orgId, teamId: team.id, userId })),
    )
    .onConflictDoUpdate({
      target: [teamMembers.teamId, teamMembers.userId],
      set: { leftAt: null },
      setWhere: isNotNull(teamMembers.leftAt),
    });
}

export async function deleteTeam(executor: Executor, id: string) {
  await executor.delete(teams).where(eq(teams.id, id));
}
