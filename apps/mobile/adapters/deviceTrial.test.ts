import { DAY_MS } from '@fellglow/core/time/durations';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createDeviceTrial, trialStoreIn } from './deviceTrial';

const START_MS = Date.parse('2027-10-21T21:40:00Z');
const onDay = (day) => START_MS + day * DAY_MS;

/** Each call opens the app afresh, with the clock at that day of the trial. */
function phone() {
  const texts = new Map();
  const storage = {
    getItem: (key) => texts.get(key) ?? null,
    setItem: (key, text) => texts.set(key, text),
  };
  return (day) => createDeviceTrial({ nowMs: () => onDay(day) }, trialStoreIn(storage));
}

async function daysLeftOn(days) {
  const openOn = phone();
  await openOn(0).startTrial();
  const left = [];
  for (const day of days) left.push(((await openOn(day).status()).expiresAt - onDay(day)) / DAY_MS);
  return left;
}

test('the trial lasts 14 days from its start, and starts only once', async () => {
  const openOn = phone();
  expect(await openOn(-3).status()).toBeNull();
  await openOn(0).startTrial();
  const dates = { trialStart: START_MS, expiresAt: onDay(14) };
  expect(await openOn(13.999).status()).toEqual({ status: 'trial', ...dates });
  await openOn(14).startTrial();
  expect(await openOn(14).status()).toEqual({ status: 'expired', ...dates });
  expect(await openOn(1).status()).toMatchObject({ status: 'expired' });
});

test('a clock that was set back returns no time, and the trial runs on', async () => {
  expect(await daysLeftOn([10, 2, 5, 6])).toEqual([4, 4, 1, 0]);
  expect(await daysLeftOn([10, -365, -361])).toEqual([4, 4, 0]);
});

test('a clock that was reset and then repaired costs no time', async () => {
  expect(await daysLeftOn([3, -10_000, 4])).toEqual([11, 11, 10]);
});

test('no series of clock changes adds time', () =>
  fc.assert(
    fc.asyncProperty(fc.array(fc.integer({ min: -20, max: 20 })), async (days) => {
      const left = [14, ...(await daysLeftOn(days))];
      expect(left).toEqual([...left].sort((a, b) => b - a));
    }),
  ));
