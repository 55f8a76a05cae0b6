import type { AiKeyStore, AiProvider, OwnProviderId } from './ai';
import type { Backend } from './backend';
import type { BackgroundTask } from './backgroundTask';
import type { Entitlements } from './entitlements';
import type { Notifier } from './notifier';
import type { OrientationSource } from './orientation';
import type { PositionSource } from './position';

export interface Clock {
  nowMs(): number;
}

/** Everything outside the app, as the entry point hands it in. */
export interface Services {
  aiKeyStore: AiKeyStore;
  aiProviders: Record<OwnProviderId, AiProvider>;
  backend: Backend;
  backgroundTask: BackgroundTask;
  clock: Clock;
  entitlements: Entitlements;
  notifier: Notifier;
  orientation: OrientationSource;
  position: PositionSource;
}
