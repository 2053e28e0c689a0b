import { getLatestDateOnEarth, STATUS_TRANSITIONS } from '@waypost/domain';
import type { AppContext } from '../../context';
import { createExecutor } from '../../database/connection';
import { isUniqueViolation } from '../../database/constraints';
import { runInTransaction, type Connection } from '../../database/statements';
import { updateActivities } from '../activities/statusRepository';
import { insertAuditLogs } from '../audit/repository';
import type { Actor } from '../auth/sessionService';
import { addMilliseconds } from '../auth/tokens';
import { listPushKeys, parseItem, type MalformedItem } from './pushItems';
import { FIELD_ACTIONS, planPush, type PushPlan } from './pushPlan';
import { deleteRefusals, insertItems, upsertRefusals } from './pushRepository';
import type { PushItem, RejectionCounts } from './pushSchemas';
import { lockUserAndActivities, readPushState } from './pushStateRepository';

/** Queued work is accepted this long after its author lost access to the activity or its template. */
const GRACE_PERIOD_MS = 90 * 24 * 3_600_000;

async function saveStatusChanges(
  connection: Connection,
  actor: Actor,
  plan: PushPlan,
): Promise<void> {
  for (const action of FIELD_ACTIONS) {
    const activities = plan.activitiesByAction[action];
    if (activities.length > 0) {
      const executor = createExecutor(connection);
      await updateActivities(
        executor,
        activities.map(({ id }) => id),
        {
          status: STATUS_TRANSITIONS[action].to,
          sendBackReason: null,
        },
      );
      await insertAuditLogs(
        executor,
        actor,
        { action, entityType: 'activity' },
        activities.map(({ id, title }) => ({ id, name: title })),
      );
    }
  }
}

function storeBatch(
  context: AppContext,
  actor: Actor,
  items: (PushItem | MalformedItem)[],
  rejectionCounts: RejectionCounts | undefined,
): Promise<PushPlan> {
  const { userId } = actor;
  const now = context.getNow();
  const keys = listPushKeys(items);
  return runInTransaction(context.database.$client, async connection => {
    await lockUserAndActivities(connection, userId, keys.activityIds);
    const state = await readPushState(
      connection,
      actor,
      keys,
      addMilliseconds(now, -GRACE_PERIOD_MS),
    );
    const plan = planPush(items, {
      userId,
      state,
      rejectionCounts,
      today: getLatestDateOnEarth(now),
    });

    await insertItems(connection, actor, plan.acceptedItems);
    await saveStatusChanges(connection, actor, plan);
    await upsertRefusals(
      connection,
      actor,
      [...plan.refusalsById.values()],
      now,
    );
    await deleteRefusals(
      connection,
      userId,
      Object.keys(state.refusalsById).filter(id =>
        plan.acceptedItems.some(item => item.id === id),
      ),
    );
    return plan;
  });
}

export async function pushItems(
  context: AppContext,
  actor: Actor,
  inputs: unknown[],
  rejectionCounts?: RejectionCounts,
) {
  const items = inputs.map(parseItem);
  const { itemStatuses } = await storeBatch(
    context,
    actor,
    items,
    rejectionCounts,
  ).catch(error => {
    // A concurrent push stored one of the ids. The second attempt reads it and answers for that item alone.
    if (isUniqueViolation(error)) {
      return storeBatch(context, actor, items, rejectionCounts);
    }
    throw error;
  });
  return { itemStatuses };
}
