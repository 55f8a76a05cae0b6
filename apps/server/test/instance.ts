import { forecastSchema } from '@fellglow/core/api/forecast';
import type { LatLon } from '@fellglow/core/geo/place';
import { createApp } from '../src/app';
import { readConfig } from '../src/config';
import type { Dependencies } from '../src/dependencies';
import { createLogger } from '../src/logger';
import type { UpstreamStats } from '../src/sources/upstream';
import { listenOnLoopback, postJson } from './loopback';
import { createMemoryStore } from './memoryStore';
import { RIDGE, type SourceName } from './sourceBodies';

/** Long enough that a busy machine cannot make a working source miss it. */
const DEFAULT_DEADLINE_MS = 60_000;

export interface InstanceOptions extends Partial<Omit<Dependencies, 'config'>> {
  env?: Record<string, string>;
  sourceDeadlineMs?: number;
  webDirectory?: string;
}

interface Health {
  database: string;
  sources: Record<SourceName, UpstreamStats>;
}

export function createDependencies(options: InstanceOptions = {}): Dependencies {
  const { env = {}, sourceDeadlineMs = DEFAULT_DEADLINE_MS, ...overrides } = options;
  return {
    config: { ...readConfig(env), sourceDeadlineMs },
    store: createMemoryStore(),
    logger: createLogger('silent'),
    getNowMs: Date.now,
    fetch,
    ...overrides,
  };
}

/** Runs the release app on loopback, and returns a client for it. */
export async function startInstance(options: InstanceOptions) {
  const dependencies = createDependencies(options);
  const { url, close } = await listenOnLoopback(createApp(dependencies, options.webDirectory));
  const get = (path: string, init?: RequestInit) => fetch(url + path, init);
  const post = (path: string, body: unknown, init?: RequestInit) =>
    postJson(url + path, body, init);
  const getJson = async (path: string): Promise<unknown> => (await get(path)).json();
  return {
    url,
    dependencies,
    close,
    get,
    post,
    getJson,
    getHealth: () => getJson('/health') as Promise<Health>,
    async getForecast(position: LatLon = RIDGE) {
      return forecastSchema.parse(await (await post('/forecast', position)).json());
    },
  };
}

export type Instance = Awaited<ReturnType<typeof startInstance>>;
