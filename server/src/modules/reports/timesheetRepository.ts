import { and, eq, exists, isNull, ne, or, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection';
import { matchAnyId, matchOptional, matchSearch } from '../../database/queries';
import {
  activities,
  projects,
  sessions,
  teamMembers,
  teams,
  timeEntries,
  users,
} from '../../database/schema';
import { matchSignedInPhone } from '../users/phoneRepository';
import { matchDateInPeriod, type Period } from './periodRepository';
import type { TimesheetFilter } from './schemas';

/** One row per person and project. Archived projects count: their hours were worked too. */
export function findLoggedTime(
  executor: Executor,
  orgId: string,
  period: Period,
  projectId: string | undefined,
) {
  const { userId, date, minutes, enteredById } = timeEntries;
  const days = executor
    .select({
      userId,
      date,
      projectId: activities.projectId,
      minutes: sql`sum(${minutes})`.as('minutes'),
      enteredMinutes:
        sql`sum(${minutes}) filter (where ${enteredById} is not null)`.as(
          'entered_minutes',
        ),
    })
    .from(timeEntries)
    .innerJoin(activities, eq(activities.id, timeEntries.activityId))
    .where(
      and(
        eq(timeEntries.orgId, orgId),
        isNull(timeEntries.voidedAt),
        matchDateInPeriod(date, period),
        matchOptional(activities.projectId, projectId),
      ),
    )
    .groupBy(userId, activities.projectId, date)
    .as('days');
  return executor
    .select({
      userId: days.userId,
      projectId: projects.id,
      projectName: projects.name,
      minutesByDate: sql<
        Record<string, number>
      >`json_object_agg(${days.date}, ${days.minutes})`,
      enteredMinutes: sql`coalesce(sum(${days.enteredMinutes}), 0)`.mapWith(
        Number,
      ),
    })
    .from(days)
    .innerJoin(projects, eq(projects.id, days.projectId))
    .groupBy(days.userId, projects.id)
    .orderBy(projects.searchText, projects.id);
}

function matchExpectedPerson(executor: Executor, projectId?: string) {
  const memberships = executor
    .select({ id: teams.id })
    .from(teamMembers)
    .innerJoin(teams, eq(teams.id, teamMembers.teamId))
    .where(
      and(
        eq(teamMembers.userId, users.id),
        isNull(teamMembers.leftAt),
        matchOptional(teams.projectId, projectId),
      ),
    );
  return and(
    eq(users.active, true),
    projectId ? exists(memberships) : ne(users.role, 'coordinator'),
  );
}

/** Lists `loggingUserIds`, and the people who are expected to log time, so that a missing month stands out. */
export function findPeople(
  executor: Executor,
  orgId: string,
  { projectId, search }: TimesheetFilter,
  loggingUserIds: string[],
  now: Date,
) {
  const { createdAt, lastSyncAt, unsentCount } = sessions;
  const isSignedIn = matchSignedInPhone(users.id, now);
  const phones = executor
    .select({
      lastSyncAt: sql<Date | null>`max(${lastSyncAt})`
        .mapWith(lastSyncAt)
        .as('last_sync_at'),
      oldestContactAt:
        sql<Date | null>`min(coalesce(${lastSyncAt}, ${createdAt})) filter (where ${isSignedIn})`
          .mapWith(lastSyncAt)
          .as('oldest_contact_at'),
      // A signed-out phone keeps its unsent work, so the last session counts when none is signed in.
      unsentCount:
        sql`coalesce(sum(${unsentCount}) filter (where ${isSignedIn}), (array_agg(${unsentCount} order by ${createdAt} desc))[1], 0)`
          .mapWith(Number)
          .as('unsent_count'),
    })
    .from(sessions)
    .where(and(eq(sessions.userId, users.id), eq(sessions.kind, 'phone')))
    .as('phones');
  return executor
    .select({
      id: users.id,
      displayName: users.displayName,
      email: users.email,
      active: users.active,
      lastSyncAt: phones.lastSyncAt,
      oldestContactAt: phones.oldestContactAt,
      unsentCount: phones.unsentCount,
    })
    .from(users)
    .crossJoinLateral(phones)
    .where(
      and(
        eq(users.orgId, orgId),
        matchSearch(users.searchText, search),
        or(
          matchExpectedPerson(executor, projectId),
          matchAnyId(users.id, loggingUserIds),
        ),
      ),
    )
    .orderBy(users.searchText, users.id);
}
