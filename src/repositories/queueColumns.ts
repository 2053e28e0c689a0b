import { sql } from 'kysely';
import type { FailureCause } from '../database/tables';

export const QUEUE_TABLES = ['outbox', 'uploads'] as const;

export const PENDING_COLUMNS = {
  attemptCount: 0,
  failureCause: null,
  errorCode: null,
};

export function createFailedAttemptColumns(maxAttemptCount: number) {
  return {
    attemptCount: sql<number>`attemptCount + 1`,
    failureCause: sql<FailureCause | null>`case when attemptCount + 1 >= ${maxAttemptCount}
      then 'retry_exhausted' end`,
  };
}
