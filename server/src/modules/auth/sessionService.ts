import type { AppContext } from '../../context';
import type { Executor } from '../../database/connection';
import { ApiError } from '../../errors';
import {
  findSession,
  getSignedInUser,
  insertSession,
  updateSession,
  type SessionKind,
} from './sessionRepository';
import { addMilliseconds, createToken, hashToken } from './tokens';

const HOUR_MS = 3_600_000;
const ACCESS_TOKEN_LIFETIME_MS = 12 * HOUR_MS;
const REFRESH_TOKEN_LIFETIME_MS = 90 * 24 * HOUR_MS;
const BROWSER_SESSION_LIFETIME_MS = 14 * 24 * HOUR_MS;

/** The signed-in user behind a request. */
export interface Actor {
  orgId: string;
  userId: string;
  sessionId: string;
  sessionKind: SessionKind;
}

type StoredSession = NonNullable<Awaited<ReturnType<typeof findSession>>>;

function assertNotRevoked(session: StoredSession): void {
  const isDemoted =
    session.kind === 'browser' && session.role !== 'coordinator';
  if (session.revokedAt || !session.isUserActive || isDemoted) {
    throw new ApiError('session_revoked', 'The session was ended');
  }
}

function createPhoneTokenColumns(accessToken: string, now: Date) {
  return {
    accessTokenHash: hashToken(accessToken),
    accessExpiresAt: addMilliseconds(now, ACCESS_TOKEN_LIFETIME_MS),
    refreshExpiresAt: addMilliseconds(now, REFRESH_TOKEN_LIFETIME_MS),
  };
}

export async function authenticateSession(
  context: AppContext,
  kind: SessionKind,
  token: string | undefined,
): Promise<Actor> {
  const session = token
    ? await findSession(
        context.database.$client,
        'accessTokenHash',
        hashToken(token),
      )
    : undefined;
  if (session?.kind !== kind) {
    throw new ApiError('unauthenticated', 'Sign-in is required');
  }
  assertNotRevoked(session);
  if (session.accessExpiresAt <= context.getNow()) {
    throw new ApiError('unauthenticated', 'The access token has expired');
  }
  return {
    orgId: session.orgId,
    userId: session.userId,
    sessionId: session.id,
    sessionKind: kind,
  };
}

export async function createPhoneSession(
  executor: Executor,
  userId: string,
  now: Date,
) {
  const user = await getSignedInUser(executor, userId);
  const tokens = { accessToken: createToken(), refreshToken: createToken() };
  await insertSession(executor, {
    ...createPhoneTokenColumns(tokens.accessToken, now),
    orgId: user.orgId,
    userId,
    kind: 'phone',
    refreshTokenHash: hashToken(tokens.refreshToken),
    createdAt: now,
  });
  return { ...tokens, user };
}

export async function createBrowserSession(
  executor: Executor,
  userId: string,
  now: Date,
) {
  const user = await getSignedInUser(executor, userId);
  const token = createToken();
  await insertSession(executor, {
    orgId: user.orgId,
    userId,
    kind: 'browser',
    accessTokenHash: hashToken(token),
    accessExpiresAt: addMilliseconds(now, BROWSER_SESSION_LIFETIME_MS),
    createdAt: now,
  });
  return { token, lifetimeMs: BROWSER_SESSION_LIFETIME_MS, user };
}

/** The refresh token is not rotated, so a lost response cannot lock the phone out. */
export async function refreshPhoneSession(
  context: AppContext,
  refreshToken: string,
) {
  const now = context.getNow();
  const session = await findSession(
    context.database.$client,
    'refreshTokenHash',
    hashToken(refreshToken),
  );
  if (session) {
    assertNotRevoked(session);
  }
  if (!session?.refreshExpiresAt || session.refreshExpiresAt <= now) {
    throw new ApiError(
      'session_expired',
      'refreshToken is unknown or has expired',
    );
  }
  const accessToken = createToken();
  await updateSession(
    context.database,
    session.id,
    createPhoneTokenColumns(accessToken, now),
  );
  return { accessToken, refreshToken };
}

export async function getSessionUser(context: AppContext, actor: Actor) {
  return { user: await getSignedInUser(context.database, actor.userId) };
}

export async function endSession(
  context: AppContext,
  actor: Actor,
): Promise<void> {
  await updateSession(context.database, actor.sessionId, {
    revokedAt: context.getNow(),
  });
}
