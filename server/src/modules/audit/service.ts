import type { AppContext } from '../../context';
import type { Actor } from '../auth/sessionService';
import { findAuditLogPage } from './repository';
import type { AuditLogQuery } from './schemas';

export function listAuditLogs(
  context: AppContext,
  actor: Actor,
  query: AuditLogQuery,
) {
  return findAuditLogPage(context.database, actor.orgId, query);
}
