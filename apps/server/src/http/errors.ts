import { ERROR_STATUS, type ErrorCode, type ErrorReply } from '@fellglow/core/api/errors';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';
import { SourceError } from '../sources/sourceError';

const PENDING_RETRY_AFTER_S = 3;

/** An error whose code and message are sent to the client. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
  }
}

/** Throws `invalid_request`, naming the first invalid parameter. */
export function parseInput<Input>(schema: z.ZodType<Input>, input: unknown): Input {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  throw new ApiError('invalid_request', `${path.join('.') || 'body'}: ${message}`);
}

/** What Express and its body parser throw for a request that they cannot process. */
const clientErrorSchema = z.object({
  status: z.int().min(400).max(499),
  limit: z.int().optional(),
});

function convertSourceError({ code }: SourceError): ApiError {
  if (code === 'unconfigured') {
    return new ApiError('source_unconfigured', 'The source for this route is not configured.');
  }
  if (code === 'pending') {
    return new ApiError('source_pending', 'The fetch continues in the background. Retry shortly.');
  }
  return new ApiError('source_unavailable', `The source request failed: ${code}.`);
}

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof SourceError) return convertSourceError(error);
  const clientError = clientErrorSchema.safeParse(error).data;
  if (!clientError) return new ApiError('internal', 'Internal server error.');
  return clientError.status === ERROR_STATUS.too_large
    ? new ApiError('too_large', `body: exceeds the limit of ${clientError.limit} bytes`)
    : new ApiError('invalid_request', 'The URL, a header or the JSON body is malformed.');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  // Express recognises an error handler by its four parameters.
  return (error, _request, response, _next) => {
    const { code, message } = toApiError(error);
    if (code === 'internal') logger.error({ error }, 'request failed');
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (code === 'source_pending') response.set('Retry-After', String(PENDING_RETRY_AFTER_S));
    const body: ErrorReply = { error: { code, message } };
    response.status(ERROR_STATUS[code]).set('Cache-Control', 'no-store').type('json').json(body);
  };
}
