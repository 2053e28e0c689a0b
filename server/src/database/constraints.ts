import pg from 'pg';
import type { ApiError } from '../errors';

export function isUniqueViolation(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === '23505';
}

/**
 * Awaits `operation` and turns the violation of a named constraint into its API error. Unlike a
 * check before the write, a constraint also holds under concurrent requests.
 */
export async function translateViolations<Result>(
  operation: PromiseLike<Result>,
  errorsByConstraint: Record<string, ApiError>,
): Promise<Result> {
  try {
    return await operation;
  } catch (error) {
    const cause = error instanceof Error ? error.cause : undefined;
    const constraint =
      cause instanceof pg.DatabaseError ? cause.constraint : undefined;
    throw errorsByConstraint[constraint ?? ''] ?? error;
  }
}
