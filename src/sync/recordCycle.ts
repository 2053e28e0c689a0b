import { RequestError } from '../api/requestError';
import { getSyncState } from '../repositories/syncStateRepository';
import { isClockWrong } from './clockCheck';
import { pullChanges } from './pullChanges';
import { pushRecords } from './pushRecords';
import { MAX_ATTEMPT_COUNT } from './retrySchedule';
import {
  isSendingPossible,
  reportFailure,
  type SyncContext,
} from './syncContext';

/** Bounds the follow-up rounds of one cycle, whatever the server answers. */
const MAX_ROUND_COUNT = 3;
/** After a failed pull, each page is small enough to arrive within the timeout on a 2G link. */
const SMALL_PAGE_SIZE = 200;

async function loadStatus({ database, services, status }: SyncContext) {
  const state = await getSyncState(database);
  status.setState({
    lastSyncAt: state.lastSyncAt ?? null,
    isClockWrong: isClockWrong(services.clock.getNow(), state),
  });
}

/** Returns the task of the record loop: push, then pull. A failed push does not prevent the pull. */
export function createRecordCycle(
  context: SyncContext,
  requestUploads: () => void,
): () => Promise<void> {
  const { retries, status } = context;
  let failedPullCount = 0;

  async function attemptPull(): Promise<boolean> {
    try {
      const isRoundNeeded = await pullChanges(
        context,
        failedPullCount > 0 ? SMALL_PAGE_SIZE : undefined,
      );
      failedPullCount = 0;
      retries.cancelDelay('pull');
      return isRoundNeeded;
    } catch (error) {
      reportFailure(context, error);
      // After the last retry only the other triggers pull.
      if (
        error instanceof RequestError &&
        isSendingPossible(context) &&
        ++failedPullCount < MAX_ATTEMPT_COUNT
      ) {
        retries.scheduleRetry('pull', failedPullCount);
      }
      return false;
    }
  }

  return async () => {
    if (!context.session.isActive()) {
      return;
    }
    await loadStatus(context);
    let isRoundNeeded = true;
    for (
      let round = 0;
      isRoundNeeded && round < MAX_ROUND_COUNT && isSendingPossible(context);
      round++
    ) {
      status.setState({ isSyncing: true });
      await pushRecords(context).catch(error => reportFailure(context, error));
      requestUploads();
      isRoundNeeded = isSendingPossible(context) && (await attemptPull());
      requestUploads();
    }
    status.setState({ isSyncing: false });
  };
}
