import { featureTileSchema, type FeatureTile } from '@fellglow/core/api/features';
import { TERRAIN_TILE_SIZE, type TerrainTile } from '@fellglow/core/api/terrain';
import { tileKey, type TileId } from '@fellglow/core/geo/tiles';
import { DAY_MS } from '@fellglow/core/time/durations';
import type { TileRow } from '@/db/schema/tiles';
import { markTileUsed, readTile, writeTile, type TileAddress } from '@/db/tiles';
import type { Runtime } from '@/runtime/runtime';
import type { Backend } from '@/services/backend';
import { createDownloadQueue } from './downloadQueue';
import { evictSpareSurveys, evictSpareTiles } from './eviction';

const EVICT_EVERY_WRITES = 64;

interface TileFormat<Tile> {
  kind: TileRow['kind'];
  refreshAfterMs: number;
  download(backend: Backend, id: TileId): Promise<Tile>;
  encode(tile: Tile): TileRow['body'];
  /** Throws if the stored body is damaged. */
  decode(body: TileRow['body']): Tile;
}

// Each kind has its own queue, so that slow map features never hold up heights.
const downloadTerrain = createDownloadQueue(6);
const downloadFeatures = createDownloadQueue(4);

const TERRAIN: TileFormat<TerrainTile> = {
  kind: 'terrain',
  refreshAfterMs: Infinity,
  download: (backend, id) => downloadTerrain(() => backend.terrainTile(id)),
  encode: (tile) => new Uint8Array(tile.buffer, tile.byteOffset, tile.byteLength),
  decode: (body) =>
    new Int16Array(new Uint8Array(body as Uint8Array).buffer, 0, TERRAIN_TILE_SIZE ** 2),
};

const FEATURES: TileFormat<FeatureTile> = {
  kind: 'features',
  refreshAfterMs: 90 * DAY_MS,
  download: (backend, id) => downloadFeatures(() => backend.featureTile(id)),
  encode: JSON.stringify,
  decode: (body) => featureTileSchema.parse(JSON.parse(body as string)),
};

let writeCount = 0;

async function store({ db, services }: Runtime, address: TileAddress, body: TileRow['body']) {
  if (writeCount++ % EVICT_EVERY_WRITES === 0) {
    await evictSpareTiles(db);
    await evictSpareSurveys(db);
  }
  await writeTile(db, address, body, services.clock.nowMs());
}

async function readStored<Tile>(
  { db, services }: Runtime,
  format: TileFormat<Tile>,
  address: TileAddress,
) {
  const row = await readTile(db, address);
  if (!row) return null;
  const nowMs = services.clock.nowMs();
  if (nowMs - row.usedAt > DAY_MS) await markTileUsed(db, address, nowMs).catch(() => undefined);
  return { tile: format.decode(row.body), isDue: nowMs - row.fetchedAt > format.refreshAfterMs };
}

async function readThrough<Tile>(runtime: Runtime, format: TileFormat<Tile>, id: TileId) {
  const address = { kind: format.kind, key: tileKey(id) };
  const stored = await readStored(runtime, format, address).catch(() => null);
  if (stored && !stored.isDue) return stored.tile;
  const tile = await format.download(runtime.services.backend, id).catch(() => null);
  if (tile === null) return stored?.tile ?? null;
  // With a full disk the tile is still good for now.
  await store(runtime, address, format.encode(tile)).catch(() => undefined);
  return tile;
}

/** Callers who want the same tile at the same time share one read and one download. */
function loadTile<Tile>(
  runtime: Runtime,
  format: TileFormat<Tile>,
  id: TileId,
): Promise<Tile | null> {
  return runtime.queryClient
    .fetchQuery({
      queryKey: ['tile', format.kind, tileKey(id)],
      queryFn: () => readThrough(runtime, format, id),
      staleTime: 0,
      gcTime: 0,
      structuralSharing: false,
    })
    .catch(() => null);
}

/** From the device, else from the server. Null if it is not to be had. */
export function loadTerrainTile(runtime: Runtime, id: TileId): Promise<TerrainTile | null> {
  return loadTile(runtime, TERRAIN, id);
}

/** From the device, else from the server. Null if it is not to be had. */
export function loadFeatureTile(runtime: Runtime, id: TileId): Promise<FeatureTile | null> {
  return loadTile(runtime, FEATURES, id);
}
