import type { Surface } from '../../api/forecast';
import { azimuthGapDeg } from '../../math/angles';
import { HOUR_MS } from '../../time/durations';
import { interpolateProfile } from '../../weather/profile';
import { getHourValue, interpolateSeries } from '../../weather/series';
import { getStandardPressureHpa } from '../../weather/thermo';
import { DAY_PARTS } from '../codes';
import type { Context } from '../engine/context';
import type { Detector } from '../engine/detector';
import { faceTarget } from '../engine/directions';
import { reportUnavailable } from '../engine/exclusions';
import type { ModelWeather } from '../engine/modelWeather';
import { createHourlyPrecondition, scanTimes } from '../engine/scanTimes';
import type { SolarDay } from '../engine/solarDay';
import { buildCurves, createWeatherCurve } from '../evidence/curves';
import { isExclusion } from '../prediction';
import { rampDown, rampUp, softenScore } from '../scoring/ramps';
import {
  assumeFactor,
  markMajor,
  markMinor,
  multiplyFactors,
  type ScoredFactor,
  type ScoreResult,
} from '../scoring/score';
import { getSnowShare } from '../scoring/snowShare';

const MAX_CHANCE = 0.4;
const BOW_RADIUS_DEG = 42;
const BEST_SUN_DEG = 10;
const MIN_RAIN_MM = 0.05;
/** Fine models report showers as plain rain, so rain in unstable air counts as showers. */
const SHOWERY_CAPE_J_PER_KG = 100;
/** About 700 hPa, the height of the wind that moves showers. */
const STEERING_HEIGHT_M = 3000;

function scoreShowers(surface: Surface, timeMs: number, precipitationMm: number): ScoredFactor {
  const isUnstable = (interpolateSeries(surface.capeJPerKg, timeMs) ?? 0) >= SHOWERY_CAPE_J_PER_KG;
  const showersMm = isUnstable ? precipitationMm : getHourValue(surface.showersMm, timeMs);
  if (showersMm === null)
    return assumeFactor('showery', softenScore(0.5, 0.6), markMinor('showers'));
  const share = Math.min(1, showersMm / precipitationMm);
  return { code: 'showery', value: 100 * share, score: softenScore(share, 0.6) };
}

function scoreDirectSun(surface: Surface, timeMs: number, totalPct: number): ScoredFactor {
  const value = getHourValue(surface.directSunWPerM2, timeMs);
  if (value === null)
    return assumeFactor('directSun', rampDown(totalPct, 60, 95), markMajor('sunshine'));
  return { code: 'directSun', value, score: rampUp(value, 30, 250) };
}

function scoreRainbow(context: Context, model: ModelWeather, timeMs: number): ScoreResult {
  const { temperatureC, dewPointC, totalPct, precipitationMm } = model.getWeather(timeMs);
  if (precipitationMm === null) return reportUnavailable('precipitation');
  if (temperatureC === null || totalPct === null) return reportUnavailable('weather');
  const { elevationDeg } = context.getSun(timeMs);
  const factors: ScoredFactor[] = [
    { code: 'rainfall', value: precipitationMm, score: rampUp(precipitationMm, MIN_RAIN_MM, 0.8) },
    scoreDirectSun(model.surface, timeMs, totalPct),
    { code: 'sunHeight', value: elevationDeg, score: rampDown(elevationDeg, 25, BOW_RADIUS_DEG) },
    { code: 'brokenCloud', value: totalPct, score: softenScore(rampDown(totalPct, 80, 100), 0.7) },
  ];
  if (precipitationMm > MIN_RAIN_MM) {
    const snowShare = getSnowShare(temperatureC, dewPointC, getStandardPressureHpa(context.spotM));
    factors.push(scoreShowers(model.surface, timeMs, precipitationMm), {
      code: 'liquidDrops',
      value: temperatureC,
      score: snowShare > 0 ? 0 : 1,
    });
  }
  return multiplyFactors(MAX_CHANCE, factors);
}

/** The low sun of the morning and the evening. First is the one that the wind blows away from. */
function listPreferredTimes(context: Context, day: SolarDay): number[] {
  function getWindOffsetDeg(timeMs: number): number {
    const profile = context.models[0]?.getProfile(timeMs) ?? [];
    const wind = interpolateProfile(profile, STEERING_HEIGHT_M)?.wind;
    return wind ? azimuthGapDeg(wind.fromDeg, context.getSun(timeMs).azimuthDeg) : 180;
  }
  return DAY_PARTS.map((part) => day.findClosestMs(part, BEST_SUN_DEG)).sort(
    (a, b) => getWindOffsetDeg(a) - getWindOffsetDeg(b),
  );
}

/** Direct sun on liquid rain opposite it. Rain and sun come from the same model and hour. */
export const rainbow: Detector = {
  version: 1,
  schedule: 'daily',
  detect(context, day) {
    const scan = scanTimes(context, {
      span: day.span,
      isPossible(timeMs) {
        const sun = context.getSun(timeMs);
        return (
          sun.elevationDeg > 0 && sun.elevationDeg < BOW_RADIUS_DEG && context.isAboveSkyline(sun)
        );
      },
      gate: 'noLowSun',
      preferredMs: listPreferredTimes(context, day),
      scoreModel: (model, timeMs) => scoreRainbow(context, model, timeMs),
      minWindowMs: HOUR_MS,
      precondition: createHourlyPrecondition(
        context,
        (model, hourMs) => (model.getWeather(hourMs).precipitationMm ?? 0) > MIN_RAIN_MM,
      ),
    });
    if (isExclusion(scan)) return scan;

    const sun = context.getSun(scan.timeMs);
    return {
      ...scan,
      direction: faceTarget('awayFromSun', sun.azimuthDeg + 180, BOW_RADIUS_DEG - sun.elevationDeg),
      buildEvidence: () =>
        buildCurves(
          scan,
          [
            createWeatherCurve('precipitation', { side: 'above', value: 0.4 }),
            {
              code: 'directSun',
              good: { side: 'above', value: 140 },
              getValue: ({ surface }, timeMs) => getHourValue(surface.directSunWPerM2, timeMs),
            },
            createWeatherCurve('cloudCover', { side: 'below', value: 80 }),
          ],
          6,
        ),
    };
  },
};
