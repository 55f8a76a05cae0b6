import { mix } from '../../math/scalar';
import type { NearbyWater } from '../../terrain/surroundings';
import { MINUTE_MS } from '../../time/durations';
import { interpolateSeries } from '../../weather/series';
import type { SurfaceWeather } from '../../weather/surfaceWeather';
import { getSaturationHpa } from '../../weather/thermo';
import type { Context } from '../engine/context';
import type { Detector } from '../engine/detector';
import { faceTarget, turnAzimuthDeg } from '../engine/directions';
import { reportUnavailable } from '../engine/exclusions';
import { scanDaylight } from '../engine/scanTimes';
import { buildCurves, createSpreadCurve, createWeatherCurve } from '../evidence/curves';
import { isExclusion } from '../prediction';
import { rampDown, rampUp, softenScore } from '../scoring/ramps';
import { getRecentTemperature } from '../scoring/recentTemperature';
import { markMajor, multiplyFactors, type ScoredFactor, type ScoreResult } from '../scoring/score';
import { findNearbySea, requireWater, scoreOpenWater } from '../scoring/water';

const MAX_CHANCE = 0.8;
/** Saunders (1964): the water must be 5 to 15 K warmer than the air. */
const MIN_DIFFERENCE_K = 5;
const ANY_WIND_DIFFERENCE_K = 15;
const SEA_VAPOUR_RATIO = 0.98;
const MIXTURE_STEP_COUNT = 20;
const BEST_AFTER_FIRST_LIGHT_MS = 10 * MINUTE_MS;
const MAX_TURN_TO_SUN_DEG = 45;

interface WaterSurface {
  getTemperatureC(timeMs: number): number | null;
  /** 1 for a forecast temperature, less for one estimated from the air. */
  confidence: number;
  vapourRatio: number;
  iceFactors: ScoredFactor[];
}

/** Marine forecasts hold no lakes, and a sea temperature is never used for one. */
function describeWaterSurface(context: Context, { kind }: NearbyWater): WaterSurface {
  const recent = getRecentTemperature(context, context.spotM);
  const seaSeries = kind === 'sea' ? findNearbySea(context)?.waterTemperatureC : undefined;
  const estimateC = recent && Math.max(1, recent.meanC + 2);
  const estimateConfidence = recent?.isShortMean ? 0.5 : 0.75;
  return {
    getTemperatureC: (timeMs) => (seaSeries ? interpolateSeries(seaSeries, timeMs) : estimateC),
    confidence: seaSeries ? 1 : estimateConfidence,
    vapourRatio: kind === 'sea' ? SEA_VAPOUR_RATIO : 1,
    iceFactors: kind === 'lake' ? [scoreOpenWater(recent)] : [],
  };
}

/** The largest supersaturation, in hPa, of any mixture of the air with air from the water surface. */
function getMixingExcessHpa(
  airC: number,
  airHpa: number,
  waterC: number,
  waterHpa: number,
): number {
  let maxExcessHpa = -Infinity;
  for (let step = 0; step <= MIXTURE_STEP_COUNT; step++) {
    const share = step / MIXTURE_STEP_COUNT;
    const excessHpa = mix(airHpa, waterHpa, share) - getSaturationHpa(mix(airC, waterC, share));
    // The excess is concave in the share, so the first decrease follows the maximum.
    if (excessHpa < maxExcessHpa) break;
    maxExcessHpa = excessHpa;
  }
  return maxExcessHpa;
}

function scoreSteam(weather: SurfaceWeather, surface: WaterSurface, timeMs: number): ScoreResult {
  const { temperatureC, dewPointC, windMps } = weather;
  const waterC = surface.getTemperatureC(timeMs);
  if (temperatureC === null || windMps === null) return reportUnavailable('weather');
  if (dewPointC === null) return reportUnavailable('humidity');
  if (waterC === null) return reportUnavailable('waterTemperature');

  const differenceK = waterC - temperatureC;
  const waterHpa = surface.vapourRatio * getSaturationHpa(waterC);
  const excessHpa =
    differenceK < MIN_DIFFERENCE_K
      ? 0
      : getMixingExcessHpa(temperatureC, getSaturationHpa(dewPointC), waterC, waterHpa);
  const calmScore =
    differenceK >= ANY_WIND_DIFFERENCE_K ? 1 : softenScore(rampDown(windMps, 3, 8), 0.7);
  return multiplyFactors(MAX_CHANCE * surface.confidence, [
    { code: 'warmWater', value: differenceK, score: rampUp(excessHpa, 0.1, 0.6) },
    { code: 'calm', value: windMps, score: calmScore },
    ...surface.iceFactors,
  ]);
}

/** Wisps rising from water that is much warmer than the air. */
export const steamFog: Detector = {
  version: 1,
  schedule: 'daily',
  detect(context, day) {
    const water = requireWater(context);
    if (isExclusion(water)) return water;
    const surface = describeWaterSurface(context, water);
    const scan = scanDaylight(context, day, {
      minSunDeg: -6,
      preferredMs: [day.findFirstLightMs() + BEST_AFTER_FIRST_LIGHT_MS],
      scoreModel: (model, timeMs) => scoreSteam(model.getWeather(timeMs), surface, timeMs),
    });
    if (isExclusion(scan)) return scan;

    const sunAzimuthDeg = context.getSun(scan.timeMs).azimuthDeg;
    const azimuthDeg = turnAzimuthDeg(water.azimuthDeg, sunAzimuthDeg, MAX_TURN_TO_SUN_DEG);
    return {
      ...scan,
      direction: faceTarget('water', azimuthDeg, 0, water.name),
      missing: surface.confidence < 1 ? [markMajor('waterTemperature')] : [],
      buildEvidence() {
        const waterC = surface.getTemperatureC(scan.timeMs);
        return buildCurves(scan, [
          createWeatherCurve(
            'temperature',
            waterC === null ? null : { side: 'below', value: waterC - MIN_DIFFERENCE_K },
          ),
          {
            code: 'waterTemperature',
            good: null,
            getValue: (_, timeMs) => surface.getTemperatureC(timeMs),
          },
          createSpreadCurve(2),
        ]);
      },
    };
  },
};
