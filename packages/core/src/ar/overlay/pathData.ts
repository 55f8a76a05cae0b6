import { mix } from '../../math/scalar';
import type { LocalVector } from '../../sky/direction';
import type { SkyShape } from '../scene/shapes';
import { NEAR_DEPTH, type CameraVector, type Projector } from './projector';
import type { ScreenPoint } from './screen';

/** Path data is in integer tenths of a pixel, because integers convert to strings much faster. */
export const PATH_UNITS_PER_PX = 10;

function formatPoint({ x, y }: ScreenPoint): string {
  return `${Math.round(x * PATH_UNITS_PER_PX)} ${Math.round(y * PATH_UNITS_PER_PX)}`;
}

function traceLine(vertices: LocalVector[], projector: Projector): string {
  let pathData = '';
  let command = 'M';
  for (const vertex of vertices) {
    const point = projector.projectVector(vertex);
    if (point) pathData += command + formatPoint(point);
    command = point ? 'L' : 'M';
  }
  return pathData;
}

/** Each point is a minimal segment, which a round line cap draws as a dot. */
function tracePoints(vertices: LocalVector[], projector: Projector): string {
  let pathData = '';
  for (const vertex of vertices) {
    const point = projector.projectVector(vertex);
    if (point) pathData += `M${formatPoint(point)}h1`;
  }
  return pathData;
}

/** Sutherland–Hodgman clipping against one plane. */
function clipToNearPlane(polygon: CameraVector[]): CameraVector[] {
  const clipped = [];
  let previous = polygon[polygon.length - 1];
  for (const current of polygon) {
    const wasInFront = previous.depth >= NEAR_DEPTH;
    const isInFront = current.depth >= NEAR_DEPTH;
    if (isInFront !== wasInFront) {
      const fraction = (NEAR_DEPTH - previous.depth) / (current.depth - previous.depth);
      clipped.push({
        x: mix(previous.x, current.x, fraction),
        y: mix(previous.y, current.y, fraction),
        depth: NEAR_DEPTH,
      });
    }
    if (isInFront) clipped.push(current);
    previous = current;
  }
  return clipped;
}

function traceArea(vertices: LocalVector[], projector: Projector): string {
  const polygon = clipToNearPlane(vertices.map(projector.transformVector));
  if (polygon.length === 0) return '';
  return `M${polygon.map(projector.projectCameraVector).map(formatPoint).join('L')}Z`;
}

const TRACERS = { line: traceLine, area: traceArea, points: tracePoints };

/** SVG path data for the chunks of `shape` that can be visible; empty if there are none. */
export function traceShape({ kind, chunks }: SkyShape, projector: Projector): string {
  const traceChunk = TRACERS[kind];
  let pathData = '';
  for (const { axis, halfAngleSine, vertices } of chunks) {
    if (projector.isConeVisible(axis, halfAngleSine)) pathData += traceChunk(vertices, projector);
  }
  return pathData;
}
