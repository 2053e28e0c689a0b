import { parse } from 'cookie';
import type { Request, Response } from 'express';
import type { Config } from '../config';

export const SESSION_COOKIE_NAME = 'waypost_session';

export function getSessionCookie(
  request: Pick<Request, 'headers'>,
): string | undefined {
  return parse(request.headers.cookie ?? '')[SESSION_COOKIE_NAME];
}

export function setSessionCookie(
  response: Response,
  config: Config,
  session: { token: string; lifetimeMs: number },
): void {
  response.cookie(SESSION_COOKIE_NAME, session.token, {
    httpOnly: true,
    sameSite: 'lax',
    secure: config.publicUrl.startsWith('https:'),
    maxAge: session.lifetimeMs,
  });
}
