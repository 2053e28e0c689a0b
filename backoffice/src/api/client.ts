import type { ErrorCode } from '@waypost/domain';
import createFetchClient from 'openapi-fetch';
import createQueryHooks from 'openapi-react-query';
import type { components, paths } from './schema';

export type Schemas = components['schemas'];

export const fetchClient = createFetchClient<paths>();

fetchClient.use({
  // A proxy's error page may have no body, which the query hooks would take for success.
  onResponse({ response }) {
    if (
      !response.ok &&
      !response.headers.get('Content-Type')?.includes('application/json')
    ) {
      throw new Error(
        `Expected a JSON error, received status ${response.status}`,
      );
    }
  },
});

/** Typed react-query hooks: `api.useQuery('get', '/admin/projects')`. */
export const api = createQueryHooks(fetchClient);

export function isApiError(error: unknown): error is Schemas['Error'] {
  return (
    typeof error === 'object' &&
    error !== null &&
    !(error instanceof Error) &&
    'code' in error
  );
}

/** Any failure without the server's JSON error counts as `network`. */
export function getErrorCode(error: unknown): ErrorCode | 'network' {
  return isApiError(error) ? error.code : 'network';
}
