import { getCameraPose } from '@fellglow/core/ar/orientation/attitude';
import { expect, test, vi } from 'vitest';

const UPRIGHT_ROTATION = { alpha: -Math.PI / 2, beta: Math.PI / 2, gamma: 0 };

function createSensor() {
  const listeners = new Set();
  return {
    listeners,
    emit: (measurement) => listeners.forEach((listener) => listener(measurement)),
    setUpdateInterval: vi.fn(),
    addListener(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
}

async function subscribeOnPlatform(platform) {
  const sensors = { DeviceMotion: createSensor(), Magnetometer: createSensor() };
  vi.resetModules();
  vi.doMock('expo-sensors', () => sensors);
  vi.doMock('react-native', () => ({ Platform: { OS: platform } }));
  const { deviceOrientation } = await import('./deviceOrientation');
  const readings = [];
  const unsubscribe = deviceOrientation.subscribe((reading) => readings.push(reading));
  return { ...sensors, readings, unsubscribe };
}

test.each([
  ['android', 90],
  ['ios', 0],
])('%s uses its own reference frame', async (platform, expectedAzimuthDeg) => {
  const { DeviceMotion, readings } = await subscribeOnPlatform(platform);
  DeviceMotion.emit({ rotation: UPRIGHT_ROTATION });
  expect(getCameraPose(readings[0].attitude).azimuthDeg).toBeCloseTo(expectedAzimuthDeg);
});

test('a reading carries the latest field strength', async () => {
  const { DeviceMotion, Magnetometer, readings } = await subscribeOnPlatform('android');
  Magnetometer.emit({ x: 30, y: 0, z: -40 });
  DeviceMotion.emit({ rotation: UPRIGHT_ROTATION });
  expect(readings).toMatchObject([{ north: 'magnetic', fieldMicrotesla: 50 }]);
});

test('events without a valid rotation are ignored', async () => {
  const { DeviceMotion, readings } = await subscribeOnPlatform('android');
  DeviceMotion.emit({});
  DeviceMotion.emit({ rotation: { ...UPRIGHT_ROTATION, beta: NaN } });
  expect(readings).toEqual([]);
});

test('unsubscribing stops both sensors', async () => {
  const { DeviceMotion, Magnetometer, unsubscribe } = await subscribeOnPlatform('ios');
  unsubscribe();
  expect([DeviceMotion.listeners.size, Magnetometer.listeners.size]).toEqual([0, 0]);
});
