import type { Clock } from '../services/clock';
import { RequestError } from './requestError';

interface TimeoutOptions {
  clock: Clock;
  timeoutMs: number;
  signal?: AbortSignal;
}

/**
 * React Native has no default timeout and no `AbortSignal.timeout`. Rejects with a `network` error on
 * any failure, also when `send` ignores its signal. Calling `restartTimeout` makes it a stall timeout.
 */
export async function sendWithTimeout<Result>(
  { clock, timeoutMs, signal }: TimeoutOptions,
  send: (signal: AbortSignal, restartTimeout: () => void) => Promise<Result>,
): Promise<Result> {
  if (signal?.aborted) {
    throw new RequestError('network', 'The request was aborted');
  }
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const abortion = new Promise<never>((_resolve, reject) => {
    controller.signal.addEventListener('abort', () =>
      reject(new Error(`Aborted, or no progress within ${timeoutMs} ms`)),
    );
  });
  let isSettled = false;
  let cancelTimeout = clock.schedule(abortRequest, timeoutMs);
  function restartTimeout() {
    if (!isSettled) {
      cancelTimeout();
      cancelTimeout = clock.schedule(abortRequest, timeoutMs);
    }
  }

  signal?.addEventListener('abort', abortRequest);
  try {
    return await Promise.race([
      abortion,
      send(controller.signal, restartTimeout),
    ]);
  } catch (error) {
    throw new RequestError('network', String(error));
  } finally {
    isSettled = true;
    cancelTimeout();
    signal?.removeEventListener('abort', abortRequest);
  }
}
