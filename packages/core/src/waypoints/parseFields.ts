import { POI_TYPES, type PoiType, type SpotType } from '../api/pois';
import type { LatLon } from '../geo/place';
import { foldText } from '../search/fold';
import type { RawPoint } from './columns';
import { isInRange, SPOT_LIMITS, type Range } from './limits';
import { parseLatLon } from './parsePosition';
import type { Waypoint } from './waypoint';

const METRES_PER_FOOT = 0.3048;
/** Other programs write north as 360°. */
const FILE_AZIMUTH_RANGE = { min: 0, max: 360 };

const TYPE_PATTERNS: Record<PoiType, RegExp> = {
  viewpoint: /view ?point|overlook|lookout|scenic|aussicht|point de vue|belvedere|mirador|panoram/,
  waterfall: /waterfall|wasserfall|cascad|cascata/,
  castle: /castle|palace|\bfort(ress)?\b|\bburg\b|schloss|chateau|castillo|castello/,
  bridge: /\bbridge|brucke|\bponte?\b|puente/,
};

function parseSpotType(text?: string): SpotType {
  if (!text) return 'other';
  const foldedText = foldText(text);
  return POI_TYPES.find((type) => TYPE_PATTERNS[type].test(foldedText)) ?? 'other';
}

/** Whitespace that holds a line break, tab or control character collapses into one space. */
export function parseName(text = ''): string | null {
  const singleLine = text.replace(/[^!-\uffff]+|\u00a0/g, (whitespace) =>
    /[^ ]/.test(whitespace) ? ' ' : whitespace,
  );
  return singleLine.trim() || null;
}

function usesDecimalComma({ lat, lon, position = '' }: RawPoint): boolean {
  const coordinates = lat ? `${lat} ${lon}` : position;
  return /\d,\d/.test(coordinates) && !coordinates.includes('.');
}

/** "2.962" is 2962 if `hasDecimalComma`, and 2.962 otherwise. NaN when `text` is no number. */
function parseLocalizedNumber(text: string, hasDecimalComma: boolean): number {
  const digits = text.replace(/[\s'’]|(m|ft|min|°)$/gi, '').replace('−', '-');
  const groupSeparator = hasDecimalComma ? /\.(?=\d{3}(,|$))/ : /,(?=\d{3}(\.|$))/;
  return digits ? Number(digits.replace(groupSeparator, '').replace(',', '.')) : NaN;
}

/** An optional field that is invalid or out of range becomes null, and the point is kept. */
export function parseFields(raw: RawPoint, { lat, lon }: LatLon): Waypoint {
  function parseQuantity(text: string | undefined, range: Range, defaultScale = 1): number | null {
    if (!text) return null;
    const scale = /ft$/i.test(text) ? METRES_PER_FOOT : defaultScale;
    const value = parseLocalizedNumber(text, usesDecimalComma(raw)) * scale;
    return isInRange(value, range) ? value : null;
  }

  const subject = parseLatLon(raw.subjectLat, raw.subjectLon);
  const hasSubject = 'lat' in subject;
  const azimuthDeg = parseQuantity(raw.viewAzimuthDeg, FILE_AZIMUTH_RANGE);
  const travelMinutes = parseQuantity(raw.travelMinutes, SPOT_LIMITS.travelMinutes);
  return {
    name: parseName(raw.name),
    lat,
    lon,
    elevationM:
      parseQuantity(raw.elevationM, SPOT_LIMITS.elevationM) ??
      parseQuantity(raw.elevationFt, SPOT_LIMITS.elevationM, METRES_PER_FOOT),
    type: parseSpotType(raw.type),
    note: raw.note || null,
    viewAzimuthDeg: azimuthDeg === null ? null : azimuthDeg % 360,
    subjectLat: hasSubject ? subject.lat : null,
    subjectLon: hasSubject ? subject.lon : null,
    subjectHeightM: hasSubject
      ? parseQuantity(raw.subjectHeightM, SPOT_LIMITS.subjectHeightM)
      : null,
    subjectName: hasSubject ? parseName(raw.subjectName) : null,
    zone: raw.zone || null,
    travelMinutes: travelMinutes === null ? null : Math.round(travelMinutes),
    osmId: raw.osmId || null,
  };
}
