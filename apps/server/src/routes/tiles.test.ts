import { DAY_MS } from '@fellglow/core/time/durations';
import { describe, expect, it } from 'vitest';
import { readError, startFixture } from '../../test/fixture';
import { VALLEY_FLOOR_M } from '../../test/sourceBodies';
import { FAULTS, respondWith } from '../../test/sourceServer';
import { decodeTerrarium } from '../sources/terrain/terrarium';

const VALLEY_TILE = '/terrain/13/4348/2867';
const PEAK_TILE = '/features/8/135/89';

const readHeights = async (response) => new Int16Array(await response.arrayBuffer());

describe('GET /terrain', () => {
  it('responds with 256 × 256 heights in metres', async () => {
    const { api } = await startFixture();
    const heights = await readHeights(await api.get(VALLEY_TILE));
    expect(heights).toHaveLength(256 * 256);
    expect(new Set(heights)).toEqual(new Set([VALLEY_FLOOR_M]));
  });

  it('encodes the same heights in the PNG', async () => {
    const { api } = await startFixture();
    const png = await (await api.get('/terrain/9/271/179.png')).arrayBuffer();
    const expected = await readHeights(await api.get('/terrain/9/271/179'));
    expect((await decodeTerrarium(Buffer.from(png))).join()).toBe(expected.join());
  });

  it('falls back to an ancestor where the source has no tile', async () => {
    const { api, sources } = await startFixture();
    sources.responders.terrain = (response, validBody, url) =>
      response.writeHead(url.pathname.startsWith('/terrain/13/') ? 404 : 200).end(validBody);
    const heights = await readHeights(await api.get(VALLEY_TILE));
    expect(new Set(heights)).toEqual(new Set([VALLEY_FLOOR_M]));
  });

  it('is unavailable when every zoom gives 404', async () => {
    const { api, sources } = await startFixture();
    sources.responders.terrain = respondWith(404);
    expect((await readError(await api.get(VALLEY_TILE))).code).toBe('source_unavailable');
  });

  it('is unconfigured without TERRAIN_URL', async () => {
    const { api } = await startFixture({ env: { TERRAIN_URL: '' } });
    expect((await readError(await api.get(VALLEY_TILE))).code).toBe('source_unconfigured');
  });
});

describe('GET /features', () => {
  it('responds with the layer of the requested zoom', async () => {
    const { api } = await startFixture();
    expect(await api.getJson(PEAK_TILE)).toEqual({
      peaks: [{ id: 'node/1', name: 'Hochwanner', lat: 47.41, lon: 11.01, elevationM: null }],
      water: [],
      coastlines: [],
      paths: [],
      buildings: [],
    });
  });

  it('sends the tile to Overpass as south,west,north,east', async () => {
    const { api, sources } = await startFixture();
    await api.get(PEAK_TILE);
    const query = new URLSearchParams(sources.getRequests('overpass')[0].body).get('data');
    expect(query).toContain('(47.0401821,9.8437500,47.9899217,11.2500000)');
  });

  it('does not cache a 200 with a runtime-error remark', async () => {
    const { api, sources } = await startFixture();
    const body = JSON.stringify({ elements: [], remark: 'runtime error: Query timed out' });
    sources.responders.overpass = respondWith(200, body);
    expect((await api.get(PEAK_TILE)).status).toBe(503);
    delete sources.responders.overpass;
    expect((await api.getJson(PEAK_TILE)).peaks).toHaveLength(1);
  });

  it('serves an expired tile without waiting for its refetch', async () => {
    const { api, clock, sources } = await startFixture({ sourceDeadlineMs: DAY_MS });
    await api.get(PEAK_TILE);
    clock.nowMs += 31 * DAY_MS;
    sources.responders.overpass = FAULTS.slow;
    expect((await api.getJson(PEAK_TILE)).peaks).toHaveLength(1);
    expect((await api.getHealth()).sources.overpass).toMatchObject({
      state: 'ok',
      requestCount: 2,
    });
  });
});

it.each([
  ['/terrain/14/0/0', 'z: must be at most 13'],
  ['/terrain/2/4/0', 'x: must be less than 2^z'],
  ['/terrain/2/0/4.png', 'y: must be less than 2^z'],
  ['/terrain/2/-1/0', 'x: must be an integer from 0 to 99999'],
  ['/terrain/2/0/1.5', 'y: must be an integer from 0 to 99999'],
  ['/features/9/0/0', 'z: must be one of 8, 12, 14'],
])('rejects GET %s', async (path, message) => {
  const { api } = await startFixture();
  expect(await readError(await api.get(path))).toEqual({
    status: 400,
    code: 'invalid_request',
    message,
  });
});
