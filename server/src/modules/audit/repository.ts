import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection';
import { getPageOffset, matchOptional } from '../../database/queries';
import { auditLogs, users } from '../../database/schema';
import type { AuditLogQuery } from './schemas';

export type AuditEvent = Pick<
  typeof auditLogs.$inferInsert,
  'action' | 'entityType' | 'details'
>;

/** Writes one log row per entity, in one statement. Call it in the transaction of the action. */
export async function insertAuditLogs(
  executor: Executor,
  actor: { orgId: string; userId: string | null },
  event: AuditEvent,
  entities: readonly { id: string; name: string }[],
): Promise<void> {
  await executor.execute(sql`
    insert into ${auditLogs} (org_id, actor_id, action, entity_type, details, entity_id, entity_name)
    select ${actor.orgId}, ${actor.userId}, ${event.action}, ${event.entityType}, ${event.details ?? null}::jsonb, id, name
    from unnest(${sql.param(entities.map(({ id }) => id))}::uuid[], ${sql.param(entities.map(({ name }) => name))}::text[]) as entity (id, name)
  `);
}

export async function findAuditLogPage(
  executor: Executor,
  orgId: string,
  query: AuditLogQuery,
) {
  const { orgId: orgIdColumn, ...logColumns } = getTableColumns(auditLogs);
  const filter = and(
    eq(orgIdColumn, orgId),
    matchOptional(auditLogs.actorId, query.actorId),
    matchOptional(auditLogs.action, query.action),
    matchOptional(auditLogs.entityType, query.entityType),
    matchOptional(auditLogs.entityId, query.entityId),
  );
  const [items, totalCount] = await Promise.all([
    executor
      .select({ ...logColumns, actorName: users.displayName })
      .from(auditLogs)
      .leftJoin(users, eq(users.id, auditLogs.actorId))
      .where(filter)
      .orderBy(desc(auditLogs.id))
      .limit(query.pageSize)
      .offset(getPageOffset(query)),
    executor.$count(auditLogs, filter),
  ]);
  return { items, totalCount };
}
