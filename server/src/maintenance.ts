import type { AppContext } from './context';
import { deleteExpiredExchangeLogs } from './modules/exchange/logService';
import { pingDatabase } from './modules/health/repository';
import { deleteAbandonedUploads } from './modules/media/uploadService';

const SESSION_CHECK_INTERVAL_MS = 2000;
const CLEANUP_INTERVAL_MS = 3_600_000;

/** Runs `task` now and after each `intervalMs`, never twice at once. */
function repeatTask(
  context: AppContext,
  name: string,
  intervalMs: number,
  task: () => Promise<void>,
) {
  let currentRun: Promise<void> | undefined;
  function runTask() {
    currentRun ??= task()
      .catch(error => context.logger.warn({ err: error }, `${name} failed`))
      .finally(() => (currentRun = undefined));
    return currentRun;
  }
  const timer = setInterval(runTask, intervalMs);
  return {
    firstRun: runTask(),
    async stop() {
      clearInterval(timer);
      await currentRun;
    },
  };
}

/** Starts the periodic work, which is safe in any number of processes. Resolves to a function that stops it. */
export async function startMaintenance(
  context: AppContext,
): Promise<() => Promise<void>> {
  // The query reconnects the shared session after an outage.
  const sessionCheck = repeatTask(
    context,
    'Checking the shared session',
    SESSION_CHECK_INTERVAL_MS,
    () => pingDatabase(context.sharedSession.pool),
  );
  const cleanup = repeatTask(
    context,
    'Deleting abandoned uploads',
    CLEANUP_INTERVAL_MS,
    () => deleteAbandonedUploads(context),
  );
  const logCleanup = repeatTask(
    context,
    'Deleting expired exchange logs',
    CLEANUP_INTERVAL_MS,
    () => deleteExpiredExchangeLogs(context),
  );
  await sessionCheck.firstRun;
  return async () => {
    await Promise.all([sessionCheck.stop(), cleanup.stop(), logCleanup.stop()]);
  };
}
