import type { ScreenPoint } from '@fellglow/core/ar/overlay/screen';
import type { Direction } from '@fellglow/core/sky/direction';
import { polyline } from '@/components/art/paint/shapes';
import type { SkyProjection } from './projection';

export function getPolylineData(points: ScreenPoint[]): string {
  return polyline(points.map(({ x, y }) => [x, y]));
}

/** SVG path data for each run of `directions` that lies in view and passes `isIncluded`. */
export function getLineData<Point extends Direction>(
  projection: SkyProjection,
  directions: Point[],
  isIncluded: (direction: Point) => boolean,
): string {
  const runs: ScreenPoint[][] = [[]];
  for (const direction of directions) {
    const isDrawn = isIncluded(direction) && projection.includesAzimuth(direction.azimuthDeg);
    if (isDrawn) runs[runs.length - 1].push(projection.project(direction));
    else runs.push([]);
  }
  return runs
    .filter((run) => run.length > 1)
    .map(getPolylineData)
    .join('');
}

/** SVG path data for the area under the part of `topEdge` that lies in view. */
export function getSilhouetteData(projection: SkyProjection, topEdge: Direction[]): string {
  const edge = topEdge.filter(({ azimuthDeg }) => projection.includesAzimuth(azimuthDeg));
  if (edge.length === 0) return '';
  const getFloor = ({ azimuthDeg }: Direction) => ({
    azimuthDeg,
    elevationDeg: projection.floorDeg,
  });
  const outline = [getFloor(edge[0]), ...edge, getFloor(edge[edge.length - 1])];
  return getPolylineData(outline.map(projection.project));
}
