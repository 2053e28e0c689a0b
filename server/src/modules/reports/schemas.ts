import {
  AGGREGATION_TYPES,
  isCalendarDate,
  MAX_DESCRIPTION_LENGTH,
} from '@waypost/domain';
import { z } from 'zod';
import {
  calendarDateSchema,
  createPageSchema,
  createTextSchema,
  idSchema,
  localeSchema,
  pageQuerySchema,
  searchQuerySchema,
  timestampSchema,
} from '../../http/schemas';

export const MAX_REPORT_UPDATE_COUNT = 50;
export const MAX_REPORT_PHOTO_COUNT = 60;

const localizedTextSchema = z.partialRecord(localeSchema, z.string());

/** `safeExtend` keeps the check of the order. */
export const periodSchema = z
  .object({
    from: calendarDateSchema.optional(),
    to: calendarDateSchema.optional(),
  })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    message: 'must not be before from',
  });

const timesheetFilterSchema = z.object({
  month: z
    .string()
    .refine(
      month => isCalendarDate(`${month}-01`),
      'must be a month as YYYY-MM',
    ),
  projectId: idSchema.optional(),
  search: searchQuerySchema.shape.search,
});

export const timesheetQuerySchema = timesheetFilterSchema.extend(
  pageQuerySchema.shape,
);

export const timesheetFileQuerySchema = timesheetFilterSchema.extend({
  locale: localeSchema.optional(),
});

const timeTotalsSchema = z.object({
  /** One element per element of `dates`. */
  dailyMinutes: z.array(z.int()),
  totalMinutes: z.int(),
  /** The part of `totalMinutes` that coordinators entered. */
  enteredMinutes: z.int(),
});

const timeByProjectSchema = timeTotalsSchema.extend({
  projects: z.array(
    timeTotalsSchema.extend({ id: idSchema, name: z.string() }),
  ),
});

export const timesheetSchema = createPageSchema(
  timeByProjectSchema
    .extend({
      id: idSchema,
      displayName: z.string(),
      email: z.string(),
      active: z.boolean(),
      lastSyncAt: timestampSchema.nullable(),
      unsentCount: z.int(),
      /** The person's phone may hold time of this month that the server lacks. */
      isIncomplete: z.boolean(),
    })
    .meta({ id: 'TimesheetPerson' }),
)
  .extend({
    dates: z.array(calendarDateSchema),
    /** Of all pages, as is `incompleteCount`. */
    totals: timeByProjectSchema,
    incompleteCount: z.int(),
  })
  .meta({ id: 'Timesheet' });

export const resultTotalsQuerySchema = periodSchema.safeExtend({
  projectId: idSchema.optional(),
  templateId: idSchema.optional(),
});

const fieldTotalSchema = z.object({
  key: z.string(),
  label: localizedTextSchema,
  answerCount: z.int(),
});

export const templateTotalsSchema = z
  .object({
    templateId: idSchema,
    name: z.string(),
    resultCount: z.int(),
    numberFields: z.array(
      fieldTotalSchema.extend({
        aggregationType: z.enum(AGGREGATION_TYPES),
        /** Null when `aggregationType` is `none`. */
        value: z.number().nullable(),
        minimum: z.number(),
        maximum: z.number(),
      }),
    ),
    choiceFields: z.array(
      fieldTotalSchema.extend({
        options: z.array(
          z.object({
            option: z.string(),
            label: localizedTextSchema,
            count: z.int(),
          }),
        ),
      }),
    ),
  })
  .meta({ id: 'TemplateTotals' });

export const reportUpdatesQuerySchema = periodSchema.safeExtend({
  projectId: idSchema,
  ...pageQuerySchema.shape,
});

export const reportUpdatesSchema = createPageSchema(
  z
    .object({
      id: idSchema,
      activityTitle: z.string(),
      locationName: z.string(),
      authorName: z.string(),
      body: z.string(),
      /** In the organisation's time zone. */
      date: calendarDateSchema,
      /** Only photos whose files have arrived. */
      photoIds: z.array(idSchema),
    })
    .meta({ id: 'ReportUpdate' }),
).extend({ maxUpdateCount: z.int(), maxPhotoCount: z.int() });

export const projectReportSchema = periodSchema.safeExtend({
  projectId: idSchema,
  locale: localeSchema.optional(),
  summary: createTextSchema(MAX_DESCRIPTION_LENGTH).default(''),
  updateIds: z.array(idSchema).max(MAX_REPORT_UPDATE_COUNT).default([]),
  /** Photos of the updates in `updateIds`. */
  photoIds: z.array(idSchema).max(MAX_REPORT_PHOTO_COUNT).default([]),
});

export type TimesheetFilter = z.output<typeof timesheetFilterSchema>;
export type TimesheetQuery = z.output<typeof timesheetQuerySchema>;
export type TimesheetFileQuery = z.output<typeof timesheetFileQuerySchema>;
export type TimeTotals = z.output<typeof timeTotalsSchema>;
export type TemplateTotals = z.output<typeof templateTotalsSchema>;
export type ReportUpdatesQuery = z.output<typeof reportUpdatesQuerySchema>;
export type ProjectReportRequest = z.output<typeof projectReportSchema>;
