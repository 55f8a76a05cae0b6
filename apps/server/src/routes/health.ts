import type { RequestHandler } from 'express';
import type { ServerContext } from '../context';

/** Always 200: an instance without its database still serves, so it must stay in rotation. */
export function createHealthHandler({ sources, store }: ServerContext): RequestHandler {
  return async (_request, response) => {
    const database = await store.checkConnection().then(
      () => 'ok',
      () => 'unavailable',
    );
    const sourceStats = Object.values(sources).map(({ upstream: { name, stats } }) => [
      name,
      { ...stats, billedCallCount: Math.round(stats.billedCallCount) },
    ]);
    response
      .set('Cache-Control', 'no-store')
      .json({ database, sources: Object.fromEntries(sourceStats) });
  };
}
