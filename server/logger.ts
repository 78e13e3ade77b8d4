import { pino } from 'pino';
import type { Settings } from './settings';

/** Omits an error's other properties: pg puts row values in `detail`, and Express the request in `body`. */
function serializeError(error: Error & { code?: string }) {
  return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

export function createLogger(level: Settings['LOG_LEVEL']) {
  return pino({ level, serializers: { err: serializeError } });
}
