import { isActionAllowed } from '@waypost/domain';
import { findActivity } from '../repositories/activityRepository';
import { enqueueStatusRequest } from '../repositories/statusRequestRepository';
import { findTimer, insertTimer } from '../repositories/timerRepository';
import { createRecordColumns } from './recordColumns';
import type { UserContext } from './userContext';

/** Starts the timer and moves a released activity to in_progress. Does nothing while a timer exists. */
export async function startActivity(
  context: UserContext,
  { activityId }: { activityId: string },
): Promise<void> {
  await context.database.transaction().execute(async transaction => {
    const activity = await findActivity(
      transaction,
      context.user.id,
      activityId,
    );
    if (!activity || activity.isReadOnly || (await findTimer(transaction))) {
      return;
    }
    const columns = createRecordColumns(context, activityId);
    await insertTimer(transaction, {
      activityId,
      startedAt: columns.createdAt,
      stoppedAt: null,
    });
    if (isActionAllowed(activity.status, 'start')) {
      await enqueueStatusRequest(transaction, {
        ...columns,
        type: 'activity_start',
        note: '',
      });
    }
  });
  context.synchronizer.requestSync();
}
