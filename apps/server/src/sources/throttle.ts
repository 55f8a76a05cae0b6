import { setTimeout as sleep } from 'node:timers/promises';
import { DAY_MS, MINUTE_MS } from '@fellglow/core/time/durations';
import { SourceError } from './sourceError';

const MAX_BACKOFF_MS = DAY_MS;

/** The time until the next multiple of `periodMs` on the UTC clock. */
export function getMsUntilReset(periodMs: number, nowMs: number): number {
  return periodMs - (nowMs % periodMs);
}

/** A fixed-window quota with a back-off period. A `callsPerMinute` of 0 is unlimited. */
export function createThrottle(callsPerMinute: number, getNowMs: () => number) {
  let backoffEndMs = 0;
  let window = { minute: 0, callCount: 0 };

  function hasQuota(callCount: number): boolean {
    const minute = Math.floor(getNowMs() / MINUTE_MS);
    if (minute !== window.minute) window = { minute, callCount: 0 };
    // An unused window admits any request, so that one larger than the quota cannot starve.
    if (callsPerMinute === 0 || window.callCount === 0) return true;
    return window.callCount + callCount <= callsPerMinute;
  }

  return {
    /** Waits until `callCount` fits the quota. Rejects during a back-off period. */
    async acquireQuota(callCount: number, signal: AbortSignal) {
      while (true) {
        if (getNowMs() < backoffEndMs) throw new SourceError('rate_limited');
        if (hasQuota(callCount)) break;
        await sleep(getMsUntilReset(MINUTE_MS, getNowMs()), undefined, { signal });
      }
      window.callCount += callCount;
    },

    startBackoff(durationMs: number) {
      backoffEndMs = Math.max(backoffEndMs, getNowMs() + Math.min(durationMs, MAX_BACKOFF_MS));
    },
  };
}
