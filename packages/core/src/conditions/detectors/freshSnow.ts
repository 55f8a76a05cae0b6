import type { Series } from '../../api/forecast';
import { HOUR_MS } from '../../time/durations';
import { getNearestValue, interpolateSeries, listTimes } from '../../weather/series';
import { getStandardPressureHpa } from '../../weather/thermo';
import { memoize } from '../../work/memoize';
import type { Context } from '../engine/context';
import type { Detector } from '../engine/detector';
import { faceTarget } from '../engine/directions';
import { reportUnavailable } from '../engine/exclusions';
import type { ModelWeather } from '../engine/modelWeather';
import { scanDaylight } from '../engine/scanTimes';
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
/** Older snow has settled and lost its look, even where it still lies on the trees. */
const MAX_AGE_MS = 36 * HOUR_MS;
const MIN_HISTORY_MS = 24 * HOUR_MS;
/** Canopy unloading rates of the Community Land Model, converted from per second to per hour. */
const UNLOADING_PER_K = 3600 / 1.87e5;
const UNLOADING_PER_MPS = (3600 * 0.5) / 1.56e5;
const UNLOADING_ABOVE_C = -3;
const UNLOADING_PER_RAIN_MM = 0.5;

/** The hourly depth in cm of the snow on the trees, at 1 cm for each mm of water. */
function accumulateSnowCm({ spotM }: Context, model: ModelWeather, day: SolarDay): Series {
  const timesMs = listTimes(day.findHorizonMs('morning') - MAX_AGE_MS, day.span.endMs + HOUR_MS);
  const pressureHpa = getStandardPressureHpa(spotM);
  let loadCm = 0;
  const values = timesMs.map((timeMs) => {
    const { temperatureC, dewPointC, windMps, precipitationMm } = model.getWeather(timeMs);
    if (temperatureC === null || windMps === null || precipitationMm === null) return null;
    const snowMm =
      precipitationMm > 0
        ? precipitationMm * getSnowShare(temperatureC, dewPointC, pressureHpa)
        : 0;
    const unloading =
      UNLOADING_PER_K * Math.max(0, temperatureC - UNLOADING_ABOVE_C) +
      UNLOADING_PER_MPS * windMps +
      UNLOADING_PER_RAIN_MM * (precipitationMm - snowMm);
    loadCm = loadCm * Math.exp(-unloading) + snowMm;
    return loadCm;
  });
  return { startMs: timesMs[0], values };
}

function scoreClearing(totalPct: number | null): ScoredFactor {
  if (totalPct === null) return assumeFactor('clearSky', 0.8, markMinor('cloudLayers'));
  return {
    code: 'clearSky',
    value: totalPct,
    score: softenScore(rampDown(totalPct, 40, 100), 0.35),
  };
}

function findMissingInput(
  snowCm: Series,
  dewPointC: number | null,
  timeMs: number,
): MissingInput | undefined {
  if (getNearestValue(snowCm, timeMs - MIN_HISTORY_MS) === null) return markMajor('pastWeather');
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
    { code: 'newSnow', value: loadCm, score: rampUp(loadCm, 1, 7), missing },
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
