import type { Quantity } from '../../conditions/codes';
import { roundPosition, type LatLon } from '../../geo/place';
import type { TimeSpan } from '../../time/zoned';
import type { FactTexts } from './factTexts';

export const UNKNOWN_VALUE = 'unknown';
export const FIELD_SEPARATOR = ' | ';

export type FactFields = Record<string, string | null | undefined | false>;

/** Names come from an open map, so one must not be able to start a line or a field. */
function sanitizeValue(value: string): string {
  return value.replace(/[\s|]+/g, ' ').trim();
}

/** `label | key: value | key: value`, without the fields that are empty. */
export function formatLine(label: string, fields: FactFields = {}): string {
  const pairs = Object.entries(fields).flatMap(([key, value]) => (value ? `${key}: ${value}` : []));
  return [label, ...pairs].map(sanitizeValue).join(FIELD_SEPARATOR);
}

/** The lines under a heading, or no lines if there are none. */
export function formatSection(heading: string, lines: string[]): string[] {
  return lines.length > 0 ? [`# ${heading}`, ...lines] : [];
}

export function formatRoundedPosition(position: LatLon): string {
  const { lat, lon } = roundPosition(position);
  return `${lat.toFixed(2)}, ${lon.toFixed(2)}`;
}

export function formatSpan({ startMs, endMs }: TimeSpan, texts: FactTexts): string {
  return `${texts.formatTime(startMs)}–${texts.formatTime(endMs)}`;
}

export function formatMeasurement(quantity: Quantity, value: number | null, texts: FactTexts) {
  return value === null ? UNKNOWN_VALUE : texts.formatQuantity(quantity, value);
}
