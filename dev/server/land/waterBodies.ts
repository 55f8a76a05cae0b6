import { readFile } from 'node:fs/promises';
import { fromTileSpace, type TileId } from '@fellglow/core/geo/tiles';
import { classifyRings, VectorTile } from '@mapbox/vector-tile';
import Pbf from 'pbf';
import { PMTiles } from 'pmtiles';
import { getRegionalFloorM } from './hills';
import { memoizeByTile } from './memoizeByTile';

export const WATER_MAX_ZOOM = 8;
const ARCHIVE_PATH = new URL('../../../apps/mobile/assets/map/water.pmtiles', import.meta.url);

/** In the tile space of zoom 0: the world runs from 0 to 1. */
export interface WorldPoint {
  x: number;
  y: number;
}

export interface WaterBody {
  /** 0 for the sea, and above it for every lake. */
  levelM: number;
  /** The outer ring, then the islands. The water lies to the right of each. */
  rings: WorldPoint[][];
}

let archiveBytes: Promise<Buffer> | undefined;
const archive = new PMTiles({
  getKey: () => 'water',
  async getBytes(offset, length) {
    const bytes = await (archiveBytes ??= readFile(ARCHIVE_PATH));
    return { data: new Uint8Array(bytes.subarray(offset, offset + length)).buffer };
  },
});

function getLakeLevelM([shore]: WorldPoint[][]): number {
  const floorsM = Float32Array.from(shore, ({ x, y }) => {
    const { lat, lon } = fromTileSpace(x, y, 0);
    return getRegionalFloorM(lat, lon);
  }).sort();
  return Math.max(1, Math.round(floorsM[Math.floor(floorsM.length / 2)]));
}

/** The seas and lakes of the app's bundled map, so that made-up land agrees with what it shows. */
export const waterBodiesIn = memoizeByTile(
  64,
  async ({ z, x, y }: TileId): Promise<WaterBody[]> => {
    const found = await archive.getZxy(z, x, y);
    if (!found) return [];
    return Object.values(new VectorTile(new Pbf(found.data)).layers).flatMap((layer) => {
      const toWorld = (point: WorldPoint) => ({
        x: (x + point.x / layer.extent) / 2 ** z,
        y: (y + point.y / layer.extent) / 2 ** z,
      });
      return Array.from({ length: layer.length }, (_, index) => layer.feature(index).loadGeometry())
        .flatMap(classifyRings)
        .map((polygon) => polygon.map((ring) => ring.map(toWorld)))
        .map((rings) => ({ rings, levelM: layer.name === 'sea' ? 0 : getLakeLevelM(rings) }));
    });
  },
);
