import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import { pino, type DestinationStream, type Logger } from 'pino';

/** Query parameters and PostgreSQL's details quote tokens, texts and positions, so they are left out. */
function describeError(error: Error) {
  if (error instanceof DrizzleQueryError) {
    return { query: error.query };
  }
  if (error instanceof pg.DatabaseError) {
    const { code, constraint, routine, message } = error;
    const isDataException = code?.startsWith('22');
    return {
      code,
      constraint,
      routine,
      message: isDataException ? undefined : message,
    };
  }
  return {
    message: error.message,
    code: 'code' in error ? error.code : undefined,
  };
}

export function serializeError(error: unknown): object {
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  return {
    type: error.constructor.name,
    ...describeError(error),
    stack: error.stack?.replace(error.message, ''),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

export function createLogger(
  level: string,
  destination?: DestinationStream,
): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
