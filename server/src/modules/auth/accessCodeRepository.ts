import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection';
import { accessCodes, users } from '../../database/schema';

export async function replaceAccessCodes(
  executor: Executor,
  rows: (typeof accessCodes.$inferInsert)[],
) {
  await executor
    .insert(accessCodes)
    .values(rows)
    .onConflictDoUpdate({
      target: accessCodes.userId,
      set: {
        codeHash: sql`excluded.code_hash`,
        qrTokenHash: sql`excluded.qr_token_hash`,
        expiresAt: sql`excluded.expires_at`,
        failedAttemptCount: 0,
        usedAt: null,
      },
    });
}

/** The row lock makes single use and the attempt limit hold under concurrent requests. */
export async function lockAccessCode(
  executor: Executor,
  key: { email: string } | { qrTokenHash: string },
) {
  const [accessCode] = await executor
    .select({ ...getTableColumns(accessCodes), isUserActive: users.active })
    .from(accessCodes)
    .innerJoin(users, eq(users.id, accessCodes.userId))
    .where(
      'email' in key
        ? eq(users.email, key.email)
        : eq(accessCodes.qrTokenHash, key.qrTokenHash),
    )
    .for('update', { of: accessCodes });
  return accessCode;
}

export async function updateAccessCode(
  executor: Executor,
  id: string,
  changes: { failedAttemptCount: number } | { usedAt: Date },
) {
  await executor.update(accessCodes).set(changes).where(eq(accessCodes.id, id));
}
