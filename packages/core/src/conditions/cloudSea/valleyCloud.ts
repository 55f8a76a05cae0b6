import { findMaxBy } from '../../math/arrays';
import type { Relief } from '../../terrain/surroundings';
import { memoize } from '../../work/memoize';
import type { Context } from '../engine/context';
import { reportImpossible, reportUnavailable } from '../engine/exclusions';
import type { ModelWeather } from '../engine/modelWeather';
import type { SolarDay } from '../engine/solarDay';
import { isExclusion, type Exclusion, type Unavailable } from '../prediction';
import { rampUp } from '../scoring/ramps';
import { markMajor, type Score, type ScoredFactor, type ScoreResult } from '../scoring/score';
import {
  getValleyFogTop,
  listValleyLevels,
  MIN_VALLEY_DEPTH_M,
  type CloudDeck,
  type DeckTop,
} from './deck';
import { getFogSpan, scoreFog, type FogSite } from './fog';

const VALLEY_FLOOR: FogSite = {
  terrain: { code: 'hollow', value: null, score: 1 },
  isNearWater: false,
};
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

/** Returns a scorer that applies `scoreCloud` to the deck and to the fog, and keeps the better. */
export function createValleyScorer(
  context: Context,
  day: SolarDay,
  floorM: number,
  scoreCloud: (cloud: ValleyCloud, model: ModelWeather, timeMs: number) => Score,
): (model: ModelWeather, timeMs: number) => ScoreResult<CloudTopScore> {
  const fogSpan = getFogSpan(day);
  const fogTop = getValleyFogTop(floorM);
  const getFogScore = memoize((model: ModelWeather) => scoreFog(model.valley, day, VALLEY_FLOOR));

  function describeFog(model: ModelWeather, timeMs: number): ValleyCloud | Unavailable {
    const fog = getFogScore(model);
    if (isExclusion(fog)) return fog;
    const chance = timeMs <= fogSpan.endMs ? fog.chance : 0;
    const missing = model.valley.getProfile(timeMs).length > 0 ? undefined : markMajor('upperAir');
    return {
      top: fogTop,
      deck: null,
      presence: {
        code: 'valleyFog',
        value: 100 * chance,
        score: rampUp(chance, THIN_MIST_CHANCE, 0.9),
        missing,
      },
    };
  }

  function scoreDryValley(model: ModelWeather, timeMs: number): ScoreResult<CloudTopScore> {
    const levels = listValleyLevels(model.valley.getProfile(timeMs), floorM, context.spotM);
    if (levels.length > 0) {
      const value = Math.max(...levels.map(({ humidityPct }) => humidityPct));
      return { chance: 0, factors: [{ code: 'moistLayer', value, score: 0 }], top: null };
    }
    const fog = describeFog(model, timeMs);
    return isExclusion(fog)
      ? reportUnavailable('upperAir')
      : { chance: 0, factors: [fog.presence], top: null };
  }

  return (model, timeMs) => {
    const deck = model.getDeck(timeMs);
    if (deck && model.isCoarse) return reportUnavailable('upperAir');
    const clouds = deck ? [describeDeck(deck)] : [];
    const fog = describeFog(model, timeMs);
    if (!isExclusion(fog) && fog.presence.score > 0) clouds.push(fog);
    if (clouds.length === 0) return scoreDryValley(model, timeMs);
    const scores = clouds.map((cloud) => ({ ...scoreCloud(cloud, model, timeMs), top: cloud.top }));
    return findMaxBy(scores, ({ chance }) => chance);
  };
}
