import type { PointInAir } from '../alignment/sight';
import type { Peak } from '../api/features';
import { courseBetween, roughDistanceM } from '../geo/geodesy';
import type { LatLon } from '../geo/place';
import { DEG_PER_RAD, wrapAzimuthDeg } from '../math/angles';
import { roundTo } from '../math/scalar';
import { runToEnd, type Steps } from '../work/steps';
import { frameAround, positionOf } from './grid';
import {
  dropsAround,
  findTops,
  slopeAxisDeg,
  spacedApart,
  valleyFloorAt,
  type Top,
} from './overview';
import { compactProfile } from './profile';
import { traceLineOfSight } from './sightLine';
import { traceHorizon } from './skyline';
import type { Ridge, Summit } from './surroundings';
import { resample, terrainOfLayers, type Terrain, type TerrainLayer } from './terrain';

const SUMMIT = { radiusM: 40_000, spacingM: 2000, minHeightM: 1000, minReliefM: 600 };
const SUMMIT_SKYLINE = { rayCount: 72, bandEdgesM: [25_000] };
/** The summit underfoot is no subject. */
const MIN_SUMMIT_DISTANCE_KM = 0.3;
const RIDGE = { radiusM: 60_000, spacingM: 8000, minReliefM: 400, dropCount: 16 };
/** The best two in each direction are kept, so that every wind and every sun finds its own. */
const KEPT_PER_SECTOR = 2;
const SECTOR_DEG = 30;
/** How far a true top may stand above the coarse cell that holds it. */
const SMOOTHING_LOSS_M = 150;
const TOP_SEARCH = { widthM: 900, cellsAcross: 15 };
const NAME_WITHIN = { distanceM: 700, latitudeDeg: 0.01, heightM: 400 };

export interface Landscape {
  terrain: Terrain;
  overview: TerrainLayer;
  eye: PointInAir;
  peaks: Peak[];
}

function peakNear(peaks: Peak[], top: PointInAir): Peak | undefined {
  const gapM = (peak: LatLon) => roughDistanceM(peak, top);
  return peaks
    .filter((peak) => Math.abs(peak.lat - top.lat) < NAME_WITHIN.latitudeDeg)
    .filter((peak) => gapM(peak) < NAME_WITHIN.distanceM)
    .filter(
      (peak) => Math.abs((peak.elevationM ?? top.altitudeM) - top.altitudeM) < NAME_WITHIN.heightM,
    )
    .sort((a, b) => gapM(a) - gapM(b))[0];
}

/** Finds a coarse top on the finest terrain, and takes its name and surveyed height from the map. */
function pinpoint({ terrain, overview, eye, peaks }: Landscape, top: Top) {
  const frame = frameAround(positionOf(overview, top), TOP_SEARCH.widthM, TOP_SEARCH.cellsAcross);
  const { heightsM, columns } = runToEnd(resample(terrain, frame));
  const highest = heightsM.reduce(
    (best, heightM, index) => (heightM > heightsM[best] ? index : best),
    heightsM.length >> 1,
  );
  const position = positionOf(frame, {
    column: highest % columns,
    row: Math.floor(highest / columns),
  });
  const groundM = heightsM[highest] || top.heightM;
  const peak = peakNear(peaks, { ...position, altitudeM: groundM });
  const { lat, lon } = peak ?? position;
  const { azimuthDeg, distanceM } = courseBetween(eye, { lat, lon });
  return {
    name: peak?.name ?? null,
    lat: roundTo(lat, 4),
    lon: roundTo(lon, 4),
    altitudeM: Math.round(Math.max(groundM, peak?.elevationM ?? groundM)),
    azimuthDeg: wrapAzimuthDeg(roundTo(azimuthDeg, 1)),
    distanceKm: roundTo(distanceM / 1000, 1),
  };
}

/** Describes tops in their order until each sector has its share. `describe` may turn one down. */
function* bestInEachSector<Landform>(
  { columns }: TerrainLayer,
  tops: Top[],
  describe: (top: Top) => Landform | null,
): Steps<Landform[]> {
  const middle = (columns - 1) / 2;
  const counts = new Uint8Array(360 / SECTOR_DEG);
  const kept: Landform[] = [];
  for (const [index, top] of tops.entries()) {
    const azimuthDeg = Math.atan2(top.column - middle, middle - top.row) * DEG_PER_RAD;
    const sector = Math.floor(wrapAzimuthDeg(azimuthDeg) / SECTOR_DEG);
    if (counts[sector] >= KEPT_PER_SECTOR) continue;
    yield index / tops.length;
    const landform = describe(top);
    if (!landform) continue;
    kept.push(landform);
    counts[sector]++;
  }
  return kept;
}

function describeSummit(landscape: Landscape, top: Top): Summit | null {
  const { terrain, overview, eye } = landscape;
  const isInSight = (point: PointInAir) => traceLineOfSight(terrain, eye, point)?.isClear;
  const atMost = { ...positionOf(overview, top), altitudeM: top.heightM + SMOOTHING_LOSS_M };
  if (atMost.altitudeM < SUMMIT.minHeightM || !isInSight(atMost)) return null;

  const summit = pinpoint(landscape, top);
  const { altitudeM: elevationM, ...location } = summit;
  if (elevationM < SUMMIT.minHeightM || summit.distanceKm < MIN_SUMMIT_DISTANCE_KM) return null;
  if (!isInSight(summit)) return null;
  const reliefM = Math.round(elevationM - valleyFloorAt(overview, top));
  if (reliefM < SUMMIT.minReliefM) return null;

  const skyline = runToEnd(traceHorizon(terrainOfLayers([overview]), summit, SUMMIT_SKYLINE));
  return { ...location, elevationM, reliefM, horizonDeg: compactProfile(skyline.horizonDeg) };
}

function describeRidge(landscape: Landscape, top: Top): Ridge | null {
  const { overview } = landscape;
  const coarseDropsM = dropsAround(overview, top, RIDGE.dropCount);
  if (Math.max(...coarseDropsM) + SMOOTHING_LOSS_M < RIDGE.minReliefM) return null;
  const { altitudeM: crestM, ...location } = pinpoint(landscape, top);
  const dropsM = coarseDropsM.map((dropM) => Math.round(dropM + crestM - top.heightM));
  if (Math.max(...dropsM) < RIDGE.minReliefM) return null;
  return { ...location, crestM, normalDeg: slopeAxisDeg(overview, top), dropsM };
}

/** Highest first. */
export function findSummits(landscape: Landscape): Steps<Summit[]> {
  const tops = spacedApart(findTops(landscape.overview, SUMMIT.radiusM), SUMMIT.spacingM);
  return bestInEachSector(landscape.overview, tops, (top) => describeSummit(landscape, top));
}

/** Highest first. */
export function findRidges(landscape: Landscape): Steps<Ridge[]> {
  const tops = spacedApart(findTops(landscape.overview, RIDGE.radiusM), RIDGE.spacingM);
  return bestInEachSector(landscape.overview, tops, (top) => describeRidge(landscape, top));
}
