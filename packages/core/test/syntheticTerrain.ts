import type { Building } from '../src/api/features';
import { TERRAIN_TILE_SIZE, TERRAIN_VOID, type TerrainTile } from '../src/api/terrain';
import { courseBetween } from '../src/geo/geodesy';
import type { LatLon } from '../src/geo/place';
import { fromTileSpace, tileKey, type TileId } from '../src/geo/tiles';
import { wrapSignedDeg } from '../src/math/angles';
import { ringBlocks, tilesOfBlock, type TileBlock } from '../src/terrain/blocks';
import { assembleTerrain, type Terrain } from '../src/terrain/terrain';
import { runToEnd } from '../src/work/steps';

/** NaN is a void. */
type HeightFunction = (lat: number, lon: number) => number;

/** Samples `getHeightM` at each pixel's centre in whole metres, as the server's tiles do. */
export function sampleTile({ z, x, y }: TileId, getHeightM: HeightFunction): TerrainTile {
  const size = TERRAIN_TILE_SIZE;
  const diagonal = Array.from({ length: size }, (_, index) =>
    fromTileSpace(x + (index + 0.5) / size, y + (index + 0.5) / size, z),
  );
  return new Int16Array(size * size).map((_, index) => {
    const heightM = getHeightM(diagonal[Math.floor(index / size)].lat, diagonal[index % size].lon);
    return Number.isNaN(heightM) ? TERRAIN_VOID : Math.round(heightM);
  });
}

export function createTerrainFromTiles(
  blocks: TileBlock[],
  createTile: (id: TileId) => TerrainTile,
): Terrain {
  const tiles = new Map(blocks.flatMap(tilesOfBlock).map((id) => [tileKey(id), createTile(id)]));
  return runToEnd(assembleTerrain(blocks, tiles));
}

/** Builds test scenery in metres east and north of `origin`. */
export function createSite(origin: LatLon) {
  const { lat, lon } = origin;
  const northPerDegM = courseBetween(origin, { lat: lat + 0.001, lon }).distanceM * 1000;
  const eastPerDegM = courseBetween(origin, { lat, lon: lon + 0.001 }).distanceM * 1000;

  function getPosition(eastM: number, northM: number): LatLon {
    return { lat: lat + northM / northPerDegM, lon: wrapSignedDeg(lon + eastM / eastPerDegM) };
  }

  function createTerrain(getHeightM: (eastM: number, northM: number) => number): Terrain {
    const getHeightAtM: HeightFunction = (cellLat, cellLon) =>
      getHeightM(wrapSignedDeg(cellLon - lon) * eastPerDegM, (cellLat - lat) * northPerDegM);
    return createTerrainFromTiles(ringBlocks(origin), (id) => sampleTile(id, getHeightAtM));
  }

  function createLine(...offsetsM: [eastM: number, northM: number][]): Building['outline'] {
    return offsetsM.map((offsetM) => {
      const position = getPosition(...offsetM);
      return [position.lon, position.lat];
    });
  }

  function createRectangle(westM: number, southM: number, eastM: number, northM: number) {
    return createLine([westM, southM], [eastM, southM], [eastM, northM], [westM, northM]);
  }

  return { origin, getPosition, createTerrain, createLine, createRectangle };
}

/** A height function for `createTerrain`: one cone on a plain. */
export function createCone({ eastM = 0, northM = 0, baseM = 0, heightM = 1000, radiusM = 2000 }) {
  return (pointEastM: number, pointNorthM: number) => {
    const distanceM = Math.sqrt((pointEastM - eastM) ** 2 + (pointNorthM - northM) ** 2);
    return baseM + heightM * Math.max(0, 1 - distanceM / radiusM);
  };
}
