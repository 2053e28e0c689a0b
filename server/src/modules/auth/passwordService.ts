import { hash, verify } from '@node-rs/argon2';
import type { AppContext } from '../../context';
import type { Executor } from '../../database/connection';
import { ApiError } from '../../errors';
import {
  deleteValidPasswordLink,
  findCoordinatorByEmail,
  replacePasswordLink,
  updatePasswordHash,
} from './passwordRepository';
import { revokeUserSessions } from './sessionRepository';
import { createBrowserSession } from './sessionService';
import { addMilliseconds, createToken, hashToken } from './tokens';

const PASSWORD_LINK_LIFETIME_MS = 3 * 24 * 3_600_000;

/** Replaces the user's previous link. The token is in the fragment, which browsers do not send. */
export async function issuePasswordLink(
  context: AppContext,
  executor: Executor,
  user: { id: string; orgId: string },
) {
  const token = createToken();
  const expiresAt = addMilliseconds(
    context.getNow(),
    PASSWORD_LINK_LIFETIME_MS,
  );
  await replacePasswordLink(executor, {
    userId: user.id,
    orgId: user.orgId,
    tokenHash: hashToken(token),
    expiresAt,
  });
  return {
    url: `${context.config.publicUrl}/set-password#token=${token}`,
    expiresAt,
  };
}

/** Ends every browser session of the user except `keptSessionId`. */
export async function replacePassword(
  executor: Executor,
  {
    userId,
    password,
    keptSessionId,
  }: { userId: string; password: string; keptSessionId?: string },
  now: Date,
) {
  await updatePasswordHash(executor, userId, await hash(password));
  await revokeUserSessions(
    executor,
    { userId, kind: 'browser', keptSessionId },
    now,
  );
}

export async function setPasswordWithLink(
  context: AppContext,
  { token, password }: { token: string; password: string },
) {
  const now = context.getNow();
  await context.database.transaction(async transaction => {
    const link = await deleteValidPasswordLink(
      transaction,
      hashToken(token),
      now,
    );
    if (!link) {
      throw new ApiError('invalid_link', 'token is unknown, used or expired');
    }
    await replacePassword(transaction, { userId: link.userId, password }, now);
  });
}

/** Hashes even without `passwordHash`, so the response time does not reveal which e-mails exist. */
export async function isPasswordCorrect(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) {
    return verify(passwordHash, password);
  }
  await hash(password);
  return false;
}

export async function signInWithPassword(
  context: AppContext,
  { email, password }: { email: string; password: string },
) {
  const coordinator = await findCoordinatorByEmail(context.database, email);
  if (
    !(await isPasswordCorrect(coordinator?.passwordHash, password)) ||
    !coordinator
  ) {
    throw new ApiError('invalid_credentials', 'email or password is incorrect');
  }
  if (!coordinator.active) {
    throw new ApiError('account_not_authorised', 'Account not authorised');
  }
  return createBrowserSession(
    context.database,
    coordinator.id,
    context.getNow(),
  );
}
