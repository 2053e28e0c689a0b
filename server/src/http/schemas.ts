import {
  ERROR_STATUSES,
  isCalendarDate,
  isEmail,
  LOCALES,
  MAX_NAME_LENGTH,
  normalizeEmail,
  type ErrorCode,
} from '@waypost/domain';
import { z } from 'zod';

const MAX_PAGE_SIZE = 200;
const MAX_PAGE_NUMBER = 1_000_000;

/** PostgreSQL stores neither NUL characters nor unpaired surrogates. */
function isStorableText(text: string): boolean {
  return !text.includes('\0') && !/\p{Surrogate}/u.test(text);
}

/** Every text that reaches the database is declared with this. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine(
      isStorableText,
      'must not contain NUL characters or unpaired surrogates',
    );
}

export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const nameSchema = createTextSchema(MAX_NAME_LENGTH).min(1);
export const emailSchema = createTextSchema(254)
  .overwrite(normalizeEmail)
  .refine(isEmail, 'must be an e-mail address');
export const localeSchema = z.enum(LOCALES).meta({ id: 'Locale' });
export const calendarDateSchema = z
  .string()
  .refine(isCalendarDate, 'must be an existing date as YYYY-MM-DD')
  .meta({ format: 'date' });
/** For requests. The bounds keep out years and offsets that PostgreSQL refuses. */
export const instantSchema = z.iso
  .datetime({ offset: true })
  .regex(
    /^(19|2\d)\d\d-.{1,30}(Z|[+-](0\d|1[0-5]):\d\d)$/,
    'must be in the years 1900 to 2999, at most 15 hours from UTC',
  );
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const expectedVersionSchema = z.int32().min(1).optional();

/** For responses: handlers return a `Date`, which JSON carries as an ISO string. */
export const timestampSchema = z.date().meta({ format: 'date-time' });

export const pageQuerySchema = z.object({
  page: z.coerce.number().int().min(1).max(MAX_PAGE_NUMBER).default(1),
  pageSize: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(50),
});

export const searchQuerySchema = pageQuerySchema.extend({
  search: createTextSchema(MAX_NAME_LENGTH).optional(),
});

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), totalCount: z.int() });
}

export const errorCodeSchema = z
  .enum(Object.keys(ERROR_STATUSES) as ErrorCode[])
  .meta({ id: 'ErrorCode' });

export const errorSchema = z
  .object({
    code: errorCodeSchema,
    message: z.string(),
    details: z
      .array(z.object({ field: z.string(), message: z.string() }))
      .optional(),
  })
  .meta({ id: 'Error' });
