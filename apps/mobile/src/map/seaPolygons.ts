import type { LonLat } from '@fellglow/core/api/features';
import type { Bounds } from '@fellglow/core/geo/tiles';

type Line = LonLat[];

/** The server rounds coordinates to 1e-5°, so the two sides of a tile edge can differ by as much. */
const TOLERANCE_DEG = 2.5e-5;
const SIDE_COUNT = 4;

function getLastPoint(line: Line): LonLat {
  return line[line.length - 1];
}

function isSamePoint([aLon, aLat]: LonLat, [bLon, bLat]: LonLat): boolean {
  return Math.abs(aLon - bLon) <= TOLERANCE_DEG && Math.abs(aLat - bLat) <= TOLERANCE_DEG;
}

function isClosed(line: Line): boolean {
  return isSamePoint(line[0], getLastPoint(line));
}

/** Joins `lines` end to start, across way and tile boundaries. */
function joinLines(lines: readonly Line[]): { rings: Line[]; chains: Line[] } {
  const rings = lines.filter(isClosed);
  let chains: Line[] = [];
  for (const line of lines.filter((each) => !isClosed(each))) {
    const previous = chains.find((chain) => isSamePoint(getLastPoint(chain), line[0]));
    const next = chains.find(
      (chain) => chain !== previous && isSamePoint(chain[0], getLastPoint(line)),
    );
    chains = chains.filter((chain) => chain !== previous && chain !== next);
    const joined = [...(previous ?? []), ...line, ...(next ?? [])];
    if (isClosed(joined)) rings.push(joined);
    else chains.push(joined);
  }
  return { rings, chains };
}

/** Clockwise from the north-west corner, one unit per side. NaN if the point is on no side. */
function getPerimeterOffset([lon, lat]: LonLat, { west, south, east, north }: Bounds): number {
  const eastward = (lon - west) / (east - west);
  const southward = (north - lat) / (north - south);
  if (north - lat <= TOLERANCE_DEG) return eastward;
  if (east - lon <= TOLERANCE_DEG) return 1 + southward;
  if (lat - south <= TOLERANCE_DEG) return 3 - eastward;
  if (lon - west <= TOLERANCE_DEG) return 4 - southward;
  return NaN;
}

/** The sea is on a coastline's right, so from each exit the ring runs clockwise to the next entry. */
function closeAlongPerimeter(chains: Line[], bounds: Bounds): Line[] | null {
  const { west, south, east, north } = bounds;
  const corners: LonLat[] = [
    [west, north],
    [east, north],
    [east, south],
    [west, south],
  ];
  const crossings = chains.map((line) => ({
    line,
    entry: getPerimeterOffset(line[0], bounds),
    exit: getPerimeterOffset(getLastPoint(line), bounds),
  }));
  if (crossings.some(({ entry, exit }) => Number.isNaN(entry + exit))) return null;

  const unvisited = new Set(crossings);
  const rings: Line[] = [];
  for (const first of unvisited) {
    const parts: Line[] = [];
    let current = first;
    do {
      if (!unvisited.delete(current)) return null;
      const { line, exit } = current;
      const getGap = ({ entry }: typeof first) => (entry - exit + SIDE_COUNT) % SIDE_COUNT;
      current = crossings.reduce((best, each) => (getGap(each) < getGap(best) ? each : best));
      parts.push(line);
      for (let corner = Math.ceil(exit); corner < exit + getGap(current); corner++) {
        parts.push([corners[corner % SIDE_COUNT]]);
      }
    } while (current !== first);
    rings.push([...parts.flat(), first.line[0]]);
  }
  return chains.length > 0 ? rings : [[...corners, corners[0]]];
}

/** The even-odd ray-casting test. */
function isInsideRing([lon, lat]: LonLat, ring: Line): boolean {
  let isInside = false;
  for (let index = 1; index < ring.length; index++) {
    const from = ring[index - 1];
    const to = ring[index];
    if (from[1] > lat === to[1] > lat) continue;
    const crossingLon = from[0] + ((to[0] - from[0]) * (lat - from[1])) / (to[1] - from[1]);
    if (lon < crossingLon) isInside = !isInside;
  }
  return isInside;
}

/**
 * The sea within `bounds` as MultiPolygon coordinates, from OpenStreetMap `coastlines` clipped to
 * them. Null if there is no coastline to tell sea from land, or if one has a gap or is reversed.
 */
export function buildSeaPolygons(coastlines: readonly Line[], bounds: Bounds): Line[][] | null {
  const { rings, chains } = joinLines(coastlines.filter((line) => line.length >= 2));
  const islands = rings.filter((ring) => ring.length >= 4);
  if (chains.length + islands.length === 0) return null;
  const outerRings = closeAlongPerimeter(chains, bounds);
  if (!outerRings) return null;
  if (outerRings.length === 1) return [[...outerRings, ...islands]];
  return outerRings.map((outer) => [
    outer,
    ...islands.filter(([point]) => isInsideRing(point, outer)),
  ]);
}
