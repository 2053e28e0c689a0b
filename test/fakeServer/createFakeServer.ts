import { isRevoked, refreshSession, signIn } from './auth';
import { downloadFile, uploadFile } from './media';
import { pullChanges } from './pull';
import { pushItems } from './push';
import { createEmptyResponse, createErrorResponse } from './responses';
import { handleResumableUpload } from './resumableUpload';
import { createSeedingHelpers } from './seeding';
import { createStore } from './store';

async function routePhoneRequest({ store, switches }, session, request) {
  const { pathname, searchParams } = new URL(request.url);
  if (pathname.startsWith('/media/uploads')) {
    return handleResumableUpload(store, session, request);
  }
  switch (pathname) {
    case '/auth/sign-out':
      session.isRevoked = true;
      return createEmptyResponse(204);
    case '/sync/push':
      return pushItems(store, session, await request.json());
    case '/sync/pull':
      return pullChanges(
        store,
        session,
        Object.fromEntries(searchParams),
        switches.pageSize,
      );
    case '/media':
      return uploadFile(store, session, request);
    default:
      return downloadFile(store, session, pathname.split('/').at(-1));
  }
}

async function routeRequest(server, request) {
  const { store, switches } = server;
  if (switches.refusalCode) {
    return createErrorResponse(switches.refusalCode);
  }
  switch (new URL(request.url).pathname) {
    case '/health':
      return createEmptyResponse(204);
    case '/auth/code':
    case '/auth/qr':
      return signIn(store, await request.json());
    case '/auth/refresh':
      return refreshSession(store, await request.json());
  }
  const authorization = request.headers.get('Authorization');
  const session = store.sessions.find(
    ({ accessToken }) => authorization === `Bearer ${accessToken}`,
  );
  if (!session) {
    return createErrorResponse('unauthenticated');
  }
  return isRevoked(store, session)
    ? createErrorResponse('session_revoked')
    : routePhoneRequest(server, session, request);
}

/**
 * The phone's endpoints, in memory. `store` holds the rows (`store.timeEntries`, `store.updates`, …).
 * Time stands still at the fake services' default unless a `clock` is passed, which `delayMs` needs.
 */
export function createFakeServer({
  url = 'https://field.example.org',
  clock = undefined,
} = {}) {
  const store = createStore(
    () => server.clock?.getNow() ?? new Date('2026-03-10T09:00:00'),
  );
  const switches = {
    delayMs: 0,
    isOffline: false,
    /** An error code with which every request is refused. */
    refusalCode: null,
    pageSize: 1000,
  };
  const interceptors = new Map();

  const server = {
    ...createSeedingHelpers(store, url),
    url,
    clock,
    store,
    switches,
    /** The path of each request, in order. */
    requestPaths: [],
    /** `handler(request, forward)` answers the requests to `path`. Returns a function that removes it. */
    intercept(path, handler) {
      interceptors.set(path, handler);
      return () => interceptors.delete(path);
    },
    async fetch(request) {
      const { origin, pathname } = new URL(request.url);
      server.requestPaths.push(pathname);
      if (switches.isOffline || origin !== url) {
        throw new TypeError('Network request failed');
      }
      if (switches.delayMs > 0) {
        await new Promise(resolve =>
          server.clock.schedule(resolve, switches.delayMs),
        );
      }
      const forwardRequest = (forwardedRequest = request) =>
        routeRequest(server, forwardedRequest);
      return (
        interceptors.get(pathname)?.(request, forwardRequest) ??
        forwardRequest()
      );
    },
  };
  return server;
}
