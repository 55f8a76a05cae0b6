import type { Peak } from '../api/features';
import { RAD_PER_DEG } from '../math/angles';
import { portion } from '../work/portion';
import type { Steps } from '../work/steps';
import { sightSlope } from './curvature';
import { cellWidthM, frameAround, gridPointOf, sampleGrid, type HeightGrid } from './grid';
import { findRidges, findSummits } from './landforms';
import { heightsWithin, overviewAround, valleyFloorAt } from './overview';
import { compactProfile } from './profile';
import { eyeAt, traceHorizon, type Standpoint } from './skyline';
import type { Relief } from './surroundings';
import { heightAt, layerOfGrid, resample, type Terrain } from './terrain';

const NEARBY_M = 2000;
const NEARBY_CELL_M = 50;
const IN_SIGHT_M = 15_000;
const LOW_GROUND_AZIMUTH_COUNT = 36;
/**
 * Smoothed heights round off a summit's edge, which then hides the valley from an eye 1.7 m up.
 * People step forward to the edge, so the view down is taken from this much higher.
 */
const VIEW_DOWN_LIFT_M = 10;

/** The ground at each cell's width along a ray from a grid's centre, without its unknown parts. */
function groundAlong(grid: HeightGrid, azimuthDeg: number, fromM: number, toM: number) {
  const cellM = cellWidthM(grid);
  const middle = (grid.columns - 1) / 2;
  const across = Math.sin(azimuthDeg * RAD_PER_DEG) / cellM;
  const down = -Math.cos(azimuthDeg * RAD_PER_DEG) / cellM;
  return Array.from({ length: Math.round((toM - fromM) / cellM) }, (_, step) => {
    const distanceM = fromM + (step + 1) * cellM;
    return {
      distanceM,
      heightM: sampleGrid(grid, middle + across * distanceM, middle + down * distanceM),
    };
  }).filter(({ heightM }) => !Number.isNaN(heightM));
}

function lowGround(nearby: HeightGrid, overview: HeightGrid, groundM: number, eyeM: number) {
  const lowestNearbyM: number[] = [];
  const lowestVisibleM: number[] = [];
  for (let azimuthDeg = 0; azimuthDeg < 360; azimuthDeg += 360 / LOW_GROUND_AZIMUTH_COUNT) {
    const near = groundAlong(nearby, azimuthDeg, 0, NEARBY_M);
    const far = groundAlong(overview, azimuthDeg, NEARBY_M, IN_SIGHT_M);
    let steepest = -Infinity;
    const visible = [...near, ...far].filter(({ distanceM, heightM }) => {
      const slope = sightSlope(heightM - eyeM - VIEW_DOWN_LIFT_M, distanceM);
      steepest = Math.max(steepest, slope);
      return slope === steepest;
    });
    const lowestOf = (points: typeof near) =>
      Math.round(Math.min(groundM, ...points.map(({ heightM }) => heightM)));
    lowestNearbyM.push(lowestOf(near));
    lowestVisibleM.push(lowestOf(visible));
  }
  return { lowestNearbyM, lowestVisibleM };
}

/** Null if the ground at the place itself is unknown. `peaks` give names and surveyed heights. */
export function* surveyRelief(
  terrain: Terrain,
  place: Standpoint,
  peaks: Peak[] = [],
): Steps<Relief | null> {
  const eye = eyeAt(terrain, place);
  const groundM = place.elevationM ?? heightAt(terrain, place);
  if (!eye || groundM === null) return null;

  const skyline = yield* portion(traceHorizon(terrain, eye), 0, 0.7);
  const coarse = yield* portion(overviewAround(terrain, place), 0.7, 0.78);
  const overview = yield* portion(layerOfGrid(coarse), 0.78, 0.8);
  const landscape = { terrain, overview, eye, peaks };
  const summits = yield* portion(findSummits(landscape), 0.8, 0.95);
  const ridges = yield* portion(findRidges(landscape), 0.95, 0.99);

  const nearbyRadius = NEARBY_M / NEARBY_CELL_M;
  const cellsAcross = 2 * nearbyRadius + 3;
  const nearbyFrame = frameAround(place, cellsAcross * NEARBY_CELL_M, cellsAcross);
  const nearby = yield* portion(resample(terrain, nearbyFrame), 0.99, 1);
  const nearbyM = heightsWithin(nearby, gridPointOf(nearby, place), nearbyRadius);
  const nearbyMeanM = nearbyM.reduce((sum, heightM) => sum + heightM, 0) / nearbyM.length;

  return {
    groundM: Math.round(groundM),
    horizonDeg: compactProfile(skyline.horizonDeg),
    ridgeBandsDeg: skyline.bandsDeg.slice(0, -1).map((bandDeg) => compactProfile(bandDeg, 2)),
    valleyFloorM: Math.round(valleyFloorAt(overview, gridPointOf(overview, place))),
    aboveNearbyMeanM: Math.round(groundM - nearbyMeanM),
    ...lowGround(nearby, overview, groundM, eye.altitudeM),
    summits,
    ridges,
  };
}
