import type { Body, Observer } from '../sky/bodies';
import {
  crossingsOf,
  elevationCrossings,
  spansAboveSkyline,
  type Crossings,
} from '../sky/crossings';
import { SUNRISE_AIRLESS_DEG } from '../sky/light';
import { createTrack, type Track } from '../sky/track';
import type { TimeSpan } from '../time/zoned';

/** `risesMs` and `setsMs` hold every crossing: a body can pass behind several peaks in one day. */
export interface SkylineEvents extends Crossings {
  /** The first rise above the skyline. Null if there is none on that day. */
  clearsMs: number | null;
  /** The last set behind the skyline. Null if there is none on that day. */
  leavesMs: number | null;
  visibleSpans: TimeSpan[];
  visibleDurationMs: number;
}

/**
 * When the upper limb of `body` clears and leaves a skyline during `day`. `horizonDeg` holds
 * apparent elevations at evenly spaced azimuths from true north. `observer.elevationM` sets the
 * air density for refraction.
 */
export function findSkylineEvents(
  body: Body,
  observer: Observer,
  horizonDeg: ArrayLike<number>,
  day: TimeSpan,
): SkylineEvents {
  const visibleSpans = spansAboveSkyline(createTrack(body, observer), horizonDeg, day);
  const crossings = crossingsOf(visibleSpans, day);
  return {
    ...crossings,
    clearsMs: crossings.risesMs[0] ?? null,
    leavesMs: crossings.setsMs.at(-1) ?? null,
    visibleSpans,
    visibleDurationMs: visibleSpans.reduce((sum, { startMs, endMs }) => sum + endMs - startMs, 0),
  };
}

/** `nextChangeMs` is null if the body stays on its side of the skyline until the day ends. */
export function getVisibility({ visibleSpans, risesMs, setsMs }: SkylineEvents, timeMs: number) {
  const isVisible = visibleSpans.some(({ startMs, endMs }) => timeMs >= startMs && timeMs < endMs);
  const nextChangeMs = (isVisible ? setsMs : risesMs).find((changeMs) => changeMs > timeMs) ?? null;
  return { isVisible, nextChangeMs };
}

/** The gaps between visible spans that the skyline alone causes: the body does not set in them. */
export function listHiddenSpans({ visibleSpans }: SkylineEvents, track: Track): TimeSpan[] {
  return visibleSpans
    .slice(1)
    .map((span, index) => ({ startMs: visibleSpans[index].endMs, endMs: span.startMs }))
    .filter((gap) => elevationCrossings(track, SUNRISE_AIRLESS_DEG, gap).always === 'up');
}
