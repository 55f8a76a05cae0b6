import { expect, test } from 'vitest';
import { predictScenario } from '../../test/conditionScenario';
import fc from 'fast-check';
import { createRandomInputs } from '../../test/randomInputs';
import { explainEvent } from './explain';
import { CONDITION_IDS } from './ids';
import { predict } from './predict';
import { eventRefKey, isBadge } from './prediction';

const SEED = 20_271_021;
const createCoordinate = (limit) =>
  fc.oneof(
    { weight: 1, arbitrary: fc.constantFrom(-limit, limit, 0) },
    {
      weight: 4,
      arbitrary: fc.integer({ min: -100 * limit, max: 100 * limit }).map((value) => value / 100),
    },
  );

const RUNS = fc
  .sample(fc.record({ lat: createCoordinate(90), lon: createCoordinate(180), seed: fc.nat() }), {
    seed: SEED,
    numRuns: 200,
    unbiased: true,
  })
  .map(({ seed, ...position }) => {
    const inputs = createRandomInputs(position, seed);
    const result = predict(inputs);
    const predictions = [...result.badges, ...result.absences.flatMap(({ best }) => best ?? [])];
    return { label: JSON.stringify({ ...position, seed }), inputs, result, predictions };
  });

function listViolations(isValid) {
  return RUNS.flatMap(({ label, predictions }) =>
    predictions
      .filter((prediction) => !isValid(prediction))
      .map((prediction) => `${label} ${eventRefKey(prediction)}`),
  );
}

/** False if `value` holds NaN, an infinity or undefined, none of which survives JSON. */
function isJsonSafe(value) {
  if (typeof value === 'number') return Number.isFinite(value);
  return value && typeof value === 'object'
    ? Object.values(value).every(isJsonSafe)
    : value !== undefined;
}

test('the random inputs give a prediction of every condition', () => {
  const conditions = RUNS.flatMap(({ predictions }) =>
    predictions.map(({ condition }) => condition),
  );
  expect(new Set(conditions)).toEqual(new Set(CONDITION_IDS));
});

test('0 ≤ low ≤ central ≤ high ≤ 100', () => {
  expect(
    listViolations(
      ({ confLow, central, confHigh }) =>
        0 <= confLow && confLow <= central && central <= confHigh && confHigh <= 100,
    ),
  ).toEqual([]);
});

test('no prediction holds NaN', () => {
  expect(listViolations(isJsonSafe)).toEqual([]);
});

test('every factor scores from 0 to 1', () => {
  expect(
    listViolations(({ factors }) => factors.every(({ score }) => score >= 0 && score <= 1)),
  ).toEqual([]);
});

test('the suggested time is a whole minute inside the window', () => {
  expect(
    listViolations(
      ({ suggestedTime, window }) =>
        suggestedTime % 60_000 === 0 &&
        window.startMs <= suggestedTime &&
        suggestedTime <= window.endMs,
    ),
  ).toEqual([]);
});

test('every azimuth is in [0, 360)', () => {
  expect(
    listViolations(({ direction }) => direction.azimuthDeg >= 0 && direction.azimuthDeg < 360),
  ).toEqual([]);
});

test('each condition has badges or exactly one absence', () => {
  for (const { label, result } of RUNS) {
    const badged = new Set(result.badges.filter(isBadge).map(({ condition }) => condition));
    const absent = result.absences.map(({ condition }) => condition);
    expect([...badged, ...absent].sort(), label).toEqual([...CONDITION_IDS].sort());
  }
});

test('every prediction has evidence without NaN', () => {
  for (const { label, inputs, predictions } of RUNS.slice(0, 60)) {
    for (const prediction of predictions) {
      const evidence = explainEvent(inputs, prediction);
      expect(evidence !== null && isJsonSafe(evidence), `${label} ${eventRefKey(prediction)}`).toBe(
        true,
      );
    }
  }
});

test('raising low cloud on the path to 70 % or more never raises the afterglow', () => {
  const percent = fc.oneof(fc.constant(0), fc.integer({ min: 0, max: 69 }));
  const sky = fc.array(fc.record({ low: percent, mid: percent, high: percent }), {
    minLength: 19,
    maxLength: 19,
  });
  const getChance = (covers) =>
    predictScenario('afterglow', { cloud: (km) => covers[km / 25] }).pRaw;
  const property = fc.property(
    sky,
    fc.integer({ min: 1, max: 18 }),
    fc.integer({ min: 70, max: 100 }),
    (covers, index, low) =>
      getChance(covers.with(index, { ...covers[index], low })) <= getChance(covers),
  );
  fc.assert(property, { seed: SEED, numRuns: 200 });
});
