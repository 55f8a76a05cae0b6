import { describe, expect, test } from 'vitest';
import { createCone, createSite } from '../../test/syntheticTerrain';
import { runToEnd } from '../work/steps';
import { profileAt } from './profile';
import { surveyRelief } from './relief';
import { surroundingsSchema } from './surroundingsSchema';

const site = createSite({ lat: 46.5, lon: 9.8 });

function surveySite(getHeightM, peaks) {
  return runToEnd(surveyRelief(site.createTerrain(getHeightM), site.origin, peaks));
}

test('a plain has no summits and no ridges', () => {
  expect(surveySite(() => 1500)).toMatchObject({
    groundM: 1500,
    valleyFloorM: 1500,
    aboveNearbyMeanM: 0,
    summits: [],
    ridges: [],
  });
});

test('unknown ground gives no relief', () => {
  expect(surveySite(() => NaN)).toBeNull();
});

test('a hollow lies below the nearby mean', () => {
  const relief = surveySite(createCone({ baseM: 600, heightM: -90, radiusM: 2000 }));
  expect(relief.aboveNearbyMeanM).toBeCloseTo(-60, -1);
});

test('a viewer at the top of an escarpment sees low ground on one side only', () => {
  const relief = surveySite((eastM) => Math.max(400, Math.min(1400, 1400 - eastM / 2)));
  expect(relief.valleyFloorM).toBe(400);
  expect(profileAt(relief.lowestVisibleM, 90)).toBe(400);
  expect(profileAt(relief.lowestVisibleM, 270)).toBe(relief.groundM);
});

test('a north-south range has an east-west normal', () => {
  const { ridges } = surveySite((eastM) => Math.max(500, 2500 - Math.abs(eastM - 20_000) / 3));
  expect(ridges[0].normalDeg).toBeCloseTo(90, -1);
});

test('a summit behind a near wall is not listed', () => {
  const getConeM = createCone({ eastM: 20_000, baseM: 500, heightM: 2500, radiusM: 6000 });
  const relief = surveySite((eastM, northM) =>
    eastM > 500 && eastM < 900 ? 800 : getConeM(eastM, northM),
  );
  expect(relief.summits).toEqual([]);
});

describe('an isolated mountain', () => {
  const peak = { id: 'node/1', name: 'Piz Test', elevationM: 3004, ...site.getPosition(0, 20_000) };
  const relief = surveySite(
    createCone({ northM: 20_000, baseM: 500, heightM: 2500, radiusM: 6000 }),
    [peak],
  );

  test('is a summit with its mapped name and height', () => {
    expect(relief.summits).toMatchObject([
      { name: 'Piz Test', elevationM: 3004, reliefM: 2504, azimuthDeg: 0, distanceKm: 20 },
    ]);
  });

  test('is a ridge without a normal', () => {
    expect(relief.ridges).toMatchObject([{ name: 'Piz Test', normalDeg: null }]);
  });

  test('survives a round trip through storage', () => {
    const stored = JSON.stringify({ relief, waterside: null });
    expect(surroundingsSchema.parse(JSON.parse(stored)).relief).toEqual(relief);
  });
});
