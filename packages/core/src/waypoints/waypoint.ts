import type { SpotType } from '../api/pois';
import type { LatLon } from '../geo/place';

/** A spot as a file stores it. A field that the file does not provide is null. */
export interface Waypoint extends LatLon {
  name: string | null;
  elevationM: number | null;
  type: SpotType;
  note: string | null;
  viewAzimuthDeg: number | null;
  subjectLat: number | null;
  subjectLon: number | null;
  subjectHeightM: number | null;
  subjectName: string | null;
  zone: string | null;
  travelMinutes: number | null;
  osmId: string | null;
}

/** GPX has no elements for these fields, so they are stored in Fellglow's own extension. */
export const GPX_EXTENSION_FIELDS = [
  'viewAzimuthDeg',
  'subjectLat',
  'subjectLon',
  'subjectHeightM',
  'subjectName',
  'zone',
  'travelMinutes',
  'osmId',
] as const;

export type SkipReason =
  | 'noPosition'
  | 'unreadablePosition'
  | 'outOfRange'
  | 'extraColumns'
  | 'duplicate'
  | 'line'
  | 'area'
  | 'overlay'
  | 'link';

export interface SkippedEntry {
  reason: SkipReason;
  name: string | null;
  /** The 1-based CSV row, as a spreadsheet numbers it. */
  rowNumber?: number;
  /** The text that the file has in place of a valid position. */
  rawValue?: string;
}

export interface ParsedFile {
  waypoints: Waypoint[];
  skipped: SkippedEntry[];
  /** The file is a CSV without a header whose coordinate columns are valid in either order. */
  isAxisOrderAmbiguous: boolean;
}
