import type { ErrorReply } from '@fellglow/core/api/errors';
import { SECOND_MS } from '@fellglow/core/time/durations';
import type { RequestHandler } from 'express';
import type { Fault } from '../shared/serverSwitches';

/** The app gives up after 10 s. */
const DELAY_MS = 12 * SECOND_MS;
const OUTAGE: ErrorReply = { error: { code: 'unavailable', message: 'The 503 switch is on.' } };

export const FAULT_HANDLERS: Record<Fault, RequestHandler> = {
  none: (_request, _response, next) => next(),
  delay(_request, response, next) {
    const timer = setTimeout(next, DELAY_MS);
    response.on('close', () => clearTimeout(timer));
  },
  503: (_request, response) => response.status(503).json(OUTAGE),
  empty: (_request, response) => response.end(),
};
