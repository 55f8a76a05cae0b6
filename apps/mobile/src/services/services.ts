import type { Backend } from './backend';
import type { Entitlements } from './entitlements';
import type { OrientationSource } from './orientation';
import type { PositionSource } from './position';

export interface Clock {
  nowMs(): number;
}

/** Everything outside the app, as the entry point hands it in. */
export interface Services {
  backend: Backend;
  clock: Clock;
  entitlements: Entitlements;
  orientation: OrientationSource;
  position: PositionSource;
}
