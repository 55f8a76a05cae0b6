import { findMaxBy } from '../../math/arrays';
import type { Relief } from '../../terrain/surroundings';
import type { Profile } from '../../weather/profile';
import type { Context } from '../engine/context';
import { reportImpossible, reportUnavailable } from '../engine/exclusions';
import type { ScoreModel } from '../engine/modelScores';
import type { ModelWeather } from '../engine/modelWeather';
import { createHourlyPrecondition, type Precondition } from '../engine/scanTimes';
import type { SolarDay } from '../engine/solarDay';
import { isExclusion, type Exclusion } from '../prediction';
import { rampUp, softenScore } from '../scoring/ramps';
import { markMajor, type Score, type ScoredFactor } from '../scoring/score';
import {
  getValleyFogTop,
  listValleyLevels,
  MIN_VALLEY_DEPTH_M,
  type CloudDeck,
  type DeckTop,
} from './deck';
import { getFogSpan } from './fog';

/** Fog chances up to this stand for thin mist, which does not look like a sea from above. */
const THIN_MIST_CHANCE = 0.1;

/** Cloud in the valley: a deck on the pressure levels, or fog, which models miss in narrow valleys. */
export interface ValleyCloud {
  top: DeckTop;
  /** How certain it is that the cloud is there. */
  presence: ScoredFactor;
  /** Null for fog. */
  deck: CloudDeck | null;
}

export interface CloudTopScore extends Score {
  top: DeckTop | null;
}

/** The relief around a spot that stands high enough over its valley floor to look down on cloud. */
export function requireValley({ relief, spotM }: Context): Relief | Exclusion {
  if (!relief) return reportUnavailable('terrain');
  return spotM - relief.valleyFloorM < MIN_VALLEY_DEPTH_M
    ? reportImpossible('noValleyBelow')
    : relief;
}

function describeDeck(deck: CloudDeck): ValleyCloud {
  const value = deck.maxHumidityPct;
  return { top: deck, deck, presence: { code: 'moistLayer', value, score: rampUp(value, 88, 99) } };
}

function scoreDryValley(levels: Profile): ScoredFactor | null {
  if (levels.length === 0) return null;
  const value = Math.max(...levels.map(({ humidityPct }) => humidityPct));
  return { code: 'moistLayer', value, score: 0 };
}

/** A dry pressure level just above the floor shows that any fog under it is shallow. */
function getFogDepthScore([lowestLevel]: Profile, { topM, sigmaM }: DeckTop): number {
  if (!lowestLevel || lowestLevel.heightM > topM + sigmaM) return 1;
  return softenScore(rampUp(lowestLevel.humidityPct, 80, 99), 0.6);
}

function scoreValleyFog(fogChance: number, profile: Profile, fogTop: DeckTop): ScoredFactor {
  const score = rampUp(fogChance, THIN_MIST_CHANCE, 0.9) * getFogDepthScore(profile, fogTop);
  const missing = profile.length > 0 ? undefined : markMajor('upperAir');
  return { code: 'valleyFog', value: 100 * score, score, missing };
}

/** Holds if a model has a deck or fog in the valley whose top passes `isTopSuitable`. */
export function createValleyPrecondition(
  context: Context,
  day: SolarDay,
  floorM: number,
  isTopSuitable: (top: DeckTop) => boolean,
): Precondition {
  return createHourlyPrecondition(context, (model, hourMs) => {
    const deck = model.getDeck(hourMs);
    if (deck) return isTopSuitable(deck);
    const fog = model.getValleyFog(day);
    const hasFog = !isExclusion(fog) && fog.chance > THIN_MIST_CHANCE;
    return hasFog && isTopSuitable(getValleyFogTop(floorM));
  });
}

/** Returns a scorer that applies `scoreCloud` to the deck and to the fog, and keeps the better. */
export function createValleyScorer(
  context: Context,
  day: SolarDay,
  floorM: number,
  scoreCloud: (cloud: ValleyCloud, model: ModelWeather, timeMs: number) => Score,
): ScoreModel<CloudTopScore> {
  const fogSpan = getFogSpan(day);
  const fogTop = getValleyFogTop(floorM);

  return (model, timeMs) => {
    if (model.isDeckMissed(timeMs)) return reportUnavailable('upperAir');
    const deck = model.getDeck(timeMs);
    const profile = model.valley.getProfile(timeMs);
    const fogScore = model.getValleyFog(day);
    const fog = isExclusion(fogScore)
      ? null
      : scoreValleyFog(timeMs <= fogSpan.endMs ? fogScore.chance : 0, profile, fogTop);

    const clouds = deck ? [describeDeck(deck)] : [];
    // Fog under a deck cannot be seen from inside that deck, so it takes the deck's top.
    if (fog && fog.score > 0) clouds.push({ top: deck ?? fogTop, deck: null, presence: fog });
    const scores = clouds.map((cloud) => {
      const { chance, factors } = scoreCloud(cloud, model, timeMs);
      return { chance, factors, top: cloud.top };
    });
    if (scores.length > 0) return findMaxBy(scores, ({ chance }) => chance);

    const factor = scoreDryValley(listValleyLevels(profile, floorM, context.spotM)) ?? fog;
    return factor ? { chance: 0, factors: [factor], top: null } : reportUnavailable('upperAir');
  };
}
