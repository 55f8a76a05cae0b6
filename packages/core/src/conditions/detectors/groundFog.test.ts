import { describe, expect, test } from 'vitest';
import {
  createPulse,
  expectBand,
  formatUtcTime,
  getTimeMs,
  predictScenario,
} from '../../../test/conditionScenario';

const createScenario = (surface = {}, overrides = {}) => ({
  relief: { aboveNearbyMeanM: -30 },
  surface: {
    temperatureC: 8,
    dewPointC: 7.8,
    windMps: 1,
    precipitationMm: createPulse(-14, -12, 1, 0),
    ...surface,
  },
  ...overrides,
});
const predictFog = (surface, overrides) =>
  predictScenario('groundFog', createScenario(surface, overrides));

test.each([
  ['a calm, saturated morning in a hollow', {}, [74, 65, 82]],
  ['dew only', { dewPointC: 6.5 }, [19, 12, 26]],
  ['a windy morning', { windMps: 5 }, [29, 21, 38]],
  ['a spread of 5 K', { dewPointC: 3 }, [0, 0, 0]],
  [
    'rain throughout the dawn',
    { precipitationMm: createPulse(4, 8, 1, 0), visibilityKm: 0.8 },
    [0, 0, 0],
  ],
])('the band for %s', (_, surface, expected) => {
  expectBand(predictFog(surface), expected);
});

test('air that dries just after sunrise limits the chance', () => {
  expect(predictFog({ temperatureC: createPulse(8, 16, 11, 8) }).limitingFactor).toBe(
    'lastingSaturation',
  );
});

test('below freezing, the spread is measured to the frost point', () => {
  const [saturation] = predictFog({ temperatureC: -10, dewPointC: -11 }).factors;
  expect(saturation).toMatchObject({ code: 'saturation', value: 0 });
});

test('a rise limits the chance', () => {
  expect(predictFog({}, { relief: { aboveNearbyMeanM: 80 } })).toMatchObject({
    central: 22,
    limitingFactor: 'hollow',
  });
});

test('fog in the model itself gives at least an even chance', () => {
  expect(predictFog({ dewPointC: 6.5, visibilityKm: 0.4 }).central).toBe(50);
});

test('it suggests 15 minutes after the sun clears the terrain', () => {
  const { suggestedTime } = predictFog({}, { relief: { aboveNearbyMeanM: -30, horizonDeg: [5] } });
  expect(formatUtcTime(suggestedTime)).toBe('06:48');
});

describe('an airport report of fog, 10 km away and 2 h before sunrise', () => {
  const METAR = {
    lat: 47.09,
    lon: 0,
    elevationM: 0,
    observedAtMs: getTimeMs(4),
    temperatureC: null,
    dewPointC: null,
    windMps: null,
    weather: ['BCFG'],
    clouds: null,
  };
  const predictWithReport = (metar) =>
    predictFog(
      { dewPointC: 7.2 },
      { forecast: { fetchedAtMs: getTimeMs(4), metars: [{ ...METAR, ...metar }] } },
    );

  test('raises 40 % to 68 %', () => {
    expect(predictWithReport({})).toMatchObject({ central: 68, notes: ['fogReported'] });
  });

  test.each([
    ['older than 90 minutes', { observedAtMs: getTimeMs(2) }],
    ['farther than 50 km', { lat: 47.5 }],
    ['more than 150 m higher', { elevationM: 200 }],
  ])('is ignored when %s', (_, metar) => {
    expect(predictWithReport(metar)).toMatchObject({ central: 40, notes: [] });
  });
});
