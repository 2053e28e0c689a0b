export interface Loop {
  /** Resolves after a run that began after this call. Calls during a run share the next one. */
  requestRun: () => Promise<void>;
  /** Null while the loop is idle. */
  getLastRun: () => Promise<void> | null;
}

/** Runs `task` once at a time. */
export function createLoop(
  task: () => Promise<void>,
  onError: (error: unknown) => void,
): Loop {
  let lastRun: Promise<void> | null = null;
  let isRunQueued = false;

  return {
    requestRun() {
      if (lastRun && isRunQueued) {
        return lastRun;
      }
      isRunQueued = true;
      lastRun = Promise.resolve(lastRun)
        .then(() => {
          isRunQueued = false;
          return task();
        })
        .catch(onError)
        .finally(() => {
          if (!isRunQueued) {
            lastRun = null;
          }
        });
      return lastRun;
    },
    getLastRun: () => lastRun,
  };
}
