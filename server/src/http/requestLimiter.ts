import type { Request, Response } from 'express';
import type { Pool } from 'pg';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import {
  createCounterKey,
  createRateLimitError,
  createSharedCounters,
  getClientNetwork,
} from './rateCounters';

const WINDOW_SECONDS = 60;
const BATCHES_PER_LIMIT = 100;

export interface RequestLimiter {
  /** Counts against `userId`, or against the client's address without one. Throws `rate_limited` past the limit. */
  countRequest: (
    request: Request,
    response: Response,
    userId: string | undefined,
  ) => Promise<void>;
}

/**
 * Counts in memory, and adds each full batch to the counter that all processes share.
 * A client below one batch per minute, as a syncing phone is, causes no query.
 */
export function createRequestLimiter(
  pool: Pool,
  limit: number,
): RequestLimiter {
  const options = { points: limit, duration: WINDOW_SECONDS };
  const batchSize = Math.ceil(limit / BATCHES_PER_LIMIT);
  const localCounters = new RateLimiterMemory(options);
  // The sign-in limiter deletes the expired rows of the same table.
  const sharedCounters = createSharedCounters(pool, {
    ...options,
    clearExpiredByTimeout: false,
  });
  return {
    async countRequest(request, response, userId) {
      const client = userId ?? getClientNetwork(request.ip ?? '');
      let counter = await localCounters.penalty(client);
      if (
        counter.consumedPoints <= limit &&
        counter.consumedPoints % batchSize === 0
      ) {
        counter = await sharedCounters.penalty(
          createCounterKey('requests', client),
          batchSize,
        );
        if (counter.consumedPoints > limit) {
          await localCounters.block(
            client,
            Math.max(1, counter.msBeforeNext / 1000),
          );
        }
      }
      if (counter.consumedPoints > limit) {
        throw createRateLimitError(
          response,
          `More than ${limit} requests in a minute`,
          counter,
        );
      }
    },
  };
}
