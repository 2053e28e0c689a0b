import { bigint, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { defineTimestamp, referenceWithinOrganisation } from './columns';
import { defineOrgId } from './organisations';

export const AUDIT_ENTITY_TYPES = [
  'organisation',
  'user',
  'project',
  'team',
  'template',
  'activity',
  'time_entry',
  'update',
  'result',
  'api_key',
] as const;

export const AUDIT_ACTIONS = [
  'create',
  'edit',
  'delete',
  'import',
  'archive',
  'restore',
  'activate',
  'deactivate',
  'release',
  'start',
  'request_completion',
  'reject_completion',
  'complete',
  'reopen',
  'void',
  'dismiss_refusal',
  'issue_access_code',
  'issue_password_link',
  'change_password',
  'sign_out_phone',
  'revoke',
] as const;

export const auditLogs = pgTable(
  'audit_logs',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    orgId: defineOrgId(),
    /** Null when an API key or the operator's command acted. */
    actorId: uuid(),
    action: text({ enum: AUDIT_ACTIONS }).notNull(),
    entityType: text({ enum: AUDIT_ENTITY_TYPES }).notNull(),
    entityId: uuid().notNull(),
    /** The name at the time of the action, which outlives a deleted entity. */
    entityName: text().notNull(),
    details: jsonb().$type<{ reason?: string; changedFields?: string[] }>(),
    at: defineTimestamp().notNull().defaultNow(),
  },
  table => [
    referenceWithinOrganisation(
      'audit_logs_actor_fk',
      [table.orgId, table.actorId],
      users,
    ),
    index('audit_logs_org_index').on(table.orgId, table.id),
    index('audit_logs_entity_index').on(table.entityId),
  ],
);
