import { DAY_MS } from '@fellglow/core/time/durations';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createDeviceTrial, createTrialStore } from './deviceTrial';

const START_MS = Date.parse('2027-10-21T21:40:00Z');
const getTimeMs = (day) => START_MS + day * DAY_MS;

function createMemoryStore() {
  const values = new Map();
  return createTrialStore({
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => values.set(key, value),
  });
}

/** A new instance, as after an app restart, with the clock at `day` days after `START_MS`. */
const openTrial = (store, day) => createDeviceTrial({ nowMs: () => getTimeMs(day) }, store);

async function createStartedStore() {
  const store = createMemoryStore();
  await openTrial(store, 0).startTrial();
  return store;
}

/** Checks a trial with the clock set to each of `clockDays` in turn. */
async function getRemainingDays(clockDays) {
  const store = await createStartedStore();
  const remainingDays = [];
  for (const day of clockDays) {
    const { expiresAt } = await openTrial(store, day).status();
    remainingDays.push((expiresAt - getTimeMs(day)) / DAY_MS);
  }
  return remainingDays;
}

test('the status is null before the trial starts', async () => {
  expect(await openTrial(createMemoryStore(), 0).status()).toBeNull();
});

test.each([
  [13.999, 'trial'],
  [14, 'expired'],
])('the status on day %s is %s', async (day, status) => {
  const store = await createStartedStore();
  const expected = { status, trialStart: START_MS, expiresAt: getTimeMs(14) };
  expect(await openTrial(store, day).status()).toEqual(expected);
});

test('a second startTrial does not restart the trial', async () => {
  const trial = openTrial(await createStartedStore(), 15);
  await trial.startTrial();
  expect(await trial.status()).toMatchObject({ status: 'expired' });
});

test('an expired trial stays expired when the clock is set back', async () => {
  const store = await createStartedStore();
  await openTrial(store, 15).status();
  expect(await openTrial(store, 1).status()).toMatchObject({ status: 'expired' });
});

test('the trial keeps counting down after the clock is set back', async () => {
  expect(await getRemainingDays([10, 2, 5, 6])).toEqual([4, 4, 1, 0]);
});

test('the trial keeps counting down with the clock set before its start', async () => {
  expect(await getRemainingDays([10, -365, -361])).toEqual([4, 4, 0]);
});

test('a clock reset and its correction use no trial time', async () => {
  expect(await getRemainingDays([3, -10_000, 4])).toEqual([11, 11, 10]);
});

test('no sequence of clock changes increases the remaining time', () =>
  fc.assert(
    fc.asyncProperty(fc.array(fc.integer({ min: -20, max: 20 })), async (clockDays) => {
      const remainingDays = [14, ...(await getRemainingDays(clockDays))];
      expect(remainingDays).toEqual([...remainingDays].sort((a, b) => b - a));
    }),
  ));
