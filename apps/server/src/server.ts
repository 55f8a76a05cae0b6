import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { HOUR_MS, SECOND_MS } from '@fellglow/core/time/durations';
import type { Logger } from 'pino';
import { createApp } from './app';
import { ConfigError, type Config } from './config';
import { openPostgresStore, type PostgresStore } from './db/postgresStore';
import { openRaster } from './sources/skyBrightness/raster';

const PRUNE_INTERVAL_MS = HOUR_MS;
/** Longer than any request except `POST /ai`. */
const SHUTDOWN_TIMEOUT_MS = 9 * SECOND_MS;
const IDLE_CHECK_INTERVAL_MS = 100;

const HTTP_OPTIONS = {
  /** For receiving a request. The largest body is 64 kB. */
  requestTimeout: 30 * SECOND_MS,
  /** Above the usual 60 s idle timeout of load balancers, so that they close connections first. */
  keepAliveTimeout: 65 * SECOND_MS,
};

/** Reports a failed start-up step as a `ConfigError` for the variables that control it. */
async function attributeFailure<Result>(variables: string, step: Promise<Result>): Promise<Result> {
  try {
    return await step;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new ConfigError(`${variables}: ${message || code}`);
  }
}

async function pruneCache(store: PostgresStore, logger: Logger) {
  try {
    logger.info({ rowCount: await store.pruneExpiredRows(Date.now()) }, 'cache pruned');
  } catch (error) {
    logger.warn({ error }, 'cache pruning failed');
  }
}

/** Stops accepting connections, and waits up to `SHUTDOWN_TIMEOUT_MS` for active requests. */
async function drainConnections(server: Server) {
  // `close` alone would keep a connection alive after its active request has finished.
  const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const timeoutTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(timeoutTimer);
}

/** Migrates the database and listens. Rejects with a `ConfigError`. */
export async function startServer(config: Config, logger: Logger, webDirectory?: string) {
  const { DATABASE_URL, SKY_RASTER_PATH, HOST, PORT } = config;
  if (!DATABASE_URL) throw new ConfigError('DATABASE_URL: is required');
  const skyRaster = SKY_RASTER_PATH
    ? await attributeFailure('SKY_RASTER_PATH', openRaster(SKY_RASTER_PATH))
    : undefined;
  const store = await attributeFailure('DATABASE_URL', openPostgresStore(DATABASE_URL, logger));

  const app = createApp(
    { config, store, logger, skyRaster, fetch, getNowMs: Date.now },
    webDirectory,
  );
  const server = createServer(HTTP_OPTIONS, app).listen(PORT, HOST);
  await attributeFailure('HOST, PORT', once(server, 'listening'));

  const initialPrune = pruneCache(store, logger);
  const pruneTimer = setInterval(() => pruneCache(store, logger), PRUNE_INTERVAL_MS);

  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      clearInterval(pruneTimer);
      await Promise.all([drainConnections(server), initialPrune]);
      await Promise.all([store.close(), skyRaster?.close()]);
    },
  };
}
