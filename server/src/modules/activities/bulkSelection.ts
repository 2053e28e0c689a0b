import type { Executor } from '../../database/connection';
import { ApiError } from '../../errors';
import { findArchivedProjectIds } from './bulkRepository';
import type { SkipReason } from './bulkSchemas';
import { lockActivities, type LockedActivity } from './statusRepository';

/**
 * Locks the activities and separates those that a bulk action applies to from those it skips.
 * A missing id is a skip, since another coordinator may just have deleted that draft, unless
 * every id is missing.
 */
export async function lockEligibleActivities(
  executor: Executor,
  orgId: string,
  activityIds: readonly string[],
  getSkipReason: (activity: LockedActivity) => SkipReason | undefined,
) {
  const requestedCount = new Set(activityIds).size;
  const activities = await lockActivities(executor, orgId, activityIds);
  if (requestedCount > 0 && activities.length === 0) {
    throw new ApiError('not_found', 'No activity of activityIds was found');
  }
  const archivedProjectIds = await findArchivedProjectIds(executor, orgId);

  const eligible: LockedActivity[] = [];
  const skipCounts = new Map<SkipReason, number>();
  for (const activity of activities) {
    const reason = archivedProjectIds.has(activity.projectId)
      ? 'project_archived'
      : getSkipReason(activity);
    if (reason) {
      skipCounts.set(reason, (skipCounts.get(reason) ?? 0) + 1);
    } else {
      eligible.push(activity);
    }
  }
  if (activities.length < requestedCount) {
    skipCounts.set('not_found', requestedCount - activities.length);
  }

  return {
    eligible,
    skippedCount: requestedCount - eligible.length,
    skips: [...skipCounts]
      .map(([reason, count]) => ({ reason, count }))
      .sort((first, second) => first.reason.localeCompare(second.reason)),
  };
}
