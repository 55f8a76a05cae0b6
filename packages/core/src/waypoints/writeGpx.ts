import type { Steps } from '../work/steps';
import { GPX_EXTENSION_FIELDS, type Waypoint } from './waypoint';

const XML_ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };
/** XML 1.0 cannot represent these, even escaped. */
const INVALID_XML_CHARACTERS = /[^\t\n\r -\ufffd]/g;

function escapeXml(text: string): string {
  return text
    .replace(INVALID_XML_CHARACTERS, '')
    .replace(/[&<>]/g, (character) => XML_ENTITIES[character]);
}

/** GPX numbers are `xsd:decimal`, which allows no exponent. */
function formatDecimal(value: number): string {
  return String(value).includes('e') ? value.toFixed(20) : String(value);
}

function formatElement(tag: string, value: string | number | null): string[] {
  if (value === null) return [];
  const text = typeof value === 'number' ? formatDecimal(value) : escapeXml(value);
  return [`<${tag}>${text}</${tag}>`];
}

function wrapLines(tag: string, lines: string[], attributes = ''): string[] {
  return [`<${tag}${attributes}>`, ...lines.map((line) => `  ${line}`), `</${tag}>`];
}

function formatWaypoint(waypoint: Waypoint): string[] {
  const extensionLines = GPX_EXTENSION_FIELDS.flatMap((field) =>
    formatElement(`fellglow:${field}`, waypoint[field]),
  );
  // The GPX schema requires this order.
  const lines = [
    ...formatElement('ele', waypoint.elevationM),
    ...formatElement('name', waypoint.name),
    ...formatElement('desc', waypoint.note),
    ...formatElement('type', waypoint.type),
    ...wrapLines('extensions', wrapLines('fellglow:spot', extensionLines)),
  ];
  const attributes = ` lat="${formatDecimal(waypoint.lat)}" lon="${formatDecimal(waypoint.lon)}"`;
  return wrapLines('wpt', lines, attributes);
}

/** GPX 1.1 that any map app opens, and from which `parseWaypoints` recovers every field. */
export function* writeGpx(waypoints: readonly Waypoint[]): Steps<string> {
  const lines = [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Fellglow" xmlns="http://www.topografix.com/GPX/1/1" xmlns:fellglow="urn:fellglow:gpx:1">',
  ];
  for (const [index, waypoint] of waypoints.entries()) {
    lines.push(...formatWaypoint(waypoint));
    yield index / waypoints.length;
  }
  return `${lines.join('\n')}\n</gpx>\n`;
}
