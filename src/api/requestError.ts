import { ERROR_STATUSES, type ErrorCode } from '@waypost/domain';

/** `network` means that no answer came from our server: no connection, a timeout or a foreign response. */
export class RequestError extends Error {
  override readonly name = 'RequestError';

  constructor(
    readonly code: ErrorCode | 'network',
    message: string,
    /** The HTTP status, or null when the server did not refuse the request with one. */
    readonly status: number | null = null,
  ) {
    super(message);
  }
}

export function hasErrorCode(
  error: unknown,
  ...codes: RequestError['code'][]
): error is RequestError {
  return error instanceof RequestError && codes.includes(error.code);
}

export function createForeignResponseError(): RequestError {
  return new RequestError('network', 'The response is not from the API');
}

/** A captive portal or a proxy can answer with any status, so only our own error body sets a 4xx code. */
export function createResponseError(
  status: number,
  body: unknown,
): RequestError {
  const { code, message } = (body ?? {}) as {
    code?: ErrorCode;
    message?: string;
  };
  if (code && ERROR_STATUSES[code] === status) {
    return new RequestError(code, message ?? code, status);
  }
  const fallbackMessage = `The response has status ${status}`;
  // Responses to HEAD and to downloads have no body to recognise.
  if (status === 401 && !body) {
    return new RequestError('unauthenticated', fallbackMessage, status);
  }
  return new RequestError(
    status >= 500 ? 'service_unavailable' : 'network',
    fallbackMessage,
    status,
  );
}
