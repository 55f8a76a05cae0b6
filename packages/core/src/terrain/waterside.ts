import type { FeatureTile, Water } from '../api/features';
import type { LatLon } from '../geo/place';
import { isOnEnclosedSea } from './enclosedSeas';
import {
  azimuthOf,
  edgesFrom,
  enclosesOrigin,
  lengthOf,
  nearestOn,
  ringEdgesFrom,
  runOf,
  type Edge,
  type Offset,
} from './localPlane';
import type { NearbyWater, Waterside } from './surroundings';

const WATER_WITHIN_M = 1000;
export const COAST_WITHIN_M = 2000;
/** The coast faces the way that this much more of it does than its nearest rock. */
const COAST_STRETCH_M = 500;
/** Below this the stretch faces many ways at once, as round an islet or a narrow headland. */
const MIN_COAST_AGREEMENT = 0.3;

const wholeAzimuthDeg = (offset: Offset) => Math.round(azimuthOf(offset)) % 360;

function nearestOf(edges: Edge[]): Offset {
  return edges
    .map(nearestOn)
    .reduce((best, point) => (lengthOf(point) < lengthOf(best) ? point : best), {
      eastM: Infinity,
      northM: 0,
    });
}

function locateWater(place: LatLon, { kind, name, areaKm2, polygons }: Water): NearbyWater {
  const edges = polygons.flat().flatMap((ring) => ringEdgesFrom(place, ring));
  const shore = nearestOf(edges);
  const shoreDeg = wholeAzimuthDeg(shore);
  // From a jetty or the shallows, the open water lies away from the nearest shore.
  return enclosesOrigin(edges)
    ? { kind, name, areaKm2, distanceM: 0, azimuthDeg: (shoreDeg + 180) % 360 }
    : { kind, name, areaKm2, distanceM: Math.round(lengthOf(shore)), azimuthDeg: shoreDeg };
}

function seawardDeg(coastline: Edge[], distanceM: number): number | null {
  const seaward = { eastM: 0, northM: 0 };
  let totalM = 0;
  for (const edge of coastline) {
    const run = runOf(edge);
    if (lengthOf(run) === 0 || lengthOf(nearestOn(edge)) > distanceM + COAST_STRETCH_M) continue;
    const countedM = Math.min(lengthOf(run), 2 * COAST_STRETCH_M);
    // The sea lies to the right of the line.
    seaward.eastM += (run.northM * countedM) / lengthOf(run);
    seaward.northM -= (run.eastM * countedM) / lengthOf(run);
    totalM += countedM;
  }
  return lengthOf(seaward) > MIN_COAST_AGREEMENT * totalM ? wholeAzimuthDeg(seaward) : null;
}

/** `tiles` are the land tiles within `COAST_WITHIN_M` of the place. */
export function surveyWaterside(place: LatLon, tiles: FeatureTile[]): Waterside {
  const coastline = tiles
    .flatMap((tile) => tile.coastlines)
    .flatMap((line) => edgesFrom(place, line));
  const shore = nearestOf(coastline);
  const distanceM = Math.round(lengthOf(shore));
  const coast =
    distanceM <= COAST_WITHIN_M
      ? {
          distanceM,
          seawardDeg: seawardDeg(coastline, distanceM),
          isEnclosedSea: isOnEnclosedSea(place),
        }
      : null;

  const waters = tiles.flatMap((tile) => tile.water).map((water) => locateWater(place, water));
  if (coast) {
    const azimuthDeg = coast.seawardDeg ?? wholeAzimuthDeg(shore);
    waters.push({ kind: 'sea', name: null, areaKm2: null, distanceM, azimuthDeg });
  }
  const [water = null] = waters
    .filter((candidate) => candidate.distanceM <= WATER_WITHIN_M)
    .sort((a, b) => a.distanceM - b.distanceM);
  return { water, coast };
}
