import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Requests the permission on mount, and reads it again on return from the system settings. */
export function useCameraPermission(): 'pending' | 'granted' | 'denied' {
  const [response, , refreshPermission] = useCameraPermissions({ request: true });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refreshPermission();
    });
    return () => subscription.remove();
  }, [refreshPermission]);

  if (!response) return 'pending';
  return response.granted ? 'granted' : 'denied';
}
