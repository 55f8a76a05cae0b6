import { expect, test } from 'vitest';
import { createInputs, DATE, getTimeMs, predictScenario } from '../../test/conditionScenario';
import { predict, predictEvent } from './predict';

const CIRRUS = { cloud: (km) => ({ high: km <= 100 ? 55 : 0 }) };
const INPUTS = createInputs(CIRRUS);

const findAbsence = ({ absences }, condition) =>
  absences.find((absence) => absence.condition === condition);
const listAfterglows = (inputs) =>
  predict(inputs).badges.filter(({ condition }) => condition === 'afterglow');

test('72 hours hold three sunsets', () => {
  expect(listAfterglows(INPUTS).map(({ date }) => date)).toEqual([
    '2027-03-21',
    '2027-03-22',
    '2027-03-23',
  ]);
});

test('an event stays listed until its window ends', () => {
  const [{ window }] = listAfterglows(INPUTS);
  const firstDates = [window.endMs, window.endMs + 1].map(
    (nowMs) => listAfterglows({ ...INPUTS, nowMs })[0].date,
  );
  expect(firstDates).toEqual(['2027-03-21', '2027-03-22']);
});

test('the current time changes no event', () => {
  expect(listAfterglows({ ...INPUTS, nowMs: getTimeMs(30) })).toEqual(
    listAfterglows(INPUTS).slice(1),
  );
});

test('predictEvent gives the same prediction as predict', () => {
  expect(predictEvent(INPUTS, { condition: 'afterglow', date: DATE, part: null })).toEqual(
    listAfterglows(INPUTS)[0],
  );
});

test("after midnight, yesterday's night is still listed", () => {
  const { badges } = predict(createInputs({ date: '2027-05-07', place: { lat: 41 } }));
  expect(badges.find(({ condition }) => condition === 'milkyWay').date).toBe('2027-05-06');
});

test.each([
  ['groundFog', { reason: 'unlikely', limitingFactor: 'saturation' }],
  ['bigSurf', { reason: 'impossible', gate: 'noCoast' }],
  ['aurora', { reason: 'unavailable', input: 'kp' }],
])('%s is absent with %j', (condition, expected) => {
  expect(findAbsence(predict(INPUTS), condition)).toMatchObject(expected);
});

test('a forecast read after 30 h has a partial reach', () => {
  expect(predict({ ...INPUTS, nowMs: getTimeMs(30) }).reach).toEqual({
    state: 'partial',
    untilMs: getTimeMs(84),
  });
});

test('a forecast that has run out says so, and calls nothing unlikely', () => {
  const predictions = predict({ ...INPUTS, nowMs: getTimeMs(90) });
  expect(findAbsence(predictions, 'afterglow')).toMatchObject({ input: 'forecastRange' });
  expect(predictions.absences.filter(({ reason }) => reason === 'unlikely')).toEqual([]);
});

test('a forecast without models reports the weather as unavailable', () => {
  expect(
    findAbsence(predict(createInputs({ forecast: { models: [] } })), 'goldenLight'),
  ).toMatchObject({ input: 'weather' });
});

test("a model's nulls are not averaged in", () => {
  const withoutCloud = { surface: { cloudHighPct: null } };
  expect(
    predictScenario('afterglow', { ...CIRRUS, models: { ecmwf: withoutCloud, gfs: withoutCloud } }),
  ).toMatchObject({
    central: 85,
    agreement: null,
    missing: [{ input: 'otherModels', severity: 'major' }],
  });
});

test('clear and overcast models are not averaged into broken cloud', () => {
  expect(
    predictScenario('afterglow', { models: { gfs: { surface: { cloudLowPct: 100 } } } }).confHigh,
  ).toBe(0);
});

test('an input is not reported as missing while one model has it', () => {
  const scenario = {
    ...CIRRUS,
    surface: { visibilityKm: null },
    models: { gfs: { surface: { visibilityKm: 24 } } },
  };
  expect(predictScenario('afterglow', scenario)).toMatchObject({
    missing: [],
    factorsModel: 'gfs',
  });
});

test('calibration moves the band and keeps the raw chance', () => {
  const [prediction] = listAfterglows({ ...INPUTS, calibration: { afterglow: -1 } });
  expect(prediction).toMatchObject({ central: 68, pRaw: 0.85, isCalibrated: true });
});

test('the inputs hash changes with an input that leaves the band as it is', () => {
  expect(predictScenario('afterglow', { ...CIRRUS, aerosolDepth: 0.05 }).inputsHash).not.toBe(
    predictScenario('afterglow', CIRRUS).inputsHash,
  );
});

test('just after midnight, the first light is that of the new day', () => {
  const inputs = createInputs({
    date: '2027-11-20',
    place: { lat: 52.37, lon: 4.9, zone: 'Europe/Amsterdam' },
  });
  const [first] = predict({ ...inputs, nowMs: Date.parse('2027-11-20T00:10+01:00') }).badges;
  expect(first.date).toBe('2027-11-20');
  expect(Math.abs(first.window.startMs - Date.parse('2027-11-20T08:10+01:00'))).toBeLessThanOrEqual(
    60_000,
  );
});

test.each([
  ['a clock change', { lat: 48.21, lon: 16.37, zone: 'Europe/Vienna' }],
  ['a zone a day ahead of its longitude', { lat: 1.87, lon: -157.43, zone: 'Pacific/Kiritimati' }],
  ['a zone behind its sun', { lat: -15.77, lon: 128.74, zone: 'Australia/Perth' }],
])('each sunset falls on its own local date with %s', (_, place) => {
  const afterglows = listAfterglows(createInputs({ ...CIRRUS, date: '2027-10-30', place }));
  const datePairs = afterglows.map(({ date, suggestedTime }) => [
    date,
    new Date(suggestedTime).toLocaleDateString('sv', { timeZone: place.zone }),
  ]);
  expect(datePairs).toEqual(['2027-10-30', '2027-10-31', '2027-11-01'].map((date) => [date, date]));
});
