import { MINUTE_MS } from '@fellglow/core/time/durations';
import { onlineManager } from '@tanstack/react-query';
import { PENDING_RETRY_DELAY_MS } from './downloadQueue';

const MAX_RETRY_INTERVAL_MS = 5 * MINUTE_MS;

interface TileData {
  missingTiles: number;
}

interface TileQuery {
  state: { data?: TileData; dataUpdateCount: number };
}

const isComplete = ({ state }: TileQuery) => state.data?.missingTiles === 0;

function getRetryIntervalMs(query: TileQuery): number | false {
  if (isComplete(query) || !onlineManager.isOnline()) return false;
  const backoff = 2 ** Math.max(0, query.state.dataUpdateCount - 1);
  return Math.min(MAX_RETRY_INTERVAL_MS, PENDING_RETRY_DELAY_MS * backoff);
}

/** Query options for data made of tiles: refetch, with exponential backoff, until none is missing. */
export const UNTIL_COMPLETE = {
  staleTime: (query: TileQuery) => (isComplete(query) ? Infinity : 0),
  refetchInterval: getRetryIntervalMs,
  refetchOnReconnect: true,
};

/** A `structuralSharing` function: a retry that gains nothing must not restart dependent work. */
export function keepIfNoTileArrived(previous: unknown, next: unknown): unknown {
  const previousCount = (previous as TileData | undefined)?.missingTiles;
  return previousCount === (next as TileData).missingTiles ? previous : next;
}
