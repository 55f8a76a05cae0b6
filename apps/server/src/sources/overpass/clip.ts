import type { LonLat } from '@fellglow/core/api/features';
import type { Bounds } from '@fellglow/core/geo/tiles';
import { roundTo } from '@fellglow/core/math/scalar';
import { bboxClip } from '@turf/bbox-clip';
import simplify from 'simplify-js';
import { MIN_RING_LENGTH, type Polygon } from './polygons';

/** About 1 m. */
const COORDINATE_DECIMALS = 5;
/** About 2 m. */
const SIMPLIFY_TOLERANCE_DEG = 2e-5;

function simplifyLine(line: number[][]): LonLat[] {
  const points = line.map(([x, y]) => ({ x, y }));
  return simplify(points, SIMPLIFY_TOLERANCE_DEG, true).map(({ x, y }) => [
    roundTo(x, COORDINATE_DECIMALS),
    roundTo(y, COORDINATE_DECIMALS),
  ]);
}

/** The simplified parts of `line` inside the bounds, in their original direction. */
export function clipLine(line: LonLat[], { west, south, east, north }: Bounds): LonLat[][] {
  const { geometry } = bboxClip({ type: 'LineString', coordinates: line }, [
    west,
    south,
    east,
    north,
  ]);
  if (geometry.type === 'LineString') return [simplifyLine(geometry.coordinates)];
  return geometry.type === 'MultiLineString' ? geometry.coordinates.map(simplifyLine) : [];
}

function clipRing(ring: LonLat[], { west, south, east, north }: Bounds): LonLat[] {
  const { geometry } = bboxClip({ type: 'Polygon', coordinates: [ring] }, [
    west,
    south,
    east,
    north,
  ]);
  return geometry.type === 'Polygon' ? geometry.coordinates.flatMap(simplifyLine) : [];
}

/** The simplified parts of `polygons` inside `bounds`. */
export function clipPolygons(polygons: Polygon[], bounds: Bounds): Polygon[] {
  const isRing = (ring: LonLat[]) => ring.length >= MIN_RING_LENGTH;
  return polygons
    .map((rings) => rings.map((ring) => clipRing(ring, bounds)))
    .filter(([outerRing]) => isRing(outerRing))
    .map((rings) => rings.filter(isRing));
}
