import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { BackendError } from '@/services/backend';
import { rejectAsPending, rejectAsUnavailable } from '../../test/tileBackend';
import { createDownloadQueue } from './downloadQueue';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

/** Resolves to the reply or to the error. */
async function runDownload(sendRequest) {
  const result = createDownloadQueue(1)(sendRequest).catch((error) => error);
  await vi.runAllTimersAsync();
  return result;
}

test('a request is retried while its source is pending', async () => {
  const sendRequest = vi.fn(async () => 'tile').mockImplementationOnce(rejectAsPending);
  expect(await runDownload(sendRequest)).toBe('tile');
});

test('a source that stays pending fails after five attempts', async () => {
  const sendRequest = vi.fn(rejectAsPending);
  expect(await runDownload(sendRequest)).toMatchObject({ code: 'source_pending' });
  expect(sendRequest).toHaveBeenCalledTimes(5);
});

test('any other failure is not retried', async () => {
  const sendRequest = vi.fn(rejectAsUnavailable);
  await runDownload(sendRequest);
  expect(sendRequest).toHaveBeenCalledOnce();
});

test('a request that is queued behind a timeout is not sent', async () => {
  const enqueueDownload = createDownloadQueue(1);
  const sendRequest = vi.fn().mockRejectedValue(new BackendError('timeout'));
  await Promise.allSettled([enqueueDownload(sendRequest), enqueueDownload(sendRequest)]);
  expect(sendRequest).toHaveBeenCalledOnce();
});
