import type { Series } from '../../api/forecast';
import { sumBy } from '../../math/arrays';
import { HOUR_MS } from '../../time/durations';
import { getNearestValue, interpolateSeries, listTimes } from '../../weather/series';
import { getSpreadK } from '../../weather/surfaceWeather';
import { getStandardPressureHpa } from '../../weather/thermo';
import { memoize } from '../../work/memoize';
import type { Context } from '../engine/context';
import type { Detector } from '../engine/detector';
import { faceTarget } from '../engine/directions';
import { reportUnavailable } from '../engine/exclusions';
import type { ModelWeather } from '../engine/modelWeather';
import { createHourlyPrecondition, scanDaylight } from '../engine/scanTimes';
import type { SolarDay } from '../engine/solarDay';
import { buildCurves, createWeatherCurve } from '../evidence/curves';
import { isExclusion, type Direction, type MissingInput } from '../prediction';
import { scoreVisibility } from '../scoring/airFactors';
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

const MAX_CHANCE = 0.9;
const MIN_LOAD_CM = 1;
/** Between these ages snow settles and stops counting as fresh, even where it stays on the trees. */
const FRESH_AGE_MS = 18 * HOUR_MS;
const MAX_AGE_MS = 30 * HOUR_MS;

/** The share of the snow that is still on the branches after an hour of warmth, wind and rain. */
function getRemainingShare(temperatureC: number, windMps: number, rainMm: number): number {
  const warmthRate = 0.019 * Math.max(0, temperatureC + 3);
  const windRate = 0.023 * Math.max(0, windMps - 5);
  return Math.exp(-warmthRate - windRate - 0.5 * rainMm);
}

/** Flakes that fall through dry air partly sublimate. */
function getArrivingShare(spreadK: number | null): number {
  return softenScore(rampDown(spreadK ?? 0, 1, 5), 0.5);
}

/** The hourly depth in cm of the fresh snow on the trees, at 1 cm for each mm of water. */
function accumulateSnowCm({ spotM }: Context, model: ModelWeather, day: SolarDay): Series {
  const timesMs = listTimes(day.findHorizonMs('morning') - MAX_AGE_MS, day.span.endMs + HOUR_MS);
  const pressureHpa = getStandardPressureHpa(spotM);
  const layers: { fallenAtMs: number; depthCm: number }[] = [];
  const values = timesMs.map((timeMs) => {
    const weather = model.getWeather(timeMs);
    const { temperatureC, dewPointC, windMps, precipitationMm } = weather;
    if (temperatureC === null || windMps === null || precipitationMm === null) return null;
    const snowShare = precipitationMm > 0 ? getSnowShare(temperatureC, dewPointC, pressureHpa) : 0;
    const snowMm = precipitationMm * snowShare;
    const remainingShare = getRemainingShare(temperatureC, windMps, precipitationMm - snowMm);
    for (const layer of layers) layer.depthCm *= remainingShare;
    if (snowMm > 0) {
      layers.push({ fallenAtMs: timeMs, depthCm: snowMm * getArrivingShare(getSpreadK(weather)) });
    }
    return sumBy(
      layers,
      ({ fallenAtMs, depthCm }) =>
        depthCm * rampDown(timeMs - fallenAtMs, FRESH_AGE_MS, MAX_AGE_MS),
    );
  });
  return { startMs: timesMs[0], values };
}

function scoreClearing(totalPct: number | null): ScoredFactor {
  if (totalPct === null) return assumeFactor('clearSky', 0.8, markMinor('cloudLayers'));
  return {
    code: 'clearSky',
    value: totalPct,
    score: softenScore(rampDown(totalPct, 40, 100), 0.15),
  };
}

function findMissingInput(
  snowCm: Series,
  dewPointC: number | null,
  timeMs: number,
): MissingInput | undefined {
  if (getNearestValue(snowCm, timeMs - FRESH_AGE_MS) === null) return markMajor('pastWeather');
  return dewPointC === null ? markMinor('humidity') : undefined;
}

function scoreSnow(model: ModelWeather, timeMs: number, snowCm: Series): ScoreResult {
  const { dewPointC, totalPct, visibilityKm, precipitationMm } = model.getWeather(timeMs);
  const loadCm = interpolateSeries(snowCm, timeMs);
  if (loadCm === null)
    return reportUnavailable(precipitationMm === null ? 'precipitation' : 'weather');
  const visibility = scoreVisibility(visibilityKm, 0.5, 5);
  const missing = findMissingInput(snowCm, dewPointC, timeMs);
  return multiplyFactors(MAX_CHANCE, [
    { code: 'newSnow', value: loadCm, score: rampUp(loadCm, MIN_LOAD_CM, 7), missing },
    scoreClearing(totalPct),
    { ...visibility, score: softenScore(visibility.score, 0.6) },
  ]);
}

/** Side light shows the snow's texture. */
function faceSnow(context: Context, timeMs: number): Direction {
  const { viewAzimuthDeg } = context.place;
  if (viewAzimuthDeg !== undefined) return faceTarget('savedView', viewAzimuthDeg);
  return faceTarget('acrossLight', context.getSun(timeMs).azimuthDeg - 90);
}

/** Clean new snow that is still on the trees, ideally as the sky clears. */
export const freshSnow: Detector = {
  version: 1,
  schedule: 'daily',
  detect(context, day) {
    const getSnowCm = memoize((model: ModelWeather) => accumulateSnowCm(context, model, day));
    const scan = scanDaylight(context, day, {
      minSunDeg: -6,
      preferredMs: [day.findFirstLightMs(), day.findHorizonMs('evening')],
      scoreModel: (model, timeMs) => scoreSnow(model, timeMs, getSnowCm(model)),
      precondition: createHourlyPrecondition(
        context,
        (model, hourMs) => (getNearestValue(getSnowCm(model), hourMs) ?? 0) > MIN_LOAD_CM,
      ),
    });
    if (isExclusion(scan)) return scan;
    return {
      ...scan,
      direction: faceSnow(context, scan.timeMs),
      buildEvidence: () =>
        buildCurves(
          scan,
          [
            {
              code: 'snowOnTrees',
              good: { side: 'above', value: 4 },
              getValue: (model, timeMs) => interpolateSeries(getSnowCm(model), timeMs),
            },
            createWeatherCurve('precipitation'),
            createWeatherCurve('temperature', { side: 'below', value: 0 }),
          ],
          24,
        ),
    };
  },
};
