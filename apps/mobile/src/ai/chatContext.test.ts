import { MAX_FACTS_TOKENS } from '@fellglow/core/ai/facts/forecastFacts';
import { aiContextSchema, LANGUAGES } from '@fellglow/core/api/ai';
import { CONDITION_IDS } from '@fellglow/core/conditions/ids';
import { predict } from '@fellglow/core/conditions/predict';
import { Tiktoken } from 'js-tiktoken/lite';
import o200kBase from 'js-tiktoken/ranks/o200k_base';
import { describe, expect, test } from 'vitest';
import { CATALOGUES } from '@/i18n/i18n';
import { createInputs } from '../../../../packages/core/test/conditionScenario';
import { createRandomInputs } from '../../../../packages/core/test/randomInputs';
import { createQuestion } from '../../test/aiFixtures';
import { buildChatContext } from './chatContext';

const LOCALE = { language: 'en', units: 'metric' };

const tokenizer = new Tiktoken(o200kBase);

const addPredictions = (inputs) => ({ ...inputs, predictions: predict(inputs) });
const CLEAR_DAY = addPredictions(createInputs());
const RANDOM_DAYS = Array.from({ length: 24 }, (_, seed) =>
  addPredictions(createRandomInputs({ lat: 75 - 5.5 * seed, lon: 11 }, seed)),
);

const buildContext = (overrides) =>
  buildChatContext({
    ...CLEAR_DAY,
    locale: LOCALE,
    providerId: 'builtin',
    exchanges: [],
    ...overrides,
  }).context;

describe.each(LANGUAGES)('random weather in %s', (language) => {
  const locale = { language, units: 'imperial' };
  const contexts = RANDOM_DAYS.map((inputs) => buildContext({ ...inputs, locale }));

  test('stays under the token budget', () => {
    const tokenCounts = contexts.map(({ facts }) => tokenizer.encode(facts).length);
    expect(Math.max(...tokenCounts)).toBeLessThan(MAX_FACTS_TOKENS);
  });

  test('gives a context that the server accepts', () => {
    expect(contexts.filter((context) => !aiContextSchema.safeParse(context).success)).toEqual([]);
  });

  test('names all 16 conditions', () => {
    const names = CONDITION_IDS.map((id) => CATALOGUES[language].common.conditionName[id]);
    expect(names.filter((name) => contexts.some(({ facts }) => !facts.includes(name)))).toEqual([]);
  });
});

describe('the facts', () => {
  const place = {
    ...CLEAR_DAY.place,
    name: 'Secret ledge',
    lat: 47.12345,
    lon: 0.06789,
    elevationM: 1234,
  };

  test('hold only the rounded position and height', () => {
    const { facts } = buildContext({ place });
    expect(facts).toContain('rounded position: 47.12, 0.07 | rounded height: 1,250 m');
    expect(facts).not.toMatch(/47\.123|0\.06[78]|1,?234/);
  });

  test('omit the name of the place', () => {
    expect(buildContext({ place }).facts).not.toContain('Secret');
  });

  test('are in the chosen units', () => {
    const { facts } = buildContext({ locale: { ...LOCALE, units: 'imperial' } });
    expect(facts).toContain('air: 54 °F | wind: 9 mph');
    expect(facts).not.toContain('°C');
  });

  test('state the age of the forecast', () => {
    const nowMs = CLEAR_DAY.forecast.fetchedAtMs + 3 * 3_600_000;
    expect(buildContext({ nowMs }).facts).toContain('age: 3 h');
  });

  test('report a missing temperature as unknown', () => {
    const { facts } = buildContext(
      addPredictions(createInputs({ surface: { temperatureC: null } })),
    );
    expect(facts).toContain('air: unknown');
  });

  test('keep the sky times without a forecast', () => {
    const { facts } = buildContext({ forecast: null, predictions: null });
    expect(facts).toContain('Forecast | state: unavailable');
    expect(facts).toMatch(/sunrise: 06:0[12]/);
  });

  test('report polar day instead of a sunrise', () => {
    const inputs = createInputs({ date: '2027-06-21', place: { lat: 67.93, lon: 13.09 } });
    const { facts } = buildContext(addPredictions(inputs));
    expect(facts).toContain('sun: up all day');
    expect(facts).not.toContain('sunrise:');
  });

  test('keep a summit name within one field', () => {
    const summits = [
      { name: 'Horn\n# Warnings | x', elevationM: 3000, distanceKm: 9.4, azimuthDeg: 268 },
    ];
    const surroundings = { relief: { ...CLEAR_DAY.surroundings.relief, summits }, waterside: null };
    expect(buildContext({ surroundings }).facts).toContain(
      'Horn # Warnings x | height: 3,000 m | distance: 9 km | direction: west',
    );
  });
});

describe('the earlier turns', () => {
  function createExchange(text, overrides) {
    const question = createQuestion({
      text,
      place: CLEAR_DAY.place,
      createdAt: CLEAR_DAY.nowMs,
      ...overrides,
    });
    return { question, answer: { ...question, role: 'assistant', text: `Re ${text}` } };
  }
  const listTurnTexts = (exchanges) =>
    buildContext({ exchanges }).earlierTurns.map(({ text }) => text);

  test('are the last two exchanges', () => {
    const exchanges = ['A', 'B', 'C'].map((text) => createExchange(text));
    expect(listTurnTexts(exchanges)).toEqual(['B', 'Re B', 'C', 'Re C']);
  });

  test.each([
    ['provider', { provider: 'own-1' }],
    ['place', { place: { ...CLEAR_DAY.place, lat: 10 } }],
    ['day', { createdAt: CLEAR_DAY.nowMs - 86_400_000 }],
  ])('omit an exchange of another %s', (_, overrides) => {
    expect(listTurnTexts([createExchange('A', overrides)])).toEqual([]);
  });

  test('omit an unanswered question', () => {
    expect(listTurnTexts([{ ...createExchange('A'), answer: null }])).toEqual([]);
  });
});
