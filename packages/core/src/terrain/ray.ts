import type { LatLon } from '../geo/place';
import { RAD_PER_DEG } from '../math/angles';
import { PATCH_BITS } from './ceilings';
import { fallPerM2With } from './curvature';
import { gridPointOf, sampleGrid } from './grid';
import type { Terrain, TerrainLayer } from './terrain';

const WGS84_RADIUS_M = 6_378_137;
const WGS84_ECCENTRICITY_SQUARED = 0.00669438;
/** Half a leg, plus the cell beside it, stays within the patches that one ceiling covers. */
const LEG_CELLS = 12;

/** At distance d it stands `heightM + slope·d + fallPerM2·d²` above sea level. */
export interface SightRay {
  heightM: number;
  slope: number;
  fallPerM2: number;
  /** What ground above the ray raises: an eye ray's `slope`, or a sunbeam's `heightM`. */
  adjusts: 'slope' | 'height';
  /** The distance of the ground that last raised the ray. */
  touchM: number;
}

/** An eye's ray, starting steeper than any ground falls so that the first ground met moves it. */
export function eyeRay(heightM: number, refraction?: number): SightRay {
  return {
    heightM,
    slope: -1000,
    fallPerM2: fallPerM2With(refraction),
    adjusts: 'slope',
    touchM: 0,
  };
}

/** Moves `ray` until it just clears the ground between two distances along an azimuth. */
export type ClearGround = (ray: SightRay, azimuthDeg: number, fromM: number, toM: number) => void;

function raiseRay(ray: SightRay, excessM: number, distanceM: number): void {
  if (ray.adjusts === 'slope') ray.slope += excessM / distanceM;
  else ray.heightM += excessM;
  ray.touchM = distanceM;
}

/** On a steep slope the highest ground in sight lies at the ray's start, between two crossings. */
function clearStart(ray: SightRay, groundM: number, distanceM: number): void {
  const excessM = groundM - ray.heightM - distanceM * (ray.slope + distanceM * ray.fallPerM2);
  if (excessM > 0 && distanceM > 0) raiseRay(ray, excessM, distanceM);
}

/**
 * Tests the ground wherever a leg crosses a line of cell centres: `u` counts those lines and `v`
 * runs along them. Interpolated ground has its crests on these lines, so none is stepped over.
 */
function clearCrossings(
  ray: SightRay,
  heightsM: Float32Array,
  uStride: number,
  vStride: number,
  u: number,
  uSpan: number,
  v: number,
  vSpan: number,
  nearM: number,
  lengthM: number,
): void {
  const isForward = uSpan > 0;
  const first = ((isForward ? u : u + uSpan) | 0) + 1;
  const last = (isForward ? u + uSpan : u) | 0;
  const { fallPerM2 } = ray;
  let { heightM, slope } = ray;
  for (let line = first; line <= last; line++) {
    const share = (line - u) / uSpan;
    const along = v + vSpan * share;
    const distanceM = nearM + lengthM * share;
    const cell = along | 0;
    const index = line * uStride + cell * vStride;
    const cellM = heightsM[index];
    const groundM = cellM + (heightsM[index + vStride] - cellM) * (along - cell);
    const excessM = groundM - heightM - distanceM * (slope + distanceM * fallPerM2);
    if (excessM > 0) {
      raiseRay(ray, excessM, distanceM);
      heightM = ray.heightM;
      slope = ray.slope;
    }
  }
}

/** World units per metre toward the east and the north, and how they grow per metre north. */
export function getMercatorScale({ lat }: LatLon) {
  const latRad = lat * RAD_PER_DEG;
  const radiusFactor = 1 - WGS84_ECCENTRICITY_SQUARED * Math.sin(latRad) ** 2;
  const east = Math.sqrt(radiusFactor) / (2 * Math.PI * WGS84_RADIUS_M * Math.cos(latRad));
  const north = (east * radiusFactor) / (1 - WGS84_ECCENTRICITY_SQUARED);
  return { east, north, growth: Math.tan(latRad) / WGS84_RADIUS_M };
}

function locateOrigin(layer: TerrainLayer, origin: LatLon, worldPerM: number) {
  return {
    layer,
    ...gridPointOf(layer, origin),
    cellsPerWorld: 1 / layer.cellSize,
    lastColumn: layer.columns - 1,
    lastRow: layer.rows - 1,
    legM: (LEG_CELLS * layer.cellSize) / worldPerM,
  };
}

/**
 * Rays follow the geodesic, to second order in distance, in short straight legs. Each leg takes
 * the finest layer that holds it, and is skipped if that layer's ceiling lies under the ray.
 */
export function raysFrom({ layers, highestM }: Terrain, origin: LatLon): ClearGround {
  const scale = getMercatorScale(origin);
  const origins = layers.map((layer) => locateOrigin(layer, origin, scale.east));
  const fallbackLegM = origins.at(-1)?.legM ?? Infinity;

  return (ray, azimuthDeg, fromM, toM) => {
    const sin = Math.sin(azimuthDeg * RAD_PER_DEG);
    const cos = Math.cos(azimuthDeg * RAD_PER_DEG);
    const xPerM = scale.east * sin;
    const yPerM = -scale.north * cos;
    const xPerM2 = xPerM * cos * scale.growth;
    const yPerM2 = (scale.east * (sin * sin - cos * cos) * scale.growth) / 2;

    for (let nearM = fromM, farM = 0; nearM < toM; nearM = farM) {
      const x = nearM * (xPerM + nearM * xPerM2);
      const y = nearM * (yPerM + nearM * yPerM2);
      farM = nearM + fallbackLegM;
      for (let index = 0; index < origins.length; index++) {
        const start = origins[index];
        const { cellsPerWorld, lastColumn, lastRow } = start;
        const column = start.column + x * cellsPerWorld;
        if (column < 0 || column >= lastColumn) continue;
        const row = start.row + y * cellsPerWorld;
        if (row < 0 || row >= lastRow) continue;

        const lengthM = start.legM < toM - nearM ? start.legM : toM - nearM;
        const endsM = 2 * nearM + lengthM;
        const across = lengthM * (xPerM + endsM * xPerM2) * cellsPerWorld;
        const down = lengthM * (yPerM + endsM * yPerM2) * cellsPerWorld;
        if (column + across < 0 || column + across >= lastColumn) continue;
        if (row + down < 0 || row + down >= lastRow) continue;

        farM = nearM + start.legM;
        if (nearM === fromM) clearStart(ray, sampleGrid(start.layer, column, row), nearM);
        const { slope } = ray;
        const lowestM =
          ray.heightM + slope * (slope > 0 ? nearM : farM) + ray.fallPerM2 * nearM * nearM;
        if (slope > 0 && lowestM > highestM) return;
        const { heightsM, columns, ceilingsM, patchColumns } = start.layer;
        const patch =
          ((row + down / 2) >> PATCH_BITS) * patchColumns + ((column + across / 2) >> PATCH_BITS);
        if (ceilingsM[patch] > lowestM) {
          clearCrossings(ray, heightsM, 1, columns, column, across, row, down, nearM, lengthM);
          clearCrossings(ray, heightsM, columns, 1, row, down, column, across, nearM, lengthM);
        }
        break;
      }
    }
  };
}
