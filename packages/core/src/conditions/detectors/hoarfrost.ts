import type { Series } from '../../api/forecast';
import { HOUR_MS } from '../../time/durations';
import { getNearestValue, interpolateSeries, listTimes } from '../../weather/series';
import type { SurfaceWeather } from '../../weather/surfaceWeather';
import { getFrostPointC, getRelativeHumidityPct } from '../../weather/thermo';
import { memoize } from '../../work/memoize';
import type { Context } from '../engine/context';
import type { Detector } from '../engine/detector';
import { faceSun } from '../engine/directions';
import { reportUnavailable } from '../engine/exclusions';
import { findBestScore } from '../engine/modelScores';
import type { ModelWeather } from '../engine/modelWeather';
import { createHourlyPrecondition, scanDaylight } from '../engine/scanTimes';
import type { SolarDay } from '../engine/solarDay';
import { buildCurves, createSpreadCurve, createWeatherCurve } from '../evidence/curves';
import { isExclusion } from '../prediction';
import { rampDown, rampUp, softenScore } from '../scoring/ramps';
import { markMinor, multiplyFactors, type Score, type ScoreResult } from '../scoring/score';

const MAX_CHANCE = 0.8;
const HISTORY_MS = 42 * HOUR_MS;
const MIN_HISTORY_MS = 12 * HOUR_MS;
const MIN_GROWTH_HOURS = 2;
/** In sunshine, frost outlasts this only in air colder than `LASTING_FROST_C`. */
const MAX_SUNLIT_HOURS = 2;
const LASTING_FROST_C = -2;

/** Hourly running sums, in hours at the full growth rate. */
interface Deposit {
  totalHours: Series;
  rimeHours: Series;
}

type KnownWeather = SurfaceWeather &
  Record<'temperatureC' | 'dewPointC' | 'windMps' | 'totalPct', number>;

function isKnownWeather(weather: SurfaceWeather): weather is KnownWeather {
  const { temperatureC, dewPointC, windMps, totalPct } = weather;
  return temperatureC !== null && dewPointC !== null && windMps !== null && totalPct !== null;
}

function isFreezingFog({ temperatureC, dewPointC, visibilityKm, precipitationMm }: KnownWeather) {
  if (temperatureC > LASTING_FROST_C || (precipitationMm ?? 0) > 0) return false;
  return visibilityKm === null
    ? getRelativeHumidityPct(temperatureC, dewPointC) >= 97
    : visibilityKm < 1;
}

/** 0 to 1. Under a clear, calm sky, grass radiates and cools up to 3 K below the air. */
function getNightGrowthRate({ temperatureC, dewPointC, windMps, totalPct }: KnownWeather): number {
  const surfaceC =
    temperatureC - 3 * (1 - totalPct / 100) * softenScore(rampDown(windMps, 1, 6), 0.8);
  if (surfaceC >= 0) return 0;
  // A little wind brings fresh vapour; more of it warms the surface.
  const ventilation = softenScore(rampUp(windMps, 0, 1), 0.5) * rampDown(windMps, 3, 6);
  return rampUp(getFrostPointC(dewPointC) - surfaceC, 0, 2.5) * ventilation;
}

/** The share of the deposit that survives an hour of this weather. */
function getSurvivingShare(weather: KnownWeather, sunlitHours: number): number {
  const { temperatureC, windMps, precipitationMm } = weather;
  const meltingC = sunlitHours > MAX_SUNLIT_HOURS ? LASTING_FROST_C : 2;
  if (temperatureC > meltingC || (precipitationMm ?? 0) >= 0.3) return 0;
  return windMps > 8 ? 0.5 : 1;
}

function accumulateDeposit(context: Context, model: ModelWeather, day: SolarDay): Deposit {
  const timesMs = listTimes(day.span.startMs - HISTORY_MS, day.span.endMs + HOUR_MS);
  const totalHours: Series = { startMs: timesMs[0], values: [] };
  const rimeHours: Series = { startMs: timesMs[0], values: [] };
  let frost = 0;
  let rime = 0;
  let sunlitHours = 0;
  for (const timeMs of timesMs) {
    const sun = context.getSun(timeMs);
    sunlitHours = context.isAboveSkyline(sun) ? sunlitHours + 1 : 0;
    const weather = model.getWeather(timeMs);
    const isKnown = isKnownWeather(weather);
    if (isKnown) {
      if (isFreezingFog(weather)) rime += 1;
      else if (sun.elevationDeg < 0) frost += getNightGrowthRate(weather);
      const survivingShare = getSurvivingShare(weather, sunlitHours);
      frost *= survivingShare;
      rime *= survivingShare;
    }
    totalHours.values.push(isKnown ? frost + rime : null);
    rimeHours.values.push(rime);
  }
  return { totalHours, rimeHours };
}

function scoreFrost(
  model: ModelWeather,
  timeMs: number,
  deposit: Deposit,
): ScoreResult<Score & { isRime: boolean }> {
  const { temperatureC, dewPointC } = model.getWeather(timeMs);
  const hours = interpolateSeries(deposit.totalHours, timeMs);
  if (temperatureC === null) return reportUnavailable('weather');
  if (hours === null) return reportUnavailable(dewPointC === null ? 'humidity' : 'weather');
  const hasHistory = getNearestValue(deposit.totalHours, timeMs - MIN_HISTORY_MS) !== null;
  const { chance, factors } = multiplyFactors(MAX_CHANCE, [
    {
      code: 'staysFrozen',
      value: temperatureC,
      score: rampDown(temperatureC, 0, 3),
    },
    {
      code: 'frostGrowth',
      value: hours,
      score: rampUp(hours, MIN_GROWTH_HOURS, 9),
      missing: hasHistory ? undefined : markMinor('pastWeather'),
    },
  ]);
  return {
    chance,
    factors,
    isRime: (interpolateSeries(deposit.rimeHours, timeMs) ?? 0) > hours / 2,
  };
}

/** White crystals on grass and trees. Photographers use the same word for rime from freezing fog. */
export const hoarfrost: Detector = {
  version: 1,
  schedule: 'daily',
  detect(context, day) {
    const getDeposit = memoize((model: ModelWeather) => accumulateDeposit(context, model, day));
    const scan = scanDaylight(context, day, {
      minSunDeg: -4,
      preferredMs: [day.findFirstLightMs()],
      scoreModel: (model, timeMs) => scoreFrost(model, timeMs, getDeposit(model)),
      precondition: createHourlyPrecondition(
        context,
        (model, hourMs) =>
          (getNearestValue(getDeposit(model).totalHours, hourMs) ?? 0) > MIN_GROWTH_HOURS,
      ),
    });
    if (isExclusion(scan)) return scan;
    return {
      ...scan,
      direction: faceSun(context, scan.timeMs),
      notes: findBestScore(scan.scores).isRime ? ['rime'] : [],
      buildEvidence: () =>
        buildCurves(
          scan,
          [
            {
              code: 'frostGrowth',
              good: { side: 'above', value: 5 },
              getValue: (model, timeMs) => interpolateSeries(getDeposit(model).totalHours, timeMs),
            },
            createWeatherCurve('temperature', { side: 'below', value: 0 }),
            createSpreadCurve(2),
          ],
          18,
        ),
    };
  },
};
