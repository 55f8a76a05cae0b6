import { expect, test } from 'vitest';
import { formatUtcTime } from '../../test/conditionScenario';
import { createPrediction } from '../../test/samplePrediction';
import { getDepartureTimeMs } from './departure';

test('the departure allows for travel and 30 minutes of setup, rounded down', () => {
  expect(formatUtcTime(getDepartureTimeMs(createPrediction(), 42))).toBe('17:15');
});

test('an arriveEarly event is reached 20 minutes before its window', () => {
  expect(formatUtcTime(getDepartureTimeMs(createPrediction({ notes: ['arriveEarly'] }), 0))).toBe(
    '17:55',
  );
});
