/** Every API error code with its HTTP status. Clients translate errors by code. */
export const ERROR_STATUSES = {
  malformed_request: 400,

  invalid_code: 401,
  invalid_credentials: 401,
  invalid_link: 401,
  session_expired: 401,
  session_revoked: 401,
  unauthenticated: 401,

  account_not_authorised: 403,
  cross_site_request: 403,
  forbidden: 403,
  not_assigned: 403,
  not_team_leader: 403,

  not_found: 404,

  activity_closed: 409,
  already_exists: 409,
  id_conflict: 409,
  in_use: 409,
  invalid_status: 409,
  last_coordinator: 409,
  version_conflict: 409,

  payload_too_large: 413,
  unsupported_media_type: 415,

  checksum_mismatch: 422,
  daily_limit_exceeded: 422,
  date_before_start: 422,
  date_in_future: 422,
  file_empty: 422,
  file_too_large: 422,
  invalid_file: 422,
  invalid_input: 422,
  invalid_item: 422,
  invalid_minutes: 422,
  invalid_result: 422,

  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;
