import type { ErrorReply } from '@fellglow/core/api/errors';
import type { Forecast } from '@fellglow/core/api/forecast';
import { onTestFinished } from 'vitest';
import { startInstance, type InstanceOptions } from './instance';
import { startSourceServer } from './sourceServer';

export const START_MS = Date.UTC(2027, 9, 21, 12);

/** Loopback sources, a settable clock and one server instance. All close when the test ends. */
export async function startFixture(options: InstanceOptions = {}) {
  const clock = { nowMs: START_MS };
  const getNowMs = () => clock.nowMs;
  const sources = await startSourceServer(getNowMs);
  onTestFinished(sources.close);

  async function addInstance({ env, ...overrides }: InstanceOptions = {}) {
    const instance = await startInstance({
      getNowMs,
      env: { ...sources.env, ...env },
      ...overrides,
    });
    onTestFinished(instance.close);
    return instance;
  }
  return { clock, sources, addInstance, api: await addInstance(options) };
}

export function getSourceIds(forecast: Forecast, state: Forecast['sources'][number]['state']) {
  return forecast.sources.filter((source) => source.state === state).map(({ id }) => id);
}

export async function readError(response: Response) {
  const { error } = (await response.json()) as ErrorReply;
  return { status: response.status, ...error };
}

/** A buffered source response. A `body` that is not a string is serialised as JSON. */
export function createResponse(body: unknown, status = 200) {
  return { status, body: Buffer.from(typeof body === 'string' ? body : JSON.stringify(body)) };
}
