import { z } from 'zod';
import {
  errorCodeSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from '../../http/schemas';
import { activityIdListSchema } from './actionSchemas';

const MAX_DISMISSAL_COUNT = 200;

export const refusalQuerySchema = pageQuerySchema.extend({
  activityId: idSchema.optional(),
});

const refusalKeySchema = z.object({ userId: idSchema, recordId: idSchema });

export const refusalSchema = refusalKeySchema
  .extend({
    userName: z.string(),
    activityId: idSchema.nullable(),
    activityTitle: z.string().nullable(),
    recordType: z.string(),
    code: errorCodeSchema,
    refusedAt: timestampSchema,
  })
  .meta({ id: 'Refusal' });

export const dismissalSchema = z.object({
  refusals: z.array(refusalKeySchema).min(1).max(MAX_DISMISSAL_COUNT),
});

export const unsyncedPhoneQuerySchema = z
  .object({
    activityIds: activityIdListSchema.optional(),
    userId: idSchema.optional(),
  })
  .refine(({ activityIds, userId }) => !activityIds !== !userId, {
    path: ['activityIds'],
    message: 'exactly one of activityIds and userId is required',
  });

export const unsyncedPersonSchema = z
  .object({
    userId: idSchema,
    displayName: z.string(),
    /** The earliest last contact among the person's listed phones. */
    lastSyncAt: timestampSchema,
    unsentCount: z.int(),
  })
  .meta({ id: 'UnsyncedPerson' });

export type RefusalQuery = z.output<typeof refusalQuerySchema>;
export type RefusalKey = z.output<typeof refusalKeySchema>;
export type UnsyncedPhoneQuery = z.output<typeof unsyncedPhoneQuerySchema>;
