import { expect, test } from 'vitest';
import {
  createPulse,
  formatUtcTime,
  getTimeMs,
  LAKE,
  predictScenario,
} from '../../../test/conditionScenario';

const createCalm = (fromHours, toHours) => ({
  windMps: createPulse(fromHours, toHours, 0.5, 6),
  gustMps: 1,
});
const predictReflection = (scenario) =>
  predictScenario('reflectingWater', { waterside: LAKE, ...scenario });

test('among equally good times, the preferred one is suggested to the minute', () => {
  expect(formatUtcTime(predictReflection({ surface: createCalm(0, 24) }).suggestedTime)).toBe(
    '06:02',
  );
});

test('the window is the run of times that stay near the peak', () => {
  const { window } = predictReflection({ surface: createCalm(9, 12) });
  expect([window.startMs, window.endMs].map(formatUtcTime)).toEqual(['09:50', '12:10']);
});

test('a forecast fetched at noon suggests the evening in place of the past morning', () => {
  const prediction = predictReflection({
    surface: createCalm(0, 24),
    forecast: { fetchedAtMs: getTimeMs(12) },
  });
  expect(formatUtcTime(prediction.suggestedTime)).toBe('18:14');
});

test('a past event keeps its time when the rest of the day has no chance', () => {
  const prediction = predictReflection({
    surface: createCalm(0, 8),
    forecast: { fetchedAtMs: getTimeMs(12) },
  });
  expect(formatUtcTime(prediction.suggestedTime)).toBe('06:02');
});

test('a model that is an hour late still agrees', () => {
  const models = { gfs: { surface: createCalm(10, 11) } };
  expect(predictReflection({ surface: createCalm(9, 10), models }).agreement).toBe(100);
});
