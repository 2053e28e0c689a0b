import { and, eq } from 'drizzle-orm';
import type { Executor } from '../../database/connection';
import { matchAnyId } from '../../database/queries';
import { activities } from '../../database/schema';

/** Every writer locks activities in id order, as a push does, so that none can deadlock. */
export function lockActivities(
  executor: Executor,
  orgId: string,
  ids: readonly string[],
) {
  return executor
    .select()
    .from(activities)
    .where(and(eq(activities.orgId, orgId), matchAnyId(activities.id, ids)))
    .orderBy(activities.id)
    .for('no key update');
}

export type LockedActivity = Awaited<ReturnType<typeof lockActivities>>[number];

/** The caller holds the locks of `lockActivities`. */
export async function updateActivities(
  executor: Executor,
  ids: readonly string[],
  changes: Partial<typeof activities.$inferInsert>,
) {
  await executor
    .update(activities)
    .set(changes)
    .where(matchAnyId(activities.id, ids));
}
