import earcut from 'earcut';
import type { Building } from '../api/features';
import { getBuildingCentre } from '../terrain/buildings';
import { ringEdgesFrom } from '../terrain/localPlane';
import { heightAt } from '../terrain/terrain';
import type { Steps } from '../work/steps';
import type { Ground } from './ground';

/** Walls start this far under the ground at the centre, so that none floats on a slope. */
const FOUNDATION_DEPTH_M = 12;

export interface BuildingMesh {
  /** For each vertex: metres east and north of the photographer, and the ground's altitude. */
  footings: Float32Array;
  /** For each vertex: its height above that ground, the roof's, and 1 if that is a guess. */
  heights: Float32Array;
  /** Triangles of either winding. */
  indices: Uint32Array;
}

/** Extrudes each outline into a prism with a flat roof. */
export function* buildBuildingMesh(ground: Ground, buildings: Building[]): Steps<BuildingMesh> {
  const footings: number[] = [];
  const heights: number[] = [];
  const indices: number[] = [];

  for (const [buildingIndex, building] of buildings.entries()) {
    yield buildingIndex / buildings.length;
    const groundM = heightAt(ground.terrain, getBuildingCentre(building));
    if (groundM === null) continue;
    const { heightM } = building;
    const guessFlag = Number(building.heightIsGuess);
    const corners = ringEdgesFrom(ground.eye, building.outline).map(([corner]) => corner);
    const firstVertex = footings.length / 3;
    // Each corner has a bottom vertex, which its top vertex follows.
    const getBottomVertex = (corner: number) => firstVertex + 2 * (corner % corners.length);

    corners.forEach(({ eastM, northM }, corner) => {
      footings.push(eastM, northM, groundM, eastM, northM, groundM);
      heights.push(-FOUNDATION_DEPTH_M, heightM, guessFlag, heightM, heightM, guessFlag);
      const [bottom, nextBottom] = [getBottomVertex(corner), getBottomVertex(corner + 1)];
      indices.push(bottom, nextBottom, bottom + 1, nextBottom, nextBottom + 1, bottom + 1);
    });
    for (const corner of earcut(corners.flatMap(({ eastM, northM }) => [eastM, northM]))) {
      indices.push(getBottomVertex(corner) + 1);
    }
  }
  return {
    footings: new Float32Array(footings),
    heights: new Float32Array(heights),
    indices: new Uint32Array(indices),
  };
}
