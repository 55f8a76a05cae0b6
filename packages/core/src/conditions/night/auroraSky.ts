import type { Forecast } from '../../api/forecast';
import { azimuthGapDeg } from '../../math/angles';
import { clamp, mix } from '../../math/scalar';
import type { SkyPosition } from '../../sky/track';
import { HOUR_MS } from '../../time/durations';
import type { Context } from '../engine/context';
import { faceTarget } from '../engine/directions';
import type { Direction } from '../prediction';
import { rampDown, rampUp, softenScore } from '../scoring/ramps';
import {
  markMajor,
  markMinor,
  multiplyFactors,
  type BandMember,
  type ScoredFactor,
} from '../scoring/score';
import type { MagneticLocation } from './geomagnetic';
import { addMoonlight, type NightMoon } from './moonlight';
import { getOvalEdgeDeg, getRayTopElevationDeg, MAX_KP } from './oval';

/** How far outside the oval, in degrees of latitude, the aurora is certain and is lost from view. */
export const FULL_REACH_GAP_DEG = 1;
export const MAX_REACH_GAP_DEG = 8;
const SUBSTORM_MAGNETIC_HOURS = 23.5;
/** Poleward of this magnetic latitude, the oval lies toward the equator. */
const POLAR_CAP_LAT_DEG = 75;
const KP_INTERVAL_MS = 3 * HOUR_MS;
/** Without a Kp forecast, places under the quiet oval are still scored, at a quiet Kp. */
const QUIET_OVAL = { minLatDeg: 63, kp: 2 };
const ASSUMED_SQM = 20;
/** Storm forecasts barely beat climatology and tend to be too high. */
const KP_ERRORS = [
  { error: 0, weight: 0.5 },
  { error: -1, weight: 0.3 },
  { error: 1, weight: 0.2 },
];

export interface AuroraSite {
  context: Context;
  location: MagneticLocation;
  moon: NightMoon;
}

/** The aurora at one time, before cloud. */
export interface AuroraSky {
  /** At the forecast Kp. */
  factors: ScoredFactor[];
  /** The product of the factors at each Kp that may occur. */
  members: BandMember[];
  direction: Direction;
}

export function findKp({ kp }: Forecast, timeMs: number): number | null {
  return (
    kp.find(({ startMs }) => timeMs < startMs + KP_INTERVAL_MS && timeMs >= startMs)?.kp ?? null
  );
}

/** `faintness` runs from 0 under the oval to 1 for a distant glow, which needs full night. */
export function scoreAuroraDarkness({ airlessDeg }: SkyPosition, faintness = 0): number {
  return rampUp(-airlessDeg, 8, mix(14, 18, faintness));
}

export function getHoursFromSubstorms(magneticHours: number): number {
  return azimuthGapDeg(15 * magneticHours, 15 * SUBSTORM_MAGNETIC_HOURS) / 15;
}

function faceAurora({ latDeg, polewardDeg }: MagneticLocation, gapDeg: number): Direction {
  if (Math.abs(latDeg) > POLAR_CAP_LAT_DEG) return faceTarget('oval', polewardDeg + 180, 30);
  return faceTarget(
    gapDeg <= 0 ? 'overhead' : 'oval',
    polewardDeg,
    Math.max(5, getRayTopElevationDeg(gapDeg) * (2 / 3)),
  );
}

/** Whether any Kp that may occur at `timeMs` brings the oval within `MAX_REACH_GAP_DEG`. */
export function isOvalInReach({ context, location }: AuroraSite, timeMs: number): boolean {
  const expectedKp = findKp(context.forecast, timeMs) ?? QUIET_OVAL.kp;
  const magneticHours = location.getLocalHours(timeMs);
  return KP_ERRORS.some(({ error }) => {
    const edgeDeg = getOvalEdgeDeg(clamp(expectedKp + error, 0, MAX_KP), magneticHours);
    return edgeDeg - Math.abs(location.latDeg) < MAX_REACH_GAP_DEG;
  });
}

/** Null when Kp is unknown and the place is outside the quiet oval. */
export function describeAuroraSky(
  { context, location, moon }: AuroraSite,
  timeMs: number,
): AuroraSky | null {
  const absLatDeg = Math.abs(location.latDeg);
  const forecastKp = findKp(context.forecast, timeMs);
  if (forecastKp === null && absLatDeg < QUIET_OVAL.minLatDeg) return null;
  const expectedKp = forecastKp ?? QUIET_OVAL.kp;
  const sun = context.getSun(timeMs);
  const magneticHours = location.getLocalHours(timeMs);
  const direction = faceAurora(location, getOvalEdgeDeg(expectedKp, magneticHours) - absLatDeg);
  const skylineDeg = context.getSkylineDeg(direction.azimuthDeg);
  const { skyBrightness } = context.forecast;
  const sqm = addMoonlight(
    skyBrightness?.sqm ?? ASSUMED_SQM,
    direction,
    moon.track.at(timeMs),
    moon,
  );

  function scoreActivity(kp: number): ScoredFactor[] {
    const gapDeg = getOvalEdgeDeg(kp, magneticHours) - absLatDeg;
    const faintness = rampUp(gapDeg, 0, 5);
    const isHidden = getRayTopElevationDeg(gapDeg) <= skylineDeg;
    return [
      {
        code: 'ovalReach',
        value: forecastKp,
        score: isHidden ? 0 : rampDown(gapDeg, FULL_REACH_GAP_DEG, MAX_REACH_GAP_DEG),
        missing: forecastKp === null ? markMajor('kp') : undefined,
      },
      { code: 'darkness', value: sun.airlessDeg, score: scoreAuroraDarkness(sun, faintness) },
      { code: 'activity', value: forecastKp, score: rampUp(kp, -1.5, 3) },
      {
        code: 'darkSky',
        value: sqm,
        // Moon and towns matter little under the oval, and greatly for a faint glow outside it.
        score: softenScore(rampUp(sqm, 17.5, 20.5), mix(0.3, 0.9, faintness)),
        missing:
          !skyBrightness || skyBrightness.isEstimate ? markMinor('skyBrightness') : undefined,
      },
    ];
  }

  const substormHours = getHoursFromSubstorms(magneticHours);
  const timing = multiplyFactors(1, [
    {
      code: 'substormHours',
      value: substormHours,
      score: softenScore(rampDown(substormHours, 2, 7), 0.25),
    },
    { code: 'polarCap', value: absLatDeg, score: softenScore(rampDown(absLatDeg, 73, 80), 0.8) },
  ]);
  const members = KP_ERRORS.map(({ error, weight }) => ({
    weight,
    ...multiplyFactors(timing.chance, scoreActivity(clamp(expectedKp + error, 0, MAX_KP))),
  }));
  return { factors: [...members[0].factors, ...timing.factors], members, direction };
}
