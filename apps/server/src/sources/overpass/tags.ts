import { wrapAzimuthDeg } from '@fellglow/core/math/angles';
import { roundTo } from '@fellglow/core/math/scalar';
import { METRES_PER_FOOT } from '../units';
import type { Tags } from './elements';

const METRES_PATTERN = /^(-?\d+(?:\.\d+)?) ?(?:m|met(?:er|re)s?)?$/;
const FEET_PATTERN = /^(\d+(?:\.\d+)?) ?(?:ft|feet|')(?: ?(\d+(?:\.\d+)?)")?$/;
const THOUSANDS_SEPARATOR = /(?<=^[1-9]\d?),(?=\d{3}(?!\d))/;
const INCHES_PER_FOOT = 12;

const MIN_ELEVATION_M = -450;
const MAX_ELEVATION_M = 8900;

const MAX_BUILDING_HEIGHT_M = 1100;
const LEVEL_HEIGHT_M = 3;
const ROOF_HEIGHT_M = 2;
const DEFAULT_LEVEL_COUNT = 2;
const MAX_LEVEL_COUNT = 200;
const SINGLE_LEVEL_BUILDINGS = [
  'cabin',
  'carport',
  'garage',
  'garages',
  'greenhouse',
  'hut',
  'roof',
  'shed',
];

const COMPASS_POINTS = 'n nne ne ene e ese se sse s ssw sw wsw w wnw nw nnw'.split(' ');

/** A tag may list several values separated by semicolons. */
function getFirstValue(tagValue = ''): string {
  return tagValue.split(';')[0].trim().toLowerCase();
}

/** Accepts `4`, `4 m`, `0,8`, `1,867`, `30 ft` and `7'4"`. Null for any other format. */
export function parseLengthM(tagValue: string | undefined): number | null {
  const text = getFirstValue(tagValue).replace(THOUSANDS_SEPARATOR, '').replace(',', '.');
  const [, metres] = METRES_PATTERN.exec(text) ?? [];
  if (metres) return Number(metres);
  const [, feet, inches = 0] = FEET_PATTERN.exec(text) ?? [];
  return feet ? (Number(feet) + Number(inches) / INCHES_PER_FOOT) * METRES_PER_FOOT : null;
}

export function readElevationM({ ele }: Tags): number | null {
  const elevationM = parseLengthM(ele);
  if (elevationM === null || elevationM < MIN_ELEVATION_M || elevationM > MAX_ELEVATION_M)
    return null;
  return roundTo(elevationM, 0);
}

function estimateLevelCount(tags: Tags): number {
  const levelCount = parseFloat(tags['building:levels'] ?? '');
  if (levelCount >= 0 && levelCount <= MAX_LEVEL_COUNT) return levelCount;
  return SINGLE_LEVEL_BUILDINGS.includes(tags.building ?? '') ? 1 : DEFAULT_LEVEL_COUNT;
}

/** Few buildings have a `height` tag. The others are estimated from their levels or their type. */
export function readBuildingHeight(tags: Tags): { heightM: number; heightIsGuess: boolean } {
  const heightM = parseLengthM(tags.height);
  if (heightM !== null && heightM > 0 && heightM <= MAX_BUILDING_HEIGHT_M) {
    return { heightM: roundTo(heightM, 1), heightIsGuess: false };
  }
  const estimateM = estimateLevelCount(tags) * LEVEL_HEIGHT_M + ROOF_HEIGHT_M;
  return { heightM: roundTo(estimateM, 1), heightIsGuess: true };
}

function parseAzimuthDeg(text: string): number | undefined {
  if (/^\d{1,3}(\.\d+)?$/.test(text)) return Number(text) <= 360 ? Number(text) % 360 : undefined;
  const index = COMPASS_POINTS.indexOf(text.replace(/north|east|south|west/g, (word) => word[0]));
  return index < 0 ? undefined : (index * 360) / COMPASS_POINTS.length;
}

/** Accepts `180`, `WNW` and `north`. A clockwise range gives its midpoint; `0-360` has none. */
export function readDirectionDeg({ direction }: Tags): number | undefined {
  const azimuthsDeg = getFirstValue(direction).split('-').map(parseAzimuthDeg);
  const [startDeg, endDeg] = azimuthsDeg;
  if (azimuthsDeg.length === 1) return startDeg;
  if (startDeg === undefined || endDeg === undefined || startDeg === endDeg) return undefined;
  return wrapAzimuthDeg(startDeg + wrapAzimuthDeg(endDeg - startDeg) / 2);
}
