import { z } from 'zod';
import { exchangeDirection, exchangeLogs } from '../../database/schema';
import {
  errorCodeSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from '../../http/schemas';

const directionSchema = z.enum(exchangeDirection.enumValues);

export const exchangeLogQuerySchema = pageQuerySchema.extend({
  direction: directionSchema.optional(),
  outcome: z.enum(['ok', 'failed']).optional(),
});

export const exchangeLogSchema = z
  .object({
    id: idSchema,
    at: timestampSchema,
    direction: directionSchema,
    format: z.enum(exchangeLogs.format.enumValues),
    entity: z.string(),
    entityId: idSchema.nullable(),
    status: z.union([z.literal('ok'), errorCodeSchema]),
    message: z.string().nullable(),
    projectCount: z.int(),
    activityCount: z.int(),
    apiKeyId: idSchema.nullable(),
    apiKeyName: z.string().nullable(),
    userId: idSchema.nullable(),
    userName: z.string().nullable(),
  })
  .meta({ id: 'ExchangeLog' });

export type ExchangeLogQuery = z.output<typeof exchangeLogQuerySchema>;
