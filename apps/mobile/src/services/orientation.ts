import type { OrientationReading } from '@fellglow/core/ar/orientation/compass';

/** The phone's attitude. The sensors run only while there is a subscriber. */
export interface OrientationSource {
  /** Returns the function that unsubscribes. Without motion sensors, `onReading` is never called. */
  subscribe(onReading: (reading: OrientationReading) => void): () => void;
}
