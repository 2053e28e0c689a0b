import { ApiError, createUnavailableError } from '../errors';

/** Whatever fails in a call to the store, other than a refusal of the caller's content, is temporary. */
export function translateStoreError(error: unknown): never {
  throw error instanceof ApiError
    ? error
    : createUnavailableError('The media store', error);
}
