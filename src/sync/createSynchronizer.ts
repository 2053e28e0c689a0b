import { createStore } from 'zustand/vanilla';
import { requeueExhausted } from '../repositories/outboxRepository';
import { createDownloader } from './downloadAttachment';
import { createLoop } from './loop';
import { requeueRecord, requeueUpload } from './manualRetry';
import { createRecordCycle } from './recordCycle';
import { createRetrySchedule } from './retrySchedule';
import { createSession } from './session';
import { reportFailure, type SyncContext } from './syncContext';
import type {
  Synchronizer,
  SynchronizerOptions,
  SyncStatus,
} from './synchronizer';
import { subscribeToTriggers } from './triggers';
import { uploadFiles } from './uploadFiles';

const INITIAL_STATUS: SyncStatus = {
  isSyncing: false,
  isSessionExpired: false,
  isClockWrong: false,
  isStorageFull: false,
  lastSyncAt: null,
  activeUpload: null,
};

/** A synchronizer serves one session. After `stop` or a new sign-in, create another. */
export function createSynchronizer(options: SynchronizerOptions): Synchronizer {
  const { database, services, onDataChange } = options;
  const status = createStore(() => INITIAL_STATUS);
  const session = createSession(options, () =>
    status.setState({ isSessionExpired: true }),
  );
  const retries = createRetrySchedule(services.clock, {
    onRetry: key =>
      void (
        key === 'push' || key === 'pull' ? recordLoop : uploadLoop
      ).requestRun(),
    onRequeue: () => void syncNow(),
  });
  const context: SyncContext = { ...options, status, session, retries };
  const handleError = (error: unknown) => reportFailure(context, error);
  let unsubscribeFromTriggers = () => {};
  let isRequeueDue = false;

  const runRecordCycle = createRecordCycle(
    context,
    () => void uploadLoop.requestRun(),
  );
  // The requeue runs inside the loop, so that an attempt that fails meanwhile cannot undo it.
  const recordLoop = createLoop(async () => {
    if (isRequeueDue && session.isActive()) {
      isRequeueDue = false;
      await requeueAll().catch(handleError);
    }
    await runRecordCycle();
  }, handleError);
  const uploadLoop = createLoop(async () => {
    // The next cycle reports the lower count of unsent records.
    if (await uploadFiles(context)) {
      requestSync();
    }
  }, handleError);

  async function requeueAll() {
    if (!services.network.getState().isOnline) {
      await services.network.refreshState();
    }
    retries.cancelAllDelays();
    if (await requeueExhausted(database)) {
      onDataChange();
    }
  }

  function requestSync() {
    void recordLoop.requestRun();
  }

  function syncNow() {
    isRequeueDue = true;
    return recordLoop.requestRun();
  }

  async function waitUntilIdle() {
    while (recordLoop.getLastRun() ?? uploadLoop.getLastRun()) {
      await Promise.all([recordLoop.getLastRun(), uploadLoop.getLastRun()]);
    }
  }

  const synchronizer: Synchronizer = {
    status,
    requestSync,
    syncNow,
    waitUntilIdle,
    start() {
      unsubscribeFromTriggers = subscribeToTriggers(context, synchronizer);
      void syncNow();
    },
    async stop() {
      unsubscribeFromTriggers();
      session.close();
      await waitUntilIdle();
      retries.cancelAllDelays();
    },
    async retryRecord(recordId) {
      await requeueRecord(context, recordId);
      onDataChange();
      requestSync();
    },
    async retryUpload(attachmentId) {
      await requeueUpload(context, attachmentId);
      onDataChange();
      requestSync();
    },
    downloadAttachment: createDownloader(context),
  };
  return synchronizer;
}
