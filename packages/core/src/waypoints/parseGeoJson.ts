import type { Steps } from '../work/steps';
import type { WaypointCollector } from './collector';
import { createPropertyMapper, type RawPoint } from './columns';
import { ImportError } from './importError';

type JsonObject = Record<string, unknown>;

function toObject(value: unknown): JsonObject {
  return typeof value === 'object' && value !== null ? (value as JsonObject) : {};
}

function toArray(value: unknown): unknown[] {
  return Array.isArray(value) ? value : [];
}

function toText(value: unknown): string {
  return typeof value === 'string' || typeof value === 'number' ? String(value).trim() : '';
}

function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    throw new ImportError('malformed');
  }
}

function listFeatures(root: unknown): unknown[] {
  if (Array.isArray(root)) return root;
  const { features, geometry, geometries, coordinates } = toObject(root);
  if (Array.isArray(features)) return features;
  if (geometry !== undefined || geometries || coordinates) return [root];
  throw new ImportError('unknownFormat');
}

function addGeometry(geometry: JsonObject, raw: RawPoint, collector: WaypointCollector): void {
  const type = toText(geometry.type).toLowerCase();
  const coordinates = toArray(geometry.coordinates);
  if (type.endsWith('linestring')) return collector.skipEntry('line', raw.name);
  if (type.endsWith('polygon')) return collector.skipEntry('area', raw.name);
  if (coordinates.length === 0) return collector.addPoint(raw);
  for (const position of type === 'multipoint' ? coordinates : [coordinates]) {
    const [lon, lat, altitude] = toArray(position).map(toText);
    // Converters copy KML's altitude 0, which means "on the ground".
    const elevationM = Number(altitude) ? altitude : raw.elevationM;
    collector.addPoint({ ...raw, lat, lon, elevationM });
  }
}

export function* parseGeoJson(json: string, collector: WaypointCollector): Steps<void> {
  const features = listFeatures(parseJson(json));
  const mapProperties = createPropertyMapper();
  for (let index = 0; index < features.length; index++) {
    const feature = toObject(features[index]);
    const ownProperties = toObject(feature.properties ?? feature);
    // Google Takeout nests the name in `properties.location`.
    const properties = { ...toObject(ownProperties.location), ...ownProperties };
    const raw = mapProperties(Object.keys(properties), Object.values(properties).map(toText));
    const geometry = toObject(feature.geometry ?? feature);
    const members = toArray(geometry.geometries);
    for (const member of members.length > 0 ? members : [geometry]) {
      addGeometry(toObject(member), raw, collector);
    }
    yield index / features.length;
  }
}
