import { positionSchema } from '@fellglow/core/api/position';
import { roundPosition } from '@fellglow/core/geo/place';
import type { RequestHandler } from 'express';
import type { ServerContext } from '../context';
import { createForecastResponseCache } from '../forecast/responseCache';
import { gunzip } from '../gzip';
import { parseInput } from '../http/errors';

export function createForecastHandler(context: ServerContext): RequestHandler {
  const cache = createForecastResponseCache(context);
  return async (request, response) => {
    const position = roundPosition(parseInput(positionSchema, request.body));
    const gzippedBody = await cache.getGzippedBody(position);
    const isGzipAccepted = request.acceptsEncodings('gzip');
    const body = isGzipAccepted ? gzippedBody : await gunzip(gzippedBody);
    response.setHeader('Content-Type', 'application/json; charset=utf-8');
    response.setHeader('Cache-Control', 'no-store');
    if (isGzipAccepted) response.setHeader('Content-Encoding', 'gzip');
    // `send` would hash the body for an ETag that a POST cannot use.
    response.end(body);
  };
}
