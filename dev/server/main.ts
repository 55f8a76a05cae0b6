import { openPostgresStore } from '@fellglow/server/db/postgresStore';
import { DEV_SERVER_PORT } from '../shared/serverSwitches';
import { createDevServer, logger } from './createDevServer';

function exitWithError(problem: string, { message, code }: NodeJS.ErrnoException): never {
  console.error(`${problem}: ${message || code}`);
  process.exit(1);
}

async function openDatabase(url: string) {
  const store = await openPostgresStore(url, logger);
  await store.pruneExpiredRows(Date.now());
  return store;
}

const databaseUrl = process.env.DATABASE_URL;
const store = databaseUrl
  ? await openDatabase(databaseUrl).catch((error) =>
      exitWithError('Cannot use DATABASE_URL', error),
    )
  : undefined;

createDevServer(store).listen(DEV_SERVER_PORT, (error) => {
  if (error) exitWithError(`Cannot listen on port ${DEV_SERVER_PORT}`, error);
  const cache = store ? 'PostgreSQL' : 'a Map in memory, since DATABASE_URL is not set';
  console.log(`Sample data at http://localhost:${DEV_SERVER_PORT}, cached in ${cache}.`);
});
