import { courseBetween } from '../../geo/geodesy';
import type { Place } from '../../geo/place';
import { azimuthGapDeg } from '../../math/angles';
import type { NearbyWater } from '../../terrain/surroundings';
import { HOUR_MS } from '../../time/durations';
import { getHourValue, interpolateSeries } from '../../weather/series';
import type { Context } from '../engine/context';
import type { Detector } from '../engine/detector';
import { faceTarget } from '../engine/directions';
import { reportUnavailable } from '../engine/exclusions';
import type { ModelWeather } from '../engine/modelWeather';
import { scanDaylight } from '../engine/scanTimes';
import { buildCurves, createWeatherCurve } from '../evidence/curves';
import { isExclusion, type Direction } from '../prediction';
import { scoreDry, scoreVisibility } from '../scoring/airFactors';
import { rampDown } from '../scoring/ramps';
import { getRecentTemperature } from '../scoring/recentTemperature';
import {
  assumeFactor,
  markMajor,
  markMinor,
  multiplyFactors,
  type ScoredFactor,
} from '../scoring/score';
import { findNearbySea, requireWater, scoreOpenWater } from '../scoring/water';

const MAX_CHANCE = 0.85;
const RIVER_CURRENT: ScoredFactor = { code: 'current', value: null, score: 0.6 };
const MAX_SUBJECT_OFFSET_DEG = 60;

/** Wind needs distance to raise ripples, so a pond stays smooth longer than a large lake. */
function getExposure({ kind, areaKm2 }: NearbyWater): number {
  if (kind === 'sea' || (areaKm2 !== null && areaKm2 > 10)) return 1.2;
  return areaKm2 !== null && areaKm2 < 0.1 ? 0.7 : 1;
}

/** Ripples outlast the wind that raised them, so the hour before counts too. */
function scoreCalm(model: ModelWeather, timeMs: number, exposure: number): ScoredFactor | null {
  const { windMps } = model.getWeather(timeMs);
  if (windMps === null) return null;
  const gustMps = getHourValue(model.surface.gustMps, timeMs);
  const value = Math.max(
    windMps,
    model.getWeather(timeMs - HOUR_MS).windMps ?? 0,
    (gustMps ?? 0) / 2,
    (getHourValue(model.surface.gustMps, timeMs - HOUR_MS) ?? 0) / 2,
  );
  const missing = gustMps === null ? markMinor('gusts') : undefined;
  return { code: 'calm', value, score: rampDown(exposure * value, 1, 3), missing };
}

/** What breaks the mirror without any wind: ice on a lake, a river's current, the sea's swell. */
function createSurfaceScorer(
  context: Context,
  { kind }: NearbyWater,
): (timeMs: number) => ScoredFactor {
  if (kind === 'river') return () => RIVER_CURRENT;
  if (kind === 'lake') {
    const openWater = scoreOpenWater(getRecentTemperature(context, context.spotM));
    return () => openWater;
  }
  const sea = findNearbySea(context);
  return (timeMs) => {
    const value = interpolateSeries(sea?.waveHeightM, timeMs);
    if (value === null) return assumeFactor('calmSea', 0.3, markMajor('sea'));
    return { code: 'calmSea', value, score: rampDown(value, 0.1, 0.4) };
  };
}

function faceReflection(place: Place, water: NearbyWater): Direction {
  const course = place.subject && courseBetween(place, place.subject);
  const isAcrossWater =
    course &&
    course.distanceM > water.distanceM &&
    azimuthGapDeg(course.azimuthDeg, water.azimuthDeg) <= MAX_SUBJECT_OFFSET_DEG;
  return isAcrossWater
    ? faceTarget('subject', course.azimuthDeg)
    : faceTarget('water', water.azimuthDeg, 0, water.name);
}

/** A mirror image in still water. */
export const reflectingWater: Detector = {
  version: 1,
  schedule: 'daily',
  detect(context, day) {
    const water = requireWater(context);
    if (isExclusion(water)) return water;
    const exposure = getExposure(water);
    const scoreSurface = createSurfaceScorer(context, water);
    const scan = scanDaylight(context, day, {
      minSunDeg: -8,
      preferredMs: [day.findHorizonMs('morning'), day.findHorizonMs('evening')],
      scoreModel(model, timeMs) {
        const calm = scoreCalm(model, timeMs, exposure);
        if (!calm) return reportUnavailable('weather');
        const { precipitationMm, visibilityKm } = model.getWeather(timeMs);
        return multiplyFactors(MAX_CHANCE, [
          calm,
          scoreSurface(timeMs),
          scoreDry(precipitationMm, 0, 0.3),
          scoreVisibility(visibilityKm, 0.3, 3),
        ]);
      },
    });
    if (isExclusion(scan)) return scan;
    return {
      ...scan,
      direction: faceReflection(context.place, water),
      buildEvidence: () =>
        buildCurves(scan, [
          createWeatherCurve('wind', { side: 'below', value: 2 / exposure }),
          {
            code: 'gusts',
            good: { side: 'below', value: 4 / exposure },
            getValue: ({ surface }, timeMs) => getHourValue(surface.gustMps, timeMs),
          },
        ]),
    };
  },
};
