import { DATE_ORDERS, IMPORT_FIELDS } from '@waypost/domain';
import { z } from 'zod';
import { idSchema, localeSchema } from '../../http/schemas';
import { PROBLEM_MESSAGES, type ProblemCode } from './problems';

const fieldSchema = z.enum([
  ...IMPORT_FIELDS.activities,
  ...IMPORT_FIELDS.users,
]);

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
}

export const importOptionsSchema = z.object({
  dryRun: z.stringbool().optional(),
  sheetName: z.string().optional(),
  columnIndexes: z
    .string()
    .transform(parseJson)
    .pipe(z.partialRecord(fieldSchema, z.int().min(0)))
    .optional()
    .meta({
      description:
        'JSON of zero-based column indexes by field, such as `{"title":0,"startDate":2}`. Replaces header recognition.',
    }),
});

export const activityImportOptionsSchema = importOptionsSchema.extend({
  projectId: idSchema,
  dateOrder: z.enum(DATE_ORDERS).optional(),
});

const importErrorSchema = z
  .object({
    code: z.enum(Object.keys(PROBLEM_MESSAGES) as ProblemCode[]),
    message: z.string(),
    row: z
      .int()
      .optional()
      .meta({ description: 'As a spreadsheet program numbers it.' }),
    column: z
      .string()
      .optional()
      .meta({ description: 'The header in the file.' }),
    field: fieldSchema.optional(),
    value: z.string().optional(),
    limit: z.number().optional(),
  })
  .meta({ id: 'ImportError' });

const layoutSchema = z
  .object({
    sheetNames: z.array(z.string()),
    sheetName: z.string(),
    headerRow: z.int(),
    columns: z.array(
      z.object({
        index: z.int(),
        header: z.string(),
        example: z.string(),
        field: fieldSchema.optional(),
      }),
    ),
  })
  .meta({ id: 'ImportLayout' });

const previewRowSchema = z.object({
  row: z.int(),
  isSkipped: z.boolean(),
  values: z.partialRecord(
    fieldSchema,
    z.union([z.string(), z.number()]).optional(),
  ),
});

export const importReportSchema = z
  .object({
    createdCount: z.int().meta({
      description: 'In a dry run, the count that an import would create.',
    }),
    skippedCount: z.int(),
    errorCount: z.int(),
    errors: z.array(importErrorSchema).meta({ description: 'The first 200.' }),
    layout: layoutSchema.optional(),
    previewRows: z.array(previewRowSchema).meta({
      description: 'The first 50 new rows, and the first 50 skipped rows.',
    }),
  })
  .meta({ id: 'ImportReport' });

export const templateParamsSchema = z.object({
  kind: z.enum(['activities', 'users']),
});

export const templateQuerySchema = z.object({
  format: z.enum(['csv', 'xlsx']).default('xlsx'),
  locale: localeSchema.optional(),
});

export type ImportOptions = z.output<typeof importOptionsSchema>;
export type ActivityImportOptions = z.output<
  typeof activityImportOptionsSchema
>;
export type ImportError = z.output<typeof importErrorSchema>;
export type ImportColumn = z.output<typeof layoutSchema>['columns'][number];
export type PreviewRow = z.output<typeof previewRowSchema>;
export type ImportReport = z.output<typeof importReportSchema>;
export type TemplateQuery = z.output<typeof templateQuerySchema>;
