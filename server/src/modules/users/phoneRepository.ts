import { and, desc, eq, gt, isNull, type Column } from 'drizzle-orm';
import type { Executor } from '../../database/connection';
import { sessions } from '../../database/schema';

export function matchSignedInPhone(userId: string | Column, now: Date) {
  return and(
    eq(sessions.userId, userId),
    eq(sessions.kind, 'phone'),
    isNull(sessions.revokedAt),
    gt(sessions.refreshExpiresAt, now),
  );
}

export function findPhones(executor: Executor, userId: string, now: Date) {
  const { id, deviceName, appVersion, createdAt, lastSyncAt, unsentCount } =
    sessions;
  return executor
    .select({
      id,
      deviceName,
      appVersion,
      signedInAt: createdAt,
      lastSyncAt,
      unsentCount,
    })
    .from(sessions)
    .where(matchSignedInPhone(userId, now))
    .orderBy(desc(createdAt), id);
}

export async function revokePhone(
  executor: Executor,
  userId: string,
  phoneId: string,
  now: Date,
) {
  const [phone] = await executor
    .update(sessions)
    .set({ revokedAt: now })
    .where(and(matchSignedInPhone(userId, now), eq(sessions.id, phoneId)))
    .returning({ id: sessions.id });
  return phone;
}
