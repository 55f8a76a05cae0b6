import { MINUTE_MS } from '@fellglow/core/time/durations';

const RETRY_EVERY_MS = 2 * MINUTE_MS;

interface TileQuery {
  state: { data?: { missingTiles: number } };
}

const isComplete = ({ state }: TileQuery) => state.data?.missingTiles === 0;

/** Query options for anything made of tiles: it is tried again until none is missing. */
export const UNTIL_COMPLETE = {
  staleTime: (query: TileQuery) => (isComplete(query) ? Infinity : 0),
  refetchInterval: (query: TileQuery) => !isComplete(query) && RETRY_EVERY_MS,
  refetchOnReconnect: true,
};
