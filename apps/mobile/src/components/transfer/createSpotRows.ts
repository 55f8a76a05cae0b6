import type { LatLon } from '@fellglow/core/geo/place';
import { zoneAt } from '@fellglow/core/geo/zone';
import { isKnownZone } from '@fellglow/core/time/zoned';
import type { Waypoint } from '@fellglow/core/waypoints/waypoint';
import type { Steps } from '@fellglow/core/work/steps';
import type { Spot } from '@/db/schema/spots';

interface SpotRowOptions {
  nowMs: number;
  createId(): string;
  getDefaultName(position: LatLon): string;
}

/** Completes imported waypoints into rows of the spot table. */
export function* createSpotRows(
  waypoints: Waypoint[],
  { nowMs, createId, getDefaultName }: SpotRowOptions,
): Steps<Spot[]> {
  const rows: Spot[] = [];
  for (const [index, waypoint] of waypoints.entries()) {
    const { name, zone } = waypoint;
    rows.push({
      ...waypoint,
      id: createId(),
      name: name ?? getDefaultName(waypoint),
      zone: zone && isKnownZone(zone) ? zone : zoneAt(waypoint),
      // The list shows the newest first, so descending times keep the order of the file.
      createdAt: nowMs - index,
    });
    yield index / waypoints.length;
  }
  return rows;
}
