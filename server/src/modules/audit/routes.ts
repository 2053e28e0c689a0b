import { defineRoute } from '../../http/defineRoute';
import { createPageSchema } from '../../http/schemas';
import { auditLogQuerySchema, auditLogSchema } from './schemas';
import { listAuditLogs } from './service';

export const auditRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/admin/audit-logs',
      summary: 'List audit log entries, newest first',
      access: 'coordinator',
      query: auditLogQuerySchema,
      response: createPageSchema(auditLogSchema),
    },
    ({ context, actor, query }) => listAuditLogs(context, actor, query),
  ),
];
