import { expect, test } from 'vitest';
import {
  createInputs,
  createLevel,
  createPulse,
  explainScenario,
  getTimeMs,
} from '../../test/conditionScenario';
import { createCloudTopReader } from './cloudLayer';

const MORNING_INVERSION = {
  groundM: 450,
  place: { elevationM: 1500 },
  levels: [
    createLevel(1000, { humidityPct: createPulse(0, 10, 99, 40), temperatureC: -1 }),
    createLevel(1250, { humidityPct: 45, temperatureC: 3 }),
    createLevel(2000),
  ],
};
const readCloudTop = createCloudTopReader(createInputs(MORNING_INVERSION));

test('the layer has the top that the cloud inversion’s detail shows', () => {
  const { range } = explainScenario('cloudInversion', MORNING_INVERSION);
  expect(readCloudTop(getTimeMs(6))).toEqual({ ...range, topM: 1130 });
});

test('the layer ends when the valley dries out', () => {
  expect(readCloudTop(getTimeMs(14))).toBeNull();
});

test('there is no layer beyond the forecast', () => {
  expect(readCloudTop(getTimeMs(30 * 24 + 6))).toBeNull();
});
