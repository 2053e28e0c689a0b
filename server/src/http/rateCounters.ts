import { createHash } from 'node:crypto';
import { isIPv6 } from 'node:net';
import type { Response } from 'express';
import type { Pool } from 'pg';
import {
  RateLimiterPostgres,
  type RateLimiterRes,
} from 'rate-limiter-flexible';
import { ApiError } from '../errors';

/** Counters in PostgreSQL, which every process shares. */
export function createSharedCounters(
  pool: Pool,
  options: { points: number; duration: number; clearExpiredByTimeout: boolean },
): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    ...options,
  });
}

/** One IPv6 client has a whole /64 network. */
export function getClientNetwork(address: string): string {
  if (!isIPv6(address) || address.includes('.')) {
    return address;
  }
  const [head = [], tail = []] = address
    .split('::')
    .map(half => (half ? half.split(':') : []));
  return [...head, ...Array(8 - head.length - tail.length).fill('0'), ...tail]
    .slice(0, 4)
    .join(':');
}

export function createCounterKey(...parts: string[]): string {
  return createHash('sha256').update(JSON.stringify(parts)).digest('base64url');
}

/** Sets `Retry-After` on `response` and returns the error to throw. */
export function createRateLimitError(
  response: Response,
  reason: string,
  { msBeforeNext }: RateLimiterRes,
): ApiError {
  const delaySeconds = Math.max(1, Math.ceil(msBeforeNext / 1000));
  response.set('Retry-After', String(delaySeconds));
  return new ApiError(
    'rate_limited',
    `${reason}; try again in ${delaySeconds} s`,
  );
}
