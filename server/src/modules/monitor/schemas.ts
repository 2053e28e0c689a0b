import {
  ACTIVITY_STATUSES,
  countDaysBetween,
  MAX_NAME_LENGTH,
} from '@waypost/domain';
import { z } from 'zod';
import {
  calendarDateSchema,
  createTextSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from '../../http/schemas';

const MAX_PERIOD_DAY_COUNT = 366;

const statusSchema = z.enum(ACTIVITY_STATUSES);

export const monitorScopeSchema = z.object({
  projectId: idSchema.optional(),
  teamId: idSchema.optional(),
});

const monitorFilterSchema = monitorScopeSchema.extend({
  status: statusSchema.optional(),
  search: createTextSchema(MAX_NAME_LENGTH).optional(),
});

export const monitorQuerySchema = monitorFilterSchema.extend(
  pageQuerySchema.shape,
);

export const monitoredActivitySchema = z
  .object({
    id: idSchema,
    title: z.string(),
    status: statusSchema,
    projectId: idSchema,
    projectName: z.string(),
    teamId: idSchema,
    teamName: z.string(),
    startDate: calendarDateSchema,
    locationName: z.string(),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    sendBackReason: z.string().nullable(),
    plannedHours: z.number().nullable(),
    loggedMinutes: z.int(),
    lastReportAt: timestampSchema.nullable(),
  })
  .meta({ id: 'MonitoredActivity' });

export const monitorSummarySchema = z
  .object({
    activityCount: z.int(),
    inProgressCount: z.int(),
    /** Activities in progress whose logged time exceeds their planned hours. */
    overrunCount: z.int(),
    completionRequestCount: z.int(),
    completedCount: z.int(),
    plannedHours: z.number(),
    loggedMinutes: z.int(),
    /** The part of `loggedMinutes` on activities without planned hours. */
    unplannedMinutes: z.int(),
  })
  .meta({ id: 'MonitorSummary' });

export const dailyTimeQuerySchema = monitorScopeSchema
  .extend({ from: calendarDateSchema, to: calendarDateSchema })
  .refine(
    ({ from, to }) =>
      from <= to && countDaysBetween(from, to) < MAX_PERIOD_DAY_COUNT,
    {
      path: ['to'],
      message: `must end a period of 1 to ${MAX_PERIOD_DAY_COUNT} days that starts at from`,
    },
  );

export const dailyTimeSchema = z.object({
  days: z.array(z.object({ date: calendarDateSchema, minutes: z.int() })),
});

export const mapQuerySchema = monitorFilterSchema.extend({
  south: z.coerce.number().default(-90),
  north: z.coerce.number().default(90),
  west: z.coerce.number().default(-180),
  east: z.coerce.number().default(180),
});

export const mapSchema = z.object({
  /** True when each point stands for the activities of one status in one grid cell. */
  isAggregated: z.boolean(),
  points: z.array(
    z
      .object({
        lat: z.number(),
        lng: z.number(),
        status: statusSchema,
        activityCount: z.int(),
        /** The point's activity, or one of them when `activityCount` exceeds 1. */
        activityId: idSchema,
        title: z.string(),
      })
      .meta({ id: 'MapPoint' }),
  ),
});

export type MonitorScope = z.output<typeof monitorScopeSchema>;
export type MonitorFilter = z.output<typeof monitorFilterSchema>;
export type MonitorQuery = z.output<typeof monitorQuerySchema>;
export type DailyTimeQuery = z.output<typeof dailyTimeQuerySchema>;
export type MapQuery = z.output<typeof mapQuerySchema>;
