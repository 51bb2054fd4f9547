import {type DestinationStream, type Logger, pino} from 'pino';

/** A pg error references its client and the failing row, so only these fields are logged. */
function serializeError(error: Error & {code?: string}) {
  return {message: error.message, code: error.code, stack: error.stack};
}

export function createLogger(
  level: string,
  destination?: DestinationStream,
): Logger {
  return pino({level, serializers: {err: serializeError}}, destination);
}
