import type { ErrorCode } from '@waypost/domain';

export interface ErrorDetail {
  /** A dotted path into the request, such as `fields.0.key`. */
  field: string;
  message: string;
}

/** A refusal that the client receives as `{code, message, details}`. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details?: ErrorDetail[],
  ) {
    super(message);
  }
}

export function createFieldError(
  field: string,
  message: string,
  code: ErrorCode = 'invalid_input',
): ApiError {
  return new ApiError(code, `${field}: ${message}`, [{ field, message }]);
}

export function requireFound<Entity>(
  entity: Entity | undefined,
  entityName: string,
): Entity {
  if (entity === undefined) {
    throw new ApiError('not_found', `${entityName} not found`);
  }
  return entity;
}

export function assertVersion(
  { version }: { version: number },
  expectedVersion: number | undefined,
): void {
  if (expectedVersion !== undefined && expectedVersion !== version) {
    throw new ApiError(
      'version_conflict',
      `expectedVersion is ${expectedVersion}, but the stored version is ${version}`,
    );
  }
}

/** `cause` is logged, and not sent to the client. */
export function createUnavailableError(
  serviceName: string,
  cause: unknown,
): ApiError {
  return Object.assign(
    new ApiError('service_unavailable', `${serviceName} is unavailable`),
    { cause },
  );
}
