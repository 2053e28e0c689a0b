import { ERROR_STATUSES } from '@waypost/domain';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { ApiError } from '../errors';

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  // Express and its body parser mark the client's mistakes with a 4xx `status`.
  if (
    error instanceof Error &&
    'status' in error &&
    Number(error.status) < 500
  ) {
    return new ApiError(
      error.status === 413 ? 'payload_too_large' : 'malformed_request',
      error.message,
    );
  }
  return new ApiError('internal_error', 'Internal server error');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, _request, response, _next) => {
    const { code, message, details } = toApiError(error);
    if (code === 'internal_error') {
      logger.error({ err: error }, 'Request failed');
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }
    response.status(ERROR_STATUSES[code]).json({ code, message, details });
  };
}
