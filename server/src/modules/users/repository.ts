import { normalizeSearchText } from '@waypost/domain';
import { and, eq, exists, isNotNull, isNull, ne, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection';
import {
  getOnlyRow,
  getPageOffset,
  matchAnyId,
  matchOptional,
  matchSearch,
} from '../../database/queries';
import { sessions, teamMembers, teams, users } from '../../database/schema';
import { matchSignedInPhone } from './phoneRepository';
import type { UserQuery } from './schemas';

type UserRow = typeof users.$inferInsert;

/** Lists the columns one by one, so `passwordHash` cannot reach a response. */
const userColumns = {
  id: users.id,
  orgId: users.orgId,
  displayName: users.displayName,
  email: users.email,
  role: users.role,
  locale: users.locale,
  active: users.active,
  version: users.version,
  updatedAt: users.updatedAt,
};

export function createUserSearchText(user: {
  displayName: string;
  email: string;
}): string {
  return normalizeSearchText(`${user.displayName} ${user.email}`);
}

function selectUsers(
  executor: Executor,
  orgId: string,
  ids: readonly string[],
) {
  return executor
    .select(userColumns)
    .from(users)
    .where(and(eq(users.orgId, orgId), matchAnyId(users.id, ids)))
    .orderBy(users.id);
}

export async function findUser(executor: Executor, orgId: string, id: string) {
  const [user] = await selectUsers(executor, orgId, [id]);
  return user;
}

export function lockUsers(
  executor: Executor,
  orgId: string,
  ids: readonly string[],
) {
  return selectUsers(executor, orgId, ids).for('no key update');
}

export async function findUserPage(
  executor: Executor,
  orgId: string,
  query: UserQuery,
  now: Date,
) {
  const isCurrentMembership = and(
    eq(teamMembers.userId, users.id),
    isNull(teamMembers.leftAt),
  );
  const filter = and(
    eq(users.orgId, orgId),
    matchSearch(users.searchText, query.search),
    matchOptional(users.role, query.role),
    matchOptional(users.active, query.active),
    query.teamId
      ? exists(
          executor
            .select()
            .from(teamMembers)
            .where(
              and(isCurrentMembership, eq(teamMembers.teamId, query.teamId)),
            ),
        )
      : undefined,
  );
  const teamNames = executor
    .selectDistinct({ name: teams.name })
    .from(teamMembers)
    .innerJoin(teams, eq(teams.id, teamMembers.teamId))
    .where(isCurrentMembership)
    .orderBy(teams.name);
  const phones = executor
    .select({
      phoneCount: sql<number>`count(*)::integer`.as('phone_count'),
      lastSyncAt: sql<Date | null>`max(${sessions.lastSyncAt})`
        .mapWith(sessions.lastSyncAt)
        .as('last_sync_at'),
      unsentCount: sql`coalesce(sum(${sessions.unsentCount}), 0)`
        .mapWith(Number)
        .as('unsent_count'),
    })
    .from(sessions)
    .where(matchSignedInPhone(users.id, now))
    .as('phones');
  const [items, totalCount] = await Promise.all([
    executor
      .select({
        ...userColumns,
        teamNames: sql<string[]>`array${teamNames}`,
        phoneCount: phones.phoneCount,
        lastSyncAt: phones.lastSyncAt,
        unsentCount: phones.unsentCount,
      })
      .from(users)
      .crossJoinLateral(phones)
      .where(filter)
      .orderBy(users.searchText, users.id)
      .limit(query.pageSize)
      .offset(getPageOffset(query)),
    executor.$count(users, filter),
  ]);
  return { items, totalCount };
}

/** Searches the whole installation, in which e-mails are unique. */
export async function findTakenEmails(
  executor: Executor,
  emails: readonly string[],
) {
  const rows = await executor
    .select({ email: users.email })
    .from(users)
    .where(sql`${users.email} = any(${sql.param(emails)}::text[])`);
  return new Set(rows.map(({ email }) => email));
}

export function countOtherActiveCoordinators(
  executor: Executor,
  user: { id: string; orgId: string },
) {
  return executor.$count(
    users,
    and(
      eq(users.orgId, user.orgId),
      eq(users.role, 'coordinator'),
      eq(users.active, true),
      ne(users.id, user.id),
    ),
  );
}

export function countLedTeams(executor: Executor, userId: string) {
  return executor.$count(teams, eq(teams.leaderId, userId));
}

export async function insertUser(
  executor: Executor,
  user: Omit<UserRow, 'searchText'>,
) {
  return getOnlyRow(
    await executor
      .insert(users)
      .values({ ...user, searchText: createUserSearchText(user) })
      .returning(userColumns),
  );
}

export async function updateUser(
  executor: Executor,
  id: string,
  changes: Partial<UserRow>,
) {
  return getOnlyRow(
    await executor
      .update(users)
      .set(changes)
      .where(eq(users.id, id))
      .returning(userColumns),
  );
}

/** Former memberships alone do not keep a user; every other reference violates a foreign key. */
export async function deleteUser(executor: Executor, id: string) {
  await executor
    .delete(teamMembers)
    .where(and(eq(teamMembers.userId, id), isNotNull(teamMembers.leftAt)));
  await executor.delete(users).where(eq(users.id, id));
}
