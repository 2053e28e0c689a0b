import { and, eq, exists, isNull, or, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection';
import { getOnlyRow } from '../../database/queries';
import { teamMembers, timeEntries, users } from '../../database/schema';
import type { RecordType } from './reviewSchemas';
import { RECORD_TABLES } from './timelineRepository';

/** A push takes the same lock, which makes the user's daily total safe to read. */
export async function lockUser(executor: Executor, orgId: string, id: string) {
  const [user] = await executor
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.orgId, orgId), eq(users.id, id)))
    .for('no key update');
  return user;
}

/** True for current and former members of the activity's team, and for those with time on it. */
export async function hasWorkedOnActivity(
  executor: Executor,
  userId: string,
  activity: { id: string; teamId: string },
) {
  const membership = executor
    .select()
    .from(teamMembers)
    .where(
      and(
        eq(teamMembers.teamId, activity.teamId),
        eq(teamMembers.userId, userId),
      ),
    );
  const timeEntry = executor
    .select()
    .from(timeEntries)
    .where(
      and(
        eq(timeEntries.activityId, activity.id),
        eq(timeEntries.userId, userId),
      ),
    );
  const matchCount = await executor.$count(
    users,
    and(eq(users.id, userId), or(exists(membership), exists(timeEntry))),
  );
  return matchCount > 0;
}

export async function sumMinutesOnDate(
  executor: Executor,
  userId: string,
  date: string,
) {
  return getOnlyRow(
    await executor
      .select({
        minutes: sql`coalesce(sum(${timeEntries.minutes}), 0)`.mapWith(Number),
      })
      .from(timeEntries)
      .where(
        and(
          eq(timeEntries.userId, userId),
          eq(timeEntries.date, date),
          isNull(timeEntries.voidedAt),
        ),
      ),
  ).minutes;
}

export async function insertTimeEntry(
  executor: Executor,
  timeEntry: typeof timeEntries.$inferInsert,
) {
  await executor.insert(timeEntries).values(timeEntry);
}

export async function findRecordActivityId(
  executor: Executor,
  orgId: string,
  recordType: RecordType,
  id: string,
) {
  const table = RECORD_TABLES[recordType];
  const [record] = await executor
    .select({ activityId: table.activityId })
    .from(table)
    .where(and(eq(table.orgId, orgId), eq(table.id, id)));
  return record?.activityId;
}

/** Returns false when the record was already void. */
export async function markRecordVoid(
  executor: Executor,
  recordType: RecordType,
  id: string,
  changes: { voidedAt: Date; voidedById: string; voidReason: string },
) {
  const table = RECORD_TABLES[recordType];
  const { rowCount } = await executor
    .update(table)
    .set(changes)
    .where(and(eq(table.id, id), isNull(table.voidedAt)));
  return rowCount === 1;
}
