import {
  TERRAIN_MAX_ZOOM,
  TERRAIN_TILE_SIZE,
  TERRARIUM_OFFSET_M,
  type TerrainTile,
} from '@fellglow/core/api/terrain';
import { tilesCovering, type TileId } from '@fellglow/core/geo/tiles';
import { encodePng } from '@fellglow/core/image/png';
import { listStoredTiles } from '@/db/tiles';
import type { Runtime } from '@/runtime/runtime';
import { loadTerrainTile } from '@/terrain/tileStore';
import type { MapViewport } from './camera';
import { MIN_TERRAIN_TILE_ZOOM } from './style/reliefLayers';

export const TERRAIN_FILE_TEMPLATE = '{z}-{x}-{y}.png';
/** The map reads tiles one zoom above its own. Two more are exported ready for zooming in. */
const EXTRA_ZOOM_COUNT = 3;

/** A flat directory of PNG files that MapLibre can read under `baseUrl`. */
export interface TerrainFiles {
  baseUrl: string;
  list(): string[];
  write(name: string, png: Uint8Array): void;
  delete(name: string): void;
}

function getFileName({ z, x, y }: TileId): string {
  return `${z}-${x}-${y}.png`;
}

function encodeTerrariumPng(heightsM: TerrainTile): Uint8Array {
  const pixels = new Uint8Array(3 * heightsM.length);
  for (let index = 0; index < heightsM.length; index++) {
    const value = heightsM[index] + TERRARIUM_OFFSET_M;
    pixels[3 * index] = value >> 8;
    pixels[3 * index + 1] = value & 0xff;
  }
  return encodePng({ width: TERRAIN_TILE_SIZE, height: TERRAIN_TILE_SIZE, pixels });
}

function listViewportTiles({ bounds, zoom }: Pick<MapViewport, 'bounds' | 'zoom'>): TileId[] {
  const maxZoom = Math.min(zoom + EXTRA_ZOOM_COUNT, TERRAIN_MAX_ZOOM);
  const tiles: TileId[] = [];
  for (let z = MIN_TERRAIN_TILE_ZOOM; z <= maxZoom; z++) tiles.push(...tilesCovering(bounds, z));
  return tiles;
}

/**
 * Writes the stored terrain tiles within `viewport` to `files`, and deletes the files of tiles that
 * the database no longer holds. Returns the number of files that exist afterwards.
 */
export async function exportStoredTerrain(
  runtime: Runtime,
  files: TerrainFiles,
  viewport: Pick<MapViewport, 'bounds' | 'zoom'>,
  signal?: AbortSignal,
): Promise<number> {
  const storedNames = new Set((await listStoredTiles(runtime.db, 'terrain')).map(getFileName));
  const exportedNames = new Set(files.list());
  for (const name of exportedNames) {
    if (!storedNames.has(name)) files.delete(name);
  }
  for (const tile of listViewportTiles(viewport)) {
    if (signal?.aborted) break;
    const name = getFileName(tile);
    if (!storedNames.has(name) || exportedNames.has(name)) continue;
    const heightsM = await loadTerrainTile(runtime, tile);
    if (heightsM) files.write(name, encodeTerrariumPng(heightsM));
  }
  return files.list().length;
}
