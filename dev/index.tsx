import { startApp } from '@/runtime/startApp';
import { aiKeyStore } from '@fellglow/mobile/adapters/ai/keyStore';
import { router } from 'expo-router';
import { DevFrame } from './panel/DevFrame';
import { aiProviders, ownKeyRequests } from './standIns/aiProviders';
import { backend } from './standIns/backend';
import { backgroundTask } from './standIns/backgroundTask';
import { clock } from './standIns/clock';
import { entitlements } from './standIns/entitlements';
import { notifier } from './standIns/notifier';
import { orientation } from './standIns/orientation';
import { position } from './standIns/position';
import { applySeed } from './standIns/seed';
import { useSwitches } from './standIns/switches';

startApp(
  {
    aiKeyStore,
    aiProviders,
    backend,
    backgroundTask,
    clock,
    entitlements,
    notifier,
    orientation,
    position,
  },
  {
    Frame: DevFrame,
    async prepare(runtime) {
      await applySeed(runtime);
      // For the browser's console and the browser tests.
      Object.assign(globalThis, {
        fellglowDev: { runtime, router, switches: useSwitches, ownKeyRequests },
      });
    },
  },
);
