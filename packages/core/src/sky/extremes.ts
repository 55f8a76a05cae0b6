import { HOUR_MS, SECOND_MS } from '../time/durations';
import type { TimeSpan } from '../time/zoned';
import type { Track } from './track';

const GOLDEN_SHARE = (Math.sqrt(5) - 1) / 2;

/** Golden-section search, for a cost with one local minimum in `span`. */
function searchGoldenSection(
  getCost: (timeMs: number) => number,
  span: TimeSpan,
  precisionMs: number,
) {
  let { startMs, endMs } = span;
  let earlyCost = getCost(endMs - GOLDEN_SHARE * (endMs - startMs));
  let lateCost = getCost(startMs + GOLDEN_SHARE * (endMs - startMs));
  while (endMs - startMs > precisionMs) {
    if (earlyCost < lateCost) {
      endMs = startMs + GOLDEN_SHARE * (endMs - startMs);
      lateCost = earlyCost;
      earlyCost = getCost(endMs - GOLDEN_SHARE * (endMs - startMs));
    } else {
      startMs = endMs - GOLDEN_SHARE * (endMs - startMs);
      earlyCost = lateCost;
      lateCost = getCost(startMs + GOLDEN_SHARE * (endMs - startMs));
    }
  }
  return Math.round((startMs + endMs) / 2);
}

/** The time at which a cost with a daily period is lowest. Hourly samples bracket the minimum. */
export function findMinimumTimeMs(
  getCost: (timeMs: number) => number,
  span: TimeSpan,
  precisionMs = SECOND_MS,
): number {
  const hours = Math.ceil((span.endMs - span.startMs) / HOUR_MS);
  if (hours <= 2) return searchGoldenSection(getCost, span, precisionMs);
  const stepMs = (span.endMs - span.startMs) / hours;
  const costs = Array.from({ length: hours + 1 }, (_, hour) =>
    getCost(span.startMs + hour * stepMs),
  );
  const roughMs = span.startMs + costs.indexOf(Math.min(...costs)) * stepMs;
  const startMs = Math.max(span.startMs, roughMs - stepMs);
  const endMs = Math.min(span.endMs, roughMs + stepMs);
  return searchGoldenSection(getCost, { startMs, endMs }, precisionMs);
}

export function findCulminationMs(track: Track, span: TimeSpan): number {
  return findMinimumTimeMs((timeMs) => -track.sightingAt(timeMs).up, span);
}
