import { ERROR_STATUSES } from '@waypost/domain';

export function createJsonResponse(body, status = 200) {
  return new Response(JSON.stringify(body), {
    status,
    headers: { 'Content-Type': 'application/json' },
  });
}

export function createEmptyResponse(status, headers = {}) {
  return new Response(null, { status, headers });
}

export function createErrorBody(code) {
  return {
    code,
    message: code === 'activity_closed' ? 'Activity closed' : code,
  };
}

export function createErrorResponse(code) {
  return createJsonResponse(createErrorBody(code), ERROR_STATUSES[code]);
}
