import { DEG_PER_RAD, RAD_PER_DEG } from '../../math/angles';
import { clamp } from '../../math/scalar';
import type { Sprite } from '../scene/scene';
import type { Projector } from './projector';
import type { ScreenPoint } from './screen';

/** A sprite fades out between these depths, where perspective would enlarge it without bound. */
const FADE_START_DEPTH = 0.4;
const FADE_END_DEPTH = 0.2;

/** The projection linearised at a sprite's centre. */
export interface SpritePlacement extends ScreenPoint {
  /** Clockwise. */
  rotationDeg: number;
  xPxPerDeg: number;
  yPxPerDeg: number;
  opacity: number;
}

/** Null if no part of `sprite` is visible. */
export function projectSprite(
  sprite: Sprite,
  projector: Projector,
  focalPx: number,
): SpritePlacement | null {
  if (!projector.isConeVisible(sprite.centre, Math.sin(sprite.radiusDeg * RAD_PER_DEG)))
    return null;
  const centre = projector.transformVector(sprite.centre);
  const { depth } = centre;
  if (depth <= FADE_END_DEPTH) return null;

  // The derivative of (x / depth, y / depth) along the sprite's top tangent.
  const top = projector.transformVector(sprite.top);
  const topX = (top.x * depth - centre.x * top.depth) / depth ** 2;
  const topY = (top.y * depth - centre.y * top.depth) / depth ** 2;
  const yScale = Math.hypot(topX, topY);
  const areaScale = 1 / depth ** 3;
  const { x, y } = projector.projectCameraVector(centre);
  return {
    x,
    y,
    rotationDeg: Math.atan2(topX, -topY) * DEG_PER_RAD,
    xPxPerDeg: (areaScale / yScale) * focalPx * RAD_PER_DEG,
    yPxPerDeg: yScale * focalPx * RAD_PER_DEG,
    opacity: clamp((depth - FADE_END_DEPTH) / (FADE_START_DEPTH - FADE_END_DEPTH), 0, 1),
  };
}
