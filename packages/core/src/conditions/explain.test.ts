import { expect, test } from 'vitest';
import { createInputs, DATE, explainScenario, LAKE } from '../../test/conditionScenario';
import { explainTwilight } from './explain';

test('a cloudless dusk, which has no badge, still has a ray path', () => {
  const { azimuthDeg, models } = explainTwilight(createInputs(), DATE, 'evening');
  expect(azimuthDeg).toBeCloseTo(274, 0);
  expect(models.map(({ columns, rays }) => [columns.length, rays.length])).toEqual(
    Array(3).fill([19, 5]),
  );
});

test('a dawn beyond the forecast has no ray path', () => {
  expect(explainTwilight(createInputs(), '2027-03-28', 'morning')).toBeNull();
});

test('a missing path is drawn without cloud, not with the local cloud', () => {
  const [{ columns }] = explainTwilight(
    createInputs({ forecast: { duskPath: null } }),
    DATE,
    'evening',
  ).models;
  expect(columns.filter(({ coverPct }) => coverPct).map(({ distanceKm }) => distanceKm)).toEqual([
    0,
  ]);
});

test('a curve gives the mean and the range of the models', () => {
  const { curves } = explainScenario('reflectingWater', {
    waterside: LAKE,
    models: { gfs: { surface: { windMps: 1 } } },
  });
  expect(curves[0].points[0]).toEqual({ mean: 3, min: 1, max: 4 });
});

test('a curve of a missing field is left out', () => {
  const { curves } = explainScenario('reflectingWater', {
    waterside: LAKE,
    surface: { gustMps: null },
  });
  expect(curves.map(({ code }) => code)).toEqual(['wind']);
});
