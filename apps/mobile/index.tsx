import { startApp } from '@/runtime/startApp';
import { devicePosition } from './adapters/devicePosition';
import { createHttpBackend } from './adapters/httpBackend';
import { serverAddress } from './adapters/serverAddress';

startApp({
  backend: createHttpBackend(serverAddress),
  clock: { nowMs: () => Date.now() },
  position: devicePosition,
});
