import { randomInt } from 'node:crypto';
import { normalizeSearchText } from '@waypost/domain';
import type { Executor } from '../../database/connection';
import { findTakenEmails } from './repository';

const MAX_PREFIX_LENGTH = 10;
const MIN_SUFFIX_DIGIT_COUNT = 3;

function createCandidate(displayName: string, digitCount: number): string {
  const firstWord = /[a-z]+/.exec(normalizeSearchText(displayName))?.[0];
  const prefix = firstWord?.slice(0, MAX_PREFIX_LENGTH) ?? 'user';
  const suffix = randomInt(10 ** (digitCount - 1), 10 ** digitCount);
  return `${prefix}${suffix}@wp.invalid`;
}

/**
 * Gives each user without `email` a short, unused address such as `amina482@wp.invalid`. Each round
 * is one query, and retries the collisions with one more digit.
 */
export async function assignMissingEmails<
  User extends { displayName: string; email?: string | null },
>(
  executor: Executor,
  users: readonly User[],
): Promise<(User & { email: string })[]> {
  const assignedUsers = users.map(user => ({
    ...user,
    email: user.email ?? '',
  }));
  const usedEmails = new Set(assignedUsers.map(({ email }) => email));
  let pendingUsers = assignedUsers.filter(({ email }) => !email);

  for (
    let digitCount = MIN_SUFFIX_DIGIT_COUNT;
    pendingUsers.length > 0;
    digitCount++
  ) {
    const candidates = pendingUsers.map(user => ({
      user,
      email: createCandidate(user.displayName, digitCount),
    }));
    const takenEmails = await findTakenEmails(
      executor,
      candidates.map(({ email }) => email),
    );
    for (const { user, email } of candidates) {
      if (!takenEmails.has(email) && !usedEmails.has(email)) {
        user.email = email;
        usedEmails.add(email);
      }
    }
    pendingUsers = pendingUsers.filter(({ email }) => !email);
  }
  return assignedUsers;
}
