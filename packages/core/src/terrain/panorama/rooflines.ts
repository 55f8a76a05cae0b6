import type { PointInAir } from '../../alignment/sight';
import type { Building } from '../../api/features';
import { roughDistanceM } from '../../geo/geodesy';
import { RAD_PER_DEG, wrapSignedDeg } from '../../math/angles';
import type { Direction } from '../../sky/direction';
import type { Steps } from '../../work/steps';
import { getBuildingCentre } from '../buildings';
import { sightSlope, slopeToDeg } from '../curvature';
import { FEATURE_REACH_M } from '../featureTiles';
import { azimuthOf, enclosesOrigin, ringEdgesFrom, runOf, type Edge } from '../localPlane';
import { traceLineOfSight } from '../sightLine';
import { HORIZON_RAY_COUNT } from '../skyline';
import { heightAt, type Terrain } from '../terrain';

const RAY_STEP_DEG = 360 / HORIZON_RAY_COUNT;
/** Beyond the buildings' reach, one counts only while it appears about 1° tall. */
const MAX_DISTANCE_PER_HEIGHT = 60;

/** The visible top edge of one building. */
export interface Roofline {
  heightIsGuess: boolean;
  /** One for each ray, clockwise. A building that spans north gives two rooflines. */
  points: Direction[];
}

interface Roof extends PointInAir {
  heightIsGuess: boolean;
}

interface RayHit {
  roof: Roof;
  slope: number;
}

/** Records `roof` in `hits` for each ray on which this wall is the highest so far. */
function projectWall(hits: (RayHit | undefined)[], wall: Edge, roof: Roof, eyeM: number): void {
  const [from, to] = wall;
  const run = runOf(wall);
  const fromDeg = azimuthOf(from);
  const toDeg = fromDeg + wrapSignedDeg(azimuthOf(to) - fromDeg);
  const lastRay = Math.max(fromDeg, toDeg) / RAY_STEP_DEG;
  for (let ray = Math.ceil(Math.min(fromDeg, toDeg) / RAY_STEP_DEG); ray <= lastRay; ray++) {
    const azimuthRad = ray * RAY_STEP_DEG * RAD_PER_DEG;
    const distanceM =
      (from.eastM * run.northM - from.northM * run.eastM) /
      (Math.sin(azimuthRad) * run.northM - Math.cos(azimuthRad) * run.eastM);
    const slope = sightSlope(roof.altitudeM - eyeM, distanceM);
    const index = (ray + HORIZON_RAY_COUNT) % HORIZON_RAY_COUNT;
    if (slope > (hits[index]?.slope ?? -Infinity)) hits[index] = { roof, slope };
  }
}

function groupHitsByRoof(hits: (RayHit | undefined)[]) {
  const groups: { roof: Roof; points: Direction[] }[] = [];
  hits.forEach((hit, index) => {
    if (!hit) return;
    if (hits[index - 1]?.roof !== hit.roof) groups.push({ roof: hit.roof, points: [] });
    const point = { azimuthDeg: index * RAY_STEP_DEG, elevationDeg: slopeToDeg(hit.slope) };
    groups[groups.length - 1].points.push(point);
  });
  return groups;
}

/** Omits buildings behind terrain, and one that contains `eye`: the spot is then on or at it. */
export function* traceRooflines(
  terrain: Terrain,
  eye: PointInAir,
  buildings: Building[],
): Steps<Roofline[]> {
  const hits = new Array<RayHit | undefined>(HORIZON_RAY_COUNT).fill(undefined);
  for (const [index, building] of buildings.entries()) {
    yield index / buildings.length;
    const { outline, heightM, heightIsGuess } = building;
    const centre = getBuildingCentre(building);
    const reachM = Math.max(FEATURE_REACH_M.buildings, heightM * MAX_DISTANCE_PER_HEIGHT);
    if (roughDistanceM(eye, centre) > reachM) continue;
    const groundM = heightAt(terrain, centre);
    const walls = ringEdgesFrom(eye, outline);
    if (groundM === null || enclosesOrigin(walls)) continue;
    const roof = { ...centre, altitudeM: groundM + heightM, heightIsGuess };
    for (const wall of walls) projectWall(hits, wall, roof, eye.altitudeM);
  }

  const rooflines: Roofline[] = [];
  for (const { roof, points } of groupHitsByRoof(hits)) {
    yield 1;
    if (!traceLineOfSight(terrain, eye, roof)?.isClear) continue;
    rooflines.push({ heightIsGuess: roof.heightIsGuess, points });
  }
  return rooflines;
}

/** A copy of the terrain's skyline, raised wherever a roof stands above it. */
export function mergeRooflines(terrainDeg: Float32Array, rooflines: Roofline[]): Float32Array {
  const horizonDeg = terrainDeg.slice();
  for (const { azimuthDeg, elevationDeg } of rooflines.flatMap(({ points }) => points)) {
    const index = Math.round(azimuthDeg / RAY_STEP_DEG);
    horizonDeg[index] = Math.max(horizonDeg[index], elevationDeg);
  }
  return horizonDeg;
}
