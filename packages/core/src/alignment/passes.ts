import { roundTo } from '../math/scalar';
import type { Body, Observer } from '../sky/bodies';
import { spansBetween } from '../sky/crossings';
import { LIGHT_FLOOR_DEG, SUNRISE_AIRLESS_DEG } from '../sky/light';
import { moonPhaseAt, type MoonPhase } from '../sky/moonPhase';
import { createSearchEphemeris } from '../sky/sources';
import { createTrack, trackFrom, type SkyPosition, type Track } from '../sky/track';
import type { TimeSpan } from '../time/zoned';
import type { Steps } from '../work/steps';
import { MAX_RESULT_COUNT, type MoonFilters } from './query';

export type PassLight = 'day' | 'lowSun' | 'twilight' | 'night';

/** The sun's geometric elevation range for each filter. With the moon up, night starts at -12°. */
const FILTER_SUN_RANGES_DEG = {
  twilight: [LIGHT_FLOOR_DEG.nautical, SUNRISE_AIRLESS_DEG],
  night: [-90, LIGHT_FLOOR_DEG.nautical],
};

function classifyLight(sunElevationDeg: number): PassLight {
  if (sunElevationDeg >= LIGHT_FLOOR_DEG.day) return 'day';
  if (sunElevationDeg >= SUNRISE_AIRLESS_DEG) return 'lowSun';
  return sunElevationDeg >= LIGHT_FLOOR_DEG.nautical ? 'twilight' : 'night';
}

/** The body and the light at one instant. */
export interface SkyState {
  position: SkyPosition;
  /** Null for the sun. */
  moon: MoonPhase | null;
  /** Geometric. */
  sunElevationDeg: number;
  light: PassLight;
}

/** One transit of the sun or moon through a box. Its `SkyState` is that of `bestMs`. */
export interface Pass extends TimeSpan, SkyState {
  bestMs: number;
}

export interface PassList<Item extends Pass> {
  passes: Item[];
  /** The start of the first omitted pass if the list is truncated, otherwise null. */
  nextPageMs: number | null;
}

/** The tracks that one search reads. */
export interface SearchSky {
  body: Body;
  track: Track;
  sun: Track;
}

export function createSearchSky(
  body: Body,
  observer: Observer,
  ephemeris = createSearchEphemeris(body),
): SearchSky {
  const track = trackFrom(ephemeris, observer);
  return { body, track, sun: body === 'sun' ? track : createTrack('sun', observer) };
}

export function getSkyState(sky: SearchSky, timeMs: number): SkyState {
  const sunElevationDeg = sky.sun.at(timeMs).airlessDeg;
  return {
    position: sky.track.at(timeMs),
    moon: sky.body === 'moon' ? moonPhaseAt(timeMs) : null,
    sunElevationDeg,
    light: classifyLight(sunElevationDeg),
  };
}

export function createPass(sky: SearchSky, window: TimeSpan, bestMs: number): Pass {
  return { ...window, bestMs, ...getSkyState(sky, bestMs) };
}

/** Phases are compared in whole per cent, as displayed, so that `phaseMin: 1` finds the full moon. */
export function roundPhase(moon: MoonPhase): number {
  return roundTo(moon.litFraction, 2);
}

export function matchesTrend(moon: MoonPhase, { trend }: MoonFilters): boolean {
  return trend === 'any' || moon.isWaxing === (trend === 'waxing');
}

function matchesMoonFilters(moon: MoonPhase, filters: MoonFilters): boolean {
  const phase = roundPhase(moon);
  return phase >= filters.phaseMin && phase <= filters.phaseMax && matchesTrend(moon, filters);
}

function clipToLight(sky: SearchSky, window: TimeSpan, { light }: MoonFilters): TimeSpan[] {
  if (sky.body === 'sun' || light === 'any') return [window];
  const [minDeg, maxDeg] = FILTER_SUN_RANGES_DEG[light];
  return spansBetween(sky.sun, minDeg, maxDeg, window);
}

/** Clips `windows` to the light filter and applies the phase filters, then truncates to `maxCount`. */
export function* collectPasses<Item extends Pass>(
  sky: SearchSky,
  windows: TimeSpan[],
  filters: MoonFilters,
  describeWindow: (window: TimeSpan) => Item,
  maxCount = MAX_RESULT_COUNT,
): Steps<PassList<Item>> {
  const passes: Item[] = [];
  for (const window of windows) {
    for (const interval of clipToLight(sky, window, filters)) {
      const pass = describeWindow(interval);
      if (pass.moon && !matchesMoonFilters(pass.moon, filters)) continue;
      if (passes.length === maxCount) return { passes, nextPageMs: pass.startMs };
      passes.push(pass);
    }
    yield 1;
  }
  return { passes, nextPageMs: null };
}

/** The index of the pass that contains `timeMs` or lies nearest to it; -1 if `passes` is empty. */
export function findNearestPassIndex(passes: Pass[], timeMs: number): number {
  const gapsMs = passes.map(({ startMs, endMs }) => Math.max(startMs - timeMs, timeMs - endMs));
  return gapsMs.indexOf(Math.min(...gapsMs));
}
