import type { Executor } from '../../database/connection';
import { insertAuditLogs, type AuditEvent } from '../audit/repository';

export function logUserAction(
  executor: Executor,
  actor: { orgId: string; userId: string | null },
  event: Omit<AuditEvent, 'entityType'>,
  users: readonly { id: string; displayName: string }[],
) {
  return insertAuditLogs(
    executor,
    actor,
    { ...event, entityType: 'user' },
    users.map(({ id, displayName }) => ({ id, name: displayName })),
  );
}
