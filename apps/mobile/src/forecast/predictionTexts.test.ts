import { expect, test } from 'vitest';
import { createPredictionTexts } from './predictionTexts';

const createTexts = (units = 'metric') =>
  createPredictionTexts({ language: 'en', units, zone: 'Europe/Vienna' });

const createInversion = (value, score, confHigh = 60) => ({
  confHigh,
  condition: 'cloudInversion',
  limitingFactor: 'aboveCloud',
  factors: [{ code: 'aboveCloud', quantity: 'height', value, score }],
});

test("a summary quotes its factor in the user's units", () => {
  expect(createTexts('imperial').getSummary(createInversion(304.8, 0.9))).toMatch(
    /1,000\sft below you/,
  );
});

test('a summary names the limiting factor when its score is low', () => {
  expect(createTexts().getSummary(createInversion(-50, 0.3))).toBe(
    'Possible, with one doubt: not clear of the cloud top.',
  );
});

test('a summary quotes no figure for an unmeasured factor', () => {
  expect(createTexts().getSummary(createInversion(null, 0.9))).toBe('Sea of cloud below.');
});

test('the summary of a prediction without a badge says that it is unlikely', () => {
  expect(createTexts().getSummary(createInversion(-400, 0.1, 12))).toBe(
    'Unlikely: not clear of the cloud top.',
  );
});

test('a fog summary quotes no dew-point spread of zero', () => {
  const factors = [{ code: 'saturation', value: 0, score: 1 }];
  expect(createTexts().getSummary({ condition: 'groundFog', confHigh: 80, factors })).toBe(
    'Still air cools right down to its dew point.',
  );
});

test('a night event is dated by its evening', () => {
  const label = createTexts().getDateLabel({ condition: 'milkyWay', date: '2027-07-02' });
  expect(label).toBe('Night of Fri 2 Jul');
});

test('an event after midnight belongs to tonight', () => {
  const aurora = {
    condition: 'aurora',
    date: '2027-10-21',
    suggestedTime: Date.parse('2027-10-22T00:30+02:00'),
  };
  expect(createTexts().getDayLabel(aurora, Date.parse('2027-10-21T20:00+02:00'))).toBe('Tonight');
});

test('"as of" includes the date of a forecast from another day', () => {
  const label = createTexts().getAsOfLabel(
    Date.parse('2027-10-21T15:20+02:00'),
    Date.parse('2027-10-22T21:20+02:00'),
  );
  expect(label).toBe('as of Thu 21 Oct 15:20');
});
