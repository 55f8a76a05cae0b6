import { onlineManager } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { BackendError, failureOf } from '@/services/backend';

/**
 * Runs a few server calls at a time. When one times out, those waiting behind it give up too:
 * otherwise a silent server would cost its whole time-out once for every few tiles.
 */
export function createDownloadQueue(concurrency: number) {
  const limit = pLimit(concurrency);
  let timeoutCount = 0;

  return function download<Reply>(call: () => Promise<Reply>): Promise<Reply> {
    const timeoutsWhenQueued = timeoutCount;
    return limit(async () => {
      if (!onlineManager.isOnline()) throw new BackendError('offline');
      if (timeoutCount > timeoutsWhenQueued) throw new BackendError('timeout');
      try {
        return await call();
      } catch (error) {
        if (failureOf(error) === 'timeout') timeoutCount++;
        throw error;
      }
    });
  };
}
