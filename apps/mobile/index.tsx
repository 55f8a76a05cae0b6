import Constants from 'expo-constants';
import { startApp } from '@/runtime/startApp';
import { aiKeyStore } from './adapters/ai/keyStore';
import { createAiProviders } from './adapters/ai/providers';
import { deviceBackgroundTask } from './adapters/deviceBackgroundTask';
import { createDeviceEntitlements } from './adapters/deviceEntitlements';
import { deviceNotifier } from './adapters/deviceNotifier';
import { deviceOrientation } from './adapters/deviceOrientation';
import { devicePosition } from './adapters/devicePosition';
import { createHttpBackend } from './adapters/httpBackend';
import { serverAddress } from './adapters/serverAddress';

const clock = { nowMs: () => Date.now() };

startApp({
  aiKeyStore,
  aiProviders: createAiProviders(Constants.expoConfig?.extra?.aiProviders),
  backend: createHttpBackend(serverAddress),
  backgroundTask: deviceBackgroundTask,
  clock,
  entitlements: createDeviceEntitlements(clock),
  notifier: deviceNotifier,
  orientation: deviceOrientation,
  position: devicePosition,
});
