import { and, eq, gt } from 'drizzle-orm';
import type { Executor } from '../../database/connection';
import { passwordLinks, users } from '../../database/schema';

export async function findCoordinatorByEmail(
  executor: Executor,
  email: string,
) {
  const [coordinator] = await executor
    .select()
    .from(users)
    .where(and(eq(users.email, email), eq(users.role, 'coordinator')));
  return coordinator;
}

export async function replacePasswordLink(
  executor: Executor,
  link: typeof passwordLinks.$inferInsert,
) {
  await executor
    .insert(passwordLinks)
    .values(link)
    .onConflictDoUpdate({ target: passwordLinks.userId, set: link });
}

export async function deleteValidPasswordLink(
  executor: Executor,
  tokenHash: string,
  now: Date,
) {
  const [link] = await executor
    .delete(passwordLinks)
    .where(
      and(
        eq(passwordLinks.tokenHash, tokenHash),
        gt(passwordLinks.expiresAt, now),
      ),
    )
    .returning();
  return link;
}

export async function updatePasswordHash(
  executor: Executor,
  userId: string,
  passwordHash: string,
) {
  await executor
    .update(users)
    .set({ passwordHash })
    .where(eq(users.id, userId));
}

export async function getPasswordHash(executor: Executor, userId: string) {
  const [user] = await executor
    .select({ passwordHash: users.passwordHash })
    .from(users)
    .where(eq(users.id, userId));
  return user?.passwordHash;
}

export async function deletePasswordLink(executor: Executor, userId: string) {
  await executor.delete(passwordLinks).where(eq(passwordLinks.userId, userId));
}
