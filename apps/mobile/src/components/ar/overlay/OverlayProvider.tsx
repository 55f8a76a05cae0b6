import type { Direction } from '@fellglow/core/sky/direction';
import { useState, type ReactNode } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { createOverlayDriver } from '../overlayDriver';
import { OverlayContext, type DisplayFrame } from './overlayContext';

const EMPTY_FRAME: DisplayFrame = {
  pose: { azimuthDeg: 0, elevationDeg: 0, rollDeg: 0 },
  paths: {},
  sprites: {},
  labels: {},
  labelRotationDeg: 0,
  guides: {},
  texts: {},
};

interface OverlayProviderProps {
  /** Where the view points until the first sensor reading or drag. */
  initialDirection: Direction;
  children: ReactNode;
}

export function OverlayProvider({ initialDirection, children }: OverlayProviderProps) {
  const frame = useSharedValue(EMPTY_FRAME);
  const [overlay] = useState(() => ({ frame, driver: createOverlayDriver(initialDirection) }));
  return <OverlayContext value={overlay}>{children}</OverlayContext>;
}
