import type { Prediction } from '../conditions/prediction';
import { roughDistanceM } from '../geo/geodesy';
import type { LatLon } from '../geo/place';
import { findMinBy } from '../math/arrays';

/** The distance over which the top of an inversion is taken to be level. */
const MAX_CLOUD_TOP_DISTANCE_M = 50_000;

export interface InversionSite extends LatLon {
  groundM: number | null;
  inversion: Prediction | null;
}

export interface CloudTop extends LatLon {
  /** Above sea level. */
  topM: number;
}

function getOwnClearanceM({ inversion }: InversionSite): number | null {
  return inversion?.factors.find(({ code }) => code === 'aboveCloud')?.value ?? null;
}

/** The cloud top at each of `sites` that has an inversion and a known ground height. */
export function listCloudTops(sites: InversionSite[]): CloudTop[] {
  return sites.flatMap((site) => {
    const { lat, lon, groundM } = site;
    const clearanceM = getOwnClearanceM(site);
    return clearanceM === null || groundM === null ? [] : { lat, lon, topM: groundM - clearanceM };
  });
}

/**
 * The height of `site` above the cloud top: negative in or under the cloud, and null if unknown.
 * A valley site has no inversion prediction, so it is compared with the nearest of `cloudTops`.
 */
export function getCloudClearanceM(site: InversionSite, cloudTops: CloudTop[]): number | null {
  if (site.inversion) return getOwnClearanceM(site);
  if (site.groundM === null || cloudTops.length === 0) return null;
  const nearest = findMinBy(cloudTops, (cloudTop) => roughDistanceM(site, cloudTop));
  const isCovered =
    roughDistanceM(site, nearest) <= MAX_CLOUD_TOP_DISTANCE_M && site.groundM < nearest.topM;
  return isCovered ? site.groundM - nearest.topM : null;
}
