import { randomUUID } from 'node:crypto';
import {
  MAX_ACCESS_CODE_ATTEMPTS,
  normalizeDigits,
  normalizeEmail,
} from '@waypost/domain';
import { createErrorResponse, createJsonResponse } from './responses';

export function createSession(store, user) {
  const tokens = { accessToken: randomUUID(), refreshToken: randomUUID() };
  store.sessions.push({ ...tokens, userId: user.id });
  const { id: orgId, ...organisation } = store.organisation;
  const { id, displayName, email, role, locale, active } = user;
  return {
    ...tokens,
    user: { id, orgId, displayName, email, role, locale, active, organisation },
  };
}

export function signIn(store, { email = '', code = '', qrToken }) {
  const accessCode = store.accessCodes.find(candidate =>
    qrToken
      ? candidate.qrToken === qrToken
      : candidate.email === normalizeEmail(email),
  );
  if (
    !accessCode ||
    accessCode.isUsed ||
    accessCode.attemptCount >= MAX_ACCESS_CODE_ATTEMPTS ||
    accessCode.expiresAt <= store.getNow().toISOString()
  ) {
    return createErrorResponse('invalid_code');
  }
  if (!qrToken && accessCode.code !== normalizeDigits(code.trim())) {
    accessCode.attemptCount++;
    return createErrorResponse('invalid_code');
  }
  const user = store.find('users', accessCode.userId);
  if (!user.active) {
    return createErrorResponse('account_not_authorised');
  }
  accessCode.isUsed = true;
  return createJsonResponse(createSession(store, user));
}

export function isRevoked(store, session) {
  return session.isRevoked || !store.find('users', session.userId).active;
}

export function refreshSession(store, { refreshToken }) {
  const session = store.sessions.find(
    candidate => candidate.refreshToken === refreshToken,
  );
  if (!session) {
    return createErrorResponse('session_expired');
  }
  if (isRevoked(store, session)) {
    return createErrorResponse('session_revoked');
  }
  session.accessToken = randomUUID();
  return createJsonResponse({ accessToken: session.accessToken, refreshToken });
}
