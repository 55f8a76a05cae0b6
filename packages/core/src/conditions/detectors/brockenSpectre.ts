import { profileAt } from '../../terrain/profile';
import type { Relief } from '../../terrain/surroundings';
import type { SurfaceWeather } from '../../weather/surfaceWeather';
import {
  createValleyPrecondition,
  createValleyScorer,
  requireValley,
  type ValleyCloud,
} from '../cloudSea/valleyCloud';
import type { Context } from '../engine/context';
import type { Detector } from '../engine/detector';
import { faceTarget } from '../engine/directions';
import type { ModelWeather } from '../engine/modelWeather';
import { listScanTimes, scanTimes } from '../engine/scanTimes';
import { buildCloudTop } from '../evidence/cloudTop';
import { isExclusion } from '../prediction';
import { rampDown, rampUp } from '../scoring/ramps';
import {
  assumeFactor,
  markMajor,
  multiplyFactors,
  type Score,
  type ScoredFactor,
} from '../scoring/score';

const MAX_CHANCE = 0.45;
const MIN_SUN_DEG = 1;
const BEST_SUN_DEG = 10;
const MAX_SUN_DEG = 35;
const MIN_DROP_M = 30;
const SHADOW_OFFSETS_DEG = [-30, -15, 0, 15, 30];

/** The lowest ground within 2 km in the sector opposite the sun. */
function findLowestBehindM({ lowestNearbyM }: Relief, sunAzimuthDeg: number): number {
  return Math.min(
    ...SHADOW_OFFSETS_DEG.map((offsetDeg) =>
      profileAt(lowestNearbyM, sunAzimuthDeg + 180 + offsetDeg),
    ),
  );
}

function scoreDirectSun({ midPct, highPct }: SurfaceWeather): ScoredFactor {
  if (midPct === null || highPct === null)
    return assumeFactor('skyAbove', 0.5, markMajor('cloudLayers'));
  const score = (1 - (0.9 * midPct) / 100) * (1 - (0.6 * highPct) / 100);
  return { code: 'skyAbove', value: Math.max(midPct, highPct), score };
}

/** The sun is half a degree wide, so a person's shadow blurs away within about 200 m. */
function scoreClearance(clearanceM: number): number {
  return rampUp(clearanceM, 0, 30) * rampDown(clearanceM, 150, 400);
}

function scoreSpectre(
  context: Context,
  relief: Relief,
  { top, presence, deck }: ValleyCloud,
  { model, timeMs }: { model: ModelWeather; timeMs: number },
): Score {
  const { azimuthDeg, elevationDeg } = context.getSun(timeMs);
  const clearanceM = context.spotM - top.topM;
  const dropM = top.topM - findLowestBehindM(relief, azimuthDeg);
  const cloudC = deck?.moistLevel.temperatureC ?? model.valley.getWeather(timeMs).temperatureC;
  const sunScore = rampUp(elevationDeg, MIN_SUN_DEG, 4) * rampDown(elevationDeg, 20, MAX_SUN_DEG);
  return multiplyFactors(MAX_CHANCE, [
    presence,
    { code: 'cloudNearby', value: clearanceM, score: scoreClearance(clearanceM) },
    { code: 'dropBehind', value: dropM, score: dropM > 0 ? 1 : 0 },
    scoreDirectSun(model.getWeather(timeMs)),
    { code: 'sunHeight', value: elevationDeg, score: sunScore },
    { code: 'liquidDrops', value: cloudC, score: cloudC === null ? 1 : rampUp(cloudC, -25, -12) },
  ]);
}

/** The photographer's own shadow on the mist below, ringed by a glory. */
export const brockenSpectre: Detector = {
  version: 1,
  schedule: 'daily',
  detect(context, day) {
    const relief = requireValley(context);
    if (isExclusion(relief)) return relief;
    const isSunLow = (timeMs: number) => {
      const sun = context.getSun(timeMs);
      return (
        sun.elevationDeg > MIN_SUN_DEG &&
        sun.elevationDeg < MAX_SUN_DEG &&
        context.isAboveSkyline(sun)
      );
    };
    const hasDropBehind = (timeMs: number) =>
      findLowestBehindM(relief, context.getSun(timeMs).azimuthDeg) <= context.spotM - MIN_DROP_M;

    const scan = scanTimes(context, {
      span: day.span,
      isPossible: (timeMs) => isSunLow(timeMs) && hasDropBehind(timeMs),
      gate: listScanTimes(day.span).some(isSunLow) ? 'noDropBehind' : 'noLowSun',
      preferredMs: [day.findClosestMs('morning', BEST_SUN_DEG)],
      scoreModel: createValleyScorer(context, day, relief.valleyFloorM, (cloud, model, timeMs) =>
        scoreSpectre(context, relief, cloud, { model, timeMs }),
      ),
      precondition: createValleyPrecondition(
        context,
        day,
        relief.valleyFloorM,
        ({ topM }) => scoreClearance(context.spotM - topM) > 0,
      ),
    });
    if (isExclusion(scan)) return scan;

    const sun = context.getSun(scan.timeMs);
    return {
      ...scan,
      direction: faceTarget('awayFromSun', sun.azimuthDeg + 180, -sun.elevationDeg),
      buildEvidence: () => buildCloudTop(context.spotM, relief.valleyFloorM, scan.scores),
    };
  },
};
