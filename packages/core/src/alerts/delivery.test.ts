import { expect, test } from 'vitest';
import { getTimeMs } from '../../test/conditionScenario';
import { createPrediction } from '../../test/samplePrediction';
import { planNotifications } from './delivery';

const OPTIONS = { nowMs: getTimeMs(2), quietHours: null, zone: 'UTC', accessExpiresAtMs: null };
const QUIET_OPTIONS = { ...OPTIONS, quietHours: { startMinute: 0, endMinute: 7 * 60 } };

/** The central estimate rises with the index. */
function createEvents(count, overrides) {
  return Array.from({ length: count }, (_, index) => ({
    key: `event-${index}`,
    prediction: createPrediction({ central: 60 + index, ...overrides }),
    forecastFetchedAt: getTimeMs(2),
  }));
}

test('four events get four notifications', () => {
  expect(planNotifications(createEvents(4), OPTIONS)).toHaveLength(4);
});

test('five events become one digest, best first', () => {
  const events = createEvents(5);
  expect(planNotifications(events, OPTIONS)).toEqual([
    { key: 'digest/event-4', deliverAtMs: null, events: [...events].reverse() },
  ]);
});

test('quiet hours defer a notification to their end', () => {
  expect(planNotifications(createEvents(1), QUIET_OPTIONS)[0].deliverAtMs).toBe(getTimeMs(7));
});

test('an event that passes during quiet hours is omitted', () => {
  expect(
    planNotifications(createEvents(1, { suggestedTime: getTimeMs(6) }), QUIET_OPTIONS),
  ).toEqual([]);
});

test('nothing is deferred past the end of the entitlement', () => {
  expect(
    planNotifications(createEvents(1), { ...QUIET_OPTIONS, accessExpiresAtMs: getTimeMs(5) }),
  ).toEqual([]);
});

test('an event from a forecast older than 12 hours is omitted', () => {
  expect(planNotifications(createEvents(1), { ...OPTIONS, nowMs: getTimeMs(14.5) })).toEqual([]);
});
