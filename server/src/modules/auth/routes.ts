import { assertSameOrigin } from '../../http/authentication';
import { defineRoute } from '../../http/defineRoute';
import {
  SESSION_COOKIE_NAME,
  setSessionCookie,
} from '../../http/sessionCookie';
import { signInWithAccessCode } from './accessCodeService';
import { setPasswordWithLink, signInWithPassword } from './passwordService';
import {
  codeSignInSchema,
  passwordSetupSchema,
  passwordSignInSchema,
  phoneSessionSchema,
  qrSignInSchema,
  refreshSchema,
  tokenPairSchema,
  userResponseSchema,
} from './schemas';
import {
  endSession,
  getSessionUser,
  refreshPhoneSession,
} from './sessionService';

export const authRoutes = [
  defineRoute(
    {
      method: 'post',
      path: '/auth/code',
      summary: 'Sign a phone in with a one-time code',
      access: 'public',
      body: codeSignInSchema,
      response: phoneSessionSchema,
    },
    ({ context, body }) => signInWithAccessCode(context, body),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/auth/qr',
      summary: 'Sign a phone in with a QR token',
      access: 'public',
      body: qrSignInSchema,
      response: phoneSessionSchema,
    },
    ({ context, body }) => signInWithAccessCode(context, body),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/auth/refresh',
      summary: 'Issue a new access token',
      access: 'public',
      body: refreshSchema,
      response: tokenPairSchema,
    },
    ({ context, body }) => refreshPhoneSession(context, body.refreshToken),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/auth/password-setup',
      summary: 'Set a password with a one-time link',
      access: 'public',
      body: passwordSetupSchema,
    },
    ({ context, body }) => setPasswordWithLink(context, body),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/auth/password',
      summary: 'Sign a coordinator in and set the session cookie',
      access: 'public',
      body: passwordSignInSchema,
      response: userResponseSchema,
    },
    async ({ context, body, request, response }) => {
      assertSameOrigin(request, context.config.publicUrl);
      const session = await signInWithPassword(context, body);
      setSessionCookie(response, context.config, session);
      return { user: session.user };
    },
  ),
  defineRoute(
    {
      method: 'get',
      path: '/auth/session',
      summary: 'Get the signed-in user',
      access: 'signedIn',
      response: userResponseSchema,
    },
    ({ context, actor }) => getSessionUser(context, actor),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/auth/sign-out',
      summary: 'End the session',
      access: 'signedIn',
    },
    async ({ context, actor, response }) => {
      await endSession(context, actor);
      if (actor.sessionKind === 'browser') {
        response.clearCookie(SESSION_COOKIE_NAME);
      }
    },
  ),
];
