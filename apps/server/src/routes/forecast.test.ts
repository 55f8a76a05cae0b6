import { gzipSync } from 'node:zlib';
import { SOURCE_IDS } from '@fellglow/core/api/forecast';
import { destination } from '@fellglow/core/geo/geodesy';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@fellglow/core/time/durations';
import { describe, expect, it } from 'vitest';
import { getSourceIds, readError, START_MS, startFixture } from '../../test/fixture';
import { RIDGE, VALLEY, VALLEY_FLOOR_M } from '../../test/sourceBodies';
import { FAULTS, respondWith } from '../../test/sourceServer';

describe('POST /forecast', () => {
  it('reports every configured source as ok', async () => {
    const { api } = await startFixture();
    expect(getSourceIds(await api.getForecast(), 'ok')).toEqual(SOURCE_IDS);
  });

  it('gives each model surface fields from 48 h back to beyond 72 h ahead', async () => {
    const { api } = await startFixture();
    const { models } = await api.getForecast();
    expect(models.map(({ model }) => model)).toEqual(['ecmwf', 'gfs', 'icon']);
    for (const { surface } of models) {
      expect(surface.temperatureC.startMs).toBe(START_MS - 48 * HOUR_MS);
      expect(surface.temperatureC.values.length).toBeGreaterThan(48 + 72);
    }
  });

  it('samples both paths every 25 km to 450 km', async () => {
    const { api } = await startFixture();
    const { dawnPath, duskPath } = await api.getForecast();
    const expectedKm = Array.from({ length: 19 }, (_, index) => 25 * index);
    expect(dawnPath.samples.map(({ distanceKm }) => distanceKm)).toEqual(expectedKm);
    expect(duskPath.samples.map(({ distanceKm }) => distanceKm)).toEqual(expectedKm);
  });

  it('rounds the position to 0.01°', async () => {
    const { api } = await startFixture();
    const forecast = await api.getForecast({ lat: 47.41234, lon: 10.98765 });
    expect(forecast).toMatchObject({ lat: 47.41, lon: 10.99 });
  });

  it('adds the valley-floor columns for a ridge', async () => {
    const { api } = await startFixture();
    const { valley } = await api.getForecast({ lat: RIDGE.lat, lon: 11.01 });
    expect(valley).toMatchObject({ lat: RIDGE.lat, lon: 11.05, elevationM: VALLEY_FLOOR_M });
    expect(valley.models).toHaveLength(3);
  });

  it('omits the valley for a position on the floor', async () => {
    const { api } = await startFixture();
    const forecast = await api.getForecast(VALLEY);
    expect(forecast.valley).toBeNull();
    expect(getSourceIds(forecast, 'none')).toEqual(['valley']);
  });

  it('lists recent METARs within 60 km, nearest first', async () => {
    const { api, sources } = await startFixture();
    const obsTime = START_MS / 1000;
    const stations = [
      { icaoId: 'KM44', lat: 47.8, lon: 11, obsTime },
      { icaoId: 'KM11', lat: 47.5, lon: 11, obsTime },
      { icaoId: 'KM89', lat: 48.2, lon: 11, obsTime },
      { icaoId: 'OLD4', lat: 47.4, lon: 11, obsTime: obsTime - 4 * 3600 },
    ];
    sources.responders.metar = respondWith(200, JSON.stringify(stations));
    const { metars } = await api.getForecast();
    expect(metars.map(({ stationId }) => stationId)).toEqual(['KM11', 'KM44']);
  });

  it('is at most 80 KB gzipped with every part present', async () => {
    const { api } = await startFixture();
    expect(gzipSync(JSON.stringify(await api.getForecast())).length).toBeLessThanOrEqual(80_000);
  });

  it('sends plain JSON to a client that does not accept gzip', async () => {
    const { api } = await startFixture();
    const response = await api.post('/forecast', RIDGE, {
      headers: { 'Accept-Encoding': 'identity' },
    });
    expect(response.headers.get('Content-Encoding')).toBeNull();
    expect(await response.json()).toMatchObject(RIDGE);
  });

  it.each([
    ['the north pole', { lat: 90, lon: 0 }],
    ['the south pole', { lat: -90, lon: 180 }],
    ['the date line', { lat: -16.8, lon: 179.99 }],
  ])('has both paths at %s', async (_name, position) => {
    const { api } = await startFixture();
    const { dawnPath, duskPath } = await api.getForecast(position);
    expect([dawnPath.samples.length, duskPath.samples.length]).toEqual([19, 19]);
  });

  it('wraps the longitudes of a path that crosses the date line', async () => {
    const { api, sources } = await startFixture();
    await api.getForecast({ lat: -16.8, lon: 179.99 });
    const longitudes = sources
      .getRequests('weather')
      .flatMap(({ url }) => url.searchParams.get('longitude').split(',').map(Number));
    expect(Math.max(...longitudes.map(Math.abs))).toBeLessThanOrEqual(180);
  });

  it('splits a METAR box at the date line', async () => {
    const { api, sources } = await startFixture();
    await api.getForecast({ lat: -16.8, lon: 179.99 });
    const boxes = sources.getRequests('metar').map(({ url }) => url.searchParams.get('bbox'));
    expect(boxes.sort()).toEqual(['-17.54,-180.00,-15.46,-179.43', '-17.54,178.43,-15.46,180.00']);
  });

  it('reports a source without a URL as unavailable', async () => {
    const { api } = await startFixture({ env: { KP_URL: '' } });
    expect(getSourceIds(await api.getForecast(), 'unavailable')).toEqual(['kp']);
  });

  it.each([
    [{ lat: 91, lon: 0 }, 'lat'],
    [{ lat: 0, lon: -181 }, 'lon'],
    [{ lat: '47', lon: 11 }, 'lat'],
    [{ lat: 47 }, 'lon'],
    [[], 'body'],
  ])('rejects %j and names %s', async (body, parameter) => {
    const { api } = await startFixture();
    expect(await readError(await api.post('/forecast', body))).toEqual({
      status: 400,
      code: 'invalid_request',
      message: expect.stringContaining(`${parameter}:`),
    });
  });
});

