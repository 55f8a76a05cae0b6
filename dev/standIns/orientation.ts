import { createAttitude } from '@fellglow/core/ar/orientation/attitude';
import { deviceOrientation } from '@fellglow/mobile/adapters/deviceOrientation';
import type { OrientationSource } from '@/services/orientation';
import { useSwitches } from './switches';

function getSelectedSource(): OrientationSource {
  const selection = useSwitches.getState().orientation;
  if (selection === 'device') return deviceOrientation;
  return {
    subscribe(onReading) {
      if (selection !== 'none') {
        onReading({ attitude: createAttitude(selection), north: 'true', fieldMicrotesla: null });
      }
      return () => undefined;
    },
  };
}

export const orientation: OrientationSource = {
  subscribe(onReading) {
    let unsubscribeSource = getSelectedSource().subscribe(onReading);
    const unsubscribeSwitches = useSwitches.subscribe((switches, previous) => {
      if (switches.orientation === previous.orientation) return;
      unsubscribeSource();
      unsubscribeSource = getSelectedSource().subscribe(onReading);
    });
    return () => {
      unsubscribeSwitches();
      unsubscribeSource();
    };
  },
};
