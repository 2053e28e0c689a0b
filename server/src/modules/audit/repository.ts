import { sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection';
import { auditLogs } from '../../database/schema';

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
