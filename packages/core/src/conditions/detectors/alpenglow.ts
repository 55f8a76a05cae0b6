import { azimuthGapDeg } from '../../math/angles';
import { findMaxBy, sumBy } from '../../math/arrays';
import { profileAt } from '../../terrain/profile';
import type { Summit } from '../../terrain/surroundings';
import { MINUTE_MS } from '../../time/durations';
import { findMaxCloudPct, interpolateProfile, type Profile } from '../../weather/profile';
import { interpolateSeries } from '../../weather/series';
import { memoize } from '../../work/memoize';
import type { Context } from '../engine/context';
import type { Detector } from '../engine/detector';
import { faceTarget, getSlopeDeg } from '../engine/directions';
import { reportImpossible, reportUnavailable } from '../engine/exclusions';
import { findBestScore, scoreModels, type ModelScore } from '../engine/modelScores';
import type { ModelWeather } from '../engine/modelWeather';
import { buildRayPath, type LightScore } from '../evidence/rayPath';
import { buildCrossSection, type Cover, type CrossSection } from '../light/crossSection';
import {
  getRayTiming,
  getTwilight,
  illuminateTarget,
  scoreLightPath,
  type Twilight,
} from '../light/illumination';
import { isExclusion, type Exclusion } from '../prediction';
import { scoreCleanAir, scoreVisibility } from '../scoring/airFactors';
import { rampDown } from '../scoring/ramps';
import { getRecentTemperature } from '../scoring/recentTemperature';
import { markMinor, multiplyFactors, type ScoredFactor } from '../scoring/score';

const MAX_CHANCE = 0.9;
const MAX_SUMMIT_COUNT = 5;
/** The soft, indirect glow on the darker side of the direct light. */
const INDIRECT_GLOW_MS = 10 * MINUTE_MS;
/** Some models never report more. */
const MAX_REPORTED_VISIBILITY_KM = 24;
const MIN_SNOW_DEPTH_M = 0.05;
const BARE_ROCK_SCORE = 0.8;

interface Candidate {
  summit: Summit;
  litFace: ScoredFactor;
}

/** The summits whose lit side faces the spot, the most directly lit first, then the tallest in view. */
function listCandidates(summits: Summit[], spotM: number, sunAzimuthDeg: number): Candidate[] {
  const getHeightDeg = ({ summit }: Candidate) =>
    getSlopeDeg(summit.elevationM - spotM, summit.distanceKm);
  return summits
    .map((summit): Candidate => {
      const value = azimuthGapDeg(summit.azimuthDeg, sunAzimuthDeg + 180);
      return { summit, litFace: { code: 'litFace', value, score: rampDown(value, 70, 130) } };
    })
    .filter(({ litFace }) => litFace.score > 0)
    .sort((a, b) => b.litFace.score - a.litFace.score || getHeightDeg(b) - getHeightDeg(a));
}

function scoreClearSummit(
  profile: Profile,
  cover: Cover,
  spotM: number,
  summitM: number,
): ScoredFactor {
  const atSummitPct = interpolateProfile(profile, summitM)?.cloudPct ?? null;
  const betweenPct = findMaxCloudPct(profile, Math.min(spotM, summitM), Math.max(spotM, summitM));
  const layerPct = summitM > 3000 ? Math.max(cover.low, cover.mid) : cover.low;
  const value = atSummitPct === null ? layerPct : Math.max(atSummitPct, betweenPct ?? 0);
  const missing = atSummitPct === null ? markMinor('upperAir') : undefined;
  return { code: 'clearSummit', value, score: rampDown(value, 20, 70), missing };
}

function scoreSummitVisibility(visibilityKm: number | null, distanceKm: number): ScoredFactor {
  const factor = scoreVisibility(visibilityKm, 0.5 * distanceKm, 1.5 * distanceKm);
  return (visibilityKm ?? 0) >= MAX_REPORTED_VISIBILITY_KM ? { ...factor, score: 1 } : factor;
}

