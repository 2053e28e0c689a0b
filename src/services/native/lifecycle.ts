import { AppState } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import type { CrashReporter } from '../crashReporter';
import type { LifecycleService } from '../lifecycle';

/** The shortest interval that either system grants. */
const FETCH_INTERVAL_MINUTES = 15;

type BackgroundTask = () => Promise<void>;

/** The system stops granting background time to an app that does not call `finish`. */
async function runAndFinish(
  taskId: string,
  tasks: BackgroundTask[],
  { reportError }: CrashReporter,
): Promise<void> {
  await Promise.all(tasks.map(task => task().catch(reportError)));
  BackgroundFetch.finish(taskId);
}

/** Android runs `task`, in place of the `onBackgroundFetch` tasks, while the app is closed. */
export function registerHeadlessTask(
  task: BackgroundTask,
  crashReporter: CrashReporter,
): void {
  BackgroundFetch.registerHeadlessTask(({ taskId, timeout: isTimedOut }) =>
    runAndFinish(taskId, isTimedOut ? [] : [task], crashReporter),
  );
}

export function createLifecycleService(
  crashReporter: CrashReporter,
): LifecycleService {
  const tasks = new Set<BackgroundTask>();

  return {
    onForegroundChange(listener) {
      const subscription = AppState.addEventListener('change', state => {
        // iOS is `inactive` under a permission dialog or the app switcher.
        if (state === 'active' || state === 'background') {
          listener(state === 'active');
        }
      });
      return () => subscription.remove();
    },

    onBackgroundFetch(task) {
      tasks.add(task);
      // `configure` replaces its earlier callbacks.
      BackgroundFetch.configure(
        {
          minimumFetchInterval: FETCH_INTERVAL_MINUTES,
          requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
          enableHeadless: true,
          stopOnTerminate: false,
          startOnBoot: true,
        },
        taskId => runAndFinish(taskId, [...tasks], crashReporter),
        taskId => BackgroundFetch.finish(taskId),
      ).catch(() => {
        // The user has turned Background App Refresh off. The other sync triggers remain.
      });
      return () => void tasks.delete(task);
    },
  };
}
