import { expect, test } from 'vitest';
import { createAlert, createSpots } from '../../../../test/alertFixtures';
import { createAlertSchema, createNewAlertValues } from './alertForm';

test('route parameters preselect their spot and condition', () => {
  const values = createNewAlertValues({ spot: 'spot-1', condition: 'aurora' }, createSpots(3));
  expect(values).toMatchObject({ spotIds: ['spot-1'], conditions: ['aurora'] });
});

test('unknown route parameters are ignored', () => {
  const spots = createSpots(2);
  expect(createNewAlertValues({ spot: 'deleted', condition: 'comet' }, spots)).toEqual(
    createNewAlertValues({}, spots),
  );
});

test('a blank name is derived from the conditions', () => {
  const values = createAlert({ name: ' ', conditions: ['aurora', 'milkyWay', 'rainbow'] });
  expect(createAlertSchema(true).parse(values).name).toBe('Aurora, Milky Way +1');
});

test.each([
  ['Choose at least one spot.', { spotIds: [] }],
  ['An alert can watch up to 100 spots.', { spotIds: createSpots(101).map(({ id }) => id) }],
  ['Choose at least one condition.', { conditions: [] }],
  ['Choose where distances are measured from.', { radiusKm: 50 }],
])('the schema reports: %s', (message, overrides) => {
  expect(createAlertSchema(false).safeParse(createAlert(overrides)).error.issues).toMatchObject([
    { message },
  ]);
});
