import { expect, test } from 'vitest';
import { getTimeMs } from '../../test/conditionScenario';
import { createPrediction } from '../../test/samplePrediction';
import { listPeriods } from './periods';
import { rankSpots, rateSpot } from './rating';

const PLACE = { lat: 47, lon: 0, name: null, elevationM: 0, zone: 'UTC' };
/** At 00:00, index 0 is the night that is in progress. */
const [DAWN, DAY, DUSK, NIGHT] = [1, 2, 3, 4];

function rateBadges(badges, options = {}) {
  const {
    place,
    travelMinutes = null,
    untilMs = getTimeMs(72),
    conditions = [],
    unavailableConditions = [],
    nowMs = getTimeMs(0),
  } = options;
  return rateSpot(
    {
      place: { ...PLACE, ...place },
      travelMinutes,
      untilMs,
      unavailableConditions,
      badges: badges.map(createPrediction),
    },
    { periods: listPeriods(PLACE, nowMs), conditions, nowMs },
  );
}

test.each([
  ['afterglow', 70, 'go'],
  ['afterglow', 40, 'maybe'],
  ['afterglow', 20, 'skip'],
  ['goldenLight', 80, 'maybe'],
  ['brockenSpectre', 40, 'maybe'],
])('%s with a central estimate of %d is rated %s', (condition, central, expectedVerdict) => {
  expect(rateBadges([{ condition, central }])[DUSK].verdict).toBe(expectedVerdict);
});

test.each([
  ['groundFog', 6.5, DAWN],
  ['rainbow', 15, DAY],
  ['lenticularClouds', 18, DUSK],
  ['milkyWay', 28, NIGHT],
])('%s at hour %d is assigned to period %d', (condition, hours, expectedIndex) => {
  const ratings = rateBadges([{ condition, suggestedTime: getTimeMs(hours) }]);
  expect(ratings.findIndex(({ prediction }) => prediction !== null)).toBe(expectedIndex);
});

test('a rare sight outranks likelier golden light', () => {
  const ratings = rateBadges([{ condition: 'goldenLight', central: 90 }, { central: 55 }]);
  expect(ratings[DUSK].prediction.condition).toBe('afterglow');
});

test('the condition filter selects a lower-ranked event', () => {
  const ratings = rateBadges([{ condition: 'goldenLight' }, {}], { conditions: ['goldenLight'] });
  expect(ratings[DUSK].prediction.condition).toBe('goldenLight');
});

test('a spot that faces the sight outranks a likelier one that faces away', () => {
  const eastFacing = { ratings: rateBadges([{ central: 75 }], { place: { viewAzimuthDeg: 90 } }) };
  const westFacing = { ratings: rateBadges([{ central: 60 }], { place: { viewAzimuthDeg: 260 } }) };
  expect(rankSpots([eastFacing, westFacing], DUSK)).toEqual([westFacing, eastFacing]);
});

test('a viewing direction of 0° contains a sight at 350°', () => {
  const direction = { azimuthDeg: 350, target: 'sun' };
  expect(rateBadges([{ direction }], { place: { viewAzimuthDeg: 0 } })[DUSK].viewFit).toBe(
    'inView',
  );
});

test('the bearing of the subject replaces a missing viewing direction', () => {
  const place = { subject: { lat: 47, lon: -0.1 } };
  expect(rateBadges([{}], { place })[DUSK].viewFit).toBe('inView');
});

test('a period after the end of the forecast is unknown, not skip', () => {
  const ratings = rateBadges([], { untilMs: getTimeMs(10) });
  expect([ratings[DAWN].verdict, ratings[DUSK].verdict]).toEqual(['skip', 'unknown']);
});

test('an event that ends before the arrival is rated skip', () => {
  const [rating] = rateBadges([{}], { nowMs: getTimeMs(18), travelMinutes: 90 });
  expect(rating).toMatchObject({ verdict: 'skip', prediction: { condition: 'afterglow' } });
});

test('an event that has ended is omitted', () => {
  expect(rateBadges([{}], { nowMs: getTimeMs(19) }).filter(({ prediction }) => prediction)).toEqual(
    [],
  );
});

test('an event that outlasts its period moves to the current one', () => {
  const window = { startMs: getTimeMs(6), endMs: getTimeMs(12) };
  const badge = { condition: 'cloudInversion', suggestedTime: getTimeMs(6), window };
  expect(rateBadges([badge], { nowMs: getTimeMs(10) })[0].verdict).toBe('go');
});

test('the inversion is kept when another event ranks higher', () => {
  const ratings = rateBadges([{ condition: 'cloudInversion', central: 40 }, { central: 80 }]);
  expect(ratings[DUSK]).toMatchObject({ prediction: { central: 80 }, inversion: { central: 40 } });
});

test.each([
  [['aurora'], 'unknown'],
  [['aurora', 'milkyWay'], 'skip'],
  [[], 'skip'],
])('with aurora unavailable, the selection %j is rated %s', (conditions, expectedVerdict) => {
  const ratings = rateBadges([], { conditions, unavailableConditions: ['aurora'] });
  expect(ratings[NIGHT].verdict).toBe(expectedVerdict);
});

test('a rating lists the selected conditions that are unavailable', () => {
  const options = {
    conditions: ['aurora', 'milkyWay'],
    unavailableConditions: ['aurora', 'bigSurf'],
  };
  expect(rateBadges([], options)[NIGHT].unavailableConditions).toEqual(['aurora']);
});
