import type { Projection } from '@fellglow/core/camera/projection';
import type { Direction } from '@fellglow/core/sky/direction';
import type { Point } from '@/components/art/paint/shapes';

/** Omits directions behind the camera. */
export function projectPoints(projection: Projection, directions: Direction[]): Point[] {
  return directions
    .map((direction) => projection.project(direction))
    .filter((point) => point !== null)
    .map(({ x, y }) => [x, y]);
}
