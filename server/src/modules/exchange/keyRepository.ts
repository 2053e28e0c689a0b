import { and, desc, eq, isNull, max, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection';
import { getOnlyRow, getPageOffset } from '../../database/queries';
import { apiKeys, exchangeLogs } from '../../database/schema';
import type { PageQuery } from './schemas';

export type ApiKey = typeof apiKeys.$inferSelect;

const issuedColumns = {
  id: apiKeys.id,
  name: apiKeys.name,
  scope: apiKeys.scope,
};

export async function insertApiKey(
  executor: Executor,
  apiKey: typeof apiKeys.$inferInsert,
) {
  return getOnlyRow(
    await executor.insert(apiKeys).values(apiKey).returning(issuedColumns),
  );
}

export async function findApiKeyByHash(executor: Executor, keyHash: string) {
  const [apiKey] = await executor
    .select()
    .from(apiKeys)
    .where(eq(apiKeys.keyHash, keyHash));
  return apiKey;
}

export async function lockApiKey(
  executor: Executor,
  orgId: string,
  id: string,
) {
  const [apiKey] = await executor
    .select()
    .from(apiKeys)
    .where(and(eq(apiKeys.orgId, orgId), eq(apiKeys.id, id)))
    .for('no key update');
  return apiKey;
}

export async function setApiKeyRevokedAt(
  executor: Executor,
  id: string,
  revokedAt: Date,
) {
  await executor.update(apiKeys).set({ revokedAt }).where(eq(apiKeys.id, id));
}

export async function findApiKeyPage(
  executor: Executor,
  orgId: string,
  query: PageQuery,
) {
  const filter = eq(apiKeys.orgId, orgId);
  const lastUse = executor
    .select({ at: max(exchangeLogs.at).as('at') })
    .from(exchangeLogs)
    .where(eq(exchangeLogs.apiKeyId, apiKeys.id))
    .as('last_use');
  const [items, totalCount] = await Promise.all([
    executor
      .select({
        ...issuedColumns,
        createdAt: apiKeys.createdAt,
        revokedAt: apiKeys.revokedAt,
        lastUsedAt: lastUse.at,
      })
      .from(apiKeys)
      .leftJoinLateral(lastUse, sql`true`)
      .where(filter)
      .orderBy(
        desc(isNull(apiKeys.revokedAt)),
        desc(apiKeys.createdAt),
        apiKeys.id,
      )
      .limit(query.pageSize)
      .offset(getPageOffset(query)),
    executor.$count(apiKeys, filter),
  ]);
  return { items, totalCount };
}
