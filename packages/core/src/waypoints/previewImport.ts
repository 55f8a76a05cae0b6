import type { LatLon } from '../geo/place';
import { mix } from '../math/scalar';
import { foldText } from '../search/fold';
import { portion } from '../work/portion';
import type { Steps } from '../work/steps';
import type { AxisOrder } from './csvLayout';
import { parseWaypoints } from './parseWaypoints';
import { createProximityIndex } from './proximityIndex';
import type { ParsedFile, Waypoint } from './waypoint';

/** Covers a position that another program rounded to four decimals. */
const SAME_NAME_RADIUS_M = 10;
/** A point this close to a saved spot is that spot, even if the user has renamed it since. */
const ANY_NAME_RADIUS_M = 1;
/** The part of the progress that parsing takes. */
const PARSING_PROGRESS = 0.8;

export interface ImportPreview extends Omit<ParsedFile, 'waypoints'> {
  added: Waypoint[];
  /** The points that match a saved spot. */
  existing: Waypoint[];
}

/** Computes what importing `bytes` would do, given `savedSpots`. It changes nothing. */
export function* previewImport(
  bytes: Uint8Array,
  savedSpots: readonly (LatLon & { name: string })[],
  axisOrder?: AxisOrder,
): Steps<ImportPreview> {
  const parsing = portion(parseWaypoints(bytes, axisOrder), 0, PARSING_PROGRESS);
  const { waypoints, skipped, isAxisOrderAmbiguous } = yield* parsing;

  const savedByName = createProximityIndex(SAME_NAME_RADIUS_M);
  const savedByPosition = createProximityIndex(ANY_NAME_RADIUS_M);
  for (const spot of savedSpots) {
    savedByName.addPoint(spot, foldText(spot.name));
    savedByPosition.addPoint(spot);
    yield PARSING_PROGRESS;
  }

  const added: Waypoint[] = [];
  const existing: Waypoint[] = [];
  const addedByName = createProximityIndex(SAME_NAME_RADIUS_M);
  for (const [index, waypoint] of waypoints.entries()) {
    const label = foldText(waypoint.name ?? '');
    if (savedByName.hasPointNear(waypoint, label) || savedByPosition.hasPointNear(waypoint)) {
      existing.push(waypoint);
    } else if (addedByName.hasPointNear(waypoint, label)) {
      skipped.push({ reason: 'duplicate', name: waypoint.name });
    } else {
      addedByName.addPoint(waypoint, label);
      added.push(waypoint);
    }
    yield mix(PARSING_PROGRESS, 1, index / waypoints.length);
  }
  return { added, existing, skipped, isAxisOrderAmbiguous };
}
