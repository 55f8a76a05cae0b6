import type { Relief } from '../../terrain/surroundings';
import { MINUTE_MS } from '../../time/durations';
import { memoize } from '../../work/memoize';
import { getFogSpan, scoreFog } from '../cloudSea/fog';
import type { Detector } from '../engine/detector';
import { faceSun } from '../engine/directions';
import type { ModelWeather } from '../engine/modelWeather';
import { scanTimes } from '../engine/scanTimes';
import { buildCurves, createSpreadCurve, createWeatherCurve } from '../evidence/curves';
import { isExclusion } from '../prediction';
import { assumeFactor, markMinor, type ScoredFactor } from '../scoring/score';

const MIN_HOLLOW_DEPTH_M = 20;
const MIN_RISE_HEIGHT_M = 50;
const LEVEL_GROUND_SCORE = 0.85;
const RISE_SCORE = 0.3;
const BEST_AFTER_FIRST_LIGHT_MS = 15 * MINUTE_MS;

/** Cold air drains off rises and pools in hollows. */
function scoreTerrain(relief: Relief | null): ScoredFactor {
  if (!relief) return assumeFactor('hollow', LEVEL_GROUND_SCORE, markMinor('terrain'));
  const value = relief.aboveNearbyMeanM;
  if (value <= -MIN_HOLLOW_DEPTH_M) return { code: 'hollow', value, score: 1 };
  return {
    code: 'hollow',
    value,
    score: value >= MIN_RISE_HEIGHT_M ? RISE_SCORE : LEVEL_GROUND_SCORE,
  };
}

/** Mist lying on fields and in hollows around sunrise. */
export const groundFog: Detector = {
  version: 1,
  schedule: 'daily',
  detect(context, day) {
    const { relief, waterside } = context;
    const site = { terrain: scoreTerrain(relief), isNearWater: Boolean(waterside?.water) };
    const scan = scanTimes(context, {
      span: getFogSpan(day),
      isPossible: (timeMs) => context.getSun(timeMs).airlessDeg >= -6,
      gate: 'noDaylight',
      preferredMs: [day.findFirstLightMs() + BEST_AFTER_FIRST_LIGHT_MS],
      scoreModel: memoize((model: ModelWeather) => scoreFog(model, day, site)),
    });
    if (isExclusion(scan)) return scan;
    return {
      ...scan,
      direction: faceSun(context, scan.timeMs),
      missing: waterside ? [] : [markMinor('waterMap')],
      notes: scan.scores.some(({ score }) => score.isReported) ? ['fogReported'] : [],
      buildEvidence: () =>
        buildCurves(scan, [
          createSpreadCurve(1),
          createWeatherCurve('wind', { side: 'below', value: 2 }),
          createWeatherCurve('temperature'),
        ]),
    };
  },
};
