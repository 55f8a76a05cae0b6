import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { ConfigError, readConfig } from './config';
import { createLogger } from './logger';
import { startServer } from './server';

const WEB_DIRECTORY = fileURLToPath(new URL('../../mobile/dist/web', import.meta.url));

/** The listeners stay installed, because npm forwards a terminal's Ctrl-C as a second signal. */
function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

async function runServer() {
  const config = readConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL);
  const hasWebBuild = existsSync(WEB_DIRECTORY);
  const server = await startServer(config, logger, hasWebBuild ? WEB_DIRECTORY : undefined);
  const shutdownSignal = waitForShutdownSignal();
  if (!hasWebBuild) logger.warn('apps/mobile/dist/web is missing: serving the API only');
  if (!config.WEATHER_URL) logger.warn('WEATHER_URL is not set: forecasts contain no weather');
  logger.info({ port: server.port }, 'listening');

  logger.info({ signal: await shutdownSignal }, 'shutting down');
  await server.close();
}

try {
  await runServer();
  // Background fetches would otherwise keep the process alive until their timeouts.
  process.exit(0);
} catch (error) {
  if (!(error instanceof ConfigError)) throw error;
  process.stderr.write(`Invalid configuration (see .env.example):\n${error.message}\n`);
  process.exit(1);
}
