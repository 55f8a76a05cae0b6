import { convertAndroidAngles, convertIosAngles } from '@fellglow/core/ar/orientation/deviceFrames';
import { DeviceMotion, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';
import type { OrientationSource } from '@/services/orientation';

const UPDATE_INTERVAL_MS = 30;

const convertAngles = Platform.OS === 'ios' ? convertIosAngles : convertAndroidAngles;

export const deviceOrientation: OrientationSource = {
  subscribe(onReading) {
    let fieldMicrotesla: number | null = null;
    Magnetometer.setUpdateInterval(UPDATE_INTERVAL_MS);
    const fieldSubscription = Magnetometer.addListener(({ x, y, z }) => {
      fieldMicrotesla = Math.hypot(x, y, z);
    });

    DeviceMotion.setUpdateInterval(UPDATE_INTERVAL_MS);
    const motionSubscription = DeviceMotion.addListener(({ rotation }) => {
      // Android omits `rotation` until that sensor has reported. Its pitch is an arcsine, which
      // rounding can make NaN when the phone is exactly upright.
      if (!rotation || Number.isNaN(rotation.beta)) return;
      onReading({ attitude: convertAngles(rotation), north: 'magnetic', fieldMicrotesla });
    });

    return () => {
      motionSubscription.remove();
      fieldSubscription.remove();
    };
  },
};
