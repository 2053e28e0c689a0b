import { and, eq, isNull, ne } from 'drizzle-orm';
import type { Executor } from '../../database/connection';
import { getOnlyRow, matchOptional } from '../../database/queries';
import { organisations, sessions, users } from '../../database/schema';

export type SessionKind = typeof sessions.$inferSelect.kind;

export async function insertSession(
  executor: Executor,
  session: typeof sessions.$inferInsert,
) {
  await executor.insert(sessions).values(session);
}

export async function findSession(
  executor: Executor,
  column: 'accessTokenHash' | 'refreshTokenHash',
  tokenHash: string,
) {
  const {
    id,
    orgId,
    userId,
    kind,
    accessExpiresAt,
    refreshExpiresAt,
    revokedAt,
  } = sessions;
  const [session] = await executor
    .select({
      id,
      orgId,
      userId,
      kind,
      accessExpiresAt,
      refreshExpiresAt,
      revokedAt,
      role: users.role,
      isUserActive: users.active,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions[column], tokenHash));
  return session;
}

export async function updateSession(
  executor: Executor,
  id: string,
  changes: Partial<typeof sessions.$inferInsert>,
) {
  await executor.update(sessions).set(changes).where(eq(sessions.id, id));
}

export async function revokeUserSessions(
  executor: Executor,
  filter: { userId: string; kind?: SessionKind; keptSessionId?: string },
  revokedAt: Date,
) {
  await executor
    .update(sessions)
    .set({ revokedAt })
    .where(
      and(
        eq(sessions.userId, filter.userId),
        matchOptional(sessions.kind, filter.kind),
        filter.keptSessionId
          ? ne(sessions.id, filter.keptSessionId)
          : undefined,
        isNull(sessions.revokedAt),
      ),
    );
}

export async function getSignedInUser(executor: Executor, userId: string) {
  const { id, orgId, displayName, email, role, locale, active } = users;
  const { name, defaultLocale, timeZone } = organisations;
  return getOnlyRow(
    await executor
      .select({
        id,
        orgId,
        displayName,
        email,
        role,
        locale,
        active,
        organisation: { name, defaultLocale, timeZone },
      })
      .from(users)
      .innerJoin(organisations, eq(organisations.id, users.orgId))
      .where(eq(users.id, userId)),
  );
}
