import { expect, test } from 'vitest';
import { createPrediction } from '../../test/samplePrediction';
import { getCloudClearanceM, listCloudTops } from './cloudClearance';

const INVERSION = createPrediction({
  condition: 'cloudInversion',
  factors: [{ code: 'aboveCloud', value: 400 }],
});
const SUMMIT = { lat: 47, lon: 11, groundM: 1800, inversion: INVERSION };
const VALLEY = { lat: 47.1, lon: 11, groundM: 800, inversion: null };

test.each([
  ['a summit with its own inversion', SUMMIT, 400],
  ['a nearby valley', VALLEY, -600],
  ['a distant valley', { ...VALLEY, lat: 48 }, null],
  ['a site of unknown height', { ...VALLEY, groundM: null }, null],
  ['a high site that has no inversion in sight', { ...VALLEY, groundM: 2000 }, null],
])('getCloudClearanceM for %s', (_, site, expectedM) => {
  expect(getCloudClearanceM(site, listCloudTops([SUMMIT, site]))).toBe(expectedM);
});
