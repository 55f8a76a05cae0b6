import type { LatLon } from './place';

export type Axis = keyof LatLon;

const LIMIT_DEG = { lat: 90, lon: 180 };
const MAX_TEXT_LENGTH = 100;
const MAX_LINK_LENGTH = 4000;

// "O" is left out: it is east in German, but west in French, Spanish and Italian.
const HEMISPHERE_WORDS = {
  n: /^(n|north|nord|norte)$/,
  s: /^(s|south|süd|sud|sur)$/,
  e: /^(e|east|ost|est|este)$/,
  w: /^(w|west|ouest|oeste|ovest)$/,
};

const NUMBER = String.raw`(\d+(?:[.,]\d+)?|[.,]\d+)`;
const ANGLE = new RegExp(
  `^([nsew])? ?([+-])?${NUMBER}(?:(?: ?[°:] ?| )${NUMBER}(?:(?: ?[':] ?| )${NUMBER} ?"?| ?')?| ?°)? ?([nsew])?$`,
);
const PLAIN_DECIMAL = /^[+-]?\d+(?:[.,]\d+)?(?:e[+-]?\d+)?$/i;
/** Some of a spreadsheet's number formats write -3.5 as "(3.5)" or "3.5-". */
const ACCOUNTING_NEGATIVE = /^\(([\d.,]+)\)$|^([\d.,]+)-$/;

const LINK_DEGREES = String.raw`([+-]?\d+(?:\.\d+)?)`;
/** A link's pin comes before the centre of its view. Each gives the latitude, then the longitude. */
const LINK_PATTERNS = [
  `!3d${LINK_DEGREES}!4d${LINK_DEGREES}`,
  `^(?=.*[?&#]m?lat(?:itude)?=${LINK_DEGREES})(?=.*[?&#](?:m?lon|lng|longitude)=${LINK_DEGREES})`,
  '[?&](?:q|query|pin|coordinate|destination|daddr)=(?:loc:)?([^&#(]+)',
  '/(?:place|search)/([^/?]+)',
  `[?&](?:s?ll|center|cp)=${LINK_DEGREES}[,~] ?${LINK_DEGREES}`,
  `(?:@|^geo:(?!0,0\\?))${LINK_DEGREES}, ?${LINK_DEGREES}`,
  `#(?:map=)?[\\d.]+/${LINK_DEGREES}/${LINK_DEGREES}`,
].map((source) => new RegExp(source, 'i'));

interface Angle {
  degrees: number;
  /** Known when a hemisphere was given. */
  axis?: Axis;
}

function abbreviateHemisphere(word: string, language?: string): string {
  if (word === 'o' && language && language !== 'en') return language === 'de' ? 'e' : 'w';
  return Object.entries(HEMISPHERE_WORDS).find(([, words]) => words.test(word))?.[0] ?? word;
}

