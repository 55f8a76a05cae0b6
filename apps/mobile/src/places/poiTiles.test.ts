import { POI_TYPES } from '@fellglow/core/api/pois';
import { tileAt } from '@fellglow/core/geo/tiles';
import { DAY_MS } from '@fellglow/core/time/durations';
import { describe, expect, it, vi } from 'vitest';
import { listPoiTileSizes, searchPois } from '@/db/pois';
import { poiTiles } from '@/db/schema/poiTiles';
import { BackendError } from '@/services/backend';
import { testRuntime } from '../../test/testRuntime';
import { rejectAsPending, rejectAsUnavailable, skipDelays } from '../../test/tileBackend';
import { getPoiTileQuery } from './poiTiles';

const ridge = { osmId: 'node/1', name: 'Große Aussicht', lat: 47.1, lon: 11.2, type: 'viewpoint' };
const falls = { osmId: 'node/2', name: null, lat: 47.2, lon: 11.2, type: 'waterfall' };
const tile = tileAt(ridge, 9);

/** Starts the app on day `dayCount`, on `db` if given, and loads the tile. */
async function loadTile(pois, { db, dayCount = 0 } = {}) {
  const runtime = await testRuntime(
    { backend: { pois }, clock: { nowMs: () => dayCount * DAY_MS } },
    db,
  );
  const points = await runtime.queryClient.fetchQuery(getPoiTileQuery(runtime, tile));
  return { db: runtime.db, ids: points.map(({ osmId }) => osmId) };
}

describe('getPoiTileQuery', () => {
  it('does not download an empty tile twice', async () => {
    const pois = vi.fn(async () => []);
    const { db } = await loadTile(pois);
    await loadTile(pois, { db, dayCount: 29 });
    expect(pois).toHaveBeenCalledOnce();
  });

  it('replaces the points of an expired tile', async () => {
    const { db } = await loadTile(async () => [ridge]);
    await loadTile(async () => [falls], { db, dayCount: 31 });
    expect((await loadTile(rejectAsUnavailable, { db, dayCount: 32 })).ids).toEqual([falls.osmId]);
  });

  it('keeps an expired tile when the download fails', async () => {
    const { db } = await loadTile(async () => [ridge]);
    expect((await loadTile(rejectAsUnavailable, { db, dayCount: 31 })).ids).toEqual([ridge.osmId]);
  });

  it('keeps a full cache at 500 tiles after a download', async () => {
    const { db } = await testRuntime({});
    const rows = Array.from({ length: 500 }, (_, index) => ({ key: `9/0/${index}`, fetchedAt: 0 }));
    await db.insert(poiTiles).values(rows);
    await loadTile(async () => [ridge], { db, dayCount: 1 });
    expect(await listPoiTileSizes(db)).toHaveLength(500);
  });

  it('rejects when nothing is stored and the download fails', async () => {
    await expect(loadTile(rejectAsUnavailable)).rejects.toThrow(BackendError);
  });

  it('retries while the source is pending', async () => {
    skipDelays();
    const pois = vi.fn(async () => [ridge]).mockImplementationOnce(rejectAsPending);
    expect((await loadTile(pois)).ids).toEqual([ridge.osmId]);
  });
});

describe('searchPois', () => {
  async function searchIds(options) {
    const { db } = await loadTile(async () => [ridge, falls]);
    const defaults = {
      text: 'none',
      matchedTypes: [],
      allowedTypes: POI_TYPES,
      origin: falls,
      limit: 6,
    };
    return (await searchPois(db, { ...defaults, ...options })).map(({ osmId }) => osmId);
  }

  it('matches a folded word prefix', async () => {
    expect(await searchIds({ text: 'GROSSE aus' })).toEqual([ridge.osmId]);
  });

  it('does not treat "%" as a wildcard', async () => {
    expect(await searchIds({ text: 'g%t' })).toEqual([]);
  });

  it('lists the points of the matched types, nearest first', async () => {
    expect(await searchIds({ matchedTypes: POI_TYPES })).toEqual([falls.osmId, ridge.osmId]);
  });

  it('omits the types that the filter excludes', async () => {
    expect(await searchIds({ text: 'aussicht', allowedTypes: ['castle'] })).toEqual([]);
  });
});
