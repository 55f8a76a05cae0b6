import { courseBetween, destination } from '../../geo/geodesy';
import { RAD_PER_DEG } from '../../math/angles';
import { findMaxBy } from '../../math/arrays';
import { profileAt } from '../../terrain/profile';
import type { Ridge } from '../../terrain/surroundings';
import { interpolateProfile, type Profile } from '../../weather/profile';
import { memoize } from '../../work/memoize';
import type { Context } from '../engine/context';
import type { Detector } from '../engine/detector';
import { faceTarget, getSlopeDeg } from '../engine/directions';
import { reportImpossible, reportUnavailable } from '../engine/exclusions';
import { findBestScore } from '../engine/modelScores';
import { createHourlyPrecondition, scanDaylight } from '../engine/scanTimes';
import { buildCurves, type CurveSource } from '../evidence/curves';
import { isExclusion, type Direction } from '../prediction';
import type { FactorCode } from '../codes';
import { scoreMountainWave } from '../scoring/mountainWave';
import { rampDown, rampUp, softenScore } from '../scoring/ramps';
import {
  assumeFactor,
  markMinor,
  multiplyFactors,
  type Score,
  type ScoredFactor,
} from '../scoring/score';

const MAX_CHANCE = 0.6;
const MIN_RELIEF_M = 400;
/** Where a ridge must stand for its clouds to be in view. */
const SEARCH_AREA_KM = { upwind: 60, downwind: 20, sideways: 20 };
const CLOUD_DOWNWIND_M = 5000;
const CLOUD_ABOVE_CREST_M = 1500;

interface Wave extends Score {
  ridge: Ridge;
  windFromDeg: number;
}

/** The drop on the ridge's lee side; 0 if the ridge is outside the search area. */
function getLeeDropM({ azimuthDeg, distanceKm, dropsM }: Ridge, windFromDeg: number): number {
  const offsetRad = (azimuthDeg - windFromDeg) * RAD_PER_DEG;
  const upwindKm = distanceKm * Math.cos(offsetRad);
  const isInArea =
    upwindKm <= SEARCH_AREA_KM.upwind &&
    upwindKm >= -SEARCH_AREA_KM.downwind &&
    distanceKm * Math.abs(Math.sin(offsetRad)) <= SEARCH_AREA_KM.sideways;
  return isInArea ? profileAt(dropsM, windFromDeg + 180) : 0;
}

/** The wave over the ridge with the largest lee drop. Null without enough upper air. */
function findWave(profile: Profile, ridges: Ridge[], highestCrestM: number): Wave | null {
  const windFromDeg = interpolateProfile(profile, highestCrestM)?.wind?.fromDeg;
  if (windFromDeg === undefined) return null;
  const ridge = findMaxBy(ridges, (candidate) => getLeeDropM(candidate, windFromDeg));
  const factors = scoreMountainWave(profile, ridge);
  if (!factors) return null;
  const value = getLeeDropM(ridge, windFromDeg);
  const score = value < MIN_RELIEF_M ? 0 : softenScore(rampUp(value, MIN_RELIEF_M, 1000), 0.5);
  return {
    ...multiplyFactors(MAX_CHANCE, [...factors, { code: 'ridgeRelief', value, score }]),
    ridge,
    windFromDeg,
  };
}

function scoreOpenView(lowPct: number | null): ScoredFactor {
  if (lowPct === null) return assumeFactor('openView', 0.8, markMinor('cloudLayers'));
  return { code: 'openView', value: lowPct, score: rampDown(lowPct, 40, 90) };
}

function faceCloud({ place, spotM }: Context, { ridge, windFromDeg }: Wave): Direction {
  const cloud = destination(ridge, windFromDeg + 180, CLOUD_DOWNWIND_M);
  const { azimuthDeg, distanceM } = courseBetween(place, cloud);
  const elevationDeg = getSlopeDeg(ridge.crestM + CLOUD_ABOVE_CREST_M - spotM, distanceM / 1000);
  return faceTarget('ridge', azimuthDeg, elevationDeg, ridge.name);
}

/** Smooth, stationary lenses behind mountains. They are smaller than a model's grid cell. */
export const lenticularClouds: Detector = {
  version: 1,
  schedule: 'daily',
  detect(context, day) {
    if (!context.relief) return reportUnavailable('terrain');
    const { ridges } = context.relief;
    if (ridges.length === 0) return reportImpossible('noRidge');
    const highestCrestM = Math.max(...ridges.map(({ crestM }) => crestM));
    const getWave = memoize((profile: Profile) => findWave(profile, ridges, highestCrestM));

    const scan = scanDaylight(context, day, {
      minSunDeg: -4,
      preferredMs: [day.findHorizonMs('morning'), day.findHorizonMs('evening')],
      scoreModel(model, timeMs) {
        const wave = getWave(model.getProfile(timeMs));
        if (!wave) return reportUnavailable('upperAir');
        const openView = scoreOpenView(model.getWeather(timeMs).lowPct);
        return { chance: wave.chance * openView.score, factors: [...wave.factors, openView], wave };
      },
      precondition: createHourlyPrecondition(
        context,
        (model, hourMs) => (getWave(model.getProfile(hourMs))?.chance ?? 0) > 0,
      ),
    });
    if (isExclusion(scan)) return scan;

    const readFactor =
      (code: FactorCode): CurveSource['getValue'] =>
      (model, timeMs) =>
        getWave(model.getProfile(timeMs))?.factors.find((factor) => factor.code === code)?.value ??
        null;
    return {
      ...scan,
      direction: faceCloud(context, findBestScore(scan.scores).wave),
      buildEvidence: () =>
        buildCurves(scan, [
          {
            code: 'crossWind',
            good: { side: 'above', value: 10 },
            getValue: readFactor('crossWind'),
          },
          {
            code: 'humidityAloft',
            good: { side: 'above', value: 55 },
            getValue: readFactor('moistAloft'),
          },
        ]),
    };
  },
};
