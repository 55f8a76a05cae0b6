import { expect, test, vi } from 'vitest';
import { entitlement } from '@/db/schema/entitlement';
import { testRuntime } from '../../test/testRuntime';
import { checkEntitlement, hasAccess } from './checkEntitlement';

const paidYear = { status: 'active', trialStart: 100, expiresAt: 900 };

async function setUp(answer) {
  const status = vi.fn().mockResolvedValue(answer);
  const nowMs = vi.fn(() => 500);
  return {
    status,
    nowMs,
    runtime: await testRuntime({ entitlements: { status }, clock: { nowMs } }),
  };
}

test.each([
  [null, false],
  [{ ...paidYear, status: 'trial' }, true],
  [paidYear, true],
  [{ ...paidYear, status: 'expired' }, false],
])('%j gives access: %s', async (answer, expected) => {
  expect(await hasAccess((await setUp(answer)).runtime)).toBe(expected);
});

test('a subscriber keeps access while the service is silent, until the year ends', async () => {
  const { status, nowMs, runtime } = await setUp(paidYear);
  await checkEntitlement(runtime);
  expect(await runtime.db.select().from(entitlement)).toMatchObject([paidYear]);

  status.mockRejectedValue(new Error('No signal'));
  expect(await checkEntitlement(runtime)).toEqual(paidYear);
  nowMs.mockReturnValue(900);
  expect(await hasAccess(runtime)).toBe(false);
});

test('a stored row never outranks the service', async () => {
  const { runtime } = await setUp({ ...paidYear, status: 'expired' });
  await runtime.db.insert(entitlement).values({ id: 1, ...paidYear });
  expect(await hasAccess(runtime)).toBe(false);
});

test('a failure with no earlier answer is not taken for a fresh install', async () => {
  const { status, runtime } = await setUp(null);
  status.mockRejectedValue(new Error('Locked'));
  await expect(checkEntitlement(runtime)).rejects.toThrow('Locked');
});
