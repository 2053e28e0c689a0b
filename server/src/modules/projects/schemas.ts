import { MAX_DESCRIPTION_LENGTH } from '@waypost/domain';
import { z } from 'zod';
import {
  calendarDateSchema,
  createTextSchema,
  expectedVersionSchema,
  idSchema,
  nameSchema,
  searchQuerySchema,
  timestampSchema,
} from '../../http/schemas';

export const externalRefSchema = createTextSchema(255).min(1);

const projectFieldsSchema = z.object({
  name: nameSchema,
  description: createTextSchema(MAX_DESCRIPTION_LENGTH),
  startDate: calendarDateSchema,
  endDate: calendarDateSchema.nullable(),
  externalRef: externalRefSchema.nullable(),
  countryCode: z
    .string()
    .regex(/^[A-Z]{2}$/)
    .nullable(),
  sectorCode: z
    .string()
    .regex(/^\d{5}$/)
    .nullable(),
});

export const projectSchema = projectFieldsSchema
  .extend({
    id: idSchema,
    orgId: idSchema,
    archivedAt: timestampSchema.nullable(),
    version: z.int(),
    updatedAt: timestampSchema,
  })
  .meta({ id: 'Project' });

export const newProjectSchema = projectFieldsSchema
  .partial()
  .required({ name: true, startDate: true });

export const projectChangesSchema = projectFieldsSchema.partial().extend({
  archived: z.boolean().optional(),
  expectedVersion: expectedVersionSchema,
});

export const projectQuerySchema = searchQuerySchema.extend({
  archived: z.stringbool().default(false),
});

export type NewProject = z.output<typeof newProjectSchema>;
export type ProjectChanges = z.output<typeof projectChangesSchema>;
export type ProjectQuery = z.output<typeof projectQuerySchema>;
