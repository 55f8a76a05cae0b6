import type { RawPoint } from './columns';
import { ImportError } from './importError';
import { MAX_POINT_COUNT } from './limits';
import { parseFields, parseName } from './parseFields';
import { parsePosition } from './parsePosition';
import type { ParsedFile, SkippedEntry, SkipReason, Waypoint } from './waypoint';

type SkipDetails = Pick<SkippedEntry, 'rowNumber' | 'rawValue'>;

/** Receives the format parsers' output. Every entry of a file becomes a waypoint or is skipped. */
export class WaypointCollector implements ParsedFile {
  waypoints: Waypoint[] = [];
  skipped: SkippedEntry[] = [];
  isAxisOrderAmbiguous = false;
  private pointCount = 0;

  addPoint(raw: RawPoint, rowNumber?: number): void {
    this.pointCount++;
    if (this.pointCount > MAX_POINT_COUNT) throw new ImportError('tooManyPoints');
    const position = parsePosition(raw);
    if ('reason' in position) {
      this.skipEntry(position.reason, raw.name, { rowNumber, rawValue: position.rawValue });
    } else {
      this.waypoints.push(parseFields(raw, position));
    }
  }

  skipEntry(reason: SkipReason, name?: string, details?: SkipDetails): void {
    this.skipped.push({ reason, name: parseName(name), ...details });
  }
}
