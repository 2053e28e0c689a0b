import { MAX_NOTE_LENGTH } from '@waypost/domain';
import { z } from 'zod';
import {
  calendarDateSchema,
  createTextSchema,
  idSchema,
} from '../../http/schemas';
import { RECORD_TYPES } from './reviewSchemas';

const MAX_ACTIVITY_ID_COUNT = 10_000;

export const activityIdListSchema = z
  .array(idSchema)
  .min(1)
  .max(MAX_ACTIVITY_ID_COUNT);

export const reasonBodySchema = z.object({
  reason: createTextSchema(MAX_NOTE_LENGTH).min(1),
});

export const voidRequestSchema = reasonBodySchema.extend({
  recordType: z.enum(RECORD_TYPES),
});

export const newTimeEntrySchema = reasonBodySchema.extend({
  userId: idSchema,
  date: calendarDateSchema,
  minutes: z.number(),
  note: createTextSchema(MAX_NOTE_LENGTH).default(''),
});

export const enteredTimeSchema = newTimeEntrySchema.extend({
  id: idSchema,
  activityId: idSchema,
});

export type VoidRequest = z.output<typeof voidRequestSchema>;
export type NewTimeEntry = z.output<typeof newTimeEntrySchema>;
