import {
  MAX_BULK_ACTIVITY_COUNT,
  MAX_DATE_SHIFT_DAY_COUNT,
} from '@waypost/domain';
import { z } from 'zod';
import { idSchema } from '../../http/schemas';

const dayCountSchema = z
  .int()
  .min(-MAX_DATE_SHIFT_DAY_COUNT)
  .max(MAX_DATE_SHIFT_DAY_COUNT);

const skipReasonSchema = z.enum([
  'not_found',
  'not_draft',
  'no_team',
  'completed',
  'other_project',
  'project_archived',
  'date_out_of_range',
]);

const skipsShape = {
  skippedCount: z.int(),
  skips: z.array(
    z
      .object({ reason: skipReasonSchema, count: z.int() })
      .meta({ id: 'ActivitySkip' }),
  ),
};

export const activityIdsSchema = z.object({
  activityIds: z.array(idSchema).max(MAX_BULK_ACTIVITY_COUNT),
});
export const teamChangeSchema = activityIdsSchema.extend({ teamId: idSchema });
export const templateChangeSchema = activityIdsSchema.extend({
  templateId: idSchema.nullable(),
});
export const dateShiftSchema = activityIdsSchema.extend({
  dayCount: dayCountSchema,
});
export const duplicationSchema = activityIdsSchema.extend({
  dayCount: dayCountSchema.default(0),
});

export const releaseResultSchema = z.object({
  releasedCount: z.int(),
  ...skipsShape,
});
export const bulkResultSchema = z
  .object({ changedCount: z.int(), ...skipsShape })
  .meta({ id: 'ActivityBulkResult' });

export type SkipReason = z.output<typeof skipReasonSchema>;
export type TeamChange = z.output<typeof teamChangeSchema>;
export type TemplateChange = z.output<typeof templateChangeSchema>;
export type DateShift = z.output<typeof dateShiftSchema>;
