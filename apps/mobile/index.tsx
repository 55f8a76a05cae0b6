import { startApp } from '@/runtime/startApp';
import { createDeviceEntitlements } from './adapters/deviceEntitlements';
import { deviceOrientation } from './adapters/deviceOrientation';
import { devicePosition } from './adapters/devicePosition';
import { createHttpBackend } from './adapters/httpBackend';
import { serverAddress } from './adapters/serverAddress';

const clock = { nowMs: () => Date.now() };

startApp({
  backend: createHttpBackend(serverAddress),
  clock,
  entitlements: createDeviceEntitlements(clock),
  orientation: deviceOrientation,
  position: devicePosition,
});
