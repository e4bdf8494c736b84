import { pino, type DestinationStream, type Logger } from 'pino';
import { unwrapQueryError } from './db/errors.js';

/** Copies selected fields only: database and SMTP errors carry user data in their other fields. */
function serializeError(error: unknown): object {
  const unwrappedError = unwrapQueryError(error);
  if (!(unwrappedError instanceof Error)) return { type: typeof unwrappedError };
  const { name, message, stack, code, cause } = unwrappedError as NodeJS.ErrnoException;
  return { type: name, message, code, stack, cause: cause && serializeError(cause) };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
