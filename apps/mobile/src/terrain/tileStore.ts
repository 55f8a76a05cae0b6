import { featureTileSchema, type FeatureTile } from '@fellglow/core/api/features';
import { TERRAIN_TILE_SIZE, type TerrainTile } from '@fellglow/core/api/terrain';
import { tileKey, type TileId } from '@fellglow/core/geo/tiles';
import { DAY_MS, SECOND_MS } from '@fellglow/core/time/durations';
import { createCacheWriter } from '@/db/cacheWriter';
import type { TileRow } from '@/db/schema/tiles';
import { markTileUsed, readTile, writeTile, type TileAddress } from '@/db/tiles';
import type { Runtime } from '@/runtime/runtime';
import type { Backend } from '@/services/backend';
import { createDownloadQueue } from './downloadQueue';
import { evictTiles } from './eviction';

const WRITES_PER_EVICTION = 64;
const TERRAIN_TILE_BYTES = TERRAIN_TILE_SIZE ** 2 * Int16Array.BYTES_PER_ELEMENT;

interface TileFormat<Tile> {
  kind: TileRow['kind'];
  refreshAfterMs: number;
  /** How long a loaded tile is served from memory. */
  memoryLifetimeMs: number;
  download(backend: Backend, id: TileId): Promise<Tile>;
  encode(tile: Tile): TileRow['body'];
  /** Throws if the stored body is damaged. */
  decode(body: TileRow['body']): Tile;
}

function decodeTerrainTile(body: TileRow['body']): TerrainTile {
  if (typeof body === 'string' || body.length !== TERRAIN_TILE_BYTES) {
    throw new Error(`A terrain tile body must be a blob of ${TERRAIN_TILE_BYTES} bytes.`);
  }
  // Copying aligns the bytes for 16-bit access.
  return new Int16Array(new Uint8Array(body).buffer);
}

// Each kind has its own queue, so that slow map features never hold up heights.
const downloadTerrain = createDownloadQueue(6);
const downloadFeatures = createDownloadQueue(4);

const TERRAIN_FORMAT: TileFormat<TerrainTile> = {
  kind: 'terrain',
  refreshAfterMs: Infinity,
  // Surveys of nearby spots run one after another and share most of their tiles.
  memoryLifetimeMs: 15 * SECOND_MS,
  download: (backend, id) => downloadTerrain(() => backend.terrainTile(id)),
  encode: (tile) => new Uint8Array(tile.buffer, tile.byteOffset, tile.byteLength),
  decode: decodeTerrainTile,
};

const FEATURE_FORMAT: TileFormat<FeatureTile> = {
  kind: 'features',
  refreshAfterMs: 90 * DAY_MS,
  memoryLifetimeMs: 0,
  download: (backend, id) => downloadFeatures(() => backend.featureTile(id)),
  encode: JSON.stringify,
  decode: (body) => featureTileSchema.parse(JSON.parse(body as string)),
};

let writeCount = 0;

async function storeTile({ db, services }: Runtime, address: TileAddress, body: TileRow['body']) {
  await writeTile(db, address, body, services.clock.nowMs());
  if (writeCount++ % WRITES_PER_EVICTION === 0) await evictTiles(db);
}

async function readStoredTile<Tile>(
  { db, services }: Runtime,
  format: TileFormat<Tile>,
  address: TileAddress,
) {
  const row = await readTile(db, address);
  if (!row) return null;
  const nowMs = services.clock.nowMs();
  if (nowMs - row.usedAt > DAY_MS) await markTileUsed(db, address, nowMs).catch(() => undefined);
  return { tile: format.decode(row.body), isStale: nowMs - row.fetchedAt > format.refreshAfterMs };
}

async function readOrDownloadTile<Tile>(runtime: Runtime, format: TileFormat<Tile>, id: TileId) {
  const address = { kind: format.kind, key: tileKey(id) };
  const writeCache = createCacheWriter(runtime.db);
  const stored = await readStoredTile(runtime, format, address).catch(() => null);
  if (stored && !stored.isStale) return stored.tile;
  const tile = await format.download(runtime.services.backend, id).catch(() => null);
  if (tile === null) return stored?.tile ?? null;
  void writeCache(() => storeTile(runtime, address, format.encode(tile)));
  return tile;
}

/** Concurrent requests for one tile share one read and one download. */
function loadTile<Tile>(
  runtime: Runtime,
  format: TileFormat<Tile>,
  id: TileId,
): Promise<Tile | null> {
  return runtime.queryClient
    .fetchQuery({
      queryKey: ['tile', format.kind, tileKey(id)],
      queryFn: () => readOrDownloadTile(runtime, format, id),
      staleTime: ({ state }) => (state.data ? format.memoryLifetimeMs : 0),
      gcTime: format.memoryLifetimeMs,
      structuralSharing: false,
    })
    .catch(() => null);
}

/** From the device, else from the server. Null if it is unavailable. */
export function loadTerrainTile(runtime: Runtime, id: TileId): Promise<TerrainTile | null> {
  return loadTile(runtime, TERRAIN_FORMAT, id);
}

/** From the device, else from the server. Null if it is unavailable. */
export function loadFeatureTile(runtime: Runtime, id: TileId): Promise<FeatureTile | null> {
  return loadTile(runtime, FEATURE_FORMAT, id);
}
