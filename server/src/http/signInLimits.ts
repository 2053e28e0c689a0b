import { normalizeEmail, type ErrorCode } from '@waypost/domain';
import type { Request, Response } from 'express';
import type { AppContext } from '../context';
import { ApiError } from '../errors';
import type { Route } from './defineRoute';
import { readJsonBody } from './jsonBody';
import {
  createCounterKey,
  createRateLimitError,
  createSharedCounters,
  getClientNetwork,
} from './rateCounters';

const WINDOW_SECONDS = 300;
const MAX_PASSWORD_FAILURES_PER_ADDRESS = 10;
const MAX_PASSWORD_FAILURES_PER_ACCOUNT = 50;
const REFUSAL_REASON = 'Too many failed sign-ins';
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
  'unauthenticated',
];

function isSignInFailure(error: unknown): boolean {
  return error instanceof ApiError && FAILURE_CODES.includes(error.code);
}

/** Limits failed sign-ins, in PostgreSQL. Successes are free, so a whole training can share one address. */
export function limitSignInFailures(
  context: AppContext,
  routes: Route[],
): Route[] {
  const counters = createSharedCounters(context.database.$client, {
    clearExpiredByTimeout: true,
    points: context.config.signInFailureLimit,
    duration: WINDOW_SECONDS,
  });

  async function limitAddress(
    { access }: Route,
    request: Request,
    response: Response,
    signIn: () => Promise<void>,
  ) {
    const key = createCounterKey(access, getClientNetwork(request.ip ?? ''));
    const counter = await counters.get(key);
    if (counter?.remainingPoints === 0) {
      throw createRateLimitError(response, REFUSAL_REASON, counter);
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
        throw createRateLimitError(response, REFUSAL_REASON, counter);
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
      createCounterKey('account', email, getClientNetwork(request.ip ?? '')),
      MAX_PASSWORD_FAILURES_PER_ADDRESS,
      response,
      () =>
        limitGuesses(
          createCounterKey('account', email),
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
          route,
          request,
          response,
          route.path === '/auth/password'
            ? () => limitAccount(request, response, signIn)
            : signIn,
        );
      },
    };
  }

  // Each refused API key writes a row to the exchange log. Those refusals have a counter of their own.
  return routes.map(route =>
    route.access === 'apiKey' || SIGN_IN_PATHS.includes(route.path)
      ? limitRoute(route)
      : route,
  );
}
