import { HOUR_MS } from '../../time/durations';
import type { TimeSpan } from '../../time/zoned';
import type { LocalColumn } from '../../weather/localColumn';
import { getObservationWeight, isFogReported } from '../../weather/metar';
import { averageKnownValues, getHourValue, listTimes } from '../../weather/series';
import { getSpreadK } from '../../weather/surfaceWeather';
import { sumBy } from '../../math/arrays';
import { reportUnavailable } from '../engine/exclusions';
import type { SolarDay } from '../engine/solarDay';
import { rampDown, softenScore } from '../scoring/ramps';
import { multiplyFactors, type Score, type ScoredFactor, type ScoreResult } from '../scoring/score';

export const MAX_FOG_CHANCE = 0.7;

export interface FogSite {
  terrain: ScoredFactor;
  isNearWater: boolean;
}

export interface FogScore extends Score {
  isReported: boolean;
}

export function getFogSpan(day: SolarDay): TimeSpan {
  return {
    startMs: day.findClosestMs('morning', -6),
    endMs: day.findHorizonMs('morning') + 3 * HOUR_MS,
  };
}

export function scoreFog(column: LocalColumn, day: SolarDay, site: FogSite): ScoreResult<FogScore> {
  const sunriseMs = day.findHorizonMs('morning');
  const hours = listTimes(sunriseMs - 2 * HOUR_MS, sunriseMs + 2 * HOUR_MS).map(column.getWeather);
  const spreadK = averageKnownValues(hours.map(getSpreadK));
  const windMps = averageKnownValues(hours.map((hour) => hour.windMps));
  const dryShare = averageKnownValues(
    hours.map(({ precipitationMm }) =>
      precipitationMm === null ? null : Number(precipitationMm < 0.1),
    ),
  );
  if (spreadK === null) return reportUnavailable('humidity');
  if (windMps === null) return reportUnavailable('weather');
  if (dryShare === null) return reportUnavailable('precipitation');
  const rainMm = sumBy(
    listTimes(sunriseMs - 48 * HOUR_MS, sunriseMs),
    (timeMs) => getHourValue(column.surface.precipitationMm, timeMs) ?? 0,
  );
  const score = multiplyFactors(MAX_FOG_CHANCE, [
    { code: 'saturation', value: spreadK, score: rampDown(spreadK, 0, 3) ** 2 },
    { code: 'calm', value: windMps, score: softenScore(rampDown(windMps, 2, 5), 0.6) },
    { code: 'dryHours', value: 100 * dryShare, score: dryShare ** 2 },
    site.terrain,
    { code: 'moistGround', value: rainMm, score: site.isNearWater || rainMm >= 1 ? 1 : 0.85 },
  ]);
  const { observation } = column;
  const weight =
    observation && isFogReported(observation) && score.chance > 0
      ? getObservationWeight(observation, sunriseMs)
      : 0;
  return {
    ...score,
    chance: score.chance + weight * (0.95 - score.chance),
    isReported: weight > 0.1,
  };
}
