import { expect, test } from 'vitest';
import {
  expectBand,
  explainScenario,
  formatUtcTime,
  predictScenario,
} from '../../../test/conditionScenario';

const createCirrus = (fromKm = 0, toKm = 0, extraCloud = {}) => ({
  cloud: (km) => ({ high: km <= 100 ? 55 : 0, ...(km >= fromKm && km <= toKm ? extraCloud : {}) }),
});
const FAR_BANK = createCirrus(200, 400, { low: 90 });

test.each([
  ['cirrus overhead and a clear path', createCirrus(), [85, 78, 92]],
  ['overcast with a distant gap', { cloud: (km) => ({ mid: km <= 100 ? 100 : 0 }) }, [60, 50, 69]],
  ['nearby low cloud, which the rays pass above', createCirrus(50, 75, { low: 90 }), [85, 78, 92]],
  ['a distant bank of low cloud', FAR_BANK, [42, 33, 51]],
  ['a distant front', createCirrus(200, 450, { low: 90, mid: 90 }), [14, 7, 21]],
  ['an endless sheet of cirrus', { cloud: () => ({ high: 100 }) }, [24, 16, 32]],
  ['mid overcast everywhere', { cloud: () => ({ mid: 100 }) }, [6, 1, 10]],
  ['cirrus above stratus', { cloud: () => ({ low: 100, high: 55 }) }, [0, 0, 0]],
])('the band for %s', (_, scenario, expected) => {
  expectBand(predictScenario('afterglow', scenario), expected);
});

test('cirrus is lit from 5 to 17 minutes after sunset', () => {
  const { window } = predictScenario('afterglow', createCirrus());
  expect([window.startMs, window.endMs].map(formatUtcTime)).toEqual(['18:19', '18:31']);
});

test('a distant bank moves the suggested time to an earlier ray', () => {
  expect(predictScenario('afterglow', FAR_BANK).suggestedTime).toBeLessThan(
    predictScenario('afterglow', createCirrus()).suggestedTime,
  );
});

test('a distant bank makes the light path the limiting factor', () => {
  expect(predictScenario('afterglow', FAR_BANK).limitingFactor).toBe('lightPath');
});

test('the evidence shows the two lowest rays stopped by a distant bank', () => {
  const [{ canvas, rays, lit }] = explainScenario('afterglow', FAR_BANK).models;
  expect(canvas).toEqual({ kind: 'high', heightKm: 9 });
  expect(rays.map(({ transmission }) => Number(transmission.toFixed(3)))).toEqual([
    1, 1, 1, 0.045, 0.084,
  ]);
  expect(rays[3].blockedAtKm).toEqual([225, 250, 275, 300, 325, 350, 375, 400]);
  expect(lit).toBeCloseTo(0.495, 3);
});
