import { z } from 'zod';
import {
  idSchema,
  instantSchema,
  pageQuerySchema,
  timestampSchema,
} from '../../http/schemas';
import { activitySchema, newActivitySchema } from '../activities/schemas';
import { newProjectSchema, projectSchema } from '../projects/schemas';
import { templateTotalsSchema } from '../reports/schemas';

export const MAX_RECORD_COUNT = 20_000;

export const exchangeQuerySchema = pageQuerySchema.extend({
  changedSince: instantSchema.optional().meta({
    description: 'The `cursor` of the first page of the previous read',
  }),
  afterId: idSchema.optional().meta({
    description: 'The last project id of the previous page, in place of `page`',
  }),
});

const totalsShape = {
  loggedHours: z.number(),
  loggedMinutes: z.int(),
  resultTotals: z.array(templateTotalsSchema),
};

const exportedActivitySchema = activitySchema
  .pick({
    id: true,
    externalRef: true,
    projectId: true,
    title: true,
    description: true,
    locationName: true,
    lat: true,
    lng: true,
    startDate: true,
    plannedHours: true,
    status: true,
    releasedAt: true,
    completedAt: true,
    updatedAt: true,
  })
  .extend({ ...totalsShape, lastReportAt: timestampSchema.nullable() });

const exportedProjectSchema = projectSchema
  .omit({ orgId: true, version: true })
  .extend({ ...totalsShape, activities: z.array(exportedActivitySchema) });

export const exchangePageSchema = z
  .object({
    projects: z.array(exportedProjectSchema),
    totalCount: z.int(),
    cursor: timestampSchema,
  })
  .meta({ id: 'ExchangePage' });

const activityInputSchema = newActivitySchema
  .omit({ projectId: true, teamId: true, templateId: true })
  .extend({ id: idSchema.nullable() })
  .partial();

const projectInputSchema = newProjectSchema
  .extend({
    id: idSchema.nullable(),
    activities: z.array(activityInputSchema).max(MAX_RECORD_COUNT),
  })
  .partial();

export const exchangeInputSchema = z
  .object({ projects: z.array(projectInputSchema).max(MAX_RECORD_COUNT) })
  .meta({ id: 'ExchangeInput' });

const outcomeSchema = z.object({
  id: idSchema,
  externalRef: z.string().nullable(),
  outcome: z.enum(['created', 'updated', 'unchanged']),
});

const outcomeCountsSchema = z.object({
  created: z.int(),
  updated: z.int(),
  unchanged: z.int(),
});

export const importResultSchema = z.object({
  projects: z.array(
    outcomeSchema.extend({ activities: z.array(outcomeSchema) }),
  ),
  projectCounts: outcomeCountsSchema,
  activityCounts: outcomeCountsSchema,
});

export type PageQuery = z.output<typeof pageQuerySchema>;
export type ExchangeQuery = z.output<typeof exchangeQuerySchema>;
export type ExchangePage = z.output<typeof exchangePageSchema>;
export type ExportedProject = z.output<typeof exportedProjectSchema>;
export type ExportedActivity = z.output<typeof exportedActivitySchema>;
export type ProjectInput = z.output<typeof projectInputSchema>;
export type ActivityInput = z.output<typeof activityInputSchema>;
export type Outcome = z.output<typeof outcomeSchema>['outcome'];
export type ImportResult = z.output<typeof importResultSchema>;
