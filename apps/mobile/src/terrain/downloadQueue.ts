import { SECOND_MS } from '@fellglow/core/time/durations';
import { onlineManager } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { BackendError, failureOf } from '@/services/backend';

/** The server's Retry-After while it is still fetching a tile from a slow source. */
export const PENDING_RETRY_DELAY_MS = 3 * SECOND_MS;
const MAX_PENDING_RETRY_COUNT = 4;

/** The server continues the fetch, and caches the response when it arrives. */
function isSourcePending(error: unknown): boolean {
  return error instanceof BackendError && error.code === 'source_pending';
}

/**
 * Runs `concurrency` requests at a time, and retries those whose source is pending. When one times
 * out, those queued behind it fail too: otherwise an unresponsive server would cost its whole
 * timeout once for every few tiles.
 */
export function createDownloadQueue(concurrency: number) {
  const limitConcurrency = pLimit(concurrency);
  let timeoutCount = 0;

  function enqueueAttempt<Reply>(sendRequest: () => Promise<Reply>): Promise<Reply> {
    const timeoutCountWhenQueued = timeoutCount;
    return limitConcurrency(async () => {
      if (!onlineManager.isOnline()) throw new BackendError('offline');
      if (timeoutCount > timeoutCountWhenQueued) throw new BackendError('timeout');
      try {
        return await sendRequest();
      } catch (error) {
        if (failureOf(error) === 'timeout') timeoutCount++;
        throw error;
      }
    });
  }

  return async function enqueueDownload<Reply>(sendRequest: () => Promise<Reply>): Promise<Reply> {
    for (let retryCount = 0; ; retryCount++) {
      try {
        return await enqueueAttempt(sendRequest);
      } catch (error) {
        if (!isSourcePending(error) || retryCount === MAX_PENDING_RETRY_COUNT) throw error;
      }
      await new Promise((resolve) => setTimeout(resolve, PENDING_RETRY_DELAY_MS));
    }
  };
}
