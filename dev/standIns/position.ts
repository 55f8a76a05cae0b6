import { devicePosition } from '@fellglow/mobile/adapters/devicePosition';
import type { PositionSource } from '@/services/position';
import { useSwitches } from './switches';

function chosenSource(): PositionSource {
  const chosen = useSwitches.getState().position;
  if (chosen === 'device') return devicePosition;
  const permission = async () => (chosen === 'denied' ? 'denied' : 'granted');
  return {
    permission,
    requestPermission: permission,
    async current() {
      if (chosen === 'denied') throw new Error('Location is denied.');
      return chosen;
    },
  };
}

export const position: PositionSource = {
  permission: () => chosenSource().permission(),
  requestPermission: () => chosenSource().requestPermission(),
  current: () => chosenSource().current(),
};
