import { ensureString } from 'ensure-string';
import { portion } from '../work/portion';
import type { Steps } from '../work/steps';
import { extractDocuments, isZipArchive } from './archive';
import { WaypointCollector } from './collector';
import type { AxisOrder } from './csvLayout';
import { assertFileSize, ImportError } from './importError';
import { parseCsv } from './parseCsv';
import { parseGeoJson } from './parseGeoJson';
import { parseGpx } from './parseGpx';
import { parseKml } from './parseKml';
import type { ParsedFile, Waypoint } from './waypoint';

const JSON_START = /^\s*(\{|\[\s*[{\]])/;
const XML_START = /^\s*</;
const XML_ROOT = /<(?:\w+:)?(gpx|kml|document|folder|placemark)[\s/>]/i;
/** The part of an archive's progress that extraction takes. */
const EXTRACTION_PROGRESS = 0.2;

/** Detects the format from the content, because phones and mail programs rename files. */
function parseDocument(
  bytes: Uint8Array,
  collector: WaypointCollector,
  axisOrder: AxisOrder,
): Steps<void> {
  const text = ensureString(bytes).replace(/\r\n?/g, '\n');
  if (!/\S/.test(text)) throw new ImportError('empty');
  if (JSON_START.test(text)) return parseGeoJson(text.trim(), collector);
  if (!XML_START.test(text)) return parseCsv(text, collector, axisOrder);

  const rootName = XML_ROOT.exec(text)?.[1].toLowerCase();
  if (!rootName) throw new ImportError('unknownFormat');
  return rootName === 'gpx' ? parseGpx(text, collector) : parseKml(text, collector);
}

function* parseArchive(
  zip: Uint8Array,
  collector: WaypointCollector,
  axisOrder: AxisOrder,
): Steps<void> {
  const documents = yield* portion(extractDocuments(zip), 0, EXTRACTION_PROGRESS);
  const progressPerDocument = (1 - EXTRACTION_PROGRESS) / documents.size;
  let progress = EXTRACTION_PROGRESS;
  for (const document of documents.values()) {
    const steps = parseDocument(document, collector, axisOrder);
    yield* portion(steps, progress, progress + progressPerDocument);
    progress += progressPerDocument;
  }
  // A link to another document of the archive is not skipped: that document was parsed.
  collector.skipped = collector.skipped.filter(
    ({ reason, rawValue = '' }) => reason !== 'link' || !documents.has(rawValue),
  );
}

/**
 * Programs without elevation data write one value, at or near zero, for every point. Fellglow's own
 * exports, recognised by their `zone`, omit an unknown elevation.
 */
function clearPlaceholderElevations(waypoints: Waypoint[]): void {
  const candidates = waypoints.filter(({ elevationM, zone }) => elevationM !== null && !zone);
  const firstElevationM = candidates[0]?.elevationM ?? NaN;
  const isUniform = candidates.every(({ elevationM }) => elevationM === firstElevationM);
  if (isUniform && Math.abs(firstElevationM) < 1) {
    for (const waypoint of candidates) waypoint.elevationM = null;
  }
}

/**
 * Parses GPX, KML, KMZ, GeoJSON or CSV. Throws an `ImportError` instead of returning part of a
 * file. `axisOrder` applies only to a CSV without a header.
 */
export function* parseWaypoints(
  bytes: Uint8Array,
  axisOrder: AxisOrder = 'latLon',
): Steps<ParsedFile> {
  assertFileSize(bytes.length);
  const collector = new WaypointCollector();
  if (isZipArchive(bytes)) yield* parseArchive(bytes, collector, axisOrder);
  else yield* parseDocument(bytes, collector, axisOrder);

  const { waypoints, skipped, isAxisOrderAmbiguous } = collector;
  clearPlaceholderElevations(waypoints);
  return { waypoints, skipped, isAxisOrderAmbiguous };
}
