import {
  ACTIVITY_STATUSES,
  MAX_DESCRIPTION_LENGTH,
  MAX_NAME_LENGTH,
  MAX_PLANNED_HOURS,
  MIN_PLANNED_HOURS,
} from '@waypost/domain';
import { z } from 'zod';
import {
  calendarDateSchema,
  createTextSchema,
  expectedVersionSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
  pageQuerySchema,
  searchQuerySchema,
  timestampSchema,
} from '../../http/schemas';
import { externalRefSchema } from '../projects/schemas';

const activityFieldsSchema = z.object({
  projectId: idSchema,
  teamId: idSchema.nullable(),
  templateId: idSchema.nullable(),
  title: nameSchema,
  description: createTextSchema(MAX_DESCRIPTION_LENGTH),
  locationName: createTextSchema(MAX_NAME_LENGTH),
  lat: latitudeSchema.nullable(),
  lng: longitudeSchema.nullable(),
  startDate: calendarDateSchema,
  plannedHours: z
    .number()
    .min(MIN_PLANNED_HOURS)
    .max(MAX_PLANNED_HOURS)
    .nullable(),
  externalRef: externalRefSchema.nullable(),
});

export const activitySchema = activityFieldsSchema
  .extend({
    id: idSchema,
    orgId: idSchema,
    projectName: z.string(),
    teamName: z.string().nullable(),
    templateName: z.string().nullable(),
    status: z.enum(ACTIVITY_STATUSES),
    sendBackReason: z.string().nullable(),
    releasedAt: timestampSchema.nullable(),
    completedAt: timestampSchema.nullable(),
    version: z.int(),
    updatedAt: timestampSchema,
  })
  .meta({ id: 'Activity' });

export const newActivitySchema = activityFieldsSchema
  .partial()
  .required({ projectId: true, title: true, startDate: true });

export const activityChangesSchema = activityFieldsSchema
  .partial()
  .extend({ expectedVersion: expectedVersionSchema });

export const activityFilterSchema = z
  .object({
    search: searchQuerySchema.shape.search,
    projectId: idSchema,
    teamId: idSchema,
    templateId: idSchema,
    status: z.enum(ACTIVITY_STATUSES),
    startDateFrom: calendarDateSchema,
    startDateTo: calendarDateSchema,
  })
  .partial();

export const activityQuerySchema = activityFilterSchema.extend({
  ...pageQuerySchema.shape,
  sort: z
    .enum([
      'title',
      'projectName',
      'teamName',
      'templateName',
      'locationName',
      'startDate',
      'plannedHours',
      'status',
    ])
    .default('startDate'),
  direction: z.enum(['asc', 'desc']).default('desc'),
});

export type NewActivity = z.output<typeof newActivitySchema>;
export type ActivityChanges = z.output<typeof activityChangesSchema>;
export type ActivityFilter = z.output<typeof activityFilterSchema>;
export type ActivityQuery = z.output<typeof activityQuerySchema>;
