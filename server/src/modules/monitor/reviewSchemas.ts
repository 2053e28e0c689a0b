import { z } from 'zod';
import {
  calendarDateSchema,
  idSchema,
  localeSchema,
  pageQuerySchema,
  timestampSchema,
} from '../../http/schemas';
import { templateFieldSchema } from '../templates/fieldSchemas';
import { monitoredActivitySchema } from './schemas';

export const RECORD_TYPES = ['time_entry', 'update', 'result'] as const;

/** Changes made on a phone are read from `statusRequests`, which has their note and the phone's time. */
export const AUDITED_STATUS_ACTIONS = [
  'release',
  'reject_completion',
  'complete',
  'reopen',
] as const;

export const activityReviewSchema = monitoredActivitySchema
  .extend({
    /** The fallback language of template labels. */
    organisationLocale: localeSchema,
    /** Current team members, and everyone else who has logged time. */
    people: z.array(
      z.object({
        userId: idSchema,
        displayName: z.string(),
        loggedMinutes: z.int(),
      }),
    ),
  })
  .meta({ id: 'ActivityReview' });

export const reviewAttachmentSchema = z
  .object({
    id: idSchema,
    fileName: z.string(),
    mime: z.string(),
    bytes: z.int(),
    isUploaded: z.boolean(),
    userName: z.string(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'ReviewAttachment' });

const recordSchema = z.object({
  id: idSchema,
  userName: z.string(),
  createdAt: timestampSchema,
  receivedAt: timestampSchema,
  voidedAt: timestampSchema.nullable(),
  voidedByName: z.string().nullable(),
  voidReason: z.string().nullable(),
});

export const timelineItemSchema = z
  .discriminatedUnion('type', [
    recordSchema.extend({
      type: z.literal('time_entry'),
      date: calendarDateSchema,
      minutes: z.int(),
      note: z.string(),
      enteredByName: z.string().nullable(),
      entryReason: z.string().nullable(),
    }),
    recordSchema.extend({
      type: z.literal('update'),
      body: z.string(),
      declarationAccepted: z.boolean(),
      declarationText: z.string().nullable(),
      /** Null unless both the update and the activity have a position. */
      distanceMeters: z.int().nullable(),
      attachments: z.array(reviewAttachmentSchema),
    }),
    recordSchema.extend({
      type: z.literal('result'),
      templateName: z.string(),
      templateVersion: z.int(),
      /** The fields of `templateVersion`. */
      fields: z.array(templateFieldSchema),
      values: z.record(z.string(), z.union([z.string(), z.number()])),
      attachments: z.array(reviewAttachmentSchema),
    }),
    z.object({
      type: z.literal('status_change'),
      id: z.string(),
      action: z.enum([
        ...AUDITED_STATUS_ACTIONS,
        'start',
        'request_completion',
      ]),
      /** Null when an API key acted. */
      userName: z.string().nullable(),
      createdAt: timestampSchema,
      note: z.string(),
    }),
  ])
  .meta({ id: 'TimelineItem' });

export const timelineQuerySchema = pageQuerySchema.extend({
  type: z.enum(RECORD_TYPES).optional(),
});

export type RecordType = (typeof RECORD_TYPES)[number];
export type PageQuery = z.output<typeof pageQuerySchema>;
export type TimelineItem = z.output<typeof timelineItemSchema>;
export type TimelineQuery = z.output<typeof timelineQuerySchema>;
