import { AppState } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import { createLifecycleService, registerHeadlessTask } from './lifecycle';

jest.mock('react-native-background-fetch', () => ({
  NETWORK_TYPE_ANY: 1,
  configure: jest.fn(async () => 2),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

const crashReporter = { reportError: jest.fn() };

function subscribeTask(task) {
  const unsubscribe =
    createLifecycleService(crashReporter).onBackgroundFetch(task);
  const [options, onEvent, onTimeout] = BackgroundFetch.configure.mock.lastCall;
  return { unsubscribe, options, onEvent, onTimeout };
}

beforeEach(() => jest.clearAllMocks());

it('ignores the inactive state of iOS', () => {
  const listener = jest.fn();
  createLifecycleService(crashReporter).onForegroundChange(listener);
  ['inactive', 'background', 'active'].forEach(state =>
    AppState.addEventListener.mock.lastCall[1](state),
  );
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it('asks for background time also after the app is closed', () => {
  expect(subscribeTask(jest.fn()).options).toMatchObject({
    minimumFetchInterval: 15,
    enableHeadless: true,
    stopOnTerminate: false,
  });
});

it('reports a failed task and still finishes', async () => {
  const error = new Error('Sync failed');
  await subscribeTask(() => Promise.reject(error)).onEvent('fetch');
  expect(crashReporter.reportError).toHaveBeenCalledWith(error);
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});

it('finishes a running task only at the timeout', () => {
  const { onEvent, onTimeout } = subscribeTask(() => new Promise(() => {}));
  onEvent('fetch');
  expect(BackgroundFetch.finish).not.toHaveBeenCalled();
  onTimeout('fetch');
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});

it('does not run a task that unsubscribed', async () => {
  const task = jest.fn();
  const { unsubscribe, onEvent } = subscribeTask(task);
  unsubscribe();
  await onEvent('fetch');
  expect(task).not.toHaveBeenCalled();
});

it.each([
  [false, 1],
  [true, 0],
])(
  'with timeout %s, runs the headless task %d times and finishes',
  async (timeout, expectedCount) => {
    const task = jest.fn(async () => {});
    registerHeadlessTask(task, crashReporter);
    await BackgroundFetch.registerHeadlessTask.mock.lastCall[0]({
      taskId: 'fetch',
      timeout,
    });
    expect(task).toHaveBeenCalledTimes(expectedCount);
    expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
  },
);
