import { describe, expect, test } from 'vitest';
import { getCameraPose } from './attitude';
import { convertAndroidAngles, convertBrowserAngles, convertIosAngles } from './deviceFrames';

const toRadians = (angleDeg) => (angleDeg * Math.PI) / 180;

function expectPose(attitude, azimuthDeg, elevationDeg, rollDeg) {
  expect(getCameraPose(attitude)).toEqual({
    azimuthDeg: expect.closeTo(azimuthDeg),
    elevationDeg: expect.closeTo(elevationDeg),
    rollDeg: expect.closeTo(rollDeg),
  });
}

describe('browser', () => {
  test.each([-30, 0, 30, 60])('the heading stays 95° at a tilt of %d°', (tiltDeg) => {
    expectPose(convertBrowserAngles({ alpha: 265, beta: 90 + tiltDeg, gamma: 0 }), 95, tiltDeg, 0);
  });

  test('in gimbal lock, alpha and gamma add up to the heading', () => {
    expectPose(convertBrowserAngles({ alpha: 225, beta: 90, gamma: 40 }), 95, 0, 0);
  });

  test('a phone in landscape with its top edge to the north looks east', () => {
    expectPose(convertBrowserAngles({ alpha: 0, beta: 0, gamma: -90 }), 90, 0, -90);
  });
});

describe('Android', () => {
  test('angles are radians from a y axis that points north', () => {
    expectPose(
      convertAndroidAngles({ alpha: toRadians(-95), beta: toRadians(60), gamma: 0 }),
      95,
      -30,
      0,
    );
  });

  test('above the horizon, where azimuth and roll flip by 180°, the heading stays 95°', () => {
    expectPose(
      convertAndroidAngles({ alpha: toRadians(85), beta: toRadians(30), gamma: Math.PI }),
      95,
      60,
      0,
    );
  });
});

describe('iOS', () => {
  test('an upright phone at zero yaw has its right edge to the north and looks west', () => {
    expectPose(convertIosAngles({ alpha: 0, beta: Math.PI / 2, gamma: 0 }), 270, 0, 0);
  });

  test('above the horizon, where yaw and roll flip by 180°, the heading stays 95°', () => {
    expectPose(
      convertIosAngles({ alpha: toRadians(-5), beta: toRadians(30), gamma: Math.PI }),
      95,
      60,
      0,
    );
  });
});
