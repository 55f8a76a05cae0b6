import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY_MS, SECOND_MS } from '../time/durations';
import { runToEnd } from '../work/steps';
import { createSearchSky } from './passes';
import { createAzimuthRange, createElevationRange, findWindows } from './skyBox';

const SCAN_STEP_MS = 2 * SECOND_MS;
/** Ten times the chord tolerance of the search. */
const BORDER_DEG = 0.0003;

const createAngles = (min, max) =>
  fc.integer({ min: min * 1000, max: max * 1000 }).map((value) => value / 1000);

function createScenarios(overrides) {
  return fc.noBias(
    fc.record({
      body: fc.constantFrom('sun', 'moon'),
      lat: createAngles(-66, 66),
      lon: createAngles(-180, 180),
      elevationM: fc.integer({ min: 0, max: 4000 }),
      startMs: fc.integer({ min: Date.UTC(2027, 0), max: Date.UTC(2031, 0) }),
      azimuthToleranceDeg: createAngles(0.5, 20),
      elevationToleranceDeg: createAngles(0.5, 10),
      ...overrides,
    }),
  );
}

/** Positive inside `box`, in degrees on the sky. It shares no code with the search. */
function getDepthDeg(box, { azimuthDeg, elevationDeg }) {
  const widthDeg = box.azMax >= box.azMin ? box.azMax - box.azMin : box.azMax - box.azMin + 360;
  const offsetDeg = Math.abs(((azimuthDeg - box.azMin - widthDeg / 2 + 900) % 360) - 180);
  const azimuthDepthDeg = (widthDeg / 2 - offsetDeg) * Math.cos((elevationDeg * Math.PI) / 180);
  return Math.min(
    widthDeg === 360 ? Infinity : azimuthDepthDeg,
    elevationDeg - box.elMin,
    box.elMax - elevationDeg,
  );
}

const pickMiddle = (samples) => samples[Math.floor(samples.length * 0.437)];
const pickMaximum = (getValue) => (samples) =>
  samples.reduce((best, sample) => (getValue(sample) > getValue(best) ? sample : best));
const pickNorthernmost = pickMaximum(({ azimuthDeg }) => Math.abs(azimuthDeg - 180));
const pickHighest = pickMaximum(({ elevationDeg }) => elevationDeg);

const TIGHT = {
  azimuthToleranceDeg: createAngles(0.01, 0.1),
  elevationToleranceDeg: createAngles(0.002, 0.1),
};

// Each box is centred on a sample of the scan, so every scenario has at least one window.
test.each([
  ['general boxes', {}, pickMiddle],
  ['boxes of ±0.1° or less', TIGHT, pickMiddle],
  ['boxes across north', {}, pickNorthernmost],
  ['boxes wider than 180°', { azimuthToleranceDeg: createAngles(90, 200) }, pickMiddle],
  [
    'polar sites',
    { lat: fc.oneof(createAngles(66, 90), createAngles(-90, -66), fc.constant(90)) },
    pickMiddle,
  ],
  [
    'the zenith',
    { lat: createAngles(-23, 23), elevationToleranceDeg: createAngles(5, 30) },
    pickHighest,
  ],
])('agrees with a two-second scan for %s', (_, overrides, pickCentre) => {
  fc.assert(
    fc.property(createScenarios(overrides), (scenario) => {
      const { body, startMs, azimuthToleranceDeg, elevationToleranceDeg } = scenario;
      const { track } = createSearchSky(body, scenario);
      const samples = Array.from({ length: (2 * DAY_MS) / SCAN_STEP_MS }, (_, index) =>
        track.at(startMs + index * SCAN_STEP_MS),
      );
      const centre = pickCentre(samples);
      const box = {
        ...createAzimuthRange(centre.azimuthDeg, azimuthToleranceDeg),
        ...createElevationRange(centre.elevationDeg, elevationToleranceDeg),
      };

      const windows = runToEnd(findWindows(track, box, { startMs, endMs: startMs + 2 * DAY_MS }));

      const mismatches = samples.filter((sample, index) => {
        const timeMs = startMs + index * SCAN_STEP_MS;
        const isFound = windows.some((span) => span.startMs <= timeMs && timeMs <= span.endMs);
        const depthDeg = getDepthDeg(box, sample);
        return isFound ? depthDeg < -BORDER_DEG : depthDeg > BORDER_DEG;
      });
      expect(windows.length).toBeGreaterThan(0);
      expect(mismatches).toHaveLength(0);
    }),
    { seed: 7, numRuns: 25, endOnFailure: true },
  );
});

test('returns the polar day at the pole as one window', () => {
  const { track } = createSearchSky('sun', { lat: 90, lon: 0 });
  const box = { azMin: 0, azMax: 360, elMin: 0, elMax: 90 };
  const span = { startMs: Date.UTC(2027, 0), endMs: Date.UTC(2028, 0) };
  const windows = runToEnd(findWindows(track, box, span));
  expect(windows.map(({ startMs, endMs }) => Math.round((endMs - startMs) / DAY_MS))).toEqual([
    189,
  ]);
});
