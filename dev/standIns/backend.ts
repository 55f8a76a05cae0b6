import { createHttpBackend } from '@fellglow/mobile/adapters/httpBackend';
import Constants from 'expo-constants';
import { switchesPath } from '../shared/serverSwitches';
import { useSwitches } from './switches';

// The dev server runs on the machine that serves the bundle, so a phone reaches it too.
const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? location.hostname;

export const backend = createHttpBackend(() => {
  const switches = useSwitches.getState();
  return `http://${host}:${switches.serverPort}${switchesPath(switches)}`;
});
