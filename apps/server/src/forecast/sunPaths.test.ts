import { azimuthGapDeg } from '@fellglow/core/math/angles';
import { expect, it } from 'vitest';
import { getTwilightAzimuths } from './sunPaths';

// cos A = (sin δ − sin φ sin h) ÷ (cos φ cos h), with h = −2°.
it.each([
  ['the equator at the equinox', { lat: 0, lon: 0 }, '2027-03-19T08:00Z', 90, 270],
  ['47° N at midsummer', { lat: 47, lon: 11 }, '2027-06-20T00:00Z', 51.6, 308.4],
  ['Lofoten in polar day', { lat: 67.93, lon: 13.09 }, '2027-06-20T00:00Z', 0, 0],
  ['Svalbard in polar night', { lat: 78.2, lon: 15.6 }, '2027-12-20T00:00Z', 180, 180],
])(
  'points the paths toward the twilight sun at %s',
  (_name, position, now, expectedDawnDeg, expectedDuskDeg) => {
    const { dawnDeg, duskDeg } = getTwilightAzimuths(position, Date.parse(now));
    expect(azimuthGapDeg(dawnDeg, expectedDawnDeg)).toBeLessThan(0.5);
    expect(azimuthGapDeg(duskDeg, expectedDuskDeg)).toBeLessThan(0.5);
  },
);
