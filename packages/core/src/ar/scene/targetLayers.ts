import { sightElevationDeg } from '../../alignment/sight';
import { courseBetween } from '../../geo/geodesy';
import { DEFAULT_EYE_HEIGHT_M, type Place, type Subject } from '../../geo/place';
import type { Observer } from '../../sky/bodies';
import { unitVectorOf, type Direction } from '../../sky/direction';
import { createTrack } from '../../sky/track';
import { profileAt } from '../../terrain/profile';
import type { Relief } from '../../terrain/surroundings';
import { SKY_TARGETS, type Scene, type Sprite, type Target } from './scene';
import { createLineShape, sampleRange } from './shapes';
import { LEVEL_HORIZON } from './terrainLayer';

export const SUN_GLOW_RADIUS_DEG = 32;
const MARKER_RADIUS_DEG = 5;
/** The viewing direction is a vertical line that ends this far above the skyline. */
const VIEW_MARKER_HEIGHT_DEG = 14;
const VIEW_LINE_FLOOR_DEG = -60;
const VIEW_LINE_STEP_DEG = 10;

function createUprightSprite(
  id: string,
  { azimuthDeg, elevationDeg }: Direction,
  radiusDeg = MARKER_RADIUS_DEG,
): Sprite {
  return {
    id,
    centre: unitVectorOf({ azimuthDeg, elevationDeg }),
    top: unitVectorOf({ azimuthDeg, elevationDeg: elevationDeg + 90 }),
    radiusDeg,
  };
}

/** The sun, the moon and the galactic centre at `timeMs`. */
export function createBodyLayer(
  observer: Observer,
  timeMs: number,
): Pick<Scene, 'sprites' | 'targets'> {
  const targets = SKY_TARGETS.map((id) => ({ id, ...createTrack(id, observer).at(timeMs) }));
  const [sun] = targets;
  const markers = targets.map((target) => createUprightSprite(target.id, target));
  return {
    targets,
    sprites: [...markers, createUprightSprite('sunGlow', sun, SUN_GLOW_RADIUS_DEG)],
  };
}

export interface SpotTerrain {
  relief: Pick<Relief, 'groundM' | 'horizonDeg'> | null;
  subjectGroundM: number | null;
}

/** The top of `subject`. If a ground height is unknown, its bearing on the level horizon. */
function locateSubject(
  place: Place,
  subject: Subject,
  { relief, subjectGroundM }: SpotTerrain,
): Target {
  const { azimuthDeg, distanceM } = courseBetween(place, subject);
  // As for the skyline, a stated height below the terrain's is raised to it.
  const groundM = relief
    ? Math.max(relief.groundM, place.elevationM ?? -Infinity)
    : place.elevationM;
  if (groundM === null || subjectGroundM === null) {
    return { id: 'subject', azimuthDeg, elevationDeg: 0, isBearingOnly: true };
  }
  const topM = subjectGroundM + (subject.heightM ?? 0);
  return {
    id: 'subject',
    azimuthDeg,
    elevationDeg: sightElevationDeg(distanceM, groundM + DEFAULT_EYE_HEIGHT_M, topM),
  };
}

/** The subject and the viewing direction of `place`, where it has them. */
export function createSpotLayer(place: Place, terrain: SpotTerrain): Omit<Scene, 'labels'> {
  const targets = place.subject ? [locateSubject(place, place.subject, terrain)] : [];
  const shapes: Scene['shapes'] = {};

  const azimuthDeg = place.viewAzimuthDeg;
  if (azimuthDeg !== undefined) {
    const skylineDeg = profileAt(terrain.relief?.horizonDeg ?? LEVEL_HORIZON, azimuthDeg);
    const topDeg = Math.min(90, skylineDeg + VIEW_MARKER_HEIGHT_DEG);
    const line = sampleRange(VIEW_LINE_FLOOR_DEG, topDeg, VIEW_LINE_STEP_DEG).map((elevationDeg) =>
      unitVectorOf({ azimuthDeg, elevationDeg }),
    );
    shapes.viewDirection = createLineShape([line], 1);
    targets.push({ id: 'viewDirection', azimuthDeg, elevationDeg: topDeg, isBearingOnly: true });
  }
  return {
    shapes,
    targets,
    sprites: targets.map((target) => createUprightSprite(target.id, target)),
  };
}
