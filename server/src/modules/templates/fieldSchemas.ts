import {
  AGGREGATION_TYPES,
  FIELD_TYPES,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
} from '@waypost/domain';
import { z } from 'zod';
import { createTextSchema, localeSchema } from '../../http/schemas';

const MAX_OPTION_COUNT = 200;

export const fieldKeySchema = z.string().regex(/^[A-Za-z][\w-]{0,63}$/);

const optionSchema = createTextSchema(MAX_NAME_LENGTH).min(1);

export function createLocalizedTextSchema(maxLength: number) {
  return z.partialRecord(localeSchema, createTextSchema(maxLength));
}

export const templateFieldSchema = z
  .object({
    key: fieldKeySchema,
    label: createLocalizedTextSchema(MAX_NOTE_LENGTH),
    type: z.enum(FIELD_TYPES),
    required: z.boolean(),
    options: z.array(optionSchema).max(MAX_OPTION_COUNT),
    optionLabels: z
      .record(optionSchema, createLocalizedTextSchema(MAX_NAME_LENGTH))
      .optional(),
    minimum: z.number().optional(),
    maximum: z.number().optional(),
    visibilityCondition: z
      .object({
        fieldKey: fieldKeySchema,
        options: z.array(optionSchema).min(1).max(MAX_OPTION_COUNT),
      })
      .optional(),
    aggregationType: z.enum(AGGREGATION_TYPES).optional(),
  })
  .meta({ id: 'TemplateField' });
