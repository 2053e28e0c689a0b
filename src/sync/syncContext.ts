import type { StoreApi } from 'zustand/vanilla';
import { RequestError } from '../api/requestError';
import { isStorageFullError } from '../database/storageError';
import type { RetrySchedule } from './retrySchedule';
import type { SyncSession } from './session';
import type { SynchronizerOptions, SyncStatus } from './synchronizer';

export interface SyncContext extends SynchronizerOptions {
  status: StoreApi<SyncStatus>;
  session: SyncSession;
  retries: RetrySchedule;
}

/** While this is false, no attempt is made or counted. */
export function isSendingPossible({ services, session }: SyncContext): boolean {
  return session.isActive() && services.network.getState().isOnline;
}

export function reportFailure(context: SyncContext, error: unknown): void {
  if (error instanceof RequestError) {
    if ((error.status ?? 0) >= 500) {
      context.onServerError();
    }
  } else if (isStorageFullError(error)) {
    context.status.setState({ isStorageFull: true });
  } else {
    context.services.crashReporter.reportError(error);
  }
}