function normalizeText(text: string, language?: string): string {
  return text
    .toLowerCase()
    .replace(/[−–—]/g, '-')
    .replace(/[º˚]|deg(rees)?/g, '°')
    .replace(/[′’‘´`]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .normalize('NFKC')
    .replace(/[a-zü]+/g, (word) => abbreviateHemisphere(word, language))
    .replace(/[\s()[\]]+/g, ' ')
    .trim();
}

function parseAngle(normalized: string): Angle | null {
  const match = ANGLE.exec(normalized);
  if (!match) return null;
  const [, prefix, sign, , , , suffix] = match;
  const hemisphere = prefix ?? suffix;
  if ((prefix && suffix) || (sign === '-' && /[ne]/.test(hemisphere ?? ''))) return null;

  const parts = match.slice(3, 6).filter(Boolean);
  if (parts.slice(0, -1).some((part) => /[.,]/.test(part))) return null;
  const [degrees, minutes = 0, seconds = 0] = parts.map((part) => Number(part.replace(',', '.')));
  if (minutes >= 60 || seconds >= 60) return null;

  const isNegative = sign === '-' || hemisphere === 's' || hemisphere === 'w';
  return {
    degrees: (isNegative ? -1 : 1) * (degrees + minutes / 60 + seconds / 3600),
    axis: hemisphere ? (/[ns]/.test(hemisphere) ? 'lat' : 'lon') : undefined,
  };
}

export function isValidPosition({ lat, lon }: LatLon): boolean {
  return Math.abs(lat) <= LIMIT_DEG.lat && Math.abs(lon) <= LIMIT_DEG.lon;
}

/** One latitude or longitude, in decimals or with minutes and seconds. Its range is not checked. */
export function parseDegrees(text: string, axis: Axis, language?: string): number | null {
  if (PLAIN_DECIMAL.test(text)) return Number(text.replace(',', '.'));
  if (text.length > MAX_TEXT_LENGTH) return null;
  const angle = parseAngle(normalizeText(text.replace(ACCOUNTING_NEGATIVE, '-$1$2'), language));
  return angle && (angle.axis ?? axis) === axis ? angle.degrees : null;
}

function combineAngles(first: Angle | null, second: Angle | null): LatLon | null {
  if (!first || !second || (first.axis && first.axis === second.axis)) return null;
  const [lat, lon] =
    first.axis === 'lon' || second.axis === 'lat' ? [second, first] : [first, second];
  const position = { lat: lat.degrees, lon: lon.degrees };
  return isValidPosition(position) ? position : null;
}

function parseLabelledPair(normalized: string): LatLon | null {
  const [, firstLabel, first, secondLabel, second, extraLabel] = normalized.split(
    /[{,; ]*"?\b(lat|lon|lng)[a-z]*\.?"? ?[:=]? ?/,
  );
  if (!second || extraLabel || (firstLabel === 'lat') === (secondLabel === 'lat')) return null;
  const angles = [parseAngle(first), parseAngle(second.replace(/ ?}$/, ''))];
  return firstLabel === 'lat'
    ? combineAngles(angles[0], angles[1])
    : combineAngles(angles[1], angles[0]);
}

const countNumbers = (text: string) => text.match(/[\d.,]+/g)?.length;

function hasSameHemispherePosition(first: string, second: string): boolean {
  return [/^[nsew]/, /[nsew]$/].every((pattern) => pattern.test(first) === pattern.test(second));
}

/** Every way to split `text` in two: at a separator, or on either side of a hemisphere letter. */
function listSplits(text: string): [string, string][] {
  const splits: [string, string][] = [];
  for (const { 0: token, index } of text.matchAll(/ ?[,;/|] ?| |[nsew]/g)) {
    const head = text.slice(0, index);
    const tail = text.slice(index + token.length);
    if (/[nsew]/.test(token)) splits.push([head + token, tail], [head, token + tail]);
    else splits.push([head, tail]);
  }
  // A split beside a space repeats the split at that space.
  return splits.filter(([first, second]) => !first.endsWith(' ') && !second.startsWith(' '));
}

/**
 * Spaces and commas occur both inside and between the two angles, so every split is tried. Of
 * several valid ones, only a single split with both angles in the same notation is accepted.
 */
function parsePair(text: string, language?: string): LatLon | null {
  if (text.length > MAX_TEXT_LENGTH || PLAIN_DECIMAL.test(text)) return null;
  const normalized = normalizeText(text, language);
  if (normalized.includes('lat')) return parseLabelledPair(normalized);

  const hasMarkers = /[°nsew]/.test(normalized);
  const candidates = listSplits(normalized).flatMap(([first, second]) => {
    const position = combineAngles(parseAngle(first), parseAngle(second));
    const isBalanced = countNumbers(first) === countNumbers(second);
    if (!position || (!isBalanced && !hasMarkers)) return [];
    return { position, isSameNotation: isBalanced && hasSameHemispherePosition(first, second) };
  });
  const matches =
    candidates.length > 1 ? candidates.filter(({ isSameNotation }) => isSameNotation) : candidates;
  return matches.length === 1 ? matches[0].position : null;
}

function decodeLink(link: string): string {
  try {
    return decodeURIComponent(link.replace(/\+/g, ' '));
  } catch {
    return link;
  }
}

function parseLink(link: string): LatLon | null {
  const decodedLink = decodeLink(link.slice(0, MAX_LINK_LENGTH));
  for (const pattern of LINK_PATTERNS) {
    // Links have no decimal commas, so "47,10" is a pair.
    const pair = pattern.exec(decodedLink)?.slice(1).join(',').replace(',', ';');
    const position = pair ? parsePair(pair) : null;
    if (position) return position;
  }
  return null;
}

/**
 * A position as people type or paste it: decimal degrees with a point or a comma, degrees with
 * minutes and seconds, a `geo:` address or a map link. Null for anything else, and for a text that
 * could mean two places. The user's language settles whether "O" is east or west.
 */
export function parseCoordinates(text: string, language?: string): LatLon | null {
  const link = /\b(?:geo:|https?:\/\/|www\.).*/i.exec(text);
  return link ? parseLink(link[0]) : parsePair(text.trim(), language);
}
