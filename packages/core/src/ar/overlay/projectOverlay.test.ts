import { describe, expect, test } from 'vitest';
import { createAttitude } from '../orientation/attitude';
import { mergeLayers } from '../scene/scene';
import { createTerrainLayer } from '../scene/terrainLayer';
import { PATH_UNITS_PER_PX } from './pathData';
import { projectOverlay } from './projectOverlay';
import { createViewport } from './viewport';

const SIZE = { width: 400, height: 600 };
const LABEL_SIZE = { width: 80, height: 30 };
const LAYOUT = {
  viewport: createViewport(SIZE, 26, null),
  labelBounds: { x: 0, y: 0, ...SIZE },
  labelSizes: { 'callout-moon': LABEL_SIZE, 'guide-moon': LABEL_SIZE },
};

function projectLayer(layer, pose) {
  const attitude = createAttitude({ azimuthDeg: 0, elevationDeg: 0, rollDeg: 0, ...pose });
  return projectOverlay(mergeLayers(layer), attitude, LAYOUT);
}

/** The even-odd rule, over every polygon in `pathData`. */
function isPointFilled(pathData, x, y) {
  let crossingCount = 0;
  for (const polygon of pathData.match(/[^MZ]+/g) ?? []) {
    const points = polygon
      .split('L')
      .map((pair) => pair.split(' ').map((value) => value / PATH_UNITS_PER_PX));
    points.forEach(([x1, y1], index) => {
      const [x2, y2] = points.at(index - 1);
      if (y1 > y !== y2 > y && x < x1 + ((y - y1) * (x2 - x1)) / (y2 - y1)) crossingCount++;
    });
  }
  return crossingCount % 2 === 1;
}

describe('targets', () => {
  const moonLayer = { targets: [{ id: 'moon', azimuthDeg: 40, elevationDeg: 0 }] };

  test('a target on screen has a callout and no guide', () => {
    expect(Object.keys(projectLayer(moonLayer, { azimuthDeg: 35 }).labels)).toEqual([
      'callout-moon',
    ]);
  });

  test.each([
    ['right, across north', { azimuthDeg: 340 }, 90, 60],
    ['left, to a target behind', { azimuthDeg: 200 }, -90, 160],
    ['up', { azimuthDeg: 40, elevationDeg: -50 }, 0, 50],
    ['to the top edge of a phone rolled clockwise', { azimuthDeg: 340, rollDeg: 90 }, 0, 60],
  ])('a guide points %s', (_, pose, arrowDeg, turnDeg) => {
    expect(projectLayer(moonLayer, pose).guides.moon).toEqual({
      arrowDeg: expect.closeTo(arrowDeg),
      turnDeg: expect.closeTo(turnDeg),
    });
  });
});

describe('ground', () => {
  const profile = new Array(720).fill(2);
  const terrainLayer = createTerrainLayer({
    horizonDeg: profile,
    ridgeBandsDeg: [profile, profile, profile],
  });

  test.each([
    ['the lower half of a level view', 0, [false, true]],
    ['the whole view at the nadir', -90, [true, true]],
    ['nothing at the zenith', 90, [false, false]],
  ])('fills %s', (_, elevationDeg, expectedTopAndBottom) => {
    const { foreground } = projectLayer(terrainLayer, { elevationDeg }).paths;
    expect([5, 595].map((y) => isPointFilled(foreground, 5, y))).toEqual(expectedTopAndBottom);
  });

  test('has no skyline where the terrain is unknown', () => {
    expect(projectLayer(createTerrainLayer(null), {}).paths.skyline).toBeUndefined();
  });
});

test('labels turn upright when the phone is held in landscape', () => {
  expect(projectLayer({}, { rollDeg: 80 }).labelRotationDeg).toBe(-90);
});
