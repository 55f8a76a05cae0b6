import type { OverlayFrame } from '@fellglow/core/ar/overlay/projectOverlay';
import { createContext, use } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import { getOverlayColours, type OverlayColours } from '@/theme/arColours';
import { useTheme } from '@/theme/ThemeProvider';
import type { OverlayDriver } from '../overlayDriver';

export interface DisplayFrame extends OverlayFrame {
  /** The formatted `readout`, and each guide's angle under its target's id. */
  texts: Partial<Record<string, string>>;
}

export interface OverlayHandle {
  driver: OverlayDriver;
  frame: SharedValue<DisplayFrame>;
}

export const OverlayContext = createContext<OverlayHandle | null>(null);

export function useOverlay(): OverlayHandle {
  const overlay = use(OverlayContext);
  if (!overlay) throw new Error('useOverlay requires an OverlayContext provider.');
  return overlay;
}

export function useOverlayColours(): OverlayColours {
  return getOverlayColours(useTheme().name);
}
