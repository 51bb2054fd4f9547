import type {ErrorCode, ErrorResponse} from './generatedApi';

/** The server's error, or `NO_CONNECTION` when no valid response arrived. */
export type ApiFailure = Omit<ErrorResponse, 'code'> & {
  code: ErrorCode | 'NO_CONNECTION';
};

export function isApiFailure(value: unknown): value is ApiFailure {
  return (
    typeof value === 'object' &&
    value !== null &&
    'code' in value &&
    'message' in value
  );
}

export function getErrorCode(error: unknown): ApiFailure['code'] {
  return isApiFailure(error) ? error.code : 'INTERNAL_ERROR';
}
