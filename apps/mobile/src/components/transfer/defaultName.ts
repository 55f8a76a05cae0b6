import type { LatLon } from '@fellglow/core/geo/place';
import { findLandmarkTown } from '@fellglow/core/search/towns';
import type { Waypoint } from '@fellglow/core/waypoints/waypoint';
import type { Formatter } from '@/i18n/formatter';
import { GAZETTEER_QUERY } from '@/places/gazetteer';
import { formatLandmarkName, MAX_TOWN_DISTANCE_M } from '@/places/landmark';
import type { Runtime } from '@/runtime/runtime';

/** In a populous region, one lookup measures the distance to thousands of towns. */
const MAX_TOWN_LOOKUP_COUNT = 100;

/**
 * Returns a function that names the unnamed ones of `waypoints`: after a town, such as "5 km NE of
 * Ehrwald", or by their coordinates if no town is near or there are too many to look up.
 */
export async function createDefaultNamer(
  { queryClient, settings }: Runtime,
  waypoints: Waypoint[],
  format: Formatter,
): Promise<(position: LatLon) => string> {
  const unnamedCount = waypoints.filter(({ name }) => name === null).length;
  if (unnamedCount === 0 || unnamedCount > MAX_TOWN_LOOKUP_COUNT) return format.position;

  const gazetteer = await queryClient.fetchQuery(GAZETTEER_QUERY);
  const { language } = settings.getState();
  return (position) => {
    const town = findLandmarkTown(gazetteer, position, MAX_TOWN_DISTANCE_M, language);
    return town ? formatLandmarkName(town, position, format) : format.position(position);
  };
}
