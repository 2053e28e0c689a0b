import { fetchRefreshedTokens } from '../api/authApi';
import type { MediaConnection } from '../api/mediaApi';
import { hasErrorCode } from '../api/requestError';
import type { SynchronizerOptions } from './synchronizer';

export interface SyncSession {
  /** Runs `send`, and once more with a refreshed access token if the server refuses the current one. */
  authorize: <Result>(
    send: (connection: MediaConnection) => Promise<Result>,
  ) => Promise<Result>;
  getAccessToken: () => string;
  isActive: () => boolean;
  /** Aborts the requests in flight and refuses further ones. */
  close: () => void;
}

export function createSession(
  options: SynchronizerOptions,
  onSessionExpired: () => void,
): SyncSession {
  const { services, serverUrl } = options;
  const controller = new AbortController();
  const connection = { services, serverUrl, signal: controller.signal };
  let { tokens } = options;
  let pendingRefresh: Promise<void> | null = null;

  async function refreshTokens() {
    try {
      tokens = await fetchRefreshedTokens(connection, tokens.refreshToken);
      // The refresh token stays the same, so a pair that was not saved only costs another refresh.
      await options
        .saveTokens(tokens)
        .catch(error => services.crashReporter.reportError(error));
    } finally {
      pendingRefresh = null;
    }
  }

  async function sendWithRefresh<Result>(
    send: (connection: MediaConnection) => Promise<Result>,
  ) {
    const { accessToken } = tokens;
    try {
      return await send({ ...connection, accessToken });
    } catch (error) {
      if (!hasErrorCode(error, 'unauthenticated')) {
        throw error;
      }
    }
    if (tokens.accessToken === accessToken) {
      pendingRefresh ??= refreshTokens();
      await pendingRefresh;
    }
    return send({ ...connection, accessToken: tokens.accessToken });
  }

  function closeOnRefusal(error: unknown): never {
    if (
      hasErrorCode(error, 'session_expired', 'session_revoked') &&
      !controller.signal.aborted
    ) {
      controller.abort();
      if (error.code === 'session_expired') {
        onSessionExpired();
      } else {
        options.onSessionRevoked();
      }
    }
    throw error;
  }

  return {
    authorize: send => sendWithRefresh(send).catch(closeOnRefusal),
    getAccessToken: () => tokens.accessToken,
    isActive: () => !controller.signal.aborted,
    close: () => controller.abort(),
  };
}
