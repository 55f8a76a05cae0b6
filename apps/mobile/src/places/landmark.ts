import { FEATURE_ZOOMS } from '@fellglow/core/api/features';
import { POI_TILE_ZOOM } from '@fellglow/core/api/pois';
import { courseBetween, roughDistanceM } from '@fellglow/core/geo/geodesy';
import type { LatLon } from '@fellglow/core/geo/place';
import { tileAt, tileKey } from '@fellglow/core/geo/tiles';
import type { Gazetteer } from '@fellglow/core/search/gazetteerFile';
import { sortByDistance } from '@fellglow/core/search/proximity';
import { findLandmarkTown } from '@fellglow/core/search/towns';
import { readPoiTile } from '@/db/pois';
import { readTile } from '@/db/tiles';
import type { Formatter } from '@/i18n/formatter';
import { i18n } from '@/i18n/i18n';
import type { Runtime } from '@/runtime/runtime';
import { loadFeatureTile } from '@/terrain/tileStore';

const MAX_ADJACENT_DISTANCE_M = 500;
const MAX_PEAK_DISTANCE_M = 5000;
export const MAX_TOWN_DISTANCE_M = 150_000;
/** Beyond this distance, a name gives the distance and direction from its landmark. */
const MAX_NEAR_DISTANCE_M = 2500;

export interface Landmark extends LatLon {
  name: string;
}

async function listStoredPeaks(runtime: Runtime, position: LatLon): Promise<Landmark[]> {
  const tile = tileAt(position, FEATURE_ZOOMS.peaks);
  if (!(await readTile(runtime.db, { kind: 'features', key: tileKey(tile) }))) return [];
  return (await loadFeatureTile(runtime, tile))?.peaks ?? [];
}

async function listNamedPois({ db }: Runtime, position: LatLon): Promise<Landmark[]> {
  const stored = await readPoiTile(db, tileAt(position, POI_TILE_ZOOM));
  return (stored?.points ?? []).flatMap(({ name, lat, lon }) => (name ? { name, lat, lon } : []));
}

/**
 * An adjacent photo point or peak; otherwise a town, unless a peak is less than half as far away.
 * It uses only data on the device, and calls `loadGazetteer` only if it needs a town.
 */
export async function findLandmark(
  runtime: Runtime,
  position: LatLon,
  loadGazetteer: () => Promise<Gazetteer>,
): Promise<Landmark | null> {
  const peaks = await listStoredPeaks(runtime, position);
  const points = await listNamedPois(runtime, position);
  const [adjacent] = sortByDistance([...peaks, ...points], position, MAX_ADJACENT_DISTANCE_M);
  if (adjacent) return adjacent;

  const { language } = runtime.settings.getState();
  const town = findLandmarkTown(await loadGazetteer(), position, MAX_TOWN_DISTANCE_M, language);
  const townDistanceM = town ? roughDistanceM(position, town) : Infinity;
  const [peak] = sortByDistance(peaks, position, Math.min(MAX_PEAK_DISTANCE_M, townDistanceM / 2));
  return peak ?? town;
}

/** "Near Blanca Peak", or "12 km NE of Fort Garland". */
export function formatLandmarkName(
  landmark: Landmark,
  position: LatLon,
  format: Formatter,
): string {
  const { name } = landmark;
  const { distanceM, azimuthDeg } = courseBetween(landmark, position);
  if (distanceM <= MAX_NEAR_DISTANCE_M) return i18n.t('map:placeName.near', { name });
  const unit = format.units.distance;
  const distance = format.distance(unit.toMetric(Math.round(unit.fromMetric(distanceM / 1000))));
  return i18n.t('map:placeName.offset', {
    name,
    distance,
    direction: format.compassPoint(azimuthDeg),
  });
}
