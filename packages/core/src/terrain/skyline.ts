import type { PointInAir } from '../alignment/sight';
import { destination } from '../geo/geodesy';
import { DEFAULT_EYE_HEIGHT_M, type LatLon } from '../geo/place';
import type { Steps } from '../work/steps';
import { HORIZON_REACH_M, type Sector } from './blocks';
import { seaHorizonDeg, slopeToDeg } from './curvature';
import { eyeRay, raysFrom, type SightRay } from './ray';
import { heightAt, type Terrain } from './terrain';

/** About one cell: the heights say nothing of the ground nearer than this. */
export const NEAREST_GROUND_M = 30;
export const HORIZON_RAY_COUNT = 1440;
const RIDGE_BAND_ENDS_M = [2500, 7000, 17_000, HORIZON_REACH_M];
const BASE_LEVEL_AZIMUTHS_DEG = [0, 45, 90, 135, 180, 225, 270, 315];
const BASE_LEVEL_DISTANCE_M = 15_000;
const RAYS_PER_STEP = 12;
/** A skyline's slope mostly falls by less than this in 1° of azimuth. It affects only speed. */
const SLOPE_MARGIN_PER_DEG = 0.005;

/** Apparent elevations in degrees, one for each ray. */
export interface Skyline {
  horizonDeg: Float32Array;
  /** How far away the ground on the skyline is. */
  distanceM: Float32Array;
  /** Each distance band's skyline, nearest first. By default it ignores nearer ground. */
  bandsDeg: Float32Array[];
}

export interface SkylineOptions {
  rayCount?: number;
  /** Where each distance band ends, in rising order. The last is the reach. */
  bandEdgesM?: number[];
  /** Each band then includes all nearer ground. That is faster, as hidden ground is skipped. */
  areBandsCumulative?: boolean;
  refraction?: number;
}

export type Standpoint = LatLon & { elevationM?: number | null };

/**
 * The eye of someone standing at a place; null if the ground there is unknown. A stated height
 * under the terrain's is raised to it, as the eye would otherwise look out from underground.
 */
export function eyeAt(
  terrain: Terrain,
  { lat, lon, elevationM }: Standpoint,
  aboveGroundM = DEFAULT_EYE_HEIGHT_M,
): PointInAir | null {
  const groundM = heightAt(terrain, { lat, lon });
  if (groundM === null) return null;
  return { lat, lon, altitudeM: Math.max(groundM, elevationM ?? groundM) + aboveGroundM };
}

/** Sea level, or the floor of a depression such as the Caspian Sea's if `position` is near one. */
function findBaseLevelM(terrain: Terrain, position: LatLon): number {
  const heightsM = BASE_LEVEL_AZIMUTHS_DEG.flatMap(
    (azimuthDeg) =>
      heightAt(terrain, destination(position, azimuthDeg, BASE_LEVEL_DISTANCE_M)) ?? [],
  );
  return Math.min(0, ...heightsM);
}

function* traceRays(
  terrain: Terrain,
  eye: PointInAir,
  azimuthsDeg: number[],
  { bandEdgesM = RIDGE_BAND_ENDS_M, areBandsCumulative, refraction }: SkylineOptions,
): Steps<Skyline> {
  const count = azimuthsDeg.length;
  const seaDeg = seaHorizonDeg(eye.altitudeM - findBaseLevelM(terrain, eye));
  const horizonDeg = new Float32Array(count).fill(seaDeg);
  const distanceM = new Float32Array(count).fill(Math.max(...bandEdgesM));
  const bandsDeg = bandEdgesM.map(() => new Float32Array(count).fill(seaDeg));
  const clearGround = raysFrom(terrain, eye);
  const slopeMargin = SLOPE_MARGIN_PER_DEG * Math.abs(azimuthsDeg[1] - azimuthsDeg[0]);
  const previousSlopes = bandEdgesM.map(() => -Infinity);

  /**
   * A ray that starts just under the previous azimuth's skyline skips most of the ground. If any
   * ground raises it, it ends at the same slope as `ray` would. Otherwise `ray` is traced in full.
   */
  function traceBand(ray: SightRay, azimuthDeg: number, band: number): SightRay {
    const fromM = bandEdgesM[band - 1] ?? NEAREST_GROUND_M;
    const seededRay = eyeRay(eye.altitudeM, refraction);
    seededRay.slope = previousSlopes[band] - slopeMargin;
    if (seededRay.slope > ray.slope) {
      clearGround(seededRay, azimuthDeg, fromM, bandEdgesM[band]);
      if (seededRay.touchM > 0) return seededRay;
    }
    clearGround(ray, azimuthDeg, fromM, bandEdgesM[band]);
    return ray;
  }

  function traceRay(index: number) {
    let ray = eyeRay(eye.altitudeM, refraction);
    bandsDeg.forEach((bandDeg, band) => {
      if (!areBandsCumulative) ray = eyeRay(eye.altitudeM, refraction);
      ray = traceBand(ray, azimuthsDeg[index], band);
      previousSlopes[band] = ray.slope;
      if (ray.touchM === 0) return;
      const elevationDeg = slopeToDeg(ray.slope);
      bandDeg[index] = elevationDeg;
      if (elevationDeg <= horizonDeg[index]) return;
      horizonDeg[index] = elevationDeg;
      distanceM[index] = ray.touchM;
    });
  }

  for (let index = 0; index < count; index++) {
    traceRay(index);
    if (index % RAYS_PER_STEP === 0) yield index / count;
  }
  return { horizonDeg, distanceM, bandsDeg };
}

/** The whole circle, at evenly spaced azimuths from true north; read it with `profileAt`. */
export function traceHorizon(
  terrain: Terrain,
  eye: PointInAir,
  options: SkylineOptions = {},
): Steps<Skyline> {
  const { rayCount = HORIZON_RAY_COUNT } = options;
  const azimuthsDeg = Array.from({ length: rayCount }, (_, index) => (360 * index) / rayCount);
  return traceRays(terrain, eye, azimuthsDeg, options);
}

/** A camera's frame: the first ray runs along the sector's left edge, the last along its right. */
export function traceSector(
  terrain: Terrain,
  eye: PointInAir,
  options: Sector & SkylineOptions & { rayCount: number },
): Steps<Skyline> {
  const { azimuthDeg, widthDeg, rayCount } = options;
  const azimuthsDeg = Array.from(
    { length: rayCount },
    (_, index) => azimuthDeg + widthDeg * (index / (rayCount - 1) - 0.5),
  );
  return traceRays(terrain, eye, azimuthsDeg, options);
}
