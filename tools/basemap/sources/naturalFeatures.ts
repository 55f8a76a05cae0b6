import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { roughDistanceM } from '@fellglow/core/geo/geodesy';
import type { LatLon } from '@fellglow/core/geo/place';
import { zoneAt } from '@fellglow/core/geo/zone';
import { findMaxBy, findMinBy } from '@fellglow/core/math/arrays';
import type { Feature, MultiPolygon, Point, Polygon } from 'geojson';
import { filterInsideRing, findInteriorPosition } from '../rings';
import type { Settlement } from './geonames';

/** In order of precedence, where two layers hold the same feature. */
const LAYERS = [
  'geography_regions_polys',
  'geography_regions_points',
  'geography_regions_elevation_points',
  'parks_and_protected_lands_area',
  'lakes',
  'lakes_europe',
  'lakes_north_america',
];
const EXCLUDED_CLASSES = ['Continent', 'Dragons-be-here', 'pole'];
const LAKE_CLASS = /Lake|Reservoir/;
const MAX_TOWN_DISTANCE_M = 60_000;
const MAX_TOWN_LATITUDE_OFFSET_DEG = 0.6;
const MAX_WEIGHT = 150;
const WEIGHT_PER_SCALE_RANK = 5;

type NaturalFeature = Feature<
  Point | Polygon | MultiPolygon,
  { name: string; featurecla: string; scalerank: number }
>;

/** Natural Earth writes the names of large regions in capitals. */
function normaliseCase(name: string): string {
  if (name !== name.toUpperCase()) return name;
  return name.replace(/(?<=\p{L})\p{L}/gu, (letter) => letter.toLowerCase());
}

function findNearest<Item extends LatLon>(items: Item[], position: LatLon): Item {
  return findMinBy(items, (item) => roughDistanceM(item, position));
}

function findNearbyTown(towns: Settlement[], position: LatLon): Settlement | null {
  const candidates = towns.filter(
    (town) =>
      Math.abs(town.lat - position.lat) < MAX_TOWN_LATITUDE_OFFSET_DEG &&
      roughDistanceM(town, position) < MAX_TOWN_DISTANCE_M,
  );
  return candidates.length > 0 ? findNearest(candidates, position) : null;
}

/** A position to stand at: a lake's shore, or a region's most central town if it has one. */
function findStandpoint({ geometry, properties }: NaturalFeature, towns: Settlement[]): LatLon {
  if (geometry.type === 'Point')
    return { lon: geometry.coordinates[0], lat: geometry.coordinates[1] };
  const polygons = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
  const [outerRing] = findMaxBy(polygons, ([{ length }]) => length);
  const ring = outerRing.map(([lon, lat]) => ({ lat, lon }));
  const centre = findInteriorPosition(ring);
  if (LAKE_CLASS.test(properties.featurecla)) {
    return findNearest(ring, findNearbyTown(towns, centre) ?? centre);
  }
  const innerTowns = filterInsideRing(towns, ring);
  return innerTowns.length > 0 ? findNearest(innerTowns, centre) : centre;
}

function createEntry(feature: NaturalFeature, towns: Settlement[]): Settlement {
  const { name, scalerank } = feature.properties;
  const { lat, lon } = findStandpoint(feature, towns);
  const town = findNearbyTown(towns, { lat, lon });
  return {
    lat,
    lon,
    names: { name: normaliseCase(name.replace(/\s+/g, ' ').trim()) },
    aliases: [],
    region: town?.names ?? { name: '' },
    country: town?.country ?? { name: '' },
    zone: zoneAt({ lat, lon }),
    population: 0,
    weight: MAX_WEIGHT - WEIGHT_PER_SCALE_RANK * scalerank,
  };
}

/** Lakes, islands, ranges, summits and parks as gazetteer entries, with the nearest town as `region`. */
export function readNaturalFeatures(sourceDirectory: string, towns: Settlement[]): Settlement[] {
  const entries = new Map<string, Settlement>();
  for (const layer of LAYERS) {
    const path = join(sourceDirectory, `natural-earth/ne_10m_${layer}.json`);
    const features: NaturalFeature[] = JSON.parse(readFileSync(path, 'utf8')).features;
    for (const feature of features) {
      const { name, featurecla } = feature.properties;
      if (!name || EXCLUDED_CLASSES.includes(featurecla)) continue;
      const entry = createEntry(feature, towns);
      const key = `${entry.names.name} ${Math.round(entry.lat)} ${Math.round(entry.lon)}`;
      if (!entries.has(key)) entries.set(key, entry);
    }
  }
  return [...entries.values()];
}
