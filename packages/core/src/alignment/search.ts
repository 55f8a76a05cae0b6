import { findMinimumTimeMs } from '../sky/extremes';
import type { TimeSpan } from '../time/zoned';
import type { Steps } from '../work/steps';
import { findNearestMiss, type NearestMiss } from './nearestMiss';
import { collectPasses, createPass, createSearchSky, type Pass, type PassList } from './passes';
import { getSearchSpan, type AlignmentQuery, type Site } from './query';
import { findWindows, getCentreOffsetDeg } from './skyBox';

export interface Alignment extends Pass {
  /** The closest approach of the disc's centre to the centre of the two ranges. */
  closestDeg: number;
}

export interface AlignmentResults extends PassList<Alignment> {
  /** Computed only when `passes` is empty. */
  nearestMiss: NearestMiss | null;
}

/** Every pass through the ranges of `query`, in time order. */
export function* searchAlignments(query: AlignmentQuery, site: Site): Steps<AlignmentResults> {
  const span = getSearchSpan(query, site.zone);
  const sky = createSearchSky(query.body, site);
  const getOffsetDeg = (timeMs: number) => getCentreOffsetDeg(query, sky.track.at(timeMs));

  function describeWindow(window: TimeSpan): Alignment {
    const pass = createPass(sky, window, findMinimumTimeMs(getOffsetDeg, window));
    return { ...pass, closestDeg: getCentreOffsetDeg(query, pass.position) };
  }

  const windows = yield* findWindows(sky.track, query, span);
  const list = yield* collectPasses(sky, windows, query, describeWindow);
  const nearestMiss = list.passes.length > 0 ? null : yield* findNearestMiss(sky, query, span);
  return { ...list, nearestMiss };
}
