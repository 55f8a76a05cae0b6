import type { Building } from '../api/features';
import type { LatLon } from '../geo/place';
import { wrapSignedDeg } from '../math/angles';

/** The mean of the outline's vertices. A building stands on the ground height at this position. */
export function getBuildingCentre({ outline }: Building): LatLon {
  const firstLon = outline[0]?.[0];
  let latSum = 0;
  let lonOffsetSum = 0;
  for (const [lon, lat] of outline) {
    latSum += lat;
    lonOffsetSum += wrapSignedDeg(lon - firstLon);
  }
  return { lat: latSum / outline.length, lon: firstLon + lonOffsetSum / outline.length };
}
