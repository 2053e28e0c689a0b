import { randomInt } from 'node:crypto';
import {
  ACCESS_CODE_LENGTH,
  ACCESS_CODE_LIFETIME_MS,
  formatQrPayload,
  MAX_ACCESS_CODE_ATTEMPTS,
} from '@waypost/domain';
import type { AppContext } from '../../context';
import type { Executor } from '../../database/connection';
import { ApiError } from '../../errors';
import {
  lockAccessCode,
  replaceAccessCodes,
  updateAccessCode,
} from './accessCodeRepository';
import { createPhoneSession } from './sessionService';
import { addMilliseconds, createToken, hashToken } from './tokens';

type Credential = { email: string; code: string } | { qrToken: string };

export interface CodeRecipient {
  id: string;
  orgId: string;
  displayName: string;
  email: string;
}

function hashCode(userId: string, code: string): string {
  return hashToken(`${userId}:${code}`);
}

/** Replaces each user's previous code. `users` must not be empty. */
export async function issueAccessCodes(
  context: AppContext,
  executor: Executor,
  users: CodeRecipient[],
) {
  const expiresAt = addMilliseconds(context.getNow(), ACCESS_CODE_LIFETIME_MS);
  const credentials = users.map(({ id, orgId, displayName, email }) => ({
    userId: id,
    orgId,
    displayName,
    email,
    code: String(randomInt(10 ** ACCESS_CODE_LENGTH)).padStart(
      ACCESS_CODE_LENGTH,
      '0',
    ),
    qrToken: createToken(),
  }));
  await replaceAccessCodes(
    executor,
    credentials.map(({ userId, orgId, code, qrToken }) => ({
      userId,
      orgId,
      expiresAt,
      codeHash: hashCode(userId, code),
      qrTokenHash: hashToken(qrToken),
    })),
  );
  const serverUrl = context.config.publicUrl;
  return credentials.map(({ userId, displayName, email, code, qrToken }) => ({
    userId,
    displayName,
    email,
    serverUrl,
    code,
    qrToken,
    expiresAt,
    qrPayload: formatQrPayload({ serverUrl, qrToken }),
  }));
}

/** Returns null for an invalid credential rather than throwing, so the failed attempt is committed. */
async function redeemCredential(
  transaction: Executor,
  credential: Credential,
  now: Date,
) {
  const accessCode = await lockAccessCode(
    transaction,
    'qrToken' in credential
      ? { qrTokenHash: hashToken(credential.qrToken) }
      : credential,
  );
  if (
    !accessCode ||
    accessCode.usedAt ||
    accessCode.expiresAt <= now ||
    accessCode.failedAttemptCount >= MAX_ACCESS_CODE_ATTEMPTS
  ) {
    return null;
  }
  if (
    'code' in credential &&
    hashCode(accessCode.userId, credential.code) !== accessCode.codeHash
  ) {
    await updateAccessCode(transaction, accessCode.id, {
      failedAttemptCount: accessCode.failedAttemptCount + 1,
    });
    return null;
  }
  if (!accessCode.isUserActive) {
    throw new ApiError('account_not_authorised', 'Account not authorised');
  }
  await updateAccessCode(transaction, accessCode.id, { usedAt: now });
  return createPhoneSession(transaction, accessCode.userId, now);
}

export async function signInWithAccessCode(
  context: AppContext,
  credential: Credential,
) {
  const session = await context.database.transaction(transaction =>
    redeemCredential(transaction, credential, context.getNow()),
  );
  if (!session) {
    throw new ApiError('invalid_code', 'The code is invalid or expired');
  }
  return session;
}
