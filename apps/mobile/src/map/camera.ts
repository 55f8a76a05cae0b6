import type { LatLon } from '@fellglow/core/geo/place';
import {
  fromTileSpace,
  MERCATOR_LIMIT_DEG,
  tileWidthM,
  toTileSpace,
  type Bounds,
} from '@fellglow/core/geo/tiles';
import { RAD_PER_DEG, wrapSignedDeg } from '@fellglow/core/math/angles';
import { clamp, roundTo } from '@fellglow/core/math/scalar';

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 18;
/** Fitting a single point, or a very small box, stops at this zoom. */
const MAX_FIT_ZOOM = 16;
const FIT_MARGIN_PT = 36;
/** MapLibre draws the world 512 × 2^zoom points wide. */
const TILE_SIZE_PT = 512;

/** `centre` is the centre of the whole view, including the padding. */
export interface Camera {
  centre: LatLon;
  zoom: number;
  bearingDeg: number;
}

export type CameraTarget =
  | { centre: LatLon; zoom?: number; bearingDeg?: number }
  | { bounds: Bounds }
  | { points: readonly LatLon[] };

/** The heights, in points, that other views cover. */
export interface MapPadding {
  top: number;
  bottom: number;
}

export interface MapLayout extends MapPadding {
  width: number;
  height: number;
}

/** The part of the map inside the padding. */
export interface MapViewport extends Camera {
  bounds: Bounds;
  metresPerPoint: number;
}

/** Wraps the longitude and rounds to about 10 cm, which is less than one point at `MAX_ZOOM`. */
export function normalisePosition({ lat, lon }: LatLon): LatLon {
  return { lat: roundTo(lat, 6), lon: roundTo(wrapSignedDeg(lon), 6) };
}

/** The position at a screen offset from `camera.centre`. The longitude is not wrapped. */
function unprojectOffset({ centre, zoom, bearingDeg }: Camera, rightPt: number, downPt: number) {
  const { x, y } = toTileSpace(centre, zoom);
  const cos = Math.cos(bearingDeg * RAD_PER_DEG);
  const sin = Math.sin(bearingDeg * RAD_PER_DEG);
  const eastPt = rightPt * cos - downPt * sin;
  const southPt = rightPt * sin + downPt * cos;
  const { lat, lon } = fromTileSpace(x + eastPt / TILE_SIZE_PT, y + southPt / TILE_SIZE_PT, zoom);
  return { lat: clamp(lat, -MERCATOR_LIMIT_DEG, MERCATOR_LIMIT_DEG), lon };
}

function getExtent(points: readonly LatLon[]): Bounds {
  const lats = points.map(({ lat }) => lat);
  const lons = points.map(({ lon }) => lon);
  return {
    west: Math.min(...lons),
    south: Math.min(...lats),
    east: Math.max(...lons),
    north: Math.max(...lats),
  };
}

/** Shifts longitudes by whole turns, so that `points` stay contiguous across the date line. */
export function unwrapLongitudes(points: readonly LatLon[]): LatLon[] {
  return points.map(({ lat, lon }) => ({
    lat,
    lon: points[0].lon + wrapSignedDeg(lon - points[0].lon),
  }));
}

function fitBounds({ west, south, east, north }: Bounds, layout: MapLayout): Camera {
  const northWest = toTileSpace({ lat: north, lon: west }, 0);
  const southEast = toTileSpace({ lat: south, lon: east < west ? east + 360 : east }, 0);
  const widthPt = Math.max(1, layout.width - 2 * FIT_MARGIN_PT);
  const heightPt = Math.max(1, layout.height - layout.top - layout.bottom - 2 * FIT_MARGIN_PT);
  const worldSizePt = Math.min(
    widthPt / (southEast.x - northWest.x),
    heightPt / (southEast.y - northWest.y),
  );
  return {
    centre: fromTileSpace((northWest.x + southEast.x) / 2, (northWest.y + southEast.y) / 2, 0),
    zoom: Math.min(MAX_FIT_ZOOM, Math.log2(worldSizePt / TILE_SIZE_PT)),
    bearingDeg: 0,
  };
}

function resolveTarget(target: CameraTarget, layout: MapLayout, current: Omit<Camera, 'centre'>) {
  if ('bounds' in target) return fitBounds(target.bounds, layout);
  if ('points' in target) return fitBounds(getExtent(unwrapLongitudes(target.points)), layout);
  const { centre, zoom = current.zoom, bearingDeg = current.bearingDeg } = target;
  return { centre, zoom, bearingDeg };
}

/**
 * The camera that centres `target` inside the padding. The offset is applied here because the
 * iOS, Android and browser engines each treat camera padding differently.
 */
export function getCameraForTarget(
  target: CameraTarget,
  layout: MapLayout,
  current: Omit<Camera, 'centre'>,
): Camera {
  const resolved = resolveTarget(target, layout, current);
  const camera = { ...resolved, zoom: clamp(resolved.zoom, MIN_ZOOM, MAX_ZOOM) };
  const centre = unprojectOffset(camera, 0, (layout.bottom - layout.top) / 2);
  return { ...camera, centre: normalisePosition(centre) };
}

export function getViewport(
  camera: Camera,
  { width, height, top, bottom }: MapLayout,
): MapViewport {
  const corners = [-width / 2, width / 2].flatMap((rightPt) => [
    unprojectOffset(camera, rightPt, top - height / 2),
    unprojectOffset(camera, rightPt, height / 2 - bottom),
  ]);
  const { west, south, east, north } = getExtent(corners);
  const spansWorld = east - west >= 360;
  const centre = normalisePosition(unprojectOffset(camera, 0, (top - bottom) / 2));
  return {
    ...camera,
    centre,
    bounds: {
      west: spansWorld ? -180 : wrapSignedDeg(west),
      south,
      east: spansWorld ? 180 : wrapSignedDeg(east),
      north,
    },
    metresPerPoint: tileWidthM(centre.lat, camera.zoom) / TILE_SIZE_PT,
  };
}
