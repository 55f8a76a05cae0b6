import { sumBy } from '../../math/arrays';
import { mix } from '../../math/scalar';
import { HOUR_MS } from '../../time/durations';
import type { TimeSpan } from '../../time/zoned';
import type { LocalColumn } from '../../weather/localColumn';
import { getObservationWeight, isFogReported } from '../../weather/metar';
import { averageKnownValues, getHourValue, listTimes } from '../../weather/series';
import type { SurfaceWeather } from '../../weather/surfaceWeather';
import { getFrostPointC } from '../../weather/thermo';
import { reportUnavailable } from '../engine/exclusions';
import type { SolarDay } from '../engine/solarDay';
import { rampDown, softenScore } from '../scoring/ramps';
import { multiplyFactors, type Score, type ScoredFactor, type ScoreResult } from '../scoring/score';

// This ceiling, the periods and the shapes of the first four factors are fitted on observed
// mornings; docs/conditions.md gives the method.
const MAX_CHANCE = 0.9;
/** In hours from sunrise. */
const PERIODS = { dawn: [-2, 2], morning: [1, 3], dry: [-8, 6], wetGround: [-48, 0] };

const MIN_WET_HOUR_MM = 0.1;
const MIN_WET_GROUND_MM = 1;
const DRY_GROUND_SCORE = 0.85;
const FOG_VISIBILITY_KM = 1;
/** The least chance in a hollow when the model itself forecasts fog. */
const MODELLED_FOG_CHANCE = 0.5;
const REPORTED_FOG_CHANCE = 0.95;
const MIN_NOTABLE_REPORT_WEIGHT = 0.1;

export interface FogSite {
  terrain: ScoredFactor;
  isNearWater: boolean;
}

export const VALLEY_FLOOR: FogSite = {
  terrain: { code: 'hollow', value: null, score: 1 },
  isNearWater: false,
};

export interface FogScore extends Score {
  /** Whether fog at a nearby airport raised the chance. */
  isReported: boolean;
}

export function getFogSpan(day: SolarDay): TimeSpan {
  return {
    startMs: day.findClosestMs('morning', -6),
    endMs: day.findHorizonMs('morning') + 3 * HOUR_MS,
  };
}

/** Below 0 °C the spread is to the frost point, because fog then forms short of water saturation. */
function getSaturationSpreadK({ temperatureC, dewPointC }: SurfaceWeather): number | null {
  if (temperatureC === null || dewPointC === null) return null;
  return Math.max(0, temperatureC - (dewPointC < 0 ? getFrostPointC(dewPointC) : dewPointC));
}

function getDryShare({ precipitationMm }: SurfaceWeather): number | null {
  if (precipitationMm === null) return null;
  return precipitationMm < MIN_WET_HOUR_MM ? 1 : 0;
}

/** The chance of fog on the ground of `column` on the morning of `day`. */
export function scoreFog(column: LocalColumn, day: SolarDay, site: FogSite): ScoreResult<FogScore> {
  const sunriseMs = day.findHorizonMs('morning');
  const listHours = ([from, to]: number[]) =>
    listTimes(sunriseMs + from * HOUR_MS, sunriseMs + to * HOUR_MS);
  const readPeriod = (period: number[]) =>
    listHours(period).map((timeMs) => column.getWeather(timeMs));

  const dawn = readPeriod(PERIODS.dawn);
  const windMps = averageKnownValues(dawn.map((weather) => weather.windMps));
  if (windMps === null) return reportUnavailable('weather');
  const spreadK = averageKnownValues(dawn.map(getSaturationSpreadK));
  if (spreadK === null) return reportUnavailable('humidity');
  const dryShare = averageKnownValues(readPeriod(PERIODS.dry).map(getDryShare));
  if (dryShare === null) return reportUnavailable('precipitation');
  const laterSpreadK =
    averageKnownValues(readPeriod(PERIODS.morning).map(getSaturationSpreadK)) ?? spreadK;
  const rainMm = sumBy(
    listHours(PERIODS.wetGround),
    (timeMs) => getHourValue(column.surface.precipitationMm, timeMs) ?? 0,
  );
  const isGroundWet = site.isNearWater || rainMm >= MIN_WET_GROUND_MM;
  const isDawnWet = averageKnownValues(dawn.map(getDryShare)) === 0;

  const { chance, factors } = multiplyFactors(MAX_CHANCE, [
    { code: 'saturation', value: spreadK, score: rampDown(spreadK, 0, 5) ** 2 },
    // Air that dries as soon as the sun is up was saturated only at the ground, and gave dew.
    {
      code: 'lastingSaturation',
      value: laterSpreadK,
      score: softenScore(Math.exp(-laterSpreadK / 1.5), 0.9),
    },
    // Sea and hill fog come with wind, so wind never rules fog out.
    { code: 'calm', value: windMps, score: softenScore(rampDown(windMps, 2, 6), 0.8) },
    { code: 'dryHours', value: 100 * dryShare, score: isDawnWet ? 0 : dryShare ** 2 },
    site.terrain,
    { code: 'moistGround', value: rainMm, score: isGroundWet ? 1 : DRY_GROUND_SCORE },
  ]);
  if (chance === 0) return { chance, factors, isReported: false };

  const isModelled = dawn.some(
    (weather) =>
      (weather.visibilityKm ?? Infinity) < FOG_VISIBILITY_KM && getDryShare(weather) === 1,
  );
  const modelChance = Math.max(chance, isModelled ? MODELLED_FOG_CHANCE * site.terrain.score : 0);
  const { observation } = column;
  const reportWeight =
    observation && isFogReported(observation) ? getObservationWeight(observation, sunriseMs) : 0;
  return {
    chance: mix(modelChance, REPORTED_FOG_CHANCE, reportWeight),
    factors,
    isReported: reportWeight >= MIN_NOTABLE_REPORT_WEIGHT,
  };
}
