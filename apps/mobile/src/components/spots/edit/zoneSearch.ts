import { destination } from '@fellglow/core/geo/geodesy';
import type { LatLon } from '@fellglow/core/geo/place';
import { zoneAt } from '@fellglow/core/geo/zone';
import { foldText } from '@fellglow/core/search/fold';
import { isKnownZone } from '@fellglow/core/time/zoned';
import zoneNames from '@vvo/tzdb/time-zones-names.json';

const SAMPLE_DISTANCES_M = [15_000, 60_000];
const SAMPLE_AZIMUTHS_DEG = [0, 45, 90, 135, 180, 225, 270, 315];
const MAX_RESULT_COUNT = 20;

/** The zone at `position`, then its neighbours: near a border the offline lookup can be wrong. */
export function listNearbyZones(position: LatLon): string[] {
  const samples = SAMPLE_DISTANCES_M.flatMap((distanceM) =>
    SAMPLE_AZIMUTHS_DEG.map((azimuthDeg) => destination(position, azimuthDeg, distanceM)),
  );
  return [...new Set([position, ...samples].map(zoneAt))];
}

export function searchZones(query: string): string[] {
  const foldedQuery = foldText(query);
  return zoneNames
    .filter((zone) => foldText(zone).includes(foldedQuery))
    .slice(0, MAX_RESULT_COUNT)
    .filter(isKnownZone);
}