function scoreSnow(
  context: Context,
  model: ModelWeather,
  summit: Summit,
  timeMs: number,
): ScoredFactor {
  const meanC = getRecentTemperature(context, summit.elevationM)?.meanC ?? null;
  const snowDepthM = interpolateSeries(model.surface.snowDepthM, timeMs) ?? 0;
  const isSnowLikely = snowDepthM >= MIN_SNOW_DEPTH_M || (meanC !== null && meanC <= 0);
  return { code: 'snowySummit', value: meanC, score: isSnowLikely ? 1 : BARE_ROCK_SCORE };
}

function scoreSummit(
  context: Context,
  twilight: Twilight,
  { summit, litFace }: Candidate,
  { model, section }: { model: ModelWeather; section: CrossSection },
): LightScore {
  const { timeMs } = twilight;
  const illumination = illuminateTarget(section, twilight, {
    target: 'summit',
    heightKm: summit.elevationM / 1000,
    skylineDeg: profileAt(summit.horizonDeg, twilight.azimuthDeg),
  });
  const score = multiplyFactors(MAX_CHANCE, [
    scoreLightPath(illumination),
    scoreClearSummit(model.getProfile(timeMs), section.covers[0], context.spotM, summit.elevationM),
    litFace,
    scoreCleanAir(context.forecast, timeMs),
    scoreSummitVisibility(model.getWeather(timeMs).visibilityKm, summit.distanceKm),
    scoreSnow(context, model, summit, timeMs),
  ]);
  return { ...score, illumination };
}

function isSunlit({ score }: ModelScore<LightScore>): boolean {
  return score.illumination.rays.some((ray) => ray.isReached && ray.groundedAtKm === null);
}

/** Scores the first candidates that the low sun can reach, and returns the best over all models. */
function selectSummit(
  context: Context,
  twilight: Twilight,
  candidates: Candidate[],
): { summit: Summit; scores: ModelScore<LightScore>[] } | Exclusion {
  const getSection = memoize((model: ModelWeather) =>
    buildCrossSection(context, model, twilight.part, twilight.timeMs),
  );
  const results = [];
  for (const candidate of candidates) {
    const scores = scoreModels(context, twilight.timeMs, (model) => {
      const section = getSection(model);
      if (!section) return reportUnavailable('cloudLayers');
      return scoreSummit(context, twilight, candidate, { model, section });
    });
    if (isExclusion(scores)) return scores;
    if (scores.some(isSunlit)) results.push({ summit: candidate.summit, scores });
    if (results.length === MAX_SUMMIT_COUNT) break;
  }
  if (results.length === 0) return reportImpossible('noLowSun');
  return findMaxBy(results, ({ scores }) => sumBy(scores, ({ score }) => score.chance));
}

/** Summits glowing red while the valley is in shade. */
export const alpenglow: Detector = {
  version: 1,
  schedule: 'twiceDaily',
  detect(context, day, part) {
    const { relief, spotM } = context;
    if (!relief) return reportUnavailable('terrain');
    if (relief.summits.length === 0) return reportImpossible('noSummit');
    const twilight = getTwilight(context, day, part);
    if (!twilight) return reportImpossible('noTwilight');
    const candidates = listCandidates(relief.summits, spotM, twilight.azimuthDeg);
    if (candidates.length === 0) return reportImpossible('summitsBacklit');
    const selection = selectSummit(context, twilight, candidates);
    if (isExclusion(selection)) return selection;

    const { summit, scores } = selection;
    const { timeMs, window } = getRayTiming(twilight, findBestScore(scores).illumination);
    const elevationDeg = getSlopeDeg(summit.elevationM - spotM, summit.distanceKm);
    return {
      timeMs,
      window:
        part === 'morning'
          ? { ...window, startMs: window.startMs - INDIRECT_GLOW_MS }
          : { ...window, endMs: window.endMs + INDIRECT_GLOW_MS },
      scores,
      direction: faceTarget('summit', summit.azimuthDeg, elevationDeg, summit.name),
      notes: ['arriveEarly'],
      buildEvidence: () => buildRayPath(context, twilight, timeMs, scores),
    };
  },
};
