import { describe, expect, it } from 'vitest';
import { getSourceIds, readError, startFixture } from '../test/fixture';
import { AI_REQUEST } from '../test/sourceBodies';
import { createDeferredResponder, FAULTS } from '../test/sourceServer';

const SHORT_DEADLINE_MS = 200;
const POLL_OPTIONS = { timeout: 15_000 };
const IMMEDIATE_FAULTS = Object.keys(FAULTS).filter((fault) => fault !== 'slow');

describe.each([
  ['weather', ['weather', 'sunPaths', 'valley', 'recentWeather']],
  ['aerosols', ['aerosols']],
  ['marine', ['sea']],
  ['metar', ['metar']],
  ['kp', ['kp']],
  ['terrain', ['valley']],
])('POST /forecast with a faulty %s source', (source, expectedIds) => {
  it.each(IMMEDIATE_FAULTS)('loses only its own parts when it is %s', async (fault) => {
    const { api, sources } = await startFixture();
    sources.responders[source] = FAULTS[fault];
    expect(getSourceIds(await api.getForecast(), 'unavailable')).toEqual(expectedIds);
  });

  it('responds without its parts when it is slow', async () => {
    const { api, sources } = await startFixture({ sourceDeadlineMs: SHORT_DEADLINE_MS });
    sources.responders[source] = FAULTS.slow;
    await expect
      .poll(async () => getSourceIds(await api.getForecast(), 'unavailable'), POLL_OPTIONS)
      .toEqual(expectedIds);
  });

  it('does not cache the failure', async () => {
    const { api, sources } = await startFixture();
    sources.responders[source] = FAULTS.empty;
    await api.getForecast();
    delete sources.responders[source];
    expect(getSourceIds(await api.getForecast(), 'unavailable')).toEqual([]);
  });
});

describe('isProvisional', () => {
  it('is true while a slow source is still being fetched', async () => {
    const { api, sources } = await startFixture({ sourceDeadlineMs: SHORT_DEADLINE_MS });
    sources.responders.kp = FAULTS.slow;
    expect((await api.getForecast()).isProvisional).toBe(true);
  });

  it('is false once a source has failed', async () => {
    const { api, sources } = await startFixture();
    sources.responders.kp = FAULTS.empty;
    expect((await api.getForecast()).isProvisional).toBe(false);
  });
});

describe.each([
  ['/terrain/9/271/179', 'terrain'],
  ['/features/8/135/89', 'overpass'],
  ['/pois?bbox=11,47.4,11.1,47.5', 'overpass'],
])('GET %s with a faulty source', (path, source) => {
  it.each(IMMEDIATE_FAULTS)('responds with an uncacheable 503 when it is %s', async (fault) => {
    const { api, sources } = await startFixture();
    sources.responders[source] = FAULTS[fault];
    const response = await api.get(path);
    expect(response.headers.get('Cache-Control')).toBe('no-store');
    expect(await readError(response)).toMatchObject({ status: 503, code: 'source_unavailable' });
  });

  it('asks for a retry when it is slow', async () => {
    const { api, sources } = await startFixture({ sourceDeadlineMs: SHORT_DEADLINE_MS });
    sources.responders[source] = FAULTS.slow;
    const response = await api.get(path);
    expect(response.headers.get('Retry-After')).toBe('3');
    expect(await readError(response)).toMatchObject({ status: 503, code: 'source_pending' });
  });

  it('serves a later request from the fetch that missed the deadline', async () => {
    const { api, sources } = await startFixture({ sourceDeadlineMs: SHORT_DEADLINE_MS });
    const { responder, release } = createDeferredResponder();
    sources.responders[source] = responder;
    await api.get(path);

    release();

    await expect.poll(async () => (await api.get(path)).status, POLL_OPTIONS).toBe(200);
    expect(sources.getRequests(source)).toHaveLength(1);
  });
});

describe('POST /ai with a faulty source', () => {
  it.each(IMMEDIATE_FAULTS)('responds with 503 when it is %s', async (fault) => {
    const { api, sources } = await startFixture();
    sources.responders.ai = FAULTS[fault];
    const error = await readError(await api.post('/ai', AI_REQUEST));
    expect(error).toMatchObject({ status: 503, code: 'source_unavailable' });
  });
});
