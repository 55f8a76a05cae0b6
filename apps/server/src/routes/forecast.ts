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
    response.type('json').vary('Accept-Encoding').set('Cache-Control', 'no-store');
    // `end` and not `send`, which would hash the body for an ETag that a POST cannot use.
    if (request.acceptsEncodings('gzip')) response.set('Content-Encoding', 'gzip').end(gzippedBody);
    else response.end(await gunzip(gzippedBody));
  };
}
