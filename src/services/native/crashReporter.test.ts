import * as Sentry from '@sentry/react-native';
import { createCrashReporter } from './crashReporter';

jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  captureException: jest.fn(),
}));

const DSN = 'https://key@sentry.test/1';
const createNetwork = isOnline => ({ getState: () => ({ isOnline }) });

beforeEach(() => jest.clearAllMocks());

it('does not start Sentry without a DSN', () => {
  createCrashReporter('', createNetwork(true));
  expect(Sentry.init).not.toHaveBeenCalled();
});

it('stores no reports, breadcrumbs or sessions', () => {
  createCrashReporter(DSN, createNetwork(true));
  expect(Sentry.init.mock.lastCall[0]).toMatchObject({
    dsn: DSN,
    enableNative: false,
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
  });
});

it.each([
  [true, { event_id: '1' }],
  [false, null],
])('with isOnline %s, sends %j', (isOnline, expectedEvent) => {
  createCrashReporter(DSN, createNetwork(isOnline));
  expect(Sentry.init.mock.lastCall[0].beforeSend({ event_id: '1' })).toEqual(
    expectedEvent,
  );
});

it('reports a caught error', () => {
  const error = new Error('Render failed');
  createCrashReporter(DSN, createNetwork(true)).reportError(error);
  expect(Sentry.captureException).toHaveBeenCalledWith(error);
});
