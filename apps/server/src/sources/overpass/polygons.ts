import type { LonLat } from '@fellglow/core/api/features';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { Geometry, OsmElement } from './elements';

/** The outer ring, then the holes. Each ring ends with its first point. */
export type Polygon = LonLat[][];

export const MIN_RING_LENGTH = 4;

/** The runs of consecutive points between the nulls of a clipped geometry. */
export function splitIntoLines(geometry: Geometry): LonLat[][] {
  const lines: LonLat[][] = [[]];
  for (const point of geometry) {
    if (point) lines[lines.length - 1].push([point.lon, point.lat]);
    else lines.push([]);
  }
  return lines.filter((line) => line.length > 1);
}

const getStartKey = (line: LonLat[]) => line[0].join();
const getEndKey = (line: LonLat[]) => line[line.length - 1].join();
const isClosed = (line: LonLat[]) => getStartKey(line) === getEndKey(line);

/** Joins lines that share endpoints, in any order and direction. Discards chains that stay open. */
function assembleRings(lines: LonLat[][]): LonLat[][] {
  const linesByEndpoint = new Map<string, LonLat[][]>();
  for (const line of lines.filter((line) => !isClosed(line))) {
    for (const key of [getStartKey(line), getEndKey(line)]) {
      linesByEndpoint.set(key, [...(linesByEndpoint.get(key) ?? []), line]);
    }
  }

  const unusedLines = new Set(lines);
  const rings: LonLat[][] = [];
  for (let chain of unusedLines) {
    unusedLines.delete(chain);
    while (!isClosed(chain)) {
      const endKey = getEndKey(chain);
      const next = linesByEndpoint.get(endKey)?.find((line) => unusedLines.has(line));
      if (!next) break;
      unusedLines.delete(next);
      const oriented = getStartKey(next) === endKey ? next : next.toReversed();
      chain = chain.concat(oriented.slice(1));
    }
    if (isClosed(chain) && chain.length >= MIN_RING_LENGTH) rings.push(chain);
  }
  return rings;
}

function containsRing(outerRing: LonLat[], [point]: LonLat[]): boolean {
  return booleanPointInPolygon(point, { type: 'Polygon', coordinates: [outerRing] });
}

/** The polygons of a closed way or a multipolygon relation. Empty for any other element. */
export function readPolygons(element: OsmElement): Polygon[] {
  if (element.type === 'node') return [];
  if (element.type === 'way') {
    return assembleRings(splitIntoLines(element.geometry)).map((ring) => [ring]);
  }
  const [outerRings, innerRings] = ['outer', 'inner'].map((role) => {
    const members = element.members.filter((member) => member.role === role);
    return assembleRings(members.flatMap(({ geometry }) => splitIntoLines(geometry)));
  });
  // Skips the containment tests for a large lake with thousands of islands.
  if (outerRings.length === 1) return [[...outerRings, ...innerRings]];
  return outerRings.map((outerRing) => [
    outerRing,
    ...innerRings.filter((innerRing) => containsRing(outerRing, innerRing)),
  ]);
}
