import { predictBadgesInSteps } from '@fellglow/core/conditions/predict';
import { UNKNOWN_SURROUNDINGS } from '@fellglow/core/terrain/surroundings';
import { DAY_MS, HOUR_MS } from '@fellglow/core/time/durations';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { getSpotPlace } from '@/db/spots';
import { writeSurvey } from '@/db/surroundings';
import { loadForecast } from '@/forecast/forecastQuery';
import { BackendError } from '@/services/backend';
import { loadSurroundings } from '@/terrain/surroundings';
import { createOpenRelief } from '../../../../packages/core/test/syntheticForecast';
import { createAlertFixture, START_MS } from '../../test/alertFixtures';
import { getSpotBadgesQuery } from './spotBadgesQuery';

vi.mock('@fellglow/core/conditions/predict', { spy: true });
vi.mock('@/terrain/surroundings', { spy: true });

beforeEach(() => {
  predictBadgesInSteps.mockClear();
  loadSurroundings.mockResolvedValue(UNKNOWN_SURROUNDINGS);
});

function createQuery(runtime, spot) {
  return getSpotBadgesQuery(runtime, getSpotPlace(spot), {});
}

function fetchBadges({ runtime, spots }) {
  return Promise.all(
    spots.map((spot) => runtime.queryClient.fetchQuery(createQuery(runtime, spot))),
  );
}

test('spots in one cell share one request', async () => {
  const { runtime, backend, spots } = await createAlertFixture();
  await fetchBadges({ runtime, spots: [spots[0], { ...spots[0], id: 'neighbour', lat: 48.002 }] });
  expect(backend.forecast).toHaveBeenCalledOnce();
});

test('the first four spots are requested first, and the others wait', async () => {
  const fixture = await createAlertFixture({ spotCount: 8 });
  const fetchForecast = fixture.backend.forecast.getMockImplementation();
  let releaseReplies;
  const repliesReleased = new Promise((resolve) => (releaseReplies = resolve));
  fixture.backend.forecast.mockImplementation((position) =>
    repliesReleased.then(() => fetchForecast(position)),
  );

  const results = fetchBadges(fixture);
  const listLatitudes = () => fixture.backend.forecast.mock.calls.map(([{ lat }]) => lat);
  await expect.poll(listLatitudes, { timeout: 30_000 }).toEqual([48, 48.02, 48.04, 48.06]);
  releaseReplies();
  await results;
});

test('unchanged inputs are not predicted again as the clock advances', async () => {
  const fixture = await createAlertFixture();
  await fetchBadges(fixture);
  fixture.state.nowMs += HOUR_MS / 2;
  await fetchBadges(fixture);
  expect(predictBadgesInSteps).toHaveBeenCalledOnce();
});

test('badges are published before the survey and predicted again after it', async () => {
  const fixture = await createAlertFixture();
  const { queryKey } = createQuery(fixture.runtime, fixture.spots[0]);
  let dataDuringSurvey;
  loadSurroundings.mockImplementation(async () => {
    dataDuringSurvey = fixture.runtime.queryClient.getQueryData(queryKey);
    return { relief: createOpenRelief(580), waterside: { water: null, coast: null } };
  });
  await fetchBadges(fixture);
  expect(dataDuringSurvey.forecast.badges).not.toEqual([]);
  expect(predictBadgesInSteps).toHaveBeenCalledTimes(2);
});

test.each([
  ['keeps the stored forecast', 2 * HOUR_MS, { fetchedAtMs: START_MS }],
  ['reports no forecast once the stored one has run out', 7 * DAY_MS, null],
])('a failed refresh %s', async (_, delayMs, expectedForecast) => {
  const fixture = await createAlertFixture();
  await fetchBadges(fixture);
  fixture.state.nowMs += delayMs;
  fixture.backend.forecast.mockRejectedValue(new BackendError('timeout'));
  expect(await fetchBadges(fixture)).toMatchObject([
    { failure: 'timeout', forecast: expectedForecast },
  ]);
});

describe('after a provisional forecast', () => {
  async function createProvisionalFixture() {
    const fixture = await createAlertFixture();
    const summary = { relief: createOpenRelief(580), waterside: { water: null, coast: null } };
    await writeSurvey(fixture.runtime.db, fixture.spots[0], { summary, missingTiles: 0 }, START_MS);
    Object.assign(fixture.state, { isProvisional: true, hasCirrus: false });
    await fetchBadges(fixture);
    Object.assign(fixture.state, { isProvisional: false, hasCirrus: true });
    return fixture;
  }

  async function fetchConditions(fixture) {
    const [{ forecast }] = await fetchBadges(fixture);
    return forecast.badges.map(({ condition }) => condition);
  }

  test('the complete one is fetched and predicted', async () => {
    expect(await fetchConditions(await createProvisionalFixture())).toContain('afterglow');
  });

  test('the complete one is predicted if another screen has fetched it', async () => {
    const fixture = await createProvisionalFixture();
    await loadForecast(fixture.runtime, fixture.spots[0]);
    expect(await fetchConditions(fixture)).toContain('afterglow');
  });

  test('a failed refresh predicts nothing again', async () => {
    const fixture = await createProvisionalFixture();
    fixture.backend.forecast.mockRejectedValue(new BackendError('timeout'));
    expect(await fetchBadges(fixture)).toMatchObject([{ failure: 'timeout' }]);
    expect(predictBadgesInSteps).toHaveBeenCalledOnce();
  });
});
