import { z } from 'zod';
import { localeSchema } from '../../http/schemas';
import { activityFilterSchema } from '../activities/schemas';
import { periodSchema } from '../reports/schemas';

export const exportParamsSchema = z.object({
  dataset: z.enum(['time-entries', 'activities', 'updates', 'results']),
});

export const exportQuerySchema = periodSchema.safeExtend({
  ...activityFilterSchema.shape,
  format: z.enum(['csv', 'xlsx', 'geojson']).default('csv'),
  locale: localeSchema.optional(),
  /** Monitor's filter leaves out drafts. */
  screen: z.enum(['activities', 'monitor']).default('activities'),
});

export type DatasetName = z.output<typeof exportParamsSchema>['dataset'];
export type ExportQuery = z.output<typeof exportQuerySchema>;
