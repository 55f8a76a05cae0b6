import { describe, expect, test } from 'vitest';
import { azimuthGapDeg } from '../../math/angles';
import { locateMagnetically } from './geomagnetic';

const TIME_MS = Date.UTC(2027, 0, 1);

// Latitude and local time are the output of the AACGM-v2 2.7 library at ground level.
describe.each([
  ['Tromsø', 69.65, 18.96, 67.07, 1.41, 355],
  ['Reykjavík', 64.15, -21.94, 63.89, 22.98, 347],
  ['Edinburgh', 55.95, -3.19, 52.7, 23.78, 355],
  ['London', 51.51, -0.13, 47.19, 23.87, 359],
  ['Madrid', 40.42, -3.7, 32.38, 23.53, 2],
  ['Yellowknife', 62.45, -114.37, 68.34, 15.18, 20],
  ['Fairbanks', 64.84, -147.72, 64.93, 12.71, 23],
  ['Minneapolis', 44.98, -93.27, 53.85, 17.32, 3],
  ['Yakutsk', 62.03, 129.73, 57.2, 8.31, 356],
  ['Hobart', -42.88, 147.33, -53.37, 9.93, 189],
  ['Invercargill', -46.41, 168.35, -53.69, 11.74, 196],
  ['Ushuaia', -54.8, -68.3, -41.66, 19.05, 173],
  ['Cape Town', -33.92, 18.42, -41.91, 0.37, 178],
  ['McMurdo', -77.85, 166.67, -79.85, 16.51, 267],
])('%s', (_, lat, lon, expectedLatDeg, expectedHours, expectedPolewardDeg) => {
  const location = locateMagnetically({ lat, lon }, TIME_MS);

  test('has its corrected latitude within 0.3°', () => {
    expect(Math.abs(location.latDeg - expectedLatDeg)).toBeLessThan(0.3);
  });

  test('has its magnetic local time within 0.2 h', () => {
    expect(Math.abs(location.getLocalHours(TIME_MS) - expectedHours)).toBeLessThan(0.2);
  });

  test('has its bearing to the oval within 3°', () => {
    expect(azimuthGapDeg(location.polewardDeg, expectedPolewardDeg)).toBeLessThan(3);
  });
});

test('the tropics have no corrected latitude', () => {
  expect(locateMagnetically({ lat: 1.3, lon: 103.8 }, TIME_MS)).toBeNull();
});
