import { expect, test } from 'vitest';
import { getCoverage } from './coverage';

const createResult = (...unavailableConditions) => ({ forecast: { unavailableConditions } });
const NO_FORECAST = { forecast: null };

test.each([
  ['an unselected condition is unavailable', [createResult('bigSurf')], 'full'],
  ['one selected condition is unavailable', [createResult('aurora')], 'partial'],
  ['one spot has no forecast', [createResult(), NO_FORECAST], 'partial'],
  ['each selected condition is unavailable', [createResult('aurora', 'milkyWay')], 'none'],
  ['no spot has a forecast', [NO_FORECAST], 'none'],
])('the state when %s', (_, results, expectedState) => {
  expect(getCoverage(results, ['aurora', 'milkyWay']).state).toBe(expectedState);
});

test('an empty selection reports each unavailable condition once', () => {
  const results = [createResult('aurora'), createResult(), createResult('aurora', 'bigSurf')];
  expect(getCoverage(results, [])).toMatchObject({
    unavailableConditions: ['aurora', 'bigSurf'],
    affectedSpotCount: 2,
  });
});
