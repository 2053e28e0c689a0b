import { and, desc, eq, isNull, or, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection';
import { getOnlyRow, getPageOffset, matchAnyId } from '../../database/queries';
import {
  attachments,
  organisations,
  teamMembers,
  timeEntries,
  users,
} from '../../database/schema';
import type { PageQuery } from './reviewSchemas';

export async function findOrganisationLocale(
  executor: Executor,
  orgId: string,
) {
  return getOnlyRow(
    await executor
      .select({ locale: organisations.defaultLocale })
      .from(organisations)
      .where(eq(organisations.id, orgId)),
  ).locale;
}

export function findTimePerPerson(
  executor: Executor,
  activity: { id: string; teamId: string },
) {
  const shares = executor
    .select({ userId: timeEntries.userId, minutes: timeEntries.minutes })
    .from(timeEntries)
    .where(
      and(
        eq(timeEntries.activityId, activity.id),
        isNull(timeEntries.voidedAt),
      ),
    )
    .unionAll(
      executor
        .select({ userId: teamMembers.userId, minutes: sql<number>`0` })
        .from(teamMembers)
        .where(
          and(
            eq(teamMembers.teamId, activity.teamId),
            isNull(teamMembers.leftAt),
          ),
        ),
    )
    .as('shares');
  const loggedMinutes = sql`sum(${shares.minutes})`.mapWith(Number);
  return executor
    .select({ userId: users.id, displayName: users.displayName, loggedMinutes })
    .from(shares)
    .innerJoin(users, eq(users.id, shares.userId))
    .groupBy(users.id)
    .orderBy(desc(loggedMinutes), users.searchText);
}

const attachmentColumns = {
  id: attachments.id,
  fileName: attachments.fileName,
  mime: attachments.mime,
  bytes: attachments.bytes,
  isUploaded: sql<boolean>`${attachments.remoteKey} is not null`,
  userName: users.displayName,
  createdAt: attachments.createdAt,
};

export function findRecordAttachments(
  executor: Executor,
  recordIds: readonly string[],
) {
  return executor
    .select({
      recordId: sql<string>`coalesce(${attachments.updateId}, ${attachments.resultId})`,
      attachment: attachmentColumns,
    })
    .from(attachments)
    .innerJoin(users, eq(users.id, attachments.userId))
    .where(
      or(
        matchAnyId(attachments.updateId, recordIds),
        matchAnyId(attachments.resultId, recordIds),
      ),
    )
    .orderBy(attachments.createdAt, attachments.fileName, attachments.id);
}

export async function findAttachmentPage(
  executor: Executor,
  activityId: string,
  query: PageQuery,
) {
  const filter = eq(attachments.activityId, activityId);
  const [items, totalCount] = await Promise.all([
    executor
      .select(attachmentColumns)
      .from(attachments)
      .innerJoin(users, eq(users.id, attachments.userId))
      .where(filter)
      .orderBy(
        desc(attachments.createdAt),
        attachments.fileName,
        attachments.id,
      )
      .limit(query.pageSize)
      .offset(getPageOffset(query)),
    executor.$count(attachments, filter),
  ]);
  return { items, totalCount };
}
