import { tileAt } from '@fellglow/core/geo/tiles';
import { expect, it, vi } from 'vitest';
import { toStoredPoi, writePoiTile } from '@/db/pois';
import { createFormatter } from '@/i18n/formatter';
import { testRuntime } from '../../test/testRuntime';
import { findLandmark, formatLandmarkName } from './landmark';

const castle = { name: 'Neuschwanstein', lat: 47.5576, lon: 10.7498 };

it('uses an adjacent photo point without loading the gazetteer', async () => {
  const runtime = await testRuntime({});
  const tile = tileAt(castle, 9);
  await writePoiTile(
    runtime.db,
    tile,
    [toStoredPoi({ ...castle, osmId: 'way/1', type: 'castle' }, tile)],
    0,
  );
  const loadGazetteer = vi.fn();
  expect(await findLandmark(runtime, { lat: 47.555, lon: 10.7494 }, loadGazetteer)).toEqual(castle);
  expect(loadGazetteer).not.toHaveBeenCalled();
});

it.each([
  [47.56, 'metric', 'Near Neuschwanstein'],
  [47.6676, 'metric', '12\u00a0km N of Neuschwanstein'],
  [47.4476, 'imperial', '8\u00a0mi S of Neuschwanstein'],
])('names latitude %d in %s units "%s"', (lat, units, expectedName) => {
  const format = createFormatter({ language: 'en', units, zone: 'UTC' });
  expect(formatLandmarkName(castle, { lat, lon: castle.lon }, format)).toBe(expectedName);
});
