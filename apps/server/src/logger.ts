import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

interface SerializedError {
  type: string;
  code?: unknown;
  frames?: string[];
  cause?: SerializedError;
}

/** Omits `message`: drivers and parsers quote queries, positions and API keys in it. */
function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    frames: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).*/gm) ?? undefined,
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Log errors under the key `error`, so that `serializeError` applies. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
