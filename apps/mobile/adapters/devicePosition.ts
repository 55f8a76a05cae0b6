import * as Location from 'expo-location';
import type { PositionSource } from '@/services/position';

export const devicePosition: PositionSource = {
  permission: async () => (await Location.getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,
  async current() {
    const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
    return { lat: coords.latitude, lon: coords.longitude };
  },
};
