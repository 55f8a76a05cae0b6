import type { Prediction } from '../conditions/prediction';
import { MINUTE_MS } from '../time/durations';

const SETUP_MS = 30 * MINUTE_MS;
/** The margin before the window that the `arriveEarly` note advises. */
const EARLY_ARRIVAL_MS = 20 * MINUTE_MS;
const ROUNDING_STEP_MS = 5 * MINUTE_MS;

/** When to leave in order to be set up before the event, rounded down to 5 minutes. */
export function getDepartureTimeMs(
  { suggestedTime, window, notes }: Prediction,
  travelMinutes: number,
): number {
  const earlyArrivalMs = notes.includes('arriveEarly')
    ? window.startMs - EARLY_ARRIVAL_MS
    : Infinity;
  const departureMs =
    Math.min(suggestedTime - SETUP_MS, earlyArrivalMs) - travelMinutes * MINUTE_MS;
  return Math.floor(departureMs / ROUNDING_STEP_MS) * ROUNDING_STEP_MS;
}

/** Whether a departure at `nowMs` arrives before the window ends. Null `travelMinutes` counts as 0. */
export function isReachable(
  { window }: Prediction,
  travelMinutes: number | null,
  nowMs: number,
): boolean {
  return nowMs + (travelMinutes ?? 0) * MINUTE_MS <= window.endMs;
}
