import { HOUR_MS, SECOND_MS } from '../time/durations';
import type { TimeSpan } from '../time/zoned';
import type { Track } from './track';

const GOLDEN_SHARE = (Math.sqrt(5) - 1) / 2;

/** Golden-section search, for a cost with one dip in the span. */
function bottomOfDipMs(costAt: (timeMs: number) => number, span: TimeSpan, precisionMs: number) {
  let { startMs, endMs } = span;
  let earlyCost = costAt(endMs - GOLDEN_SHARE * (endMs - startMs));
  let lateCost = costAt(startMs + GOLDEN_SHARE * (endMs - startMs));
  while (endMs - startMs > precisionMs) {
    if (earlyCost < lateCost) {
      endMs = startMs + GOLDEN_SHARE * (endMs - startMs);
      lateCost = earlyCost;
      earlyCost = costAt(endMs - GOLDEN_SHARE * (endMs - startMs));
    } else {
      startMs = endMs - GOLDEN_SHARE * (endMs - startMs);
      earlyCost = lateCost;
      lateCost = costAt(startMs + GOLDEN_SHARE * (endMs - startMs));
    }
  }
  return Math.round((startMs + endMs) / 2);
}

/** When a cost that follows the sky's daily turn is least. An hourly look finds the right dip. */
export function momentOfLeast(
  costAt: (timeMs: number) => number,
  span: TimeSpan,
  precisionMs = SECOND_MS,
): number {
  const hours = Math.ceil((span.endMs - span.startMs) / HOUR_MS);
  if (hours <= 2) return bottomOfDipMs(costAt, span, precisionMs);
  const stepMs = (span.endMs - span.startMs) / hours;
  const costs = Array.from({ length: hours + 1 }, (_, hour) =>
    costAt(span.startMs + hour * stepMs),
  );
  const roughMs = span.startMs + costs.indexOf(Math.min(...costs)) * stepMs;
  const startMs = Math.max(span.startMs, roughMs - stepMs);
  const endMs = Math.min(span.endMs, roughMs + stepMs);
  return bottomOfDipMs(costAt, { startMs, endMs }, precisionMs);
}

export function highestMoment(track: Track, span: TimeSpan): number {
  return momentOfLeast((timeMs) => -track.sightingAt(timeMs).up, span);
}

export function lowestMoment(track: Track, span: TimeSpan): number {
  return momentOfLeast((timeMs) => track.sightingAt(timeMs).up, span);
}
