import { expect, test, vi } from 'vitest';
import { entitlement } from '@/db/schema/entitlement';
import { testRuntime } from '../../test/testRuntime';
import { checkEntitlement, hasAccess } from './checkEntitlement';

const SUBSCRIPTION = { status: 'active', trialStart: 100, expiresAt: 900 };

async function createFixture(initialEntitlement) {
  const status = vi.fn().mockResolvedValue(initialEntitlement);
  const nowMs = vi.fn(() => 500);
  const runtime = await testRuntime({ entitlements: { status }, clock: { nowMs } });
  return { status, nowMs, runtime };
}

test.each([
  [null, false],
  [{ ...SUBSCRIPTION, status: 'trial' }, true],
  [SUBSCRIPTION, true],
  [{ ...SUBSCRIPTION, status: 'expired' }, false],
])('hasAccess for %j is %s', async (currentEntitlement, expected) => {
  const { runtime } = await createFixture(currentEntitlement);
  expect(await hasAccess(runtime)).toBe(expected);
});

test('the cached entitlement applies while the service rejects', async () => {
  const { status, runtime } = await createFixture(SUBSCRIPTION);
  await checkEntitlement(runtime);
  status.mockRejectedValue(new Error('Network error'));
  expect(await checkEntitlement(runtime)).toEqual(SUBSCRIPTION);
});

test('the cached entitlement expires at its expiresAt', async () => {
  const { status, nowMs, runtime } = await createFixture(SUBSCRIPTION);
  await checkEntitlement(runtime);
  status.mockRejectedValue(new Error('Network error'));
  nowMs.mockReturnValue(SUBSCRIPTION.expiresAt);
  expect(await hasAccess(runtime)).toBe(false);
});

test('the service takes precedence over the cache', async () => {
  const { runtime } = await createFixture({ ...SUBSCRIPTION, status: 'expired' });
  await runtime.db.insert(entitlement).values({ id: 1, ...SUBSCRIPTION });
  expect(await hasAccess(runtime)).toBe(false);
});

test('a failed cache write does not deny access', async () => {
  const { runtime } = await createFixture(SUBSCRIPTION);
  await runtime.db.run('pragma query_only = on');
  expect(await hasAccess(runtime)).toBe(true);
});

test('a rejection with an empty cache is an error, not a fresh install', async () => {
  const { status, runtime } = await createFixture(null);
  status.mockRejectedValue(new Error('Keychain is locked'));
  await expect(checkEntitlement(runtime)).rejects.toThrow('Keychain is locked');
});
