import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route pattern and not the URL, whose tile or bbox would reveal a user's position. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startMs = performance.now();
    response.on('finish', () => {
      const route: string | undefined = request.route?.path;
      const durationMs = Math.round(performance.now() - startMs);
      logger.info(
        { method: request.method, route, status: response.statusCode, durationMs },
        'request',
      );
    });
    next();
  };
}
