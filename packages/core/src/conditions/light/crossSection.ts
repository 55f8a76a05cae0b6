import { PATH_LENGTH_KM, PATH_STEP_KM, type CloudLayers } from '../../api/forecast';
import { findMinBy } from '../../math/arrays';
import { interpolateSeries } from '../../weather/series';
import type { DayPart } from '../codes';
import type { Context } from '../engine/context';
import type { ModelWeather } from '../engine/modelWeather';
import type { CloudLayer, PathColumn } from '../evidence/evidence';

const COLUMN_COUNT = PATH_LENGTH_KM / PATH_STEP_KM + 1;
/** A sea of cloud is taken to reach as far as low cloud stays above this cover. */
const MIN_DECK_COVER_PCT = 30;

export type Cover = Record<CloudLayer, number>;

/** Terrain and cloud from the spot toward the low sun, for one model and time. */
export interface CrossSection {
  columns: PathColumn[];
  /** One for each column. A column without cloud data takes that of the nearest with data. */
  covers: Cover[];
  /** False when most columns have no cloud data. */
  hasPath: boolean;
  medianTerrainKm: number;
}

function toCover(low: number | null, mid: number | null, high: number | null): Cover | null {
  return low === null || mid === null || high === null ? null : { low, mid, high };
}

function readCover(layers: CloudLayers | undefined, timeMs: number): Cover | null {
  return toCover(
    interpolateSeries(layers?.cloudLowPct, timeMs),
    interpolateSeries(layers?.cloudMidPct, timeMs),
    interpolateSeries(layers?.cloudHighPct, timeMs),
  );
}

function createColumn(distanceKm: number, terrainM: number, coverPct: Cover | null): PathColumn {
  const terrainKm = Math.max(0, terrainM) / 1000;
  const lowTopKm = Math.max(3, terrainKm + 2);
  const midTopKm = Math.max(8, terrainKm + 5);
  return { distanceKm, terrainKm, lowTopKm, midBaseKm: lowTopKm, midTopKm, coverPct };
}

/** Null when the model has no cloud layers at the spot. */
export function buildCrossSection(
  { forecast, spotM }: Context,
  model: ModelWeather,
  part: DayPart,
  timeMs: number,
): CrossSection | null {
  const { lowPct, midPct, highPct } = model.getWeather(timeMs);
  const localCover = toCover(lowPct, midPct, highPct);
  if (!localCover) return null;

  const path = part === 'morning' ? forecast.dawnPath : forecast.duskPath;
  const samples = new Map(path?.samples.map((sample) => [sample.distanceKm, sample]));
  const columns = [createColumn(0, model.groundM, localCover)];
  let terrainM = model.groundM;
  for (let index = 1; index < COLUMN_COUNT; index++) {
    const sample = samples.get(index * PATH_STEP_KM);
    terrainM = sample?.terrainM ?? terrainM;
    const cover = readCover(sample?.cloud[model.id], timeMs);
    columns.push(createColumn(index * PATH_STEP_KM, terrainM, cover));
  }

  const known = columns.filter(({ coverPct }) => coverPct !== null);
  const findNearestCover = (distanceKm: number) =>
    findMinBy(known, (column) => Math.abs(column.distanceKm - distanceKm)).coverPct ?? localCover;
  const covers = columns.map(
    ({ coverPct, distanceKm }) => coverPct ?? findNearestCover(distanceKm),
  );

  const deck = model.getDeckBelow(timeMs);
  if (deck) {
    const deckTopKm = Math.min(deck.topM + deck.sigmaM, spotM) / 1000;
    const gapIndex = covers.findIndex(({ low }, index) => index > 0 && low < MIN_DECK_COVER_PCT);
    for (const column of columns.slice(1, gapIndex < 0 ? undefined : gapIndex)) {
      column.lowTopKm = Math.min(column.lowTopKm, deckTopKm);
    }
  }

  const terrainsKm = columns.map(({ terrainKm }) => terrainKm).sort((a, b) => a - b);
  return {
    columns,
    covers,
    hasPath: known.length > COLUMN_COUNT / 2,
    medianTerrainKm: terrainsKm[Math.floor(COLUMN_COUNT / 2)],
  };
}
