import * as Sentry from '@sentry/react-native';
import type { CrashReporter } from '../crashReporter';
import type { NetworkMonitor } from '../networkMonitor';

/** With a `dsn`, this also installs Sentry's handlers for unhandled errors and rejections. */
export function createCrashReporter(
  dsn: string,
  network: NetworkMonitor,
): CrashReporter {
  if (!dsn) {
    return { reportError: error => console.warn(error) };
  }
  Sentry.init({
    dsn,
    // The native layer would store reports and send them later; offline reports must be dropped.
    enableNative: false,
    beforeSend: event => (network.getState().isOnline ? event : null),
    // Console and network breadcrumbs can hold what users wrote.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    sendClientReports: false,
  });
  return { reportError: error => void Sentry.captureException(error) };
}
