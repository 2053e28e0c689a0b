import { api, getErrorCode, type Schemas } from './client';

export type SignedInUser = Schemas['SignedInUser'];

export const sessionQueryOptions = api.queryOptions('get', '/auth/session');

export function isSessionError(error: unknown): boolean {
  return ['unauthenticated', 'session_expired', 'session_revoked'].includes(
    getErrorCode(error),
  );
}
