import { expect, test, vi } from 'vitest';
import { createAiRuntime } from '../../test/aiFixtures';
import { grantConsent, runWithConsent, withdrawConsent } from './consent';

async function expectRefusal(runtime, recipient) {
  const sendRequest = vi.fn();
  await expect(runWithConsent(runtime, recipient, sendRequest)).rejects.toMatchObject({
    failure: 'noConsent',
  });
  expect(sendRequest).not.toHaveBeenCalled();
}

test('sends nothing before consent', async () => {
  const { runtime } = await createAiRuntime();
  await expectRefusal(runtime, 'builtin');
});

test('sends nothing to a recipient that the consent does not name', async () => {
  const { runtime } = await createAiRuntime('builtin');
  await expectRefusal(runtime, 'own-1');
});

test('sends nothing after withdrawal', async () => {
  const { runtime } = await createAiRuntime('builtin');
  await withdrawConsent(runtime);
  await expectRefusal(runtime, 'builtin');
});

test('returns the result with consent', async () => {
  const { runtime } = await createAiRuntime();
  await grantConsent(runtime, 'own-3');
  expect(await runWithConsent(runtime, 'own-3', async () => 'result')).toBe('result');
});

test('withdrawal aborts a request in flight and discards its result', async () => {
  const { runtime } = await createAiRuntime('builtin');
  const resolveOnAbort = (signal) =>
    new Promise((resolve) => signal.addEventListener('abort', resolve));
  const outcome = runWithConsent(runtime, 'builtin', resolveOnAbort).catch((error) => error);
  await withdrawConsent(runtime);
  expect(await outcome).toMatchObject({ failure: 'cancelled' });
});
