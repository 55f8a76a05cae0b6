import { expect, test } from 'vitest';
import { createFormatter } from '@/i18n/formatter';
import { createSpot } from '../../../../test/spotFixtures';
import { createSpotForm } from './spotForm';

const SPOT = createSpot({
  elevationM: 3410.37,
  viewAzimuthDeg: 359.6,
  subjectLat: 37.5775,
  subjectLon: -105.4856,
  subjectHeightM: 0,
  subjectName: 'Blanca Peak',
  travelMinutes: 95,
  osmId: 'node/1',
});

function submitForm(changes, units = 'metric') {
  const format = createFormatter({ language: 'en', units, zone: SPOT.zone });
  const { schema, defaultValues } = createSpotForm(SPOT, format);
  return schema.safeParse({ ...defaultValues, ...changes });
}

test.each(['metric', 'imperial'])('an unchanged %s form returns the spot exactly', (units) => {
  expect(submitForm({}, units).data).toEqual(SPOT);
});

test.each([
  ['0', 0],
  ['95°', 95],
  ['95,5', 95.5],
  ['', null],
])('the viewing direction "%s" is stored as %s', (viewAzimuth, expectedDeg) => {
  expect(submitForm({ viewAzimuth }).data.viewAzimuthDeg).toBe(expectedDeg);
});

test('a height typed in feet is stored in metres', () => {
  expect(submitForm({ elevation: '10,000' }, 'imperial').data.elevationM).toBeCloseTo(3048);
});

test.each([
  ['name', '  ', 'Enter a name.'],
  ['viewAzimuth', '360', 'Enter a number from 0 to 359.'],
  ['viewAzimuth', 'east', 'Enter a number from 0 to 359.'],
  ['elevation', '12000', 'Enter a number from −500 to 9,000.'],
  ['travelMinutes', '-5', 'Enter a number from 0 to 1,440.'],
])('rejects %s "%s"', (field, text, message) => {
  expect(submitForm({ [field]: text }).error.issues).toMatchObject([{ path: [field], message }]);
});
