import { roughDistanceM } from '../geo/geodesy';
import type { LatLon } from '../geo/place';

const METRES_PER_DEGREE = 111_000;
const CELL_SIZE_IN_RADII = 64;
/** A degree of longitude is this many times shorter at 82° of latitude than at the equator. */
const MAX_LONGITUDE_SCALE = 8;

/** A grid that tells in constant time whether a point with a given label lies within `radiusM`. */
export function createProximityIndex(radiusM: number) {
  const cells = new Map<string, LatLon[]>();
  const latRadiusDeg = radiusM / METRES_PER_DEGREE;
  const lonRadiusDeg = latRadiusDeg * MAX_LONGITUDE_SCALE;
  const cellSizeDeg = latRadiusDeg * CELL_SIZE_IN_RADII;
  const getCellIndex = (degrees: number) => Math.floor(degrees / cellSizeDeg);

  function addPoint(point: LatLon, label = ''): void {
    const key = `${getCellIndex(point.lat)} ${getCellIndex(point.lon)} ${label}`;
    const cell = cells.get(key);
    if (cell) cell.push(point);
    else cells.set(key, [point]);
  }

  function hasPointNear(point: LatLon, label = ''): boolean {
    const lastRow = getCellIndex(point.lat + latRadiusDeg);
    const lastColumn = getCellIndex(point.lon + lonRadiusDeg);
    for (let row = getCellIndex(point.lat - latRadiusDeg); row <= lastRow; row++) {
      for (let column = getCellIndex(point.lon - lonRadiusDeg); column <= lastColumn; column++) {
        const cell = cells.get(`${row} ${column} ${label}`);
        if (cell?.some((other) => roughDistanceM(point, other) <= radiusM)) return true;
      }
    }
    return false;
  }

  return { addPoint, hasPointNear };
}
