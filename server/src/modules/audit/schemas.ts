import { z } from 'zod';
import { AUDIT_ACTIONS, AUDIT_ENTITY_TYPES } from '../../database/schema';
import { idSchema, pageQuerySchema, timestampSchema } from '../../http/schemas';

const actionSchema = z.enum(AUDIT_ACTIONS);
const entityTypeSchema = z.enum(AUDIT_ENTITY_TYPES);

export const auditLogSchema = z
  .object({
    id: z.int(),
    actorId: idSchema.nullable(),
    actorName: z.string().nullable(),
    action: actionSchema,
    entityType: entityTypeSchema,
    entityId: idSchema,
    entityName: z.string(),
    details: z
      .object({
        reason: z.string().optional(),
        changedFields: z.array(z.string()).optional(),
      })
      .nullable(),
    at: timestampSchema,
  })
  .meta({ id: 'AuditLog' });

export const auditLogQuerySchema = pageQuerySchema.extend({
  actorId: idSchema.optional(),
  action: actionSchema.optional(),
  entityType: entityTypeSchema.optional(),
  entityId: idSchema.optional(),
});

export type AuditLogQuery = z.output<typeof auditLogQuerySchema>;
