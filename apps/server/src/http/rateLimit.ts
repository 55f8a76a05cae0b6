import { MINUTE_MS, SECOND_MS } from '@fellglow/core/time/durations';
import type { RequestHandler } from 'express';
import { rateLimit } from 'express-rate-limit';
import { ApiError } from './errors';

/** Counts per client IP address, in this instance's memory only. A limit of 0 disables it. */
export function createRateLimiter(requestsPerMinute: number): RequestHandler {
  const message = `The limit of ${requestsPerMinute} requests per minute is exceeded.`;
  return rateLimit({
    windowMs: MINUTE_MS,
    limit: requestsPerMinute,
    skip: () => requestsPerMinute === 0,
    legacyHeaders: false,
    // The library's validation warnings print client IP addresses.
    validate: false,
    handler(_request, response, next) {
      response.set('Retry-After', String(MINUTE_MS / SECOND_MS));
      next(new ApiError('rate_limited', message));
    },
  });
}
