import {
  MAX_TEMPLATE_FIELD_COUNT,
  MAX_UPDATE_BODY_LENGTH,
} from '@waypost/domain';
import { z } from 'zod';
import {
  createTextSchema,
  expectedVersionSchema,
  idParamsSchema,
  idSchema,
  nameSchema,
  searchQuerySchema,
  timestampSchema,
} from '../../http/schemas';
import { createLocalizedTextSchema, templateFieldSchema } from './fieldSchemas';

const declarationShape = {
  declarationText: createTextSchema(MAX_UPDATE_BODY_LENGTH).nullable(),
  declarationTranslations: createLocalizedTextSchema(MAX_UPDATE_BODY_LENGTH),
};

const contentShape = {
  ...declarationShape,
  fields: z.array(templateFieldSchema),
};

export const templateVersionSchema = z
  .object({
    ...contentShape,
    templateId: idSchema,
    version: z.int(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'TemplateVersion' });

export const templateVersionSummarySchema = z.object({
  version: z.int(),
  fieldCount: z.int(),
  createdAt: timestampSchema,
});

export const templateSchema = z
  .object({
    ...contentShape,
    id: idSchema,
    orgId: idSchema,
    name: nameSchema,
    archivedAt: timestampSchema.nullable(),
    activityCount: z.int(),
    version: z.int(),
    updatedAt: timestampSchema,
  })
  .meta({ id: 'Template' });

const templateInputSchema = z.object({
  ...declarationShape,
  name: nameSchema,
  fields: z
    .array(
      templateFieldSchema.extend({
        required: z.boolean().default(false),
        options: templateFieldSchema.shape.options.default([]),
      }),
    )
    .max(MAX_TEMPLATE_FIELD_COUNT),
});

export const newTemplateSchema = templateInputSchema
  .partial()
  .required({ name: true, fields: true });

export const templateChangesSchema = templateInputSchema.partial().extend({
  archived: z.boolean().optional(),
  expectedVersion: expectedVersionSchema,
});

export const templateQuerySchema = searchQuerySchema.extend({
  archived: z.stringbool().default(false),
});

export const templateVersionParamsSchema = idParamsSchema.extend({
  version: z.coerce.number().pipe(z.int32().min(1)),
});

export type NewTemplate = z.output<typeof newTemplateSchema>;
export type TemplateChanges = z.output<typeof templateChangesSchema>;
export type TemplateQuery = z.output<typeof templateQuerySchema>;
