import { and, eq, isNull, ne } from 'drizzle-orm';
import type { Executor } from '../../database/connection';
import { getOnlyRow, matchOptional } from '../../database/queries';
import { organisations, sessions, users } from '../../database/schema';
import { defineStatement, type Connection } from '../../database/statements';

export type SessionKind = typeof sessions.$inferSelect.kind;

export async function insertSession(
  executor: Executor,
  session: typeof sessions.$inferInsert,
) {
  await executor.insert(sessions).values(session);
}

type SessionRow = Pick<
  typeof sessions.$inferSelect,
  | 'id'
  | 'orgId'
  | 'userId'
  | 'kind'
  | 'accessExpiresAt'
  | 'refreshExpiresAt'
  | 'revokedAt'
> & {
  role: typeof users.$inferSelect.role;
  isUserActive: boolean;
};

function defineSessionLookup(column: string) {
  return defineStatement<SessionRow>(`
    select s.id, s.org_id as "orgId", s.user_id as "userId", s.kind, s.access_expires_at as "accessExpiresAt",
      s.refresh_expires_at as "refreshExpiresAt", s.revoked_at as "revokedAt", u.role, u.active as "isUserActive"
    from sessions s join users u on u.id = s.user_id where s.${column} = $1
  `);
}

const SELECT_SESSION_BY_COLUMN = {
  accessTokenHash: defineSessionLookup('access_token_hash'),
  refreshTokenHash: defineSessionLookup('refresh_token_hash'),
};

export async function findSession(
  connection: Connection,
  column: keyof typeof SELECT_SESSION_BY_COLUMN,
  tokenHash: string,
) {
  const [session] = await SELECT_SESSION_BY_COLUMN[column](connection, [
    tokenHash,
  ]);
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
