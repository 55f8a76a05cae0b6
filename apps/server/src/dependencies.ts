import type { Logger } from 'pino';
import type { CacheStore } from './cache/store';
import type { Config } from './config';
import type { Raster } from './sources/skyBrightness/raster';

export type Fetch = (url: string, init: RequestInit) => Promise<Response>;

/** The server's I/O and clock, injected by an entry point. */
export interface Dependencies {
  config: Config;
  store: CacheStore;
  getNowMs: () => number;
  fetch: Fetch;
  logger: Logger;
  /** Present when SKY_RASTER_PATH is set. */
  skyRaster?: Raster;
}
