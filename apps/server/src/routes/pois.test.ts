import { tileBounds } from '@fellglow/core/geo/tiles';
import { describe, expect, it } from 'vitest';
import { readError, startFixture } from '../../test/fixture';

const BBOX = '11,47.4,11.1,47.5';

const getIds = (pois) => pois.map(({ osmId }) => osmId);

describe('GET /pois', () => {
  it('responds with every type when type is empty', async () => {
    const { api } = await startFixture();
    expect(await api.getJson(`/pois?bbox=${BBOX}&type=`)).toEqual([
      { osmId: 'node/2', name: 'Ridge View', lat: 47.42, lon: 11.02, type: 'viewpoint' },
      { osmId: 'node/3', name: null, lat: 47.43, lon: 11.03, type: 'waterfall' },
    ]);
  });

  it('filters by a list of types', async () => {
    const { api } = await startFixture();
    expect(getIds(await api.getJson(`/pois?bbox=${BBOX}&type=castle,waterfall`))).toEqual([
      'node/3',
    ]);
  });

  it('omits the points of a tile that lie outside bbox', async () => {
    const { api } = await startFixture();
    expect(getIds(await api.getJson('/pois?bbox=11,47.4,11.025,47.5'))).toEqual(['node/2']);
  });

  it('shares one fetch between boxes in the same tile', async () => {
    const { api, sources } = await startFixture();
    await api.get(`/pois?bbox=${BBOX}`);
    await api.get('/pois?bbox=10.8,47.2,10.9,47.3&type=castle');
    expect(sources.getRequests('overpass')).toHaveLength(1);
  });

  it('fetches one tile for the exact bounds of that tile', async () => {
    const { api, sources } = await startFixture();
    const { west, south, east, north } = tileBounds({ z: 9, x: 271, y: 179 });
    await api.get(`/pois?bbox=${[west, south, east, north]}`);
    expect(sources.getRequests('overpass')).toHaveLength(1);
  });

  it('fetches both sides of the date line when west exceeds east', async () => {
    const { api, sources } = await startFixture();
    await api.get('/pois?bbox=179.9,-16.8,-179.9,-16.7');
    expect(sources.getRequests('overpass')).toHaveLength(2);
  });

  it.each([
    ['', 'bbox'],
    ['bbox=11,47,12', 'bbox'],
    ['bbox=,,,', 'bbox'],
    ['bbox=a,b,c,d', 'bbox'],
    ['bbox=11,48,12,47', 'south must not exceed north'],
    ['bbox=-180,-90,180,90', 'at most 16 tiles'],
    ['bbox=8,45,12,48', 'at most 16 tiles'],
    [`bbox=${BBOX}&type=pub`, 'type'],
  ])('rejects the query "%s"', async (query, expectedText) => {
    const { api } = await startFixture();
    const error = await readError(await api.get(`/pois?${query}`));
    expect(error).toMatchObject({ status: 400, message: expect.stringContaining(expectedText) });
  });
});
