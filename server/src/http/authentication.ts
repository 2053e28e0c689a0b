import type { Request } from 'express';
import type { AppContext } from '../context';
import { ApiError } from '../errors';
import {
  authenticateSession,
  type Actor,
} from '../modules/auth/sessionService';
import { getSessionCookie } from './sessionCookie';

export interface ActorByAccess {
  public: undefined;
  phone: Actor;
  coordinator: Actor;
  /** A phone or a coordinator; `actor.sessionKind` tells which. */
  signedIn: Actor;
  /** The handler checks the key itself, because it also logs refused calls. */
  apiKey: undefined;
}

export type Access = keyof ActorByAccess;

export function getBearerToken(request: Request): string | undefined {
  return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

/** Browsers state where a request comes from; other clients send neither header. */
export function assertSameOrigin(
  request: Pick<Request, 'headers'>,
  publicUrl: string,
): void {
  const { origin, host, 'sec-fetch-site': fetchSite } = request.headers;
  const isSameOrigin = fetchSite
    ? fetchSite === 'same-origin'
    : !origin ||
      [publicUrl, `http://${host}`, `https://${host}`].includes(origin);
  if (!isSameOrigin) {
    throw new ApiError(
      'cross_site_request',
      'Requests from another site are refused',
    );
  }
}

function authenticateCoordinator(
  context: AppContext,
  request: Request,
): Promise<Actor> {
  if (request.method !== 'GET' && request.method !== 'HEAD') {
    assertSameOrigin(request, context.config.publicUrl);
  }
  return authenticateSession(context, 'browser', getSessionCookie(request));
}

export async function authenticateRequest(
  context: AppContext,
  request: Request,
  access: Access,
): Promise<Actor | undefined> {
  if (access === 'public' || access === 'apiKey') {
    return undefined;
  }
  const bearerToken = getBearerToken(request);
  const isPhone =
    access === 'phone' || (access === 'signedIn' && bearerToken !== undefined);
  return isPhone
    ? authenticateSession(context, 'phone', bearerToken)
    : authenticateCoordinator(context, request);
}
