import { Linking } from 'react-native';

/** Opens the app's permissions in the system settings. */
export function openSystemSettings(): void {
  void Linking.openSettings();
}
