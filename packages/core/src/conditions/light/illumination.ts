import { findMaxBy, sumBy } from '../../math/arrays';
import { mix } from '../../math/scalar';
import type { TimeSpan } from '../../time/zoned';
import type { DayPart } from '../codes';
import type { Context } from '../engine/context';
import type { SolarDay } from '../engine/solarDay';
import { markMajor, type ScoredFactor } from '../scoring/score';
import type { CrossSection } from './crossSection';
import { createTwilightRay, getArrivalDeg, getDepressionDeg, type Ray } from './ray';
import { SHADED_TRACE, traceRay, type RayTarget, type RayTrace } from './transmission';

/** Highest first. Lower rays are redder, and the last is dim. */
const TWILIGHT_RAYS = [
  { heightShare: 0.8, weight: 1 / 13 },
  { heightShare: 0.6, weight: 2 / 13 },
  { heightShare: 0.4, weight: 3 / 13 },
  { heightShare: 0.2, weight: 4 / 13 },
  { heightShare: 0, weight: 3 / 13 },
];
/** Rays that pass closer than this to the ground are lost in haze. */
const HAZE_DEPTH_KM = 0.5;
const MIN_RAY_DIP_KM = 0.1;
/** The sun's geometric elevation at which the cloud along the path is read. */
const SAMPLING_ELEVATION_DEG = -2;
/** The sun's geometric elevations for the first ray to low cloud and the last ray to cirrus. */
const FIRST_RAY_ELEVATION_DEG = -0.9;
const LAST_RAY_ELEVATION_DEG = -3.75;
const NO_PATH_SCORE = 0.8;

/** One dawn or dusk. */
export interface Twilight {
  day: SolarDay;
  part: DayPart;
  timeMs: number;
  azimuthDeg: number;
  /** Whether the sun passes a geometric elevation during this half of the day. */
  isReached(airlessDeg: number): boolean;
}

export interface LitRay extends RayTrace {
  ray: Ray;
  weight: number;
  /** The sun's geometric elevation at which this ray shines. */
  sunAirlessDeg: number;
  isReached: boolean;
}

/** The light on one target in one model. */
export interface Illumination {
  section: CrossSection;
  target: RayTarget;
  heightKm: number;
  rays: LitRay[];
  /** 0 to 1. */
  lit: number;
}

/** Null when the sun stays too high or too low for any twilight ray. */
export function getTwilight(context: Context, day: SolarDay, part: DayPart): Twilight | null {
  const startDeg = context.getSun(day.halves[part].startMs).airlessDeg;
  const endDeg = context.getSun(day.halves[part].endMs).airlessDeg;
  const minDeg = Math.min(startDeg, endDeg);
  const maxDeg = Math.max(startDeg, endDeg);
  if (minDeg > FIRST_RAY_ELEVATION_DEG || maxDeg < LAST_RAY_ELEVATION_DEG) return null;
  const timeMs = day.findClosestMs(part, SAMPLING_ELEVATION_DEG);
  return {
    day,
    part,
    timeMs,
    azimuthDeg: context.getSun(timeMs).azimuthDeg,
    isReached: (airlessDeg) => airlessDeg > minDeg && airlessDeg < maxDeg,
  };
}

/** Traces five rays to a target. `skylineDeg` is the target's own skyline toward the sun. */
export function illuminateTarget(
  section: CrossSection,
  twilight: Pick<Twilight, 'isReached'>,
  {
    target,
    heightKm,
    skylineDeg = -90,
  }: { target: RayTarget; heightKm: number; skylineDeg?: number },
): Illumination {
  const hazeTopKm = section.medianTerrainKm + HAZE_DEPTH_KM;
  const isInHaze = target !== 'summit' && heightKm <= hazeTopKm;
  const lowestTangentKm = Math.min(hazeTopKm, heightKm - MIN_RAY_DIP_KM);
  const rays = TWILIGHT_RAYS.map(({ heightShare, weight }): LitRay => {
    const ray = createTwilightRay(heightKm, mix(lowestTangentKm, heightKm, heightShare));
    const sunAirlessDeg = -getDepressionDeg(ray);
    const isReached = twilight.isReached(sunAirlessDeg);
    const isShaded = isInHaze || getArrivalDeg(ray) < skylineDeg;
    const trace = isShaded ? SHADED_TRACE : traceRay(section, ray, target);
    const transmission = isReached ? trace.transmission : 0;
    // Without a JIT, spreading `trace` costs as much as tracing the ray.
    const { blockedAtKm, groundedAtKm, thickest } = trace;
    return {
      transmission,
      blockedAtKm,
      groundedAtKm,
      thickest,
      ray,
      weight,
      sunAirlessDeg,
      isReached,
    };
  });
  const lit = Math.min(
    1,
    sumBy(rays, ({ weight, transmission }) => weight * transmission),
  );
  return { section, target, heightKm, rays, lit };
}

export function scoreLightPath({ section, lit }: Illumination): ScoredFactor {
  if (section.hasPath) return { code: 'lightPath', value: 100 * lit, score: lit };
  const missing = markMajor('sunPaths');
  return { code: 'lightPath', value: 100 * lit, score: NO_PATH_SCORE * lit, missing };
}

/** The window from the first ray to the last, and the time of the ray that brings most colour. */
export function getRayTiming(
  { day, part }: Twilight,
  { rays }: Illumination,
): { timeMs: number; window: TimeSpan } {
  const getTimeMs = (ray: LitRay) => day.findClosestMs(part, ray.sunAirlessDeg);
  const unshaded = rays.filter(({ groundedAtKm }) => groundedAtKm === null);
  const shining = unshaded.length > 1 ? unshaded : rays;
  const edgesMs = [getTimeMs(shining[0]), getTimeMs(shining[shining.length - 1])];
  const timeMs = getTimeMs(findMaxBy(shining, ({ weight, transmission }) => weight * transmission));
  return {
    timeMs,
    window: { startMs: Math.min(timeMs, ...edgesMs), endMs: Math.max(timeMs, ...edgesMs) },
  };
}
