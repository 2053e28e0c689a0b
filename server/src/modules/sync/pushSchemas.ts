import {
  MAX_ATTACHMENT_COUNT,
  MAX_DESCRIPTION_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PUSH_ITEM_COUNT,
  MAX_TEXT_ANSWER_LENGTH,
  MAX_UPDATE_BODY_LENGTH,
} from '@waypost/domain';
import { z } from 'zod';
import {
  calendarDateSchema,
  createTextSchema,
  errorCodeSchema,
  idSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
} from '../../http/schemas';
import { fieldKeySchema } from '../templates/fieldSchemas';

const itemSchema = z.object({
  id: idSchema,
  createdAt: instantSchema,
});
const activityItemSchema = itemSchema.extend({ activityId: idSchema });
const noteSchema = createTextSchema(MAX_NOTE_LENGTH).default('');

export const pushItemSchema = z
  .discriminatedUnion('type', [
    activityItemSchema.extend({
      type: z.literal('time_entry'),
      date: calendarDateSchema,
      minutes: z.number(),
      note: noteSchema,
    }),
    activityItemSchema
      .extend({
        type: z.literal('update'),
        body: createTextSchema(MAX_UPDATE_BODY_LENGTH),
        attachmentIds: z.array(idSchema).max(MAX_ATTACHMENT_COUNT),
        declarationAccepted: z.boolean(),
        declarationText: createTextSchema(MAX_DESCRIPTION_LENGTH).nullish(),
        lat: latitudeSchema.nullish(),
        lng: longitudeSchema.nullish(),
      })
      .refine(
        ({ body, attachmentIds }) => body !== '' || attachmentIds.length > 0,
        {
          path: ['body'],
          error: 'must not be empty when attachmentIds is empty',
        },
      )
      .refine(({ lat, lng }) => typeof (lat ?? null) === typeof (lng ?? null), {
        path: ['lat'],
        error: 'must be given together with lng',
      }),
    activityItemSchema.extend({
      type: z.literal('result'),
      templateId: idSchema,
      templateVersion: z.int32().min(1),
      values: z.record(
        fieldKeySchema,
        z.union([createTextSchema(MAX_TEXT_ANSWER_LENGTH), z.number()]),
      ),
    }),
    itemSchema
      .extend({
        type: z.literal('attachment'),
        updateId: idSchema.nullish(),
        resultId: idSchema.nullish(),
        fileName: createTextSchema(255).min(1),
        mime: z
          .string()
          .max(255)
          .regex(/^[\w.+-]+\/[\w.+-]+$/),
        bytes: z.int32().min(0),
        sha256: z.hash('sha256').toLowerCase(),
      })
      .refine(({ updateId, resultId }) => !updateId !== !resultId, {
        path: ['updateId'],
        error: 'exactly one of updateId and resultId is required',
      }),
    activityItemSchema.extend({ type: z.literal('activity_start') }),
    activityItemSchema.extend({
      type: z.literal('completion_request'),
      note: noteSchema,
    }),
  ])
  .meta({ id: 'PushItem' });

export type PushItem = z.output<typeof pushItemSchema>;

/** What a refusal can still say about a malformed item. */
export const itemIdentitySchema = z
  .object({
    id: z.string().max(100).nullable().catch(null),
    type: z
      .enum(pushItemSchema.options.map(option => option.shape.type.value))
      .nullable()
      .catch(null),
    activityId: idSchema.nullable().catch(null),
  })
  .catch({ id: null, type: null, activityId: null });

const rejectionCountsSchema = z
  .record(z.uuid(), z.int32().min(0))
  .describe(
    'By record id, how many refusals of the record the sender has received; 0 for an absent id. A refused record is accepted only with a higher count than it was refused with. Without this field the check is skipped.',
  );

export type RejectionCounts = z.output<typeof rejectionCountsSchema>;

export function createPushBodySchema<Item extends z.ZodType>(item: Item) {
  return z.object({
    items: z.array(item).max(MAX_PUSH_ITEM_COUNT),
    rejectionCounts: rejectionCountsSchema.optional(),
  });
}

export const itemStatusSchema = z
  .object({
    /** Null when a malformed item carried no id. */
    id: z.string().nullable(),
    status: z.int(),
    code: errorCodeSchema.optional(),
    message: z.string().optional(),
  })
  .meta({ id: 'ItemStatus' });

export type ItemStatus = z.output<typeof itemStatusSchema>;

export const pushResponseSchema = z.object({
  itemStatuses: z.array(itemStatusSchema),
});
