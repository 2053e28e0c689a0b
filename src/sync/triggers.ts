import type { SyncContext } from './syncContext';
import type { Synchronizer } from './synchronizer';

const PERIODIC_SYNC_INTERVAL_MS = 5 * 60_000;

/** Returns a function that unsubscribes from every trigger. */
export function subscribeToTriggers(
  { services, serverUrl, session }: SyncContext,
  { requestSync, syncNow, waitUntilIdle }: Synchronizer,
): () => void {
  const { clock, lifecycle, network } = services;
  const pushService = services.createPushService({
    serverUrl,
    getAccessToken: session.getAccessToken,
  });

  let cancelTimer: () => void;
  function schedulePeriodicSync() {
    cancelTimer = clock.schedule(() => {
      schedulePeriodicSync();
      requestSync();
    }, PERIODIC_SYNC_INTERVAL_MS);
  }
  schedulePeriodicSync();

  const unsubscribeFunctions = [
    () => cancelTimer(),
    () => pushService.unregister(),
    pushService.onMessage(requestSync),
    // A change from mobile data to Wi-Fi is a reconnect too.
    network.subscribe(({ isOnline }) => {
      if (isOnline) {
        void syncNow();
      }
    }),
    lifecycle.onForegroundChange(isForeground => {
      if (isForeground) {
        pushService.register();
        void syncNow();
      } else {
        pushService.unregister();
      }
    }),
    lifecycle.onBackgroundFetch(() => syncNow().then(waitUntilIdle)),
  ];
  pushService.register();
  return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
}
