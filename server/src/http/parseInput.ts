import type { z } from 'zod';
import { ApiError } from '../errors';

const MAX_DETAIL_COUNT = 20;
const MAX_FIELD_LENGTH = 200;

/** Throws `invalid_input`, naming each invalid field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const parsed = schema.safeParse(input);
  if (parsed.success) {
    return parsed.data;
  }
  throw createInputError(parsed.error);
}

/** A path can hold a key of the input, and the message that quotes it may be stored. */
function formatField(path: PropertyKey[]): string {
  return (
    path
      .join('.')
      .slice(0, MAX_FIELD_LENGTH)
      .replace(/[\p{Control}\p{Surrogate}]/gu, '\uFFFD') || 'body'
  );
}

export function createInputError({ issues }: z.ZodError): ApiError {
  const details = issues
    .slice(0, MAX_DETAIL_COUNT)
    .map(({ path, message }) => ({ field: formatField(path), message }));
  return new ApiError(
    'invalid_input',
    details.map(({ field, message }) => `${field}: ${message}`).join('; '),
    details,
  );
}
