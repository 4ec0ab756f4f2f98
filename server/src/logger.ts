import { pino, type DestinationStream, type Logger } from 'pino';

/**
 * Keeps an error's class, codes and stack frames. The message is dropped, because Drizzle,
 * PostgreSQL and JSON errors quote query parameters and record text.
 */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { code, constraint, syscall } = error as Error & Record<string, unknown>;
  const headerLineCount = error.message.split('\n').length;
  return {
    type: error.constructor.name,
    code,
    constraint,
    syscall,
    frames: error.stack?.split('\n').slice(headerLineCount),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Creates a JSON logger. Pass errors as `{ error }` so that they are stripped of their message. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
