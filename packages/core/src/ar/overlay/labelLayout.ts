import { clamp } from '../../math/scalar';
import type { LabelAnchor, LabelSide } from '../scene/scene';
import {
  containsRect,
  createCentredRect,
  getRectCentre,
  intersectsRect,
  rotatePoint,
  type ScreenPoint,
  type ScreenRect,
  type ScreenSize,
} from './screen';

const SIDE_DIRECTIONS: Record<LabelSide, ScreenPoint> = {
  left: { x: -1, y: 0 },
  right: { x: 1, y: 0 },
  above: { x: 0, y: -1 },
  below: { x: 0, y: 1 },
};
const EDGE_LABEL_GAP_PX = 4;
/** Keeps a clamped label inside the bounds despite rounding errors. */
const CLAMP_MARGIN_PX = 0.01;

/** Measured, unrotated sizes by label id. A label without a size is not positioned. */
export type LabelSizes = Readonly<Partial<Record<string, ScreenSize>>>;

/**
 * Greedy layout inside `bounds`: a label takes its first candidate position that overlaps nothing
 * added before it, and is omitted if there is none. `rotationDeg` is a multiple of 90.
 */
export function createLabelLayout(bounds: ScreenRect, sizes: LabelSizes, rotationDeg: number) {
  const occupied: ScreenRect[] = [];
  /** Top left corners by label id, before the rotation about each label's centre. */
  const positions: Partial<Record<string, ScreenPoint>> = {};
  const boundsCentre = getRectCentre(bounds);

  function getRotatedSize(size: ScreenSize): ScreenSize {
    return rotationDeg % 180 === 0 ? size : { width: size.height, height: size.width };
  }

  /** How far the centre of a label of `size` can be from the centre of `bounds`. */
  function getMaxOffset(size: ScreenSize): ScreenPoint {
    return {
      x: (bounds.width - size.width) / 2 - CLAMP_MARGIN_PX,
      y: (bounds.height - size.height) / 2 - CLAMP_MARGIN_PX,
    };
  }

  function addAtFirstFree(id: string, size: ScreenSize, centres: ScreenPoint[]) {
    for (const centre of centres) {
      const rect = createCentredRect(centre, getRotatedSize(size));
      if (containsRect(bounds, rect) && !occupied.some((other) => intersectsRect(rect, other))) {
        occupied.push(rect);
        positions[id] = { x: centre.x - size.width / 2, y: centre.y - size.height / 2 };
        return;
      }
    }
  }

  /** Beside `point`. The label slides along that side to stay inside `bounds`. */
  function addBesidePoint(
    { id, sides, gapPx, shiftPx }: Omit<LabelAnchor, 'vector'>,
    point: ScreenPoint,
  ) {
    const size = sizes[id];
    if (!size) return;
    const rotatedSize = getRotatedSize(size);
    const maxOffset = getMaxOffset(rotatedSize);

    function getCentre(side: LabelSide, offsetPx: number): ScreenPoint {
      const direction = rotatePoint(SIDE_DIRECTIONS[side], rotationDeg);
      return Math.abs(direction.x) > Math.abs(direction.y)
        ? {
            x: point.x + direction.x * (gapPx + rotatedSize.width / 2),
            y: clamp(
              point.y + offsetPx,
              boundsCentre.y - maxOffset.y,
              boundsCentre.y + maxOffset.y,
            ),
          }
        : {
            x: clamp(
              point.x + offsetPx,
              boundsCentre.x - maxOffset.x,
              boundsCentre.x + maxOffset.x,
            ),
            y: point.y + direction.y * (gapPx + rotatedSize.height / 2),
          };
    }

    const offsetsPx = shiftPx ? [0, shiftPx, -shiftPx] : [0];
    const centres = offsetsPx.flatMap((offsetPx) => sides.map((side) => getCentre(side, offsetPx)));
    addAtFirstFree(id, size, centres);
  }

  /** At the edge of `bounds`, `angleDeg` clockwise from up, or in the nearest free row. */
  function addAtEdge(id: string, angleDeg: number) {
    const size = sizes[id];
    if (!size) return;
    const rotatedSize = getRotatedSize(size);
    const maxOffset = getMaxOffset(rotatedSize);
    const direction = rotatePoint(SIDE_DIRECTIONS.above, angleDeg);
    const distancePx = Math.min(
      maxOffset.x / Math.abs(direction.x),
      maxOffset.y / Math.abs(direction.y),
    );
    const x = boundsCentre.x + direction.x * distancePx;
    const preferredY = boundsCentre.y + direction.y * distancePx;

    const clearancePx = rotatedSize.height / 2 + EDGE_LABEL_GAP_PX;
    const centres = [
      preferredY,
      ...occupied.flatMap(({ y, height }) => [y - clearancePx, y + height + clearancePx]),
    ]
      .sort((a, b) => Math.abs(a - preferredY) - Math.abs(b - preferredY))
      .map((y) => ({ x, y }));
    addAtFirstFree(id, size, centres);
  }

  function reserveRect(rect: ScreenRect) {
    occupied.push(rect);
  }

  return { positions, addBesidePoint, addAtEdge, reserveRect };
}

export type LabelLayout = ReturnType<typeof createLabelLayout>;
