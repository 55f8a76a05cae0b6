import { describe, expect, test } from 'vitest';
import { getTimeMs } from '../../test/conditionScenario';
import { createPrediction } from '../../test/samplePrediction';
import { findMatches, hasCollapsed, selectSpotRules } from './rules';

const SPOT = { id: 'lake', lat: 47, lon: 0 };
const ORIGIN_111_KM_AWAY = { lat: 48, lon: 0 };
const RULE = {
  spotIds: ['lake'],
  conditions: ['afterglow', 'alpenglow'],
  minConfidence: 60,
  radiusKm: null,
  enabled: true,
};

function listMatches(badges, nowMs = getTimeMs(0)) {
  return [...findMatches([RULE], SPOT.id, badges, nowMs)];
}

describe('selectSpotRules', () => {
  test.each([
    ['is disabled', { enabled: false }],
    ['lists other spots', { spotIds: ['ridge'] }],
    ['has a smaller radius', { radiusKm: 100 }],
  ])('omits a rule that %s', (_, overrides) => {
    expect(selectSpotRules([{ ...RULE, ...overrides }], SPOT, ORIGIN_111_KM_AWAY)).toEqual([]);
  });

  test('keeps a rule whose radius contains the spot', () => {
    expect(selectSpotRules([{ ...RULE, radiusKm: 120 }], SPOT, ORIGIN_111_KM_AWAY)).toHaveLength(1);
  });

  test('ignores the radius without an origin', () => {
    expect(selectSpotRules([{ ...RULE, radiusKm: 1 }], SPOT, null)).toHaveLength(1);
  });
});

describe('findMatches', () => {
  test('keys an event at the minimum by condition, spot and date', () => {
    const badge = createPrediction({ central: 60 });
    expect(listMatches([badge])).toEqual([['afterglow/lake/2027-03-21', badge]]);
  });

  test('compares the central estimate, not the top of the band', () => {
    expect(listMatches([createPrediction({ confLow: 5, central: 38, confHigh: 70 })])).toEqual([]);
  });

  test('omits other conditions', () => {
    expect(listMatches([createPrediction({ condition: 'rainbow' })])).toEqual([]);
  });

  test('omits an event whose suggested time has passed', () => {
    expect(listMatches([createPrediction()], getTimeMs(18.6))).toEqual([]);
  });

  test('keeps the likelier of a morning and an evening on one date', () => {
    const morning = createPrediction({ condition: 'alpenglow', part: 'morning', central: 65 });
    const evening = createPrediction({ condition: 'alpenglow', part: 'evening', central: 80 });
    expect(listMatches([morning, evening])).toEqual([['alpenglow/lake/2027-03-21', evening]]);
  });
});

test.each([
  ['an estimate just under the minimum', createPrediction({ central: 55 }), false],
  ['an estimate under two thirds of the minimum', createPrediction({ central: 39 }), true],
  ['an impossible event', { reason: 'impossible', gate: 'noWater' }, true],
  ['missing data', { reason: 'unavailable', input: 'cloudLayers' }, false],
])('hasCollapsed for %s', (_, latest, expected) => {
  expect(hasCollapsed(latest, 60)).toBe(expected);
});
