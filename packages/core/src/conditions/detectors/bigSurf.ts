import type { Sea } from '../../api/forecast';
import { azimuthGapDeg, RAD_PER_DEG } from '../../math/angles';
import type { Coast } from '../../terrain/surroundings';
import { getNearestValue, interpolateSeries } from '../../weather/series';
import { GRAVITY_MPS2 } from '../../weather/thermo';
import { memoize } from '../../work/memoize';
import type { Detector } from '../engine/detector';
import { faceTarget } from '../engine/directions';
import { reportImpossible, reportUnavailable } from '../engine/exclusions';
import type { ModelWeather } from '../engine/modelWeather';
import { scanDaylight } from '../engine/scanTimes';
import { buildCurves, createWeatherCurve } from '../evidence/curves';
import { isExclusion } from '../prediction';
import { scoreVisibility } from '../scoring/airFactors';
import { rampDown, rampUp, softenScore } from '../scoring/ramps';
import { markMajor, multiplyFactors, type ScoredFactor } from '../scoring/score';
import { findNearbySea } from '../scoring/water';
import { courseBetween } from '../../geo/geodesy';

const MAX_CHANCE = 0.9;
const ASSUMED_PERIOD_S = 8;
const ASSUMED_EXPOSURE = 0.8;
/** The breaker heights at which the score begins and is full. */
const OCEAN_BREAKERS_M = { min: 2, full: 5 };
const ENCLOSED_SEA_BREAKERS_M = { min: 1.5, full: 3.5 };

interface Surf {
  breakerM: number;
  factors: ScoredFactor[];
}

/** Komar and Gaughan's formula: long swell grows more as it shoals. */
function getBreakerHeightM(waveHeightM: number, periodS: number): number {
  return 0.39 * GRAVITY_MPS2 ** 0.2 * (periodS * waveHeightM ** 2) ** 0.4;
}

const getBreakerRangeM = (coast: Coast) =>
  coast.isEnclosedSea ? ENCLOSED_SEA_BREAKERS_M : OCEAN_BREAKERS_M;

function describeSurf(sea: Sea, coast: Coast, timeMs: number): Surf | null {
  const waveHeightM = interpolateSeries(sea.waveHeightM, timeMs);
  if (waveHeightM === null) return null;
  const forecastPeriodS = interpolateSeries(sea.wavePeriodS, timeMs);
  const periodS = forecastPeriodS ?? ASSUMED_PERIOD_S;
  const fromDeg = getNearestValue(sea.waveFromDeg, timeMs);
  const angleDeg =
    fromDeg === null || coast.seawardDeg === null ? null : azimuthGapDeg(fromDeg, coast.seawardDeg);
  const exposure = angleDeg === null ? ASSUMED_EXPOSURE : rampDown(angleDeg, 45, 110);

  const { min, full } = getBreakerRangeM(coast);
  const exposedBreakerM = getBreakerHeightM(waveHeightM, periodS);
  const breakerM = getBreakerHeightM(exposure * waveHeightM, periodS);
  const exposedScore = rampUp(exposedBreakerM, min, full);
  const factors: ScoredFactor[] = [
    {
      code: 'breakers',
      value: exposedBreakerM,
      score: exposedScore,
      missing: forecastPeriodS === null ? markMajor('wavePeriod') : undefined,
    },
    {
      code: 'swellAngle',
      value: angleDeg,
      // The share of an exposed shore's score that is left on this one.
      score: exposedScore > 0 ? rampUp(breakerM, min, full) / exposedScore : exposure,
      missing: angleDeg === null ? markMajor('waveAngle') : undefined,
    },
  ];
  if (!coast.isEnclosedSea) {
    factors.push({
      code: 'swellPeriod',
      value: forecastPeriodS,
      score: softenScore(rampUp(periodS, 7, 12), 0.5),
    });
  }
  return { breakerM, factors };
}

/** An onshore gale flattens the crests and coats the lens. An unknown direction counts as onshore. */
function scoreOnshoreWind(
  model: ModelWeather,
  { seawardDeg }: Coast,
  timeMs: number,
): ScoredFactor | null {
  const { windMps } = model.getWeather(timeMs);
  if (windMps === null) return null;
  const fromDeg = getNearestValue(model.surface.windFromDeg, timeMs);
  const angleDeg = fromDeg === null || seawardDeg === null ? 0 : fromDeg - seawardDeg;
  const value = Math.max(0, windMps * Math.cos(angleDeg * RAD_PER_DEG));
  return { code: 'onshoreWind', value, score: softenScore(rampDown(value, 12, 25), 0.4) };
}

/** Large breakers, and spray on rocks. */
export const bigSurf: Detector = {
  version: 1,
  schedule: 'daily',
  detect(context, day) {
    if (!context.waterside) return reportUnavailable('waterMap');
    const { coast } = context.waterside;
    if (!coast) return reportImpossible('noCoast');
    const sea = findNearbySea(context);
    if (!sea) return reportUnavailable('sea');
    const getSurf = memoize((timeMs: number) => describeSurf(sea, coast, timeMs));

    const scan = scanDaylight(context, day, {
      minSunDeg: -6,
      preferredMs: [day.findHorizonMs('morning'), day.findHorizonMs('evening')],
      scoreModel(model, timeMs) {
        const surf = getSurf(timeMs);
        if (!surf) return reportUnavailable('sea');
        const onshoreWind = scoreOnshoreWind(model, coast, timeMs);
        if (!onshoreWind) return reportUnavailable('weather');
        const visibility = scoreVisibility(model.getWeather(timeMs).visibilityKm, 0.3, 3);
        return multiplyFactors(MAX_CHANCE, [...surf.factors, onshoreWind, visibility]);
      },
    });
    if (isExclusion(scan)) return scan;

    const { min, full } = getBreakerRangeM(coast);
    return {
      ...scan,
      direction: faceTarget(
        'sea',
        coast.seawardDeg ?? courseBetween(context.place, sea).azimuthDeg,
      ),
      warnings: ['waves'],
      notes: ['tideNotIncluded'],
      buildEvidence: () =>
        buildCurves(scan, [
          {
            code: 'breakers',
            good: { side: 'above', value: (min + full) / 2 },
            getValue: (_, timeMs) => getSurf(timeMs)?.breakerM ?? null,
          },
          {
            code: 'swellPeriod',
            good: coast.isEnclosedSea ? null : { side: 'above', value: 10 },
            getValue: (_, timeMs) => interpolateSeries(sea.wavePeriodS, timeMs),
          },
          createWeatherCurve('wind'),
        ]),
    };
  },
};
