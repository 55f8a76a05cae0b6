import type { TileId } from '@fellglow/core/geo/tiles';
import type { Feature } from 'geojson';
import GeoJSONVT, { type LegacyFeature } from 'geojson-vt';
import { TileType } from 'pmtiles';
import { fromGeojsonVt } from 'vt-pbf';
import type { Archive } from '../pmtiles';

export const MAX_ZOOM = 8;
export const TILE_SIZE_PX = 512;
export const EXTENT = 4096;
export const BUFFER = 32;
const TOLERANCE = 5;

export type Layer = (tile: TileId) => LegacyFeature[];

export function* listTiles(maxZoom: number): Generator<TileId> {
  for (let z = 0; z <= maxZoom; z++) {
    for (let y = 0; y < 2 ** z; y++) for (let x = 0; x < 2 ** z; x++) yield { z, x, y };
  }
}

/** Slices `features` into tiles. A feature with a `minZoom` property is omitted below that zoom. */
export function createLayer(features: Feature[], buffer = BUFFER): Layer {
  // geojson-vt does not simplify at its own highest zoom.
  const options = { maxZoom: MAX_ZOOM + 1, extent: EXTENT, tolerance: TOLERANCE, buffer };
  const index = new GeoJSONVT({ type: 'FeatureCollection', features }, options);
  return ({ z, x, y }) =>
    (index.getTile(z, x, y)?.features ?? []).flatMap((feature) => {
      const { minZoom = 0, ...tags } = feature.tags ?? {};
      return Number(minZoom) <= z ? { ...feature, tags } : [];
    });
}

export function buildVectorArchive(layers: Record<string, Layer>, attribution: string): Archive {
  const tiles = [...listTiles(MAX_ZOOM)].map((tile) => {
    const filled = Object.entries(layers)
      .map(([name, layer]) => [name, { features: layer(tile) }] as const)
      .filter(([, { features }]) => features.length > 0);
    // Empty tiles are written too: MapLibre would overzoom the parent of a missing tile.
    return {
      ...tile,
      body: fromGeojsonVt(Object.fromEntries(filled), { version: 2, extent: EXTENT }),
    };
  });
  const vectorLayers = Object.keys(layers).map((id) => ({ id, fields: {} }));
  return { type: TileType.Mvt, tiles, metadata: { attribution, vector_layers: vectorLayers } };
}
