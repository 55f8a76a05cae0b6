import { TERRAIN_TILE_SIZE } from '@fellglow/core/api/terrain';
import type { LatLon } from '@fellglow/core/geo/place';
import { tileWidthM } from '@fellglow/core/geo/tiles';
import { roundTo } from '@fellglow/core/math/scalar';
import { blockAround, finestZoomAt, hasTiles } from '@fellglow/core/terrain/blocks';
import { heightAt } from '@fellglow/core/terrain/terrain';
import type { Runtime } from '@/runtime/runtime';
import { loadTerrain } from './loadTerrain';

/** In whole metres, from the finest terrain. Null is unknown, not sea level. */
export async function groundHeightAt(runtime: Runtime, position: LatLon): Promise<number | null> {
  if (!hasTiles(position)) return null;
  const z = finestZoomAt(position);
  const cellM = tileWidthM(position.lat, z) / TERRAIN_TILE_SIZE;
  const { terrain } = await loadTerrain(runtime, [blockAround(position, z, cellM)]);
  const heightM = terrain && heightAt(terrain, position);
  return heightM === null ? null : roundTo(heightM, 0);
}
