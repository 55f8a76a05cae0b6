import { join } from 'node:path';
import type { LonLat } from '@fellglow/core/api/features';
import h5wasm, { type Dataset } from 'h5wasm/node';

/** GSHHG splits its rings at the edges of 1° bins, each this many units wide. */
const UNITS_PER_DEG = 65535;
const TURN = 360 * UNITS_PER_DEG;
const MAX_JOIN_GAP = 100;
const COAST_LEVELS = [1, 5];
const GROUNDING_LINE_LEVEL = 6;

export interface Shoreline {
  /** If false, the ring outlines a lake, an island in a lake, or a pond on such an island. */
  isCoast: boolean;
  ring: LonLat[];
}

async function readSegments(sourceDirectory: string) {
  await h5wasm.ready;
  const file = new h5wasm.File(join(sourceDirectory, 'usr/share/gmt-gshhg/binned_GSHHS_f.nc'), 'r');
  const readColumn = (name: string) => (file.get(name) as Dataset).value as Int32Array;
  const firstSegments = readColumn('Id_of_first_segment_in_a_bin');
  const segmentCounts = readColumn('N_segments_in_a_bin');
  const descriptions = readColumn('Embedded_npts_levels_exit_entry_for_a_segment');
  const firstPoints = readColumn('Id_of_first_point_in_a_segment');
  const polygonIds = readColumn('Id_of_GSHHS_ID');
  const eastings = Uint16Array.from(readColumn('Relative_longitude_from_SW_corner_of_bin'));
  const northings = Uint16Array.from(readColumn('Relative_latitude_from_SW_corner_of_bin'));
  file.close();

  const polygons = new Map<number, { level: number; segments: LonLat[][] }>();
  firstSegments.forEach((first, bin) => {
    const west = (bin % 360) * UNITS_PER_DEG;
    const south = (89 - Math.floor(bin / 360)) * UNITS_PER_DEG;
    for (let segment = first; segment < first + segmentCounts[bin]; segment++) {
      const length = descriptions[segment] >>> 9;
      const level = (descriptions[segment] >> 6) & 7;
      if (length === 0 || level === GROUNDING_LINE_LEVEL) continue;
      const start = firstPoints[segment];
      const polygon = polygons.get(polygonIds[segment]) ?? { level, segments: [] };
      polygon.segments.push(
        Array.from({ length }, (_, n) => [
          west + eastings[start + n],
          south + northings[start + n],
        ]),
      );
      polygons.set(polygonIds[segment], polygon);
    }
  });
  return polygons;
}

const roundToTurns = (units: number) => TURN * Math.round(units / TURN);

function getGap([fromX, fromY]: LonLat, [toX, toY]: LonLat): number {
  return Math.abs(toX - fromX - roundToTurns(toX - fromX)) + Math.abs(toY - fromY);
}

/** Removes the segments of one ring from `segments`, and returns them joined end to start. */
function extractRing(segments: LonLat[][]): LonLat[] {
  const [ring] = segments.splice(0, 1);
  for (;;) {
    const end = ring[ring.length - 1];
    const gaps = [ring, ...segments].map(([start]) => getGap(end, start));
    const minGap = Math.min(...gaps);
    if (minGap > MAX_JOIN_GAP)
      throw new Error(`Shoreline gap of ${minGap} units at [${end}] exceeds ${MAX_JOIN_GAP}.`);
    if (gaps[0] === minGap) return ring;
    const [next] = segments.splice(gaps.indexOf(minGap) - 1, 1);
    const shift = roundToTurns(end[0] - next[0][0]);
    for (const [x, y] of next.slice(1)) ring.push([x + shift, y]);
  }
}

function toClosedDegreeRing(ring: LonLat[]): LonLat[] {
  const west = ring.reduce((min, [x]) => Math.min(min, x), Infinity);
  const east = ring.reduce((max, [x]) => Math.max(max, x), -Infinity);
  const shift = roundToTurns((west + east) / 2);
  const points = ring.map(([x, y]): LonLat => [(x - shift) / UNITS_PER_DEG, y / UNITS_PER_DEG]);
  const [startLon] = points[0];
  const [endLon] = points[points.length - 1];
  // Antarctica's ends are a whole turn apart, so it closes by way of the pole.
  if (Math.abs(endLon - startLon) > 180) points.push([endLon, -90], [startLon, -90]);
  points.push(points[0]);
  return points;
}

export async function readShorelines(sourceDirectory: string): Promise<Shoreline[]> {
  const shorelines: Shoreline[] = [];
  for (const { level, segments } of (await readSegments(sourceDirectory)).values()) {
    const isCoast = COAST_LEVELS.includes(level);
    while (segments.length > 0)
      shorelines.push({ isCoast, ring: toClosedDegreeRing(extractRing(segments)) });
  }
  return shorelines;
}
