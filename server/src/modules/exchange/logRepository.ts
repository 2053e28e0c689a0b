import { and, desc, eq, getTableColumns, isNull, lt, ne } from 'drizzle-orm';
import type { Executor } from '../../database/connection';
import { getPageOffset, matchOptional } from '../../database/queries';
import { apiKeys, exchangeLogs, users } from '../../database/schema';
import type { ExchangeLogQuery } from './logSchemas';

export type NewExchangeLog = typeof exchangeLogs.$inferInsert;

export async function insertExchangeLog(
  executor: Executor,
  log: NewExchangeLog,
) {
  await executor.insert(exchangeLogs).values(log);
}

export async function deleteAnonymousLogsBefore(
  executor: Executor,
  cutoff: Date,
) {
  await executor
    .delete(exchangeLogs)
    .where(and(isNull(exchangeLogs.orgId), lt(exchangeLogs.at, cutoff)));
}

export async function findExchangeLogPage(
  executor: Executor,
  orgId: string,
  query: ExchangeLogQuery,
) {
  const { orgId: orgIdColumn, ...logColumns } = getTableColumns(exchangeLogs);
  const filter = and(
    eq(orgIdColumn, orgId),
    matchOptional(exchangeLogs.direction, query.direction),
    query.outcome &&
      (query.outcome === 'ok' ? eq : ne)(exchangeLogs.status, 'ok'),
  );
  const [items, totalCount] = await Promise.all([
    executor
      .select({
        ...logColumns,
        apiKeyName: apiKeys.name,
        userName: users.displayName,
      })
      .from(exchangeLogs)
      .leftJoin(apiKeys, eq(apiKeys.id, exchangeLogs.apiKeyId))
      .leftJoin(users, eq(users.id, exchangeLogs.userId))
      .where(filter)
      .orderBy(desc(exchangeLogs.at), exchangeLogs.id)
      .limit(query.pageSize)
      .offset(getPageOffset(query)),
    executor.$count(exchangeLogs, filter),
  ]);
  return { items, totalCount };
}
