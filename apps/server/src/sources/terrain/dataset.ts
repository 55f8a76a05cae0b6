import type { TerrainTile } from '@fellglow/core/api/terrain';
import { tileKey, type TileId } from '@fellglow/core/geo/tiles';
import { DAY_MS } from '@fellglow/core/time/durations';
import type { Codec, Dataset } from '../../cache/dataset';
import type { SourceReader } from '../../cache/sourceReader';
import type { SourceResult } from '../../cache/sourceResult';
import type { Dependencies } from '../../dependencies';
import { requireBody, type SourceResponse } from '../response';
import { createUpstream } from '../upstream';
import { resampleTile } from './resample';
import { removeSeaFloor } from './seaLevel';
import { decodeTerrarium } from './terrarium';

/** Tiles at the source's own pixel size. The value is null where the source has no such tile. */
export type TerrainDataset = Dataset<TileId, Int16Array | null>;

export function toBuffer({ buffer, byteOffset, byteLength }: Int16Array): Buffer {
  return Buffer.from(buffer, byteOffset, byteLength);
}

const codec: Codec<Int16Array | null> = {
  encode: (heights) => toBuffer(heights ?? new Int16Array()),
  decode: (bytes) => (bytes.length === 0 ? null : new Int16Array(new Uint8Array(bytes).buffer)),
};

function buildTileUrl(template: string, tile: TileId): string {
  return template.replace(/{([zxy])}/g, (_, coordinate: keyof TileId) => String(tile[coordinate]));
}

async function parseTile(response: SourceResponse, tile: TileId): Promise<Int16Array | null> {
  // Every source has tile 0/0/0, so a 404 for it means that TERRAIN_URL is wrong.
  if (response.status === 404 && tile.z > 0) return null;
  return removeSeaFloor(await decodeTerrarium(requireBody(response)), tile);
}

export function createTerrainDataset(dependencies: Dependencies): TerrainDataset {
  const upstream = createUpstream(dependencies, {
    name: 'terrain',
    baseUrl: dependencies.config.TERRAIN_URL,
    concurrency: 16,
  });
  return {
    name: 'terrain.v1',
    upstream,
    ttlMs: 90 * DAY_MS,
    retentionMs: 180 * DAY_MS,
    staleWhileRevalidate: true,
    codec,
    getKey: tileKey,
    fetchValue: (tile) =>
      upstream.sendRequest({
        buildUrl: (template) => buildTileUrl(template, tile),
        parseResponse: (response) => parseTile(response, tile),
      }),
  };
}

/** Falls back to the nearest ancestor where the source has no tile, as over open sea. */
export async function readTerrainTile(
  reader: SourceReader,
  dataset: TerrainDataset,
  tile: TileId,
  zoomOffset = 0,
): Promise<SourceResult<TerrainTile>> {
  const ancestor = { z: tile.z - zoomOffset, x: tile.x >> zoomOffset, y: tile.y >> zoomOffset };
  const result = await reader.readValue(dataset, ancestor);
  if (result.state === 'unavailable') return result;
  if (result.value === null) return readTerrainTile(reader, dataset, tile, zoomOffset + 1);
  return { ...result, value: resampleTile(result.value, tile, zoomOffset) };
}
