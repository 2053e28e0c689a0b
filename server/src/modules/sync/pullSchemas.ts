import { ACTIVITY_STATUSES, USER_ROLES } from '@waypost/domain';
import { z } from 'zod';
import {
  createTextSchema,
  instantSchema,
  localeSchema,
  timestampSchema,
} from '../../http/schemas';
import { templateFieldSchema } from '../templates/fieldSchemas';

export const pullQuerySchema = z.object({
  since: instantSchema.optional(),
  /** The most activities, records and totals that one page holds together. */
  pageSize: z.coerce.number().int().min(1).max(5000).default(1000),
  pageToken: z.string().max(1000).optional(),
  scopeHash: createTextSchema(100).optional(),
  /** The phone's report, sent with the first page of each cycle. */
  unsentCount: z.coerce.number().int().min(0).max(1_000_000).optional(),
  deviceName: createTextSchema(120).optional(),
});

const activitySchema = z
  .object({
    id: z.string(),
    projectId: z.string(),
    teamId: z.string(),
    templateId: z.string().nullable(),
    title: z.string(),
    description: z.string(),
    locationName: z.string(),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    startDate: z.string(),
    plannedHours: z.number().nullable(),
    status: z.enum(ACTIVITY_STATUSES),
    sendBackReason: z.string().nullable(),
    releasedAt: z.iso.datetime().nullable(),
    completedAt: z.iso.datetime().nullable(),
    updatedAt: z.iso.datetime(),
  })
  .meta({ id: 'PulledActivity' });

const recordSchema = z.object({
  id: z.string(),
  activityId: z.string(),
  userId: z.string(),
  createdAt: z.iso.datetime(),
});
const voidableRecordSchema = recordSchema.extend({
  voidedAt: z.iso.datetime().nullable(),
  voidReason: z.string().nullable(),
});

export const pullPageSchema = z
  .object({
    activities: z.array(activitySchema),
    projects: z.array(
      z.object({
        id: z.string(),
        name: z.string(),
        description: z.string(),
        startDate: z.string(),
        endDate: z.string().nullable(),
      }),
    ),
    teams: z.array(
      z.object({
        id: z.string(),
        projectId: z.string(),
        name: z.string(),
        leaderId: z.string(),
        memberIds: z.array(z.string()),
      }),
    ),
    /** The latest version of each template, and the earlier versions that sent results refer to. */
    templates: z.array(
      z.object({
        id: z.string(),
        version: z.int(),
        name: z.string(),
        declarationText: z.string().nullable(),
        declarationTranslations: z.partialRecord(localeSchema, z.string()),
        fields: z.array(templateFieldSchema),
      }),
    ),
    users: z.array(
      z.object({
        id: z.string(),
        displayName: z.string(),
        role: z.enum(USER_ROLES),
        active: z.boolean(),
      }),
    ),
    timeEntries: z.array(
      voidableRecordSchema.extend({
        date: z.string(),
        minutes: z.int(),
        note: z.string(),
        enteredById: z.string().nullable(),
        entryReason: z.string().nullable(),
      }),
    ),
    updates: z.array(
      voidableRecordSchema.extend({
        body: z.string(),
        attachmentIds: z.array(z.string()),
        declarationAccepted: z.boolean(),
        declarationText: z.string().nullable(),
        lat: z.number().nullable(),
        lng: z.number().nullable(),
      }),
    ),
    results: z.array(
      voidableRecordSchema.extend({
        templateId: z.string(),
        templateVersion: z.int(),
        values: z.record(z.string(), z.union([z.string(), z.number()])),
      }),
    ),
    attachments: z.array(
      recordSchema.extend({
        updateId: z.string().nullable(),
        resultId: z.string().nullable(),
        fileName: z.string(),
        mime: z.string(),
        bytes: z.int(),
        sha256: z.string(),
        remoteKey: z.string().nullable(),
      }),
    ),
    statusRequests: z.array(
      recordSchema.extend({
        type: z.enum(['activity_start', 'completion_request']),
        note: z.string(),
      }),
    ),
    /** Excludes the caller's own and voided records. An activity without a row has zero of each. */
    activityTotals: z.array(
      z.object({
        activityId: z.string(),
        otherUserMinutes: z.int(),
        otherUserResultCount: z.int(),
      }),
    ),
    nextPageToken: z.string().nullable(),
    /** The remaining fields are on the last page only. */
    cursor: z.string().optional(),
    databaseEpoch: z.string().optional(),
    scopeHash: z.string().optional(),
    visibleActivityIds: z.array(z.string()).optional(),
    serverTime: timestampSchema.optional(),
    organisation: z
      .object({ name: z.string(), defaultLocale: localeSchema })
      .optional(),
  })
  .meta({ id: 'PullPage' });

export type PullQuery = z.output<typeof pullQuerySchema>;
export type PullPage = z.output<typeof pullPageSchema>;
