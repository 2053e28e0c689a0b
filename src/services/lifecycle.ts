export interface LifecycleService {
  /** Returns a function that unsubscribes. */
  onForegroundChange: (listener: (isForeground: boolean) => void) => () => void;
  /** Runs `task` when the system grants background time. Returns a function that unsubscribes. */
  onBackgroundFetch: (task: () => Promise<void>) => () => void;
}
