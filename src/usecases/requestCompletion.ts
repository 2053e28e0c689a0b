import { isActionAllowed } from '@waypost/domain';
import {
  findActivity,
  type Activity,
} from '../repositories/activityRepository';
import { enqueueStatusRequest } from '../repositories/statusRequestRepository';
import { createRecordColumns } from './recordColumns';
import type { UserContext } from './userContext';

export function isCompletionRequestAllowed(activity: Activity): boolean {
  return (
    activity.isLeader &&
    !activity.isReadOnly &&
    isActionAllowed(activity.status, 'request_completion')
  );
}

/** Returns false, and stores nothing, when the activity does not allow the request. */
export async function requestCompletion(
  context: UserContext,
  { activityId, note }: { activityId: string; note: string },
): Promise<boolean> {
  const isStored = await context.database
    .transaction()
    .execute(async transaction => {
      const activity = await findActivity(
        transaction,
        context.user.id,
        activityId,
      );
      if (!activity || !isCompletionRequestAllowed(activity)) {
        return false;
      }
      await enqueueStatusRequest(transaction, {
        ...createRecordColumns(context, activityId),
        type: 'completion_request',
        note: note.trim(),
      });
      return true;
    });
  context.synchronizer.requestSync();
  return isStored;
}
