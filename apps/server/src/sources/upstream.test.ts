import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@fellglow/core/time/durations';
import { describe, expect, it, vi } from 'vitest';
import { startFixture } from '../../test/fixture';
import { RIDGE } from '../../test/sourceBodies';
import { createDeferredResponder, FAULTS, respondWith } from '../../test/sourceServer';
import { createSources } from './sources';
import { createUpstream } from './upstream';

/** `sendRequest` resolves to the HTTP status, or to the code of the `SourceError`. */
async function startUpstream(options = {}, env = {}) {
  const fixture = await startFixture({ env });
  const defaults = { name: 'kp', baseUrl: fixture.sources.env.KP_URL, concurrency: 1 };
  const upstream = createUpstream(fixture.api.dependencies, { ...defaults, ...options });
  const sendRequest = (request = {}) =>
    upstream
      .sendRequest({ parseResponse: ({ status }) => status, ...request })
      .catch(({ code }) => code);
  return { ...fixture, upstream, sendRequest };
}

describe('createUpstream', () => {
  it('identifies the app and its operator in User-Agent', async () => {
    const { sendRequest, sources } = await startUpstream(
      {},
      { OPERATOR_CONTACT: 'ops@example.com' },
    );
    await sendRequest();
    expect(sources.getRequests('kp')[0].headers['user-agent']).toMatch(
      /^Fellglow\/[\d.]+ \(ops@example\.com\)$/,
    );
  });

  it('queues requests beyond the concurrency limit', async () => {
    const { sendRequest, sources, upstream } = await startUpstream({ concurrency: 2 });
    const { responder, release } = createDeferredResponder();
    sources.responders.kp = responder;
    const statuses = Promise.all([sendRequest(), sendRequest(), sendRequest()]);
    await vi.waitUntil(() => sources.getRequestCount() >= 2, { timeout: 15_000 });
    expect(upstream.stats.requestCount).toBe(2);
    release();
    expect(await statuses).toEqual([200, 200, 200]);
  });

  it("withholds a request that exceeds this minute's quota", async () => {
    const { sendRequest } = await startUpstream({ callsPerMinute: 10, queueTimeoutMs: 50 });
    await sendRequest({ billedCallCount: 8 });
    expect(await sendRequest({ billedCallCount: 3 })).toBe('overloaded');
  });

  it('sends a waiting request when the quota resets', async () => {
    const { sendRequest, clock } = await startUpstream({ callsPerMinute: 1 });
    clock.nowMs += MINUTE_MS - 10;
    await sendRequest();
    const status = sendRequest();
    clock.nowMs += 10;
    expect(await status).toBe(200);
  });

  it('times out when the source does not respond', async () => {
    const { sendRequest, sources } = await startUpstream({ requestTimeoutMs: 50 });
    sources.responders.kp = FAULTS.slow;
    expect(await sendRequest()).toBe('timeout');
  });

  it('times out when the body stalls', async () => {
    const { sendRequest, sources } = await startUpstream({ requestTimeoutMs: 200 });
    sources.responders.kp = (response) => response.write('[');
    expect(await sendRequest()).toBe('timeout');
  });

  it('rejects a body over maxResponseBytes', async () => {
    const { sendRequest } = await startUpstream({ maxResponseBytes: 10 });
    expect(await sendRequest()).toBe('too_large');
  });
});

describe('the back-off after a 429', () => {
  it.each([
    ['the Retry-After header', 'kp', respondWith(429, '', { 'Retry-After': '120' }), 2 * MINUTE_MS],
    ['30 s by default', 'kp', respondWith(429), 30 * SECOND_MS],
    [
      'the rest of an Open-Meteo hour',
      'aerosols',
      respondWith(429, '{"reason":"Hourly API limit"}'),
      HOUR_MS,
    ],
  ])('lasts for %s', async (_name, source, responder, expectedMs) => {
    const { api, clock, sources } = await startFixture();
    const dataset = createSources(api.dependencies)[source];
    const fetchOutcome = () =>
      dataset.fetchValue(RIDGE).then(
        () => 'ok',
        ({ code }) => code,
      );
    sources.responders[source] = responder;
    await fetchOutcome();
    delete sources.responders[source];

    clock.nowMs += expectedMs - 1;
    expect(await fetchOutcome()).toBe('rate_limited');
    clock.nowMs += 1;
    expect(await fetchOutcome()).toBe('ok');
  });
});
