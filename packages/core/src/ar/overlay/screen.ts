import { RAD_PER_DEG } from '../../math/angles';

/** Density-independent pixels from the viewport's top left corner, with y down. */
export interface ScreenPoint {
  x: number;
  y: number;
}

export interface ScreenSize {
  width: number;
  height: number;
}

/** `x` and `y` are its top left corner. */
export type ScreenRect = ScreenPoint & ScreenSize;

/** Clockwise about the origin. */
export function rotatePoint({ x, y }: ScreenPoint, angleDeg: number): ScreenPoint {
  const sine = Math.sin(angleDeg * RAD_PER_DEG);
  const cosine = Math.cos(angleDeg * RAD_PER_DEG);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

export function createCentredRect(
  { x, y }: ScreenPoint,
  { width, height }: ScreenSize,
): ScreenRect {
  return { x: x - width / 2, y: y - height / 2, width, height };
}

export function getRectCentre({ x, y, width, height }: ScreenRect): ScreenPoint {
  return { x: x + width / 2, y: y + height / 2 };
}

export function containsPoint(rect: ScreenRect, { x, y }: ScreenPoint): boolean {
  return x >= rect.x && x <= rect.x + rect.width && y >= rect.y && y <= rect.y + rect.height;
}

export function containsRect(outer: ScreenRect, inner: ScreenRect): boolean {
  return (
    containsPoint(outer, inner) &&
    containsPoint(outer, { x: inner.x + inner.width, y: inner.y + inner.height })
  );
}

export function intersectsRect(a: ScreenRect, b: ScreenRect): boolean {
  return a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
}
