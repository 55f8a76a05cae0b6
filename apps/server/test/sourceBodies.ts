import { fromTileSpace, type TileId } from '@fellglow/core/geo/tiles';
import { HOUR_MS } from '@fellglow/core/time/durations';
import { encodeTerrarium } from '../src/sources/terrain/terrarium';
import { buildOpenMeteoBody } from './openMeteoBody';

/** The synthetic terrain has a north-south ridge every 0.2° of longitude, with flat valleys between. */
export const RIDGE = { lat: 47.4, lon: 11 };
export const VALLEY = { lat: 47.4, lon: 11.1 };
export const VALLEY_FLOOR_M = 800;
const RIDGE_RELIEF_M = 1200;
const RIDGE_SPACING_DEG = 0.2;
const TILE_SIZE = 256;

export const AI_REQUEST = {
  question: 'When should I be on the ridge?',
  context: {
    task: 'explain' as const,
    language: 'en' as const,
    units: 'metric' as const,
    facts: 'Afterglow 18:42',
    earlierTurns: [],
  },
};

function buildTerrainPng({ z, x, y }: TileId): Promise<Buffer> {
  const rowM = Array.from({ length: TILE_SIZE }, (_, column) => {
    const { lon } = fromTileSpace(x + (column + 0.5) / TILE_SIZE, y, z);
    const phaseRad = (2 * Math.PI * lon) / RIDGE_SPACING_DEG;
    return VALLEY_FLOOR_M + RIDGE_RELIEF_M * Math.max(0, Math.cos(phaseRad));
  });
  return encodeTerrarium(new Int16Array(TILE_SIZE ** 2).map((_, index) => rowM[index % TILE_SIZE]));
}

const OSM_ELEMENTS = [
  { type: 'node', id: 1, lat: 47.41, lon: 11.01, tags: { natural: 'peak', name: 'Hochwanner' } },
  {
    type: 'node',
    id: 2,
    lat: 47.42,
    lon: 11.02,
    tags: { tourism: 'viewpoint', name: 'Ridge View' },
  },
  { type: 'node', id: 3, lat: 47.43, lon: 11.03, tags: { waterway: 'waterfall' } },
];

type BodyBuilder = (url: URL, nowMs: number) => string | Promise<Buffer>;

const buildHourlyBody: BodyBuilder = (url, nowMs) => buildOpenMeteoBody(url.searchParams, nowMs);

/** A valid synthetic body for each source, in its wire format. */
export const BODY_BUILDERS = {
  weather: buildHourlyBody,
  aerosols: buildHourlyBody,
  marine: buildHourlyBody,
  metar: (_url, nowMs) =>
    JSON.stringify([{ icaoId: 'LOWI', lat: 47.26, lon: 11.34, obsTime: nowMs / 1000, temp: 4 }]),
  kp: (_url, nowMs) =>
    JSON.stringify([{ time_tag: new Date(nowMs + HOUR_MS).toISOString(), kp: 3 }]),
  terrain(url) {
    const [z, x, y] = url.pathname.split('/').slice(-3).map(Number);
    return buildTerrainPng({ z, x, y });
  },
  overpass: () => JSON.stringify({ elements: OSM_ELEMENTS }),
  ai: () => JSON.stringify({ choices: [{ message: { content: 'Be there by 18:20.' } }] }),
} satisfies Record<string, BodyBuilder>;

export type SourceName = keyof typeof BODY_BUILDERS;
