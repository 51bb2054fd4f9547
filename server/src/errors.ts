export const STATUS_BY_ERROR_CODE = {
  VALIDATION_FAILED: 400,
  UNAUTHENTICATED: 401,
  INVALID_CREDENTIALS: 401,
  MEMBERSHIP_INACTIVE: 401,
  NO_SHOP: 403,
  SHOP_INACTIVE: 403,
  FORBIDDEN: 403,
  NOT_FOUND: 404,
  FINISH_TURN_FIRST: 409,
  TECHNICIAN_UNAVAILABLE: 409,
  INVALID_TURN_STATE: 409,
  TURN_CANCELLED: 409,
  NOT_CLOCKED_IN: 409,
  SERVICE_ARCHIVED: 409,
  SERVICE_NAME_TAKEN: 409,
  SERVICE_LIMIT_REACHED: 409,
  STAFF_LIMIT_REACHED: 409,
  WAITLIST_LIMIT_REACHED: 409,
  WAITLIST_ENTRY_CLOSED: 409,
  TURN_FROM_EARLIER_DATE: 409,
  EMAIL_TAKEN: 409,
  ALREADY_IN_SHOP: 409,
  ALREADY_ON_STAFF: 409,
  INVALID_MEMBERSHIP_STATE: 409,
  LAST_MANAGER: 409,
  SHIFT_OVERLAP: 409,
  SHIFT_CHANGED: 409,
  PAYLOAD_TOO_LARGE: 413,
  OUT_OF_ZONE: 422,
  LOW_ACCURACY: 422,
  LOCATION_REQUIRED: 422,
  INVALID_INVITE_CODE: 422,
  INVALID_SIGN_IN_CODE: 422,
  TIMES_REVERSED: 422,
  TIME_IN_FUTURE: 422,
  BREAK_OUTSIDE_SHIFT: 422,
  BREAK_OVERLAP: 422,
  RATE_LIMITED: 429,
  INTERNAL_ERROR: 500,
  DATABASE_UNAVAILABLE: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export const FIELD_ISSUES = ['too_small', 'too_big', 'invalid'] as const;

export type FieldIssue = (typeof FIELD_ISSUES)[number];

interface ErrorDetails {
  fields?: Record<string, FieldIssue>;
  distanceM?: number;
  radiusM?: number;
  retryAfterSec?: number;
}

/** An expected failure. The error handler sends its code, message and details to the caller. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
  }

  get status(): number {
    return STATUS_BY_ERROR_CODE[this.code];
  }
}

export function createNotFoundError(entityName: string, id: string): ApiError {
  return new ApiError('NOT_FOUND', `${entityName} ${id} does not exist.`);
}

export function createFieldError(
  code: ErrorCode,
  path: string,
  problem: string,
): ApiError {
  return new ApiError(code, `${path} ${problem}.`, {
    fields: {[path]: 'invalid'},
  });
}
