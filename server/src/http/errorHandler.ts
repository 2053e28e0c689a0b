import { ERROR_STATUSES } from '@waypost/domain';
import type { ErrorRequestHandler } from 'express';
import { isDatabaseOutage } from '../database/outage';
import { ApiError, createUnavailableError } from '../errors';

const RETRY_AFTER_SECONDS = 5;

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  // Express and its body parser mark the client's mistakes with a 4xx `status`.
  if (
    error instanceof Error &&
    'status' in error &&
    Number(error.status) < 500
  ) {
    return error.status === 404
      ? new ApiError('not_found', 'File not found')
      : new ApiError(
          error.status === 413 ? 'payload_too_large' : 'malformed_request',
          error.message,
        );
  }
  return isDatabaseOutage(error)
    ? createUnavailableError('The database', error)
    : new ApiError('internal_error', 'Internal server error');
}

export const handleError: ErrorRequestHandler = (
  error,
  request,
  response,
  _next,
) => {
  const { code, message, details } = toApiError(error);
  const status = ERROR_STATUSES[code];
  const hasClientLeft = error?.code === 'ERR_STREAM_PREMATURE_CLOSE';
  if (status >= 500 && !hasClientLeft) {
    request.log.error({ err: error }, 'Request failed');
  }
  if (response.headersSent) {
    response.destroy();
    return;
  }
  if (status === 503) {
    response.set('Retry-After', String(RETRY_AFTER_SECONDS));
  }
  // A route that was about to send a file may have described it already.
  response.removeHeader('Content-Disposition');
  response.status(status).type('json').json({ code, message, details });
};
