import { isActionAllowed, STATUS_TRANSITIONS } from '@waypost/domain';
import type { AppContext } from '../../context';
import type { Executor } from '../../database/connection';
import { ApiError } from '../../errors';
import { lockActivity } from '../activities/service';
import {
  lockActivities,
  updateActivities,
  type LockedActivity,
} from '../activities/statusRepository';
import { insertAuditLogs } from '../audit/repository';
import type { Actor } from '../auth/sessionService';
import { getMonitoredActivity } from './reviewService';

interface StatusChange {
  action: 'start' | 'complete' | 'reopen' | 'reject_completion';
  /** Only `reject_completion` has one. */
  reason?: string;
}

/** Changes and audits those of `activities` whose status allows it, and returns their count. */
export async function applyStatusChange(
  context: AppContext,
  transaction: Executor,
  actor: Actor,
  activities: LockedActivity[],
  { action, reason }: StatusChange,
) {
  const entities = activities
    .filter(({ status }) => isActionAllowed(status, action))
    .map(({ id, title }) => ({ id, name: title }));
  await updateActivities(
    transaction,
    entities.map(({ id }) => id),
    {
      status: STATUS_TRANSITIONS[action].to,
      completedAt: action === 'complete' ? context.getNow() : null,
      sendBackReason: reason ?? null,
    },
  );
  await insertAuditLogs(
    transaction,
    actor,
    { action, entityType: 'activity', details: reason ? { reason } : null },
    entities,
  );
  return entities.length;
}

export async function changeActivityStatus(
  context: AppContext,
  actor: Actor,
  id: string,
  change: StatusChange,
) {
  await context.database.transaction(async transaction => {
    const activity = await lockActivity(transaction, actor, id);
    if (!isActionAllowed(activity.status, change.action)) {
      throw new ApiError(
        'invalid_status',
        `Status ${activity.status} does not allow ${change.action}`,
      );
    }
    await applyStatusChange(context, transaction, actor, [activity], change);
  });
  return getMonitoredActivity(context, actor, id);
}

export function completeActivities(
  context: AppContext,
  actor: Actor,
  ids: string[],
) {
  return context.database.transaction(async transaction => {
    const activities = await lockActivities(transaction, actor.orgId, ids);
    if (activities.length < new Set(ids).size) {
      throw new ApiError('not_found', 'activityIds names an unknown activity');
    }
    const completedCount = await applyStatusChange(
      context,
      transaction,
      actor,
      activities,
      { action: 'complete' },
    );
    return { completedCount, skippedCount: activities.length - completedCount };
  });
}
