import { expect, test } from 'vitest';
import {
  createLevel,
  evaluateScenario,
  expectBand,
  explainScenario,
  formatUtcTime,
  predictScenario,
} from '../../../test/conditionScenario';

const createLevels = (moist = {}, dry = {}) => [
  createLevel(1000, { humidityPct: 99, temperatureC: -1, cloudPct: 100, ...moist }),
  createLevel(1250, { humidityPct: 45, temperatureC: 3, ...dry }),
  createLevel(2000),
];
const createScenario = (elevationM, overrides = {}) => ({
  groundM: 450,
  place: { elevationM },
  levels: createLevels(),
  ...overrides,
});
const FOGGY_FLOOR = { dewPointC: 12, windMps: 1 };

test.each([
  ['a spot well above the deck', createScenario(1500), [84, 77, 91]],
  ['a spot at the height of the top', createScenario(1100), [27, 19, 36]],
  [
    'a weak deck',
    createScenario(1500, {
      levels: createLevels({ humidityPct: 91, windMps: 8 }, { temperatureC: -2 }),
    }),
    [8, 3, 13],
  ],
  ['a spot inside the cloud', createScenario(900), [0, 0, 0]],
  [
    'a dry inversion',
    createScenario(1500, { levels: createLevels({ humidityPct: 70 }) }),
    [0, 0, 0],
  ],
  [
    'a deck that a plateau hides',
    createScenario(1500, { relief: { lowestVisibleM: [1400] } }),
    [0, 0, 0],
  ],
])('the band for %s', (_, scenario, expected) => {
  expectBand(predictScenario('cloudInversion', scenario), expected);
});

test('saturated levels under the ground are ignored', () => {
  const levels = [120, 340].map((heightM) => createLevel(heightM, { humidityPct: 100 }));
  const scenario = createScenario(1800, {
    groundM: 700,
    levels: [...levels, createLevel(1000), createLevel(1500)],
  });
  expect(predictScenario('cloudInversion', scenario)).toMatchObject({
    confHigh: 0,
    limitingFactor: 'moistLayer',
  });
});

test('spots at 800 and 1,800 m in one forecast cell are judged at their own heights', () => {
  const chances = [800, 1800].map(
    (elevationM) => predictScenario('cloudInversion', createScenario(elevationM)).central,
  );
  expect(chances).toEqual([0, 85]);
});

test('a spot less than 150 m above the floor has no valley below', () => {
  expect(evaluateScenario('cloudInversion', createScenario(550))).toMatchObject({
    gate: 'noValleyBelow',
  });
});

test('without pressure levels, valley fog still gives a badge, with a major gap', () => {
  const prediction = predictScenario(
    'cloudInversion',
    createScenario(1500, { levels: [], surface: FOGGY_FLOOR }),
  );
  expect(prediction.central).toBeGreaterThan(60);
  expect(prediction.missing).toEqual([{ input: 'upperAir', severity: 'major' }]);
});

test('fog on the floor gives no sea of cloud to a spot inside the deck', () => {
  expect(
    predictScenario('cloudInversion', createScenario(900, { surface: FOGGY_FLOOR })).confHigh,
  ).toBe(0);
});

test('a dry level just above the floor lowers the chance of valley fog', () => {
  const [dry, unresolved] = [600, 900].map(
    (heightM) =>
      predictScenario(
        'cloudInversion',
        createScenario(1500, { levels: [createLevel(heightM)], surface: FOGGY_FLOOR }),
      ).pRaw,
  );
  expect(dry / unresolved).toBeCloseTo(0.4);
});

test("a coarse model that brackets a finer model's top takes that top", () => {
  const levels = [createLevel(760, { humidityPct: 99 }), createLevel(3000)];
  const { models } = explainScenario(
    'cloudInversion',
    createScenario(1500, { models: { ecmwf: { levels } } }),
  );
  expect(models[0]).toMatchObject({ model: 'ecmwf', top: { topM: 1130 }, isTopBorrowed: true });
});

test('a coarse model whose levels miss the deck is left out', () => {
  const scenario = createScenario(1500, {
    models: { ecmwf: { levels: [createLevel(760), createLevel(3000)] } },
  });
  expect(predictScenario('cloudInversion', scenario).models.map(({ chance }) => chance)).toEqual([
    null,
    84,
    84,
  ]);
});

test('it suggests sunrise, facing the deepest valley', () => {
  const relief = { lowestVisibleM: [1400, 1400, 1400, 1400, 900, 450, 900, 1400] };
  const { suggestedTime, direction } = predictScenario(
    'cloudInversion',
    createScenario(1500, { relief }),
  );
  expect([formatUtcTime(suggestedTime), direction.azimuthDeg]).toEqual(['06:02', 225]);
});

test('the evidence gives a spot in the range of the top a height to climb above', () => {
  expect(explainScenario('cloudInversion', createScenario(1100))).toMatchObject({
    range: { lowM: 1000, topM: 1130, highM: 1250 },
    climbAboveM: 1250,
  });
});

test('the evidence asks no climb of a spot above the range', () => {
  expect(explainScenario('cloudInversion', createScenario(1500)).climbAboveM).toBeNull();
});

test('a spot above the deck gets golden light although low cloud is 100 %', () => {
  const scenario = createScenario(1500, {
    part: 'morning',
    cloud: () => ({ low: 100 }),
    surface: { visibilityKm: 0.2 },
  });
  expect(predictScenario('goldenLight', scenario).central).toBe(95);
});
