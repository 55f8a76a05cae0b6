import { ringBlocks } from '@fellglow/core/terrain/blocks';
import type { Standpoint } from '@fellglow/core/terrain/skyline';
import type { Runtime } from '@/runtime/runtime';
import { loadBlockTiles, loadFeatures } from './loadTerrain';
import { getPlaceTiles } from './placeTiles';
import { loadSurroundings } from './surroundings';

/**
 * Stores all that a spot's terrain screens and alerts need with no signal, and tells whether all of
 * it arrived. It never rejects: what is missing is fetched when the spot is next used.
 */
export async function keepForOffline(runtime: Runtime, spot: Standpoint): Promise<boolean> {
  const [heights, features] = await Promise.all([
    loadBlockTiles(runtime, ringBlocks(spot)),
    loadFeatures(runtime, getPlaceTiles(spot).features),
    loadSurroundings(runtime, spot).catch(() => undefined),
  ]);
  return heights.missingTiles + features.missingTiles === 0;
}
