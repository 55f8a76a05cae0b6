import { hasTiles, ringBlocks } from '@fellglow/core/terrain/blocks';
import { featureTilesAround } from '@fellglow/core/terrain/featureTiles';
import { surveyRelief } from '@fellglow/core/terrain/relief';
import type { Standpoint } from '@fellglow/core/terrain/skyline';
import { UNKNOWN_SURROUNDINGS, type Surroundings } from '@fellglow/core/terrain/surroundings';
import { assembleTerrain } from '@fellglow/core/terrain/terrain';
import { surveyWaterside } from '@fellglow/core/terrain/waterside';
import { queryOptions } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { createCacheWriter } from '@/db/cacheWriter';
import { readSurvey, surveyKey, writeSurvey, type Survey } from '@/db/surroundings';
import type { Runtime } from '@/runtime/runtime';
import { runInSlices } from '@/utils/runInSlices';
import { evictSurveys } from './eviction';
import { loadBlockTiles, loadFeatures } from './loadTerrain';
import { UNTIL_COMPLETE } from './untilComplete';

/** Each survey holds about 10 MB of heights while it runs. */
const limitConcurrency = pLimit(2);

async function storeSurvey({ db, services }: Runtime, place: Standpoint, survey: Survey) {
  await writeSurvey(db, place, survey, services.clock.nowMs());
  await evictSurveys(db);
}

async function surveyPlace(
  runtime: Runtime,
  place: Standpoint,
  previous: Survey | null,
): Promise<Survey> {
  const blocks = ringBlocks(place);
  const [heights, land, peakTiles] = await Promise.all([
    loadBlockTiles(runtime, blocks),
    loadFeatures(runtime, featureTilesAround(place, 'land')),
    loadFeatures(runtime, featureTilesAround(place, 'peaks')),
  ]);
  const missingTiles = heights.missingTiles + land.missingTiles + peakTiles.missingTiles;
  if (previous && previous.missingTiles === missingTiles) return previous;

  // A part with missing tiles stays null: those tiles may contain a lake or a peak.
  let { relief, waterside } = previous?.summary ?? UNKNOWN_SURROUNDINGS;
  if (land.missingTiles === 0) waterside = surveyWaterside(place, land.tiles);
  if (heights.missingTiles === 0) {
    const terrain = await runInSlices(assembleTerrain(blocks, heights.tiles));
    const peaks = peakTiles.tiles.flatMap((tile) => tile.peaks);
    relief = await runInSlices(surveyRelief(terrain, place, peaks));
  }

  return { summary: { relief, waterside }, missingTiles };
}

export function getSurroundingsQuery(runtime: Runtime, place: Standpoint) {
  return queryOptions({
    queryKey: ['surroundings', surveyKey(place)],
    async queryFn({ client, queryKey }): Promise<Survey> {
      if (!hasTiles(place)) return { summary: UNKNOWN_SURROUNDINGS, missingTiles: 0 };
      const writeCache = createCacheWriter(runtime.db);
      const stored = await readSurvey(runtime.db, place);
      if (stored?.missingTiles === 0) return stored;
      // Screens can work with the ground alone while the rest is tried again.
      if (stored?.summary.relief)
        client.setQueryData(queryKey, (shown?: Survey) => shown ?? stored);
      const survey = await limitConcurrency(() => surveyPlace(runtime, place, stored));
      if (survey !== stored) await writeCache(() => storeSurvey(runtime, place, survey));
      return survey;
    },
    ...UNTIL_COMPLETE,
  });
}

/** The stored summary, worked out first if it is missing or partial. Missing data never rejects. */
export async function loadSurroundings(runtime: Runtime, place: Standpoint): Promise<Surroundings> {
  return (await runtime.queryClient.fetchQuery(getSurroundingsQuery(runtime, place))).summary;
}

/** For background work, which has no time to download or trace anything. */
export async function readStoredSurroundings(
  { db }: Runtime,
  place: Standpoint,
): Promise<Surroundings> {
  return (await readSurvey(db, place))?.summary ?? UNKNOWN_SURROUNDINGS;
}
