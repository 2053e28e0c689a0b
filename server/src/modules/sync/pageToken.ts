import { z } from 'zod';
import { createFieldError } from '../../errors';
import { idSchema, instantSchema } from '../../http/schemas';
import { STREAMS } from './changeRepository';

const pagePositionSchema = z.object({
  since: instantSchema,
  /** Taken before the first page and carried to the last. */
  cursor: instantSchema,
  stream: z.enum(STREAMS),
  afterId: idSchema.nullable(),
});

export type PagePosition = z.output<typeof pagePositionSchema>;

/** The token needs no signature: it only selects among rows that the caller may see. */
export function formatPageToken(position: PagePosition): string {
  return Buffer.from(JSON.stringify(position)).toString('base64url');
}

export function parsePageToken(pageToken: string): PagePosition {
  try {
    return pagePositionSchema.parse(
      JSON.parse(Buffer.from(pageToken, 'base64url').toString()),
    );
  } catch {
    throw createFieldError('pageToken', 'must be the nextPageToken of a pull');
  }
}
