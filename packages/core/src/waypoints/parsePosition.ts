import { isValidPosition, parseCoordinates, parseDegrees } from '../geo/coordinates';
import type { LatLon } from '../geo/place';
import type { RawPoint } from './columns';
import type { SkippedEntry } from './waypoint';

/** Well-known text, such as "POINT (10.7 47.5)". The longitude comes first. */
const WKT_POINT = /^point ?z? ?\( ?(\S+) ([^\s)]+)/i;

type PositionError = Pick<SkippedEntry, 'reason' | 'rawValue'>;

export function parseLatLon(latText = '', lonText = ''): LatLon | PositionError {
  if (!latText || !lonText) return { reason: 'noPosition' };
  const lat = parseDegrees(latText, 'lat');
  const lon = parseDegrees(lonText, 'lon');
  if (lat === null || lon === null) {
    return { reason: 'unreadablePosition', rawValue: `${latText}; ${lonText}` };
  }
  // Exporters write 0, 0 for an unknown position.
  if (lat === 0 && lon === 0) return { reason: 'noPosition' };
  if (!isValidPosition({ lat, lon })) {
    return { reason: 'outOfRange', rawValue: `${latText}; ${lonText}` };
  }
  return { lat, lon };
}

function appendHemisphere(degrees?: string, hemisphere?: string): string | undefined {
  const hasHemisphere = /[a-z]$/i.test(degrees ?? '');
  return degrees && hemisphere && !hasHemisphere ? `${degrees} ${hemisphere}` : degrees;
}

export function parsePosition(raw: RawPoint): LatLon | PositionError {
  const { lat, lon, latRef, lonRef, position, link } = raw;
  if (lat || lon) return parseLatLon(appendHemisphere(lat, latRef), appendHemisphere(lon, lonRef));
  if (!position) return parseCoordinates(link ?? '') ?? { reason: 'noPosition' };
  if (/^(multi)?linestring/i.test(position)) return { reason: 'line' };
  if (/^(multi)?polygon/i.test(position)) return { reason: 'area' };
  const wktMatch = WKT_POINT.exec(position);
  if (wktMatch) return parseLatLon(wktMatch[2], wktMatch[1]);
  return parseCoordinates(position) ?? { reason: 'unreadablePosition', rawValue: position };
}
