import type { Forecast } from '@fellglow/core/api/forecast';
import { TERRAIN_TILE_SIZE, TERRAIN_VOID, type TerrainTile } from '@fellglow/core/api/terrain';
import { MIN_VALLEY_DEPTH_M } from '@fellglow/core/conditions/cloudSea/deck';
import { roughDistanceM } from '@fellglow/core/geo/geodesy';
import { roundPosition, type LatLon } from '@fellglow/core/geo/place';
import {
  fromTileSpace,
  MERCATOR_LIMIT_DEG,
  tilesCovering,
  tileWidthM,
  type TileId,
} from '@fellglow/core/geo/tiles';
import { findMinBy } from '@fellglow/core/math/arrays';
import type { SourceReader } from '../cache/sourceReader';
import { combineResults, mapResult, type SourceResult } from '../cache/sourceResult';
import { padBounds } from '../sources/bounds';
import { getValleyLevelsHpa } from '../sources/openMeteo/levels';
import type { Sources } from '../sources/sources';
import { readTerrainTile } from '../sources/terrain/dataset';
import { readColumns } from './columns';

const SEARCH_RADIUS_M = 15_000;
const FLOOR_QUANTILE = 0.1;
/** Covers the 0.01° cell. The user may stand anywhere in it, including its highest point. */
const CELL_RADIUS_M = 900;
/** Selects a zoom at which at most 2 × 2 tiles cover the search circle. */
const MIN_TILE_WIDTH_M = 35_000;
/** Every second pixel: samples are 270 to 550 m apart. */
const PIXEL_STRIDE = 2;

interface HeightSample {
  position: LatLon;
  heightM: number;
  distanceM: number;
}

function getSearchTiles({ lat, lon }: LatLon): TileId[] {
  const zoom = Math.floor(Math.log2(tileWidthM(lat, 0) / MIN_TILE_WIDTH_M));
  const bounds = padBounds(
    { west: lon, south: lat, east: lon, north: lat },
    SEARCH_RADIUS_M / 1000,
  );
  return tilesCovering(bounds, zoom);
}

/** The known heights of one tile within `SEARCH_RADIUS_M` of `centre`. */
function sampleHeights(tile: TileId, heights: TerrainTile, centre: LatLon): HeightSample[] {
  // In Web Mercator, pixel (i, i) has the latitude of row i and the longitude of column i.
  const diagonal = Array.from({ length: TERRAIN_TILE_SIZE }, (_, index) => {
    const offset = (index + 0.5) / TERRAIN_TILE_SIZE;
    return fromTileSpace(tile.x + offset, tile.y + offset, tile.z);
  });
  const samples: HeightSample[] = [];
  for (let row = 0; row < TERRAIN_TILE_SIZE; row += PIXEL_STRIDE) {
    for (let column = 0; column < TERRAIN_TILE_SIZE; column += PIXEL_STRIDE) {
      const position = { lat: diagonal[row].lat, lon: diagonal[column].lon };
      const heightM = heights[row * TERRAIN_TILE_SIZE + column];
      const distanceM = roughDistanceM(centre, position);
      if (heightM !== TERRAIN_VOID && distanceM <= SEARCH_RADIUS_M) {
        samples.push({ position, heightM, distanceM });
      }
    }
  }
  return samples;
}

/** The floor's height and its nearest point. Null if the cell is under 150 m above the floor. */
function findValleyFloor(samples: HeightSample[]): (LatLon & { elevationM: number }) | null {
  const sortedHeightsM = Int16Array.from(samples, ({ heightM }) => heightM).sort();
  const floorM = sortedHeightsM[Math.floor(samples.length * FLOOR_QUANTILE)];
  const isAboveValley = samples.some(
    ({ heightM, distanceM }) =>
      distanceM <= CELL_RADIUS_M && heightM >= floorM + MIN_VALLEY_DEPTH_M,
  );
  if (!isAboveValley) return null;
  const floorSamples = samples.filter(({ heightM }) => heightM <= floorM);
  const nearest = findMinBy(floorSamples, ({ distanceM }) => distanceM);
  return { ...roundPosition(nearest.position), elevationM: floorM };
}

/** The model columns over the valley floor. The value is null if there is no valley below. */
export async function readValley(
  reader: SourceReader,
  sources: Sources,
  position: LatLon,
): Promise<SourceResult<Forecast['valley']>> {
  if (Math.abs(position.lat) > MERCATOR_LIMIT_DEG) {
    return { state: 'unavailable', errorCode: 'out_of_coverage' };
  }
  const tileResults = await Promise.all(
    getSearchTiles(position).map(async (tile) => {
      const result = await readTerrainTile(reader, sources.terrain, tile);
      return mapResult(result, (heights) => sampleHeights(tile, heights, position));
    }),
  );
  const failure = tileResults.find((result) => result.state === 'unavailable');
  if (failure) return failure;

  const floor = findValleyFloor(tileResults.flatMap(({ value }) => value ?? []));
  if (!floor) return combineResults(tileResults, null);
  const columns = await readColumns(reader, sources.columns, floor, (model) =>
    getValleyLevelsHpa(model, floor.elevationM),
  );
  return mapResult(columns, (models) => ({ ...floor, models }));
}
