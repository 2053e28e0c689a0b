import type { z } from 'zod';
import { ApiError } from '../errors';

const MAX_DETAIL_COUNT = 20;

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

export function createInputError({ issues }: z.ZodError): ApiError {
  const details = issues
    .slice(0, MAX_DETAIL_COUNT)
    .map(({ path, message }) => ({ field: path.join('.') || 'body', message }));
  return new ApiError(
    'invalid_input',
    details.map(({ field, message }) => `${field}: ${message}`).join('; '),
    details,
  );
}
