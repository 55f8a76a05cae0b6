import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseFile } from '../../test/waypoints';
import { SPOT_TYPES } from '../api/pois';
import { runToEnd } from '../work/steps';
import { writeGpx } from './writeGpx';

const markupText = fc.constantFrom('Sea & Stack', '&amp;', ']]>', '007');
const text = fc
  .oneof(fc.string({ unit: 'grapheme' }), fc.string(), markupText)
  .map((value) => value.replaceAll('\u00a0', ' ').trim() || null);
const createDecimal = (min, max) =>
  fc.integer({ min: min * 1e7, max: max * 1e7 }).map((value) => value / 1e7);
// The position 0, 0 is imported as unknown.
const latitude = createDecimal(-90, 90).filter((lat) => lat !== 0);

const waypoint = fc.record({
  name: text,
  lat: latitude,
  lon: createDecimal(-180, 180),
  elevationM: fc.option(createDecimal(-400, 8848)),
  type: fc.constantFrom(...SPOT_TYPES),
  note: fc.oneof(text, fc.constant('Two\n\n<b>lines</b>')),
  viewAzimuthDeg: fc.option(createDecimal(0, 359)),
  subjectLat: latitude,
  subjectLon: createDecimal(-180, 180),
  subjectHeightM: fc.option(createDecimal(0, 800)),
  subjectName: text,
  zone: fc.constant('Europe/Vienna'),
  travelMinutes: fc.option(fc.nat(600)),
  osmId: fc.constantFrom(null, 'node/1'),
});

test('importing an export recovers every field', () => {
  const property = fc.property(fc.array(waypoint), (waypoints) => {
    expect(parseFile(runToEnd(writeGpx(waypoints))).waypoints).toEqual(waypoints);
  });
  fc.assert(property, { seed: 1 });
});
