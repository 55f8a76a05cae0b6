import { findMaxBy } from '../../math/arrays';
import { createTrack, type SkyPosition } from '../../sky/track';
import { MINUTE_MS } from '../../time/durations';
import { averageKnownValues } from '../../weather/series';
import { getSpreadK } from '../../weather/surfaceWeather';
import { memoize } from '../../work/memoize';
import type { Context } from '../engine/context';
import type { Detector } from '../engine/detector';
import { faceTarget } from '../engine/directions';
import { reportImpossible, reportUnavailable } from '../engine/exclusions';
import type { ModelWeather } from '../engine/modelWeather';
import { listScanTimes, SCAN_STEP_MS, scanTimes } from '../engine/scanTimes';
import type { SolarDay } from '../engine/solarDay';
import type { NightSkyEvidence } from '../evidence/evidence';
import { addMoonlight, getNightMoon, type NightMoon } from '../night/moonlight';
import { listNightTimes } from '../night/nightTimes';
import { isExclusion } from '../prediction';
import { scoreCleanAir, scoreVisibility } from '../scoring/airFactors';
import { rampDown, rampUp } from '../scoring/ramps';
import { markMinor, multiplyFactors, type ScoredFactor, type ScoreResult } from '../scoring/score';

const MAX_CHANCE = 0.95;
const MIN_CORE_DEG = 3;
/** In mag/arcsec². Under a brighter sky the band is lost near the horizon. */
const MIN_SQM = 19.3;
const FULL_SQM = 21.3;
const MIN_VISIBLE_MS = 30 * MINUTE_MS;
const LENS_DEW_SPREAD_K = 2;

interface NightSky {
  sqm: number;
  moon: NightMoon;
  getCore(timeMs: number): SkyPosition;
}

const scoreDarkness = ({ airlessDeg }: SkyPosition) => rampUp(-airlessDeg, 14, 18);

/** The factors that all weather models share. */
function scoreSky(
  context: Context,
  { sqm, moon, getCore }: NightSky,
  timeMs: number,
): ScoredFactor[] {
  const sun = context.getSun(timeMs);
  const core = getCore(timeMs);
  const moonPosition = moon.track.at(timeMs);
  const moonlessScore = rampUp(sqm, MIN_SQM, FULL_SQM);
  const moonlitScore = rampUp(addMoonlight(sqm, core, moonPosition, moon), MIN_SQM, FULL_SQM);
  return [
    {
      code: 'moonlight',
      value: moonPosition.elevationDeg > 0 ? moon.litPct : 0,
      score: moonlitScore / moonlessScore,
    },
    {
      code: 'coreHeight',
      value: core.elevationDeg,
      score: rampUp(core.elevationDeg, MIN_CORE_DEG, 12),
    },
    { code: 'darkSky', value: sqm, score: moonlessScore },
    { code: 'darkness', value: sun.airlessDeg, score: scoreDarkness(sun) },
    scoreCleanAir(context.forecast, timeMs),
  ];
}

function scoreWeather(
  model: ModelWeather,
  timeMs: number,
  skyFactors: ScoredFactor[],
): ScoreResult {
  const { totalPct, visibilityKm } = model.getWeather(timeMs);
  if (totalPct === null) return reportUnavailable('cloudLayers');
  return multiplyFactors(MAX_CHANCE, [
    { code: 'clearSky', value: totalPct, score: rampDown(totalPct, 10, 60) },
    ...skyFactors,
    scoreVisibility(visibilityKm, 1, 10),
  ]);
}

function isDewLikely({ models }: Context, timeMs: number): boolean {
  const spreadK = averageKnownValues(models.map((model) => getSpreadK(model.getWeather(timeMs))));
  return spreadK !== null && spreadK < LENS_DEW_SPREAD_K;
}

function buildNightSky(
  context: Context,
  day: SolarDay,
  { moon, getCore }: NightSky,
): NightSkyEvidence {
  const samples = listNightTimes(context, day).map((timeMs) => ({
    timeMs,
    sunElevationDeg: context.getSun(timeMs).airlessDeg,
    darkness: scoreDarkness(context.getSun(timeMs)),
    moonElevationDeg: moon.track.at(timeMs).elevationDeg,
    coreElevationDeg: getCore(timeMs).elevationDeg,
    skylineDeg: context.getSkylineDeg(getCore(timeMs).azimuthDeg),
    cloudPct: averageKnownValues(context.models.map((model) => model.getWeather(timeMs).totalPct)),
  }));
  return { kind: 'nightSky', moonLitPct: moon.litPct, samples };
}

/** The galactic core over the landscape. */
export const milkyWay: Detector = {
  version: 1,
  schedule: 'nightly',
  detect(context, day) {
    const getCore = memoize(createTrack('galacticCentre', context.place).at);
    const isDark = (timeMs: number) => scoreDarkness(context.getSun(timeMs)) > 0;
    const isCoreUp = (timeMs: number) =>
      getCore(timeMs).elevationDeg > MIN_CORE_DEG && context.isAboveSkyline(getCore(timeMs));
    const darkTimesMs = listScanTimes(day.night).filter(isDark);
    if (darkTimesMs.length === 0) return reportImpossible('noDarkness');
    const visibleTimesMs = darkTimesMs.filter(isCoreUp);
    if (visibleTimesMs.length * SCAN_STEP_MS < MIN_VISIBLE_MS)
      return reportImpossible('coreTooLow');
    const { skyBrightness } = context.forecast;
    if (!skyBrightness) return reportUnavailable('skyBrightness');
    if (skyBrightness.sqm <= MIN_SQM) return reportImpossible('lightPollution');

    const sky = { sqm: skyBrightness.sqm, moon: getNightMoon(context, day), getCore };
    const getSkyFactors = memoize((timeMs: number) => scoreSky(context, sky, timeMs));
    const scan = scanTimes(context, {
      span: day.night,
      isPossible: (timeMs) => isDark(timeMs) && isCoreUp(timeMs),
      gate: 'coreTooLow',
      preferredMs: [findMaxBy(visibleTimesMs, (timeMs) => getCore(timeMs).elevationDeg)],
      scoreModel: (model, timeMs) => scoreWeather(model, timeMs, getSkyFactors(timeMs)),
    });
    if (isExclusion(scan)) return scan;

    const core = getCore(scan.timeMs);
    return {
      ...scan,
      direction: faceTarget('galacticCore', core.azimuthDeg, core.elevationDeg),
      missing: [
        ...(skyBrightness.isEstimate ? [markMinor('skyBrightness')] : []),
        ...(context.relief ? [] : [markMinor('terrain')]),
      ],
      warnings: isDewLikely(context, scan.timeMs) ? ['lensDew'] : [],
      buildEvidence: () => buildNightSky(context, day, sky),
    };
  },
};
