import { FEATURE_ZOOMS } from '../../api/features';
import { TERRAIN_TILE_SIZE } from '../../api/terrain';
import { toTileSpace, type Bounds, type TileId } from '../../geo/tiles';
import {
  blockCovering,
  finestZoomAt,
  hasTiles,
  ringBlocks,
  tilesOfBlock,
  type TileBlock,
} from '../blocks';
import { boundsOf, cellWidthM, centreOf, type GridFrame } from '../grid';

const CELL_COUNT = 512 * 512;
/** The frame extends past the view by this share of its shorter side, to survive a short pan. */
const MARGIN_SHARE = 0.06;
/** Wider views span so much latitude that one sun position and one map scale no longer hold. */
const MAX_CELL_M = 400;
/** A house covers less than two cells of a coarser frame. */
const MAX_BUILDING_CELL_M = 5;

/** The grid on which shadows are cast for a map view. Null if the view is too wide for them. */
export function getShadowFrame({ west, south, east, north }: Bounds): GridFrame | null {
  const northWest = toTileSpace({ lat: north, lon: west }, 0);
  const southEast = toTileSpace({ lat: south, lon: east < west ? east + 360 : east }, 0);
  const margin = MARGIN_SHARE * Math.min(southEast.x - northWest.x, southEast.y - northWest.y);
  const width = southEast.x - northWest.x + 2 * margin;
  const height = southEast.y - northWest.y + 2 * margin;
  const cellSize = Math.sqrt((width * height) / CELL_COUNT);
  const frame = {
    left: northWest.x - margin,
    top: northWest.y - margin,
    cellSize,
    columns: Math.round(width / cellSize),
    rows: Math.round(height / cellSize),
  };
  return hasTiles(centreOf(frame)) && cellWidthM(frame) <= MAX_CELL_M ? frame : null;
}

/** True if the corners of the two frames are less than a cell apart. */
export function isSameFrame(a: GridFrame, b: GridFrame): boolean {
  const offsets = [
    a.left - b.left,
    a.top - b.top,
    a.columns * a.cellSize - b.columns * b.cellSize,
    a.rows * a.cellSize - b.rows * b.cellSize,
  ];
  return offsets.every((offset) => Math.abs(offset) < a.cellSize);
}

/** Tiles as fine as the frame inside it, and coarser rings around it for distant peaks. */
export function getShadowBlocks(frame: GridFrame): TileBlock[] {
  const centre = centreOf(frame);
  const frameZoom = Math.round(-Math.log2(frame.cellSize * TERRAIN_TILE_SIZE));
  const z = Math.min(frameZoom, finestZoomAt(centre));
  return [blockCovering(boundsOf(frame), z), ...ringBlocks(centre).filter((ring) => ring.z < z)];
}

/** Empty if the frame is too coarse to resolve buildings. */
export function getShadowBuildingTiles(frame: GridFrame): TileId[] {
  if (cellWidthM(frame) > MAX_BUILDING_CELL_M) return [];
  return tilesOfBlock(blockCovering(boundsOf(frame), FEATURE_ZOOMS.buildings));
}
