import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';

/** True while the screen is on top of the stack and the app is in the foreground. */
export function useIsScreenActive(): boolean {
  const isScreenFocused = useIsFocused();
  const isAppFocused = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  return isScreenFocused && isAppFocused;
}