describe('forecast source calls', () => {
  it('makes one set of calls for 200 simultaneous requests for a cold position', async () => {
    const single = await startFixture();
    await single.api.getForecast();
    const { api, sources } = await startFixture();

    const responses = await Promise.all(
      Array.from({ length: 200 }, () => api.post('/forecast', RIDGE)),
    );

    expect(responses.filter(({ ok }) => ok)).toHaveLength(200);
    expect(sources.getRequestCount()).toBe(single.sources.getRequestCount());
  });

  it.each([
    ['Colorado', { lat: 37, lon: -106 }],
    ['the Alps', { lat: 46.8, lon: 10.5 }],
    ['Lofoten', { lat: 67.8, lon: 13 }],
  ])(
    'needs at most a third of 30 × 36 ray cells for 30 spots in 100 km of %s',
    async (_name, corner) => {
      const { api, sources } = await startFixture({ env: { TERRAIN_URL: '' } });
      for (const northKm of [0, 20, 40, 60, 80, 100]) {
        for (const eastKm of [0, 25, 50, 75, 100]) {
          await api.post(
            '/forecast',
            destination(destination(corner, 0, northKm * 1000), 90, eastKm * 1000),
          );
        }
      }
      const rayCells = sources
        .getRequests('weather')
        .filter(({ url }) => url.searchParams.get('models')?.includes(','))
        .flatMap(({ url }) => url.searchParams.get('latitude').split(','));
      expect(rayCells.length).toBeGreaterThan(36);
      expect(rayCells.length).toBeLessThanOrEqual((30 * 36) / 3);
    },
  );

  it('does not refetch the weather within an hour', async () => {
    const { api, clock } = await startFixture();
    await api.getForecast();
    clock.nowMs += 59 * MINUTE_MS;
    expect((await api.getForecast()).fetchedAtMs).toBe(START_MS);
  });

  it('refetches the weather after an hour', async () => {
    const { api, clock } = await startFixture();
    await api.getForecast();
    clock.nowMs += HOUR_MS;
    expect((await api.getForecast()).fetchedAtMs).toBe(START_MS + HOUR_MS);
  });

  it('serves the last good data with its true age when the source fails', async () => {
    const { api, clock, sources } = await startFixture();
    const { models } = await api.getForecast();
    clock.nowMs += 5 * HOUR_MS;
    sources.responders.weather = FAULTS.refusing;

    const forecast = await api.getForecast();

    expect(forecast.models).toEqual(models);
    expect(forecast.fetchedAtMs).toBe(START_MS);
    expect(getSourceIds(forecast, 'stale')).toContain('weather');
  });

  it('does not serve weather that is older than two days', async () => {
    const { api, clock, sources } = await startFixture();
    await api.getForecast();
    clock.nowMs += 2 * DAY_MS;
    sources.responders.weather = FAULTS.refusing;
    expect((await api.getForecast()).models).toEqual([]);
  });

  it('keeps the other models when one fails', async () => {
    const { api, sources } = await startFixture();
    sources.responders.weather = (response, validBody, url) =>
      response.end(url.searchParams.get('models') === 'gfs_seamless' ? '' : validBody);
    expect((await api.getForecast()).models.map(({ model }) => model)).toEqual(['ecmwf', 'icon']);
  });

  it('omits a path that has a cell without data', async () => {
    const { api, sources } = await startFixture();
    sources.responders.weather = (response, validBody) => {
      const json = JSON.parse(validBody.toString());
      if (Array.isArray(json)) delete json.at(-1).hourly;
      response.end(JSON.stringify(json));
    };
    const { dawnPath, duskPath } = await api.getForecast();
    expect(dawnPath).not.toBeNull();
    expect(duskPath).toBeNull();
  });

  it.each([
    ['No data is available for this location', 'none'],
    ['The supplied API key is invalid.', 'unavailable'],
  ])('reports a marine 400 with reason "%s" as %s', async (reason, expectedState) => {
    const { api, sources } = await startFixture();
    sources.responders.marine = respondWith(400, JSON.stringify({ error: true, reason }));
    expect(getSourceIds(await api.getForecast(), expectedState)).toEqual(['sea']);
  });
});
