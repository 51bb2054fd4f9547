import type {ErrorRequestHandler} from 'express';
import type {Logger} from 'pino';
import {isConnectionError} from '../db/connectionErrors.js';
import {ApiError} from '../errors.js';

/** Express and its body parser set a 4xx `status` on the errors that the caller caused. */
function getClientErrorStatus(error: unknown): number | undefined {
  const status = error instanceof Error && 'status' in error && error.status;
  return typeof status === 'number' && status < 500 ? status : undefined;
}

/** Maps any thrown value to the error that the caller receives, and logs server faults. */
export function convertToApiError(error: unknown, logger: Logger): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  const clientErrorStatus = getClientErrorStatus(error);
  if (clientErrorStatus === 413) {
    return new ApiError(
      'PAYLOAD_TOO_LARGE',
      'The request body exceeds 16 KiB.',
    );
  }
  if (clientErrorStatus) {
    return error instanceof URIError
      ? new ApiError('NOT_FOUND', 'The path is not valid percent-encoding.')
      : new ApiError('VALIDATION_FAILED', 'The body is not valid UTF-8 JSON.');
  }
  logger.error({err: error}, 'Request failed');
  return isConnectionError(error)
    ? new ApiError('DATABASE_UNAVAILABLE', 'The database is unreachable.')
    : new ApiError('INTERNAL_ERROR', 'An unexpected error occurred.');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, _request, response, next) => {
    if (response.headersSent) {
      next(error);
      return;
    }
    const {status, code, message, details} = convertToApiError(error, logger);
    response.status(status).json({code, message, ...details});
  };
}
