import type { BodyPath } from '@fellglow/core/terrain/panorama/bodyPath';

/** The day's first or last light, whichever is nearer to `timeMs`. Null if there is neither. */
export function findNearestSunEvent({ skyline, almanac, points, track }: BodyPath, timeMs: number) {
  // The midnight sun has neither, even if it passes behind a peak.
  if (almanac.riseMs === null && !points[0].isHidden) return null;
  const { clearsMs, leavesMs } = skyline;
  const getGapMs = (eventMs: number | null) =>
    eventMs === null ? Infinity : Math.abs(eventMs - timeMs);
  const kind = getGapMs(clearsMs) <= getGapMs(leavesMs) ? 'firstLight' : 'lastLight';
  const eventMs = kind === 'firstLight' ? clearsMs : leavesMs;
  return eventMs === null ? null : ({ kind, timeMs: eventMs, ...track.at(eventMs) } as const);
}
