import { createHash } from 'node:crypto';
import { isIPv6 } from 'node:net';
import { normalizeEmail, type ErrorCode } from '@waypost/domain';
import type { Request, Response } from 'express';
import {
  RateLimiterPostgres,
  type RateLimiterRes,
} from 'rate-limiter-flexible';
import type { AppContext } from '../context';
import { ApiError } from '../errors';
import type { Route } from './defineRoute';
import { readJsonBody } from './jsonBody';

const WINDOW_SECONDS = 300;
const MAX_PASSWORD_FAILURES_PER_ADDRESS = 10;
const MAX_PASSWORD_FAILURES_PER_ACCOUNT = 50;
const SIGN_IN_PATHS = [
  '/auth/code',
  '/auth/qr',
  '/auth/password',
  '/auth/password-setup',
];
const FAILURE_CODES: ErrorCode[] = [
  'invalid_code',
  'invalid_credentials',
  'invalid_link',
];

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

function createKey(...parts: string[]): string {
  return createHash('sha256').update(JSON.stringify(parts)).digest('base64url');
}

function isSignInFailure(error: unknown): boolean {
  return error instanceof ApiError && FAILURE_CODES.includes(error.code);
}

function refuseAttempt(
  response: Response,
  { msBeforeNext }: RateLimiterRes,
): ApiError {
  const delaySeconds = Math.max(1, Math.ceil(msBeforeNext / 1000));
  response.set('Retry-After', String(delaySeconds));
  return new ApiError(
    'rate_limited',
    `Too many failed sign-ins; try again in ${delaySeconds} s`,
  );
}

/** Limits failed sign-ins, in PostgreSQL. Successes are free, so a whole training can share one address. */
export function limitSignInFailures(
  context: AppContext,
  routes: Route[],
): Route[] {
  const counters = new RateLimiterPostgres({
    storeClient: context.database.$client,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    points: context.config.signInFailureLimit,
    duration: WINDOW_SECONDS,
  });

  async function limitAddress(
    request: Request,
    response: Response,
    signIn: () => Promise<void>,
  ) {
    const key = createKey(getClientNetwork(request.ip ?? ''));
    const counter = await counters.get(key);
    if (counter?.remainingPoints === 0) {
      throw refuseAttempt(response, counter);
    }
    await signIn().catch(async error => {
      if (isSignInFailure(error)) {
        await counters.penalty(key);
      }
      throw error;
    });
  }

  /** Counts before the attempt and refunds afterwards, so that concurrent guesses cannot exceed `limit`. */
  async function limitGuesses(
    key: string,
    limit: number,
    response: Response,
    signIn: () => Promise<void>,
  ) {
    const counter = await counters.penalty(key);
    try {
      if (counter.consumedPoints > limit) {
        throw refuseAttempt(response, counter);
      }
      await signIn();
    } catch (error) {
      if (!isSignInFailure(error)) {
        await counters.reward(key);
      }
      throw error;
    }
    await counters.reward(key);
  }

  // Codes lock themselves after five tries, and tokens are too long to guess. Passwords need more.
  async function limitAccount(
    request: Request,
    response: Response,
    signIn: () => Promise<void>,
  ) {
    await readJsonBody(request, response, 'public');
    const email =
      typeof request.body?.email === 'string'
        ? normalizeEmail(request.body.email)
        : '';
    await limitGuesses(
      createKey('account', email, getClientNetwork(request.ip ?? '')),
      MAX_PASSWORD_FAILURES_PER_ADDRESS,
      response,
      () =>
        limitGuesses(
          createKey('account', email),
          MAX_PASSWORD_FAILURES_PER_ACCOUNT,
          response,
          signIn,
        ),
    );
  }

  function limitRoute(route: Route): Route {
    return {
      ...route,
      handleRequest(routeContext, request, response) {
        const signIn = () =>
          route.handleRequest(routeContext, request, response);
        return limitAddress(
          request,
          response,
          route.path === '/auth/password'
            ? () => limitAccount(request, response, signIn)
            : signIn,
        );
      },
    };
  }

  return routes.map(route =>
    SIGN_IN_PATHS.includes(route.path) ? limitRoute(route) : route,
  );
}
