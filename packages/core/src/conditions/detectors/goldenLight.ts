import { azimuthGapDeg } from '../../math/angles';
import { findMaxBy, sumBy } from '../../math/arrays';
import { clamp } from '../../math/scalar';
import { airlessElevationDeg } from '../../sky/refraction';
import type { TimeSpan } from '../../time/zoned';
import type { DayPart, NoteCode } from '../codes';
import type { Context } from '../engine/context';
import type { Detector } from '../engine/detector';
import { faceSun } from '../engine/directions';
import { reportImpossible, reportUnavailable } from '../engine/exclusions';
import { scoreModels } from '../engine/modelScores';
import type { ModelWeather } from '../engine/modelWeather';
import type { SolarDay } from '../engine/solarDay';
import { buildRayPath, type LightScore } from '../evidence/rayPath';
import { buildCrossSection } from '../light/crossSection';
import type { LitRay } from '../light/illumination';
import { createDirectRay } from '../light/ray';
import { SHADED_TRACE, traceRay } from '../light/transmission';
import { isExclusion } from '../prediction';
import { scoreCleanAir, scoreVisibility } from '../scoring/airFactors';
import { markMajor, markMinor, multiplyFactors, type ScoreResult } from '../scoring/score';

const MAX_CHANCE = 0.95;
/** Apparent elevations, lowest first so that a tie goes to the warmest light. */
const SUN_HEIGHTS = [
  { elevationDeg: 2, weight: 1 },
  { elevationDeg: 4, weight: 1 },
  { elevationDeg: 6, weight: 0.8 },
  { elevationDeg: 8, weight: 0.5 },
];

interface Beam {
  elevationDeg: number;
  weight: number;
  sunAirlessDeg: number;
  timeMs: number;
  /** Whether the sun reaches this elevation, and clears the skyline there. */
  isReached: boolean;
}

function listBeams(context: Context, day: SolarDay, part: DayPart): Beam[] {
  return SUN_HEIGHTS.map(({ elevationDeg, weight }) => {
    const sunAirlessDeg = airlessElevationDeg(elevationDeg, context.sunTrack.airDensity);
    const timeMs = day.findClosestMs(part, sunAirlessDeg);
    const isReached =
      day.findCrossingMs(part, sunAirlessDeg) !== null &&
      context.isAboveSkyline(context.getSun(timeMs));
    return { elevationDeg, weight, sunAirlessDeg, timeMs, isReached };
  });
}

const getRayValue = ({ weight, transmission }: LitRay) => weight * transmission;

function scoreGoldenLight(
  context: Context,
  model: ModelWeather,
  { part, timeMs, beams }: { part: DayPart; timeMs: number; beams: Beam[] },
): ScoreResult<LightScore & { rays: LitRay[] }> {
  const section = buildCrossSection(context, model, part, timeMs);
  if (!section) return reportUnavailable('cloudLayers');
  const heightKm = context.spotM / 1000;
  const rays = beams.map((beam) => {
    const ray = createDirectRay(heightKm, beam.elevationDeg);
    return { ...beam, ...(beam.isReached ? traceRay(section, ray, 'ground') : SHADED_TRACE), ray };
  });
  const best = findMaxBy(
    rays.filter(({ isReached }) => isReached),
    getRayValue,
  );
  const lit = best.transmission;
  const missing = section.hasPath ? undefined : markMinor('sunPaths');
  return {
    ...multiplyFactors(MAX_CHANCE, [
      { code: 'lightPath', value: 100 * lit, score: lit, missing },
      { code: 'sunHeight', value: best.elevationDeg, score: best.weight },
      scoreCleanAir(context.forecast, timeMs),
      scoreVisibility(model.getWeather(timeMs).visibilityKm, 1, 10),
    ]),
    rays,
    illumination: { section, target: 'ground', heightKm, rays: [...rays].reverse(), lit },
  };
}

/** The sunlit span around `timeMs`, cut where the sun passes the highest beam. */
function findWindow(day: SolarDay, part: DayPart, timeMs: number, highest: Beam): TimeSpan {
  const { startMs, endMs } = day
    .getSunlitSpans(part)
    .find((span) => span.startMs <= timeMs && timeMs <= span.endMs) ?? {
    startMs: timeMs,
    endMs: timeMs,
  };
  return part === 'morning'
    ? { startMs, endMs: clamp(highest.timeMs, timeMs, endMs) }
    : { startMs: clamp(highest.timeMs, startMs, timeMs), endMs };
}

function describeLighting(viewAzimuthDeg: number | undefined, sunAzimuthDeg: number): NoteCode[] {
  if (viewAzimuthDeg === undefined) return [];
  const gapDeg = azimuthGapDeg(viewAzimuthDeg, sunAzimuthDeg);
  if (gapDeg < 45) return ['backLit'];
  return gapDeg > 135 ? ['frontLit'] : ['sideLit'];
}

/** Warm, low, direct sun on the land. */
export const goldenLight: Detector = {
  version: 1,
  schedule: 'twiceDaily',
  detect(context, day, part) {
    const beams = listBeams(context, day, part);
    const reachedBeams = beams.filter(({ isReached }) => isReached);
    if (reachedBeams.length === 0) return reportImpossible('noLowSun');
    const scores = scoreModels(context, reachedBeams[0].timeMs, (model, timeMs) =>
      scoreGoldenLight(context, model, { part, timeMs, beams }),
    );
    if (isExclusion(scores)) return scores;

    const { timeMs } = findMaxBy(reachedBeams, (beam) =>
      sumBy(scores, ({ score }) => getRayValue(score.rays[beams.indexOf(beam)])),
    );
    const direction = faceSun(context, timeMs);
    return {
      timeMs,
      window: findWindow(day, part, timeMs, beams[beams.length - 1]),
      scores,
      direction,
      missing: context.relief ? [] : [markMajor('terrain')],
      notes: describeLighting(context.place.viewAzimuthDeg, direction.azimuthDeg),
      buildEvidence: () => buildRayPath(context, { day, part }, timeMs, scores),
    };
  },
};
