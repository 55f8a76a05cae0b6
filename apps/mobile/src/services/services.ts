import type { Backend } from './backend';
import type { PositionSource } from './position';

export interface Clock {
  nowMs(): number;
}

/** Everything outside the app, as the entry point hands it in. */
export interface Services {
  backend: Backend;
  clock: Clock;
  position: PositionSource;
}
