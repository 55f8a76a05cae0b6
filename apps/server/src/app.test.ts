import { describe, expect, it } from 'vitest';
import { readError, startFixture } from '../test/fixture';
import { AI_REQUEST, RIDGE } from '../test/sourceBodies';
import { FAULTS } from '../test/sourceServer';
import { createLogger } from './logger';

const TERRAIN_TILE = '/terrain/13/4348/2867';

describe('request errors', () => {
  it('responds with 404 for an unknown route', async () => {
    const { api } = await startFixture();
    expect(await readError(await api.get('/weather'))).toMatchObject({
      status: 404,
      code: 'not_found',
    });
  });

  it('responds with 400 for invalid JSON', async () => {
    const { api } = await startFixture();
    const error = await readError(await api.post('/forecast', null, { body: '{"lat":' }));
    expect(error).toMatchObject({ status: 400, code: 'invalid_request' });
  });

  it.each([
    ['/forecast', 1024],
    ['/ai', 65_536],
  ])('responds with 413 for a body to %s over %i bytes', async (path, limit) => {
    const { api } = await startFixture();
    expect(await readError(await api.post(path, { padding: 'x'.repeat(limit) }))).toEqual({
      status: 413,
      code: 'too_large',
      message: `body: exceeds the limit of ${limit} bytes`,
    });
  });
});

describe('rate limits', () => {
  const forwardFor = (addresses) => ({ headers: { 'X-Forwarded-For': addresses } });

  it.each([
    ['FORECASTS_PER_MINUTE', (api) => api.post('/forecast', RIDGE)],
    ['TILES_PER_MINUTE', (api) => api.get(TERRAIN_TILE)],
    ['QUESTIONS_PER_MINUTE', (api) => api.post('/ai', AI_REQUEST)],
  ])('responds with 429 and Retry-After beyond %s', async (variable, sendRequest) => {
    const { api } = await startFixture({ env: { [variable]: '1' } });
    await sendRequest(api);
    const response = await sendRequest(api);
    expect(Number(response.headers.get('Retry-After'))).toBeGreaterThan(0);
    expect(await readError(response)).toMatchObject({ status: 429, code: 'rate_limited' });
  });

  it('ignores X-Forwarded-For by default', async () => {
    const { api } = await startFixture({ env: { TILES_PER_MINUTE: '1' } });
    await api.get('/health', forwardFor('192.0.2.1'));
    expect((await api.get('/health', forwardFor('192.0.2.2'))).status).toBe(429);
  });

  it('counts clients separately behind a trusted proxy', async () => {
    const { api } = await startFixture({ env: { TILES_PER_MINUTE: '1', TRUSTED_PROXY_HOPS: '1' } });
    await api.get('/health', forwardFor('192.0.2.1'));
    expect((await api.get('/health', forwardFor('192.0.2.2'))).status).toBe(200);
  });

  it('ignores addresses that the client prepends to X-Forwarded-For', async () => {
    const { api } = await startFixture({ env: { TILES_PER_MINUTE: '1', TRUSTED_PROXY_HOPS: '1' } });
    await api.get('/health', forwardFor('192.0.2.1'));
    expect((await api.get('/health', forwardFor('192.0.2.9, 192.0.2.1'))).status).toBe(429);
  });
});

describe('response headers', () => {
  it.each([
    ['X-Content-Type-Options', 'nosniff'],
    ['X-Powered-By', null],
    ['Content-Encoding', 'gzip'],
    ['Cache-Control', 'public, max-age=2592000'],
  ])('sets %s of a terrain tile to %s', async (name, expected) => {
    const { api } = await startFixture();
    const response = await api.get(TERRAIN_TILE, { headers: { 'Accept-Encoding': 'gzip' } });
    expect(response.headers.get(name)).toBe(expected);
  });

  it.each([
    ['https://app.example.com', 'https://app.example.com'],
    ['https://other.example.com', null],
  ])('answers origin %s with Access-Control-Allow-Origin %s', async (origin, expected) => {
    const { api } = await startFixture({ env: { CORS_ORIGINS: 'https://app.example.com' } });
    const response = await api.get('/health', { headers: { Origin: origin } });
    expect(response.headers.get('Access-Control-Allow-Origin')).toBe(expected);
  });
});

it("reports each source's latest outcome in GET /health", async () => {
  const { api, sources } = await startFixture({ env: { MARINE_URL: '' } });
  sources.responders.kp = FAULTS.refusing;
  await api.getForecast();
  expect(await api.getHealth()).toMatchObject({
    database: 'ok',
    sources: {
      aerosols: { state: 'ok', requestCount: 1, billedCallCount: 1 },
      kp: { state: 'server_error' },
      marine: { state: 'unconfigured' },
      overpass: { state: 'idle' },
    },
  });
});

it('logs no client address, position, tile, question or key', async () => {
  const lines = [];
  const logger = createLogger('debug', { write: (line) => lines.push(line) });
  const { api, sources } = await startFixture({ logger, env: { OPEN_METEO_KEY: 'operator-key' } });
  sources.responders.weather = FAULTS.malformed;
  await api.getForecast({ lat: 47.42, lon: 11.02 });
  await api.get(TERRAIN_TILE);
  await api.get('/pois?bbox=11.02,47.42,11.1,47.5');
  await api.post('/ai', AI_REQUEST);

  await expect.poll(() => lines.join()).toContain('"route":"/ai"');
  expect(lines.join()).not.toMatch(/127\.0\.0\.1|47\.42|11\.02|4348\/|ridge|operator-key/);
});
