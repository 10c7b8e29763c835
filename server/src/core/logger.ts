import { type DestinationStream, type Logger, pino } from 'pino';

export type { Logger };

/** Omits other properties: PostgreSQL and body-parser errors carry row values and request bodies. */
function serializeError({
  name,
  message,
  code,
  stack,
}: NodeJS.ErrnoException): object {
  return { name, message, code, stack };
}

export function createLogger(
  level: string,
  destination?: DestinationStream,
): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
