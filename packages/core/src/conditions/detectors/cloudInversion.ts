import { findMaxBy, sumBy } from '../../math/arrays';
import { profileAt } from '../../terrain/profile';
import type { Relief } from '../../terrain/surroundings';
import { getAboveChance, type CloudDeck } from '../cloudSea/deck';
import {
  createValleyPrecondition,
  createValleyScorer,
  requireValley,
  type ValleyCloud,
} from '../cloudSea/valleyCloud';
import type { Detector } from '../engine/detector';
import { faceTarget } from '../engine/directions';
import { findBestScore } from '../engine/modelScores';
import { scanDaylight } from '../engine/scanTimes';
import { buildCloudTop } from '../evidence/cloudTop';
import { isExclusion } from '../prediction';
import { rampDown, rampUp, softenScore } from '../scoring/ramps';
import {
  assumeFactor,
  markMinor,
  multiplyFactors,
  type Score,
  type ScoredFactor,
} from '../scoring/score';

const MAX_CHANCE = 0.85;
const VIEW_OFFSETS_DEG = [-30, -15, 0, 15, 30];

function scoreLid({ moistLevel, dryLevel }: CloudDeck): ScoredFactor {
  if (!dryLevel) return { code: 'lid', value: null, score: 0 };
  const value = dryLevel.temperatureC - moistLevel.temperatureC;
  const gradientKPerKm = (1000 * value) / (dryLevel.heightM - moistLevel.heightM);
  return { code: 'lid', value, score: softenScore(rampUp(gradientKPerKm, -5, 2), 0.6) };
}

function scoreWindAtTop({ moistLevel: { wind } }: CloudDeck): ScoredFactor {
  if (!wind) return assumeFactor('windAtTop', 0.9, markMinor('upperAir'));
  const value = wind.speedMps;
  return { code: 'windAtTop', value, score: softenScore(rampDown(value, 4, 12), 0.6) };
}

function scoreSkyAbove(midPct: number | null): ScoredFactor {
  if (midPct === null) return assumeFactor('skyAbove', 0.9, markMinor('cloudLayers'));
  return { code: 'skyAbove', value: midPct, score: softenScore(rampDown(midPct, 30, 90), 0.6) };
}

function scoreCloudSea(
  { top, presence, deck }: ValleyCloud,
  view: { spotM: number; lowestVisibleM: number },
  midPct: number | null,
): Score {
  const isInSight = view.lowestVisibleM < top.topM;
  const above: ScoredFactor = {
    code: 'aboveCloud',
    value: view.spotM - top.topM,
    score: getAboveChance(top, view.spotM),
  };
  const factors = deck
    ? [presence, above, scoreLid(deck), scoreWindAtTop(deck), scoreSkyAbove(midPct)]
    : [presence, above];
  if (!isInSight) factors.push({ code: 'valleyView', value: view.lowestVisibleM, score: 0 });
  return multiplyFactors(MAX_CHANCE, factors);
}

/** The middle of the 60° sector in which the visible ground lies deepest under `topM`. */
function findValleyAzimuthDeg({ lowestVisibleM }: Relief, topM: number): number {
  const azimuthsDeg = lowestVisibleM.map((_, index) => (360 * index) / lowestVisibleM.length);
  return findMaxBy(azimuthsDeg, (azimuthDeg) =>
    sumBy(VIEW_OFFSETS_DEG, (offsetDeg) =>
      Math.max(0, topM - profileAt(lowestVisibleM, azimuthDeg + offsetDeg)),
    ),
  );
}

/** A sea of cloud below the viewpoint: cold, moist air under a lid of warmer, drier air. */
export const cloudInversion: Detector = {
  version: 1,
  schedule: 'daily',
  detect(context, day) {
    const relief = requireValley(context);
    if (isExclusion(relief)) return relief;
    const { spotM } = context;
    const view = { spotM, lowestVisibleM: Math.min(...relief.lowestVisibleM) };
    const scan = scanDaylight(context, day, {
      minSunDeg: -6,
      preferredMs: [day.findHorizonMs('morning')],
      scoreModel: createValleyScorer(context, day, relief.valleyFloorM, (cloud, model, timeMs) =>
        scoreCloudSea(cloud, view, model.getWeather(timeMs).midPct),
      ),
      precondition: createValleyPrecondition(
        context,
        day,
        relief.valleyFloorM,
        (top) => getAboveChance(top, spotM) > 0,
      ),
    });
    if (isExclusion(scan)) return scan;

    const topM = findBestScore(scan.scores).top?.topM ?? spotM;
    return {
      ...scan,
      direction: faceTarget('valley', findValleyAzimuthDeg(relief, topM)),
      buildEvidence: () => buildCloudTop(spotM, relief.valleyFloorM, scan.scores),
    };
  },
};
