import type { Forecast, ModelId } from '../../api/forecast';
import type { LatLon } from '../../geo/place';
import { findMaxBy } from '../../math/arrays';
import { HOUR_MS } from '../../time/durations';
import { createLocalColumn, type LocalColumn } from '../../weather/localColumn';
import { findObservation } from '../../weather/metar';
import { findMaxCloudPct, type Profile } from '../../weather/profile';
import { combineCloudLayers, type SurfaceWeather } from '../../weather/surfaceWeather';
import { getStandardPressureHpa } from '../../weather/thermo';
import { memoize } from '../../work/memoize';
import {
  findCloudDeck,
  isClearlyAbove,
  MIN_VALLEY_DEPTH_M,
  refineDeck,
  type CloudDeck,
} from '../cloudSea/deck';
import { scoreFog, VALLEY_FLOOR, type FogScore } from '../cloudSea/fog';
import type { ScoreResult } from '../scoring/score';
import type { SolarDay } from './solarDay';

const LOW_LAYER_TOP_M = 3000;
const MID_LAYER_TOP_M = 8000;
/** ICON's mid layer begins at this height, so a higher deck is counted in it. */
const LOWEST_MID_LAYER_BASE_M = 2000;

/** One model's weather as the photographer meets it: at the spot's height, above any sea of cloud. */
export interface ModelWeather extends LocalColumn {
  id: ModelId;
  /** The column at the valley floor. */
  valley: LocalColumn;
  getValleyFog(day: SolarDay): ScoreResult<FogScore>;
  /** The cloud deck over the valley. A deck that the model misses is taken from the finest model. */
  getDeck(timeMs: number): CloudDeck | null;
  /** True when the model has too few levels to show the deck that the finest model finds. */
  isDeckMissed(timeMs: number): boolean;
  /** The deck, if the spot is clearly above it. */
  getDeckBelow(timeMs: number): CloudDeck | null;
}

const toHourIndex = (timeMs: number) => Math.round(timeMs / HOUR_MS);

interface Site {
  position: LatLon;
  spotM: number;
  floorM: number;
}

/** Removes the deck under the spot from the cloud layers, and its fog from the visibility. */
function removeDeck(weather: SurfaceWeather, deck: CloudDeck, profile: Profile, spotM: number) {
  const open = { ...weather, lowPct: findMaxCloudPct(profile, spotM, LOW_LAYER_TOP_M) ?? 0 };
  if (deck.topM > LOWEST_MID_LAYER_BASE_M && open.midPct !== null) {
    open.midPct = Math.min(open.midPct, findMaxCloudPct(profile, spotM, MID_LAYER_TOP_M) ?? 100);
  }
  return { ...open, totalPct: combineCloudLayers(open), visibilityKm: null };
}

export function createModelWeathers(forecast: Forecast, site: Site): ModelWeather[] {
  const { position, spotM, floorM } = site;
  const hasValley = spotM - floorM >= MIN_VALLEY_DEPTH_M;
  const spotHpa = getStandardPressureHpa(spotM);
  const floorHpa = getStandardPressureHpa(floorM);
  const getOptions = (heightM: number) => ({
    heightM,
    floorM,
    observation: findObservation(forecast, position, heightM),
  });

  const models = forecast.models.map((column) => {
    const valleyColumn =
      forecast.valley?.models.find(({ model }) => model === column.model) ?? column;
    const valley = createLocalColumn(valleyColumn, getOptions(floorM));
    return {
      id: column.model,
      spot: createLocalColumn(column, getOptions(spotM)),
      valley,
      levelCount: valleyColumn.levels.filter(
        ({ pressureHpa }) => pressureHpa >= spotHpa && pressureHpa <= floorHpa,
      ).length,
      getHourDeck: memoize((hour: number) =>
        hasValley ? findCloudDeck(valley.getProfile(hour * HOUR_MS), floorM, spotM) : null,
      ),
    };
  });

  return models.map((model) => {
    const { id, spot, valley } = model;
    const finest = findMaxBy(models, ({ levelCount }) => levelCount);
    const isCoarse = finest.levelCount > 0 && model.levelCount <= finest.levelCount / 2;
    const getHourDeck = memoize((hour: number) =>
      refineDeck(model.getHourDeck(hour), isCoarse ? finest.getHourDeck(hour) : null),
    );
    const getDeck = (timeMs: number) => getHourDeck(toHourIndex(timeMs));
    const isDeckMissed = (timeMs: number) =>
      getDeck(timeMs) !== null && model.getHourDeck(toHourIndex(timeMs)) === null;

    function getDeckBelow(timeMs: number): CloudDeck | null {
      const deck = getDeck(timeMs);
      return deck && isClearlyAbove(deck, spotM) ? deck : null;
    }

    const getWeather = memoize((timeMs: number): SurfaceWeather => {
      const weather = spot.getWeather(timeMs);
      const deck = getDeckBelow(timeMs);
      return deck ? removeDeck(weather, deck, spot.getProfile(timeMs), spotM) : weather;
    });

    const getValleyFog = memoize((day: SolarDay) => scoreFog(valley, day, VALLEY_FLOOR));

    return { ...spot, id, valley, getValleyFog, isDeckMissed, getWeather, getDeck, getDeckBelow };
  });
}
