import type { Page } from '@playwright/test';

const SENSOR_TYPE = 'absolute-orientation';

/**
 * Emulates Chromium's orientation sensor, so that the app's real browser adapter runs. Call it
 * before `app.open`. The returned function points an upright phone's camera, from magnetic north.
 */
export async function emulateOrientation(page: Page) {
  await page.context().grantPermissions(['camera', 'accelerometer', 'gyroscope', 'magnetometer']);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSensorOverrideEnabled', { type: SENSOR_TYPE, enabled: true });

  return async function pointCamera(magneticAzimuthDeg: number, elevationDeg: number) {
    const halfYawRad = (-magneticAzimuthDeg * Math.PI) / 360;
    const halfPitchRad = ((90 + elevationDeg) * Math.PI) / 360;
    const quaternion = {
      x: Math.cos(halfYawRad) * Math.sin(halfPitchRad),
      y: Math.sin(halfYawRad) * Math.sin(halfPitchRad),
      z: Math.sin(halfYawRad) * Math.cos(halfPitchRad),
      w: Math.cos(halfYawRad) * Math.cos(halfPitchRad),
    };
    await session.send('Emulation.setSensorOverrideReadings', {
      type: SENSOR_TYPE,
      reading: { quaternion },
    });
  };
}
