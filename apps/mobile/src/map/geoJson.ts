import type { FeatureTile, LonLat } from '@fellglow/core/api/features';
import type { LatLon } from '@fellglow/core/geo/place';
import type { Feature, FeatureCollection, GeoJsonProperties, Geometry } from 'geojson';
import { unwrapLongitudes } from './camera';
import type { MapLine, MapPin } from './content';
import { toLabelText } from './style/text';

const DEFAULT_LINE_WIDTH_PT = 2;

export function toLonLat({ lat, lon }: LatLon): LonLat {
  return [lon, lat];
}

function createFeature(geometry: Geometry, properties: GeoJsonProperties): Feature {
  return { type: 'Feature', geometry, properties };
}

function createCollection(features: Feature[]): FeatureCollection {
  return { type: 'FeatureCollection', features };
}

export function createPinCollection(pins: readonly MapPin[]): FeatureCollection {
  return createCollection(
    pins.map((pin) =>
      createFeature(
        { type: 'Point', coordinates: toLonLat(pin) },
        { pinId: pin.id, label: toLabelText(pin.name), spotCount: pin.kind === 'spot' ? 1 : 0 },
      ),
    ),
  );
}

export function createLineCollection(lines: readonly MapLine[]): FeatureCollection {
  return createCollection(
    lines
      .filter(({ points }) => points.length >= 2)
      .map(({ id, points, colour, width = DEFAULT_LINE_WIDTH_PT, dashed = false, label }) =>
        createFeature(
          { type: 'LineString', coordinates: unwrapLongitudes(points).map(toLonLat) },
          { lineId: id, colour, width, dashed, label: toLabelText(label) },
        ),
      ),
  );
}

export function createTileCollection(
  { water, coastlines, paths, buildings, peaks }: FeatureTile,
  formatHeight: (heightM: number) => string,
): FeatureCollection {
  return createCollection([
    ...water.map(({ polygons }) =>
      createFeature({ type: 'MultiPolygon', coordinates: polygons }, { kind: 'water' }),
    ),
    ...coastlines.map((line) =>
      createFeature({ type: 'LineString', coordinates: line }, { kind: 'coastline' }),
    ),
    ...paths.map(({ kind, line }) =>
      createFeature({ type: 'LineString', coordinates: line }, { kind }),
    ),
    ...buildings.map(({ outline }) =>
      createFeature(
        { type: 'Polygon', coordinates: [[...outline, outline[0]]] },
        { kind: 'building' },
      ),
    ),
    ...peaks.map((peak) => {
      const height = peak.elevationM === null ? '' : `\n${formatHeight(peak.elevationM)}`;
      return createFeature(
        { type: 'Point', coordinates: toLonLat(peak) },
        { kind: 'peak', label: toLabelText(peak.name) + height, sortKey: -(peak.elevationM ?? 0) },
      );
    }),
  ]);
}
