import { expect, test } from 'vitest';
import { createInputs, createLevel } from '../../../test/conditionScenario';
import { findClimb } from './climb';

/** A valley floor at 450 m, under a deck whose top lies between 1,000 and 1,250 m. */
function findValleyClimb({ elevationM = 450, crestM = 2000, humidityPct = 99 }) {
  const levels = [
    createLevel(1000, { humidityPct, temperatureC: -1, cloudPct: 100 }),
    createLevel(1250, { humidityPct: 45, temperatureC: 3 }),
    createLevel(2000),
  ];
  const relief = { summits: [], ridges: [{ crestM }] };
  return findClimb(createInputs({ groundM: 450, place: { elevationM }, levels, relief }));
}

test('from the valley floor, the climb ends above the cloud top', () => {
  expect(findValleyClimb({})).toMatchObject({ heightM: 1250, ascentM: 800 });
});

test('a spot above the cloud needs no climb', () => {
  expect(findValleyClimb({ elevationM: 1500 })).toBeNull();
});

test('there is no climb where no ground reaches above the cloud', () => {
  expect(findValleyClimb({ crestM: 1200 })).toBeNull();
});

test('a dry valley gives no climb', () => {
  expect(findValleyClimb({ humidityPct: 60 })).toBeNull();
});

test('unknown terrain gives no climb', () => {
  expect(findClimb(createInputs({ relief: null }))).toBeNull();
});
