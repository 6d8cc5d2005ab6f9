import { pino, type DestinationStream, type Logger } from 'pino';
import type { Settings } from './settings';

// PostgreSQL's errors quote row values in their other fields, and those may be health data.
function describeError(error: Error & { code?: string }): object {
  return { type: error.name, code: error.code, stack: error.stack };
}

export function createLog(level: Settings['LOG_LEVEL'], destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: describeError, req: () => undefined } }, destination);
}
