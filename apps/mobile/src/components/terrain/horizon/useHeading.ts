import { wrapAzimuthDeg, wrapSignedDeg } from '@fellglow/core/math/angles';
import { useCallback, useState } from 'react';
import {
  useAnimatedReaction,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

export interface Heading {
  /** Unwrapped, so that animations cross north. Gestures write it on the UI thread. */
  sharedDeg: SharedValue<number>;
  /** The same as React state, 0 to 360. It can lag `sharedDeg` while the JS thread is busy. */
  azimuthDeg: number;
  /** Animates the shorter way round. */
  turnTo(azimuthDeg: number): void;
}

/** The azimuth at the top of the ring and the centre of the strip. */
export function useHeading(initialDeg: number): Heading {
  const sharedDeg = useSharedValue(initialDeg);
  const [renderedDeg, setRenderedDeg] = useState(initialDeg);
  useAnimatedReaction(
    () => sharedDeg.get(),
    (currentDeg) => scheduleOnRN(setRenderedDeg, currentDeg),
  );

  const turnTo = useCallback(
    (azimuthDeg: number) => {
      const currentDeg = sharedDeg.get();
      sharedDeg.set(withTiming(currentDeg + wrapSignedDeg(azimuthDeg - currentDeg)));
    },
    [sharedDeg],
  );
  return { sharedDeg, azimuthDeg: wrapAzimuthDeg(renderedDeg), turnTo };
}
