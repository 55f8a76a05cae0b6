import { expect, test } from 'vitest';
import { createSpotLayer } from './targetLayers';

const PLACE = { lat: 0, lon: 10, elevationM: 100 };
/** 1,113 m to the east. */
const SUBJECT = { lat: 0, lon: 10.01, heightM: 50 };
const UNKNOWN_TERRAIN = { relief: null, subjectGroundM: null };

test('a viewing direction of 0° is marked', () => {
  const { targets } = createSpotLayer({ ...PLACE, viewAzimuthDeg: 0 }, UNKNOWN_TERRAIN);
  expect(targets).toMatchObject([{ id: 'viewDirection', azimuthDeg: 0 }]);
});

test('the subject is marked at its top', () => {
  const { targets } = createSpotLayer(
    { ...PLACE, subject: SUBJECT },
    { relief: null, subjectGroundM: 250 },
  );
  expect(targets).toEqual([
    { id: 'subject', azimuthDeg: 90, elevationDeg: expect.closeTo(10.1, 1) },
  ]);
});

test('a subject on unknown ground has only a bearing', () => {
  const { targets } = createSpotLayer({ ...PLACE, subject: SUBJECT }, UNKNOWN_TERRAIN);
  expect(targets).toMatchObject([{ azimuthDeg: 90, isBearingOnly: true }]);
});
