import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { create } from 'zustand';
import type { ThemeName } from '@/theme/tokens';

/** iOS drops a modal that opens while another closes, and an unmounted one reports no dismissal. */
const IOS_DISMISSAL_MS = 500;

export interface OverlayLayer {
  id: string;
  label: string;
  themeName: ThemeName;
  /** Places the children on the scrim. */
  className: string;
  children: ReactNode;
  /** Called once the opening animation has ended. */
  onShow?(): void;
  onClose(): void;
}

interface OverlayStack {
  /** From the bottom up. */
  layers: OverlayLayer[];
  /** The layer whose modal is still animating out. */
  dismissingId: string | null;
}

export const useOverlayStack = create<OverlayStack>(() => ({ layers: [], dismissingId: null }));

/** The id of the layer that presents the one native modal, in which every layer is drawn. */
export function getPresenterId({ layers, dismissingId }: OverlayStack): string | undefined {
  return dismissingId ?? layers.at(0)?.id;
}

export function upsertLayer(layer: OverlayLayer): void {
  useOverlayStack.setState(({ layers }) => ({
    layers: layers.some(({ id }) => id === layer.id)
      ? layers.map((other) => (other.id === layer.id ? layer : other))
      : [...layers, layer],
  }));
}

export function removeLayer(layerId: string): void {
  const stack = useOverlayStack.getState();
  const startsDismissal = Platform.OS === 'ios' && getPresenterId(stack) === layerId;
  useOverlayStack.setState({
    layers: stack.layers.filter(({ id }) => id !== layerId),
    dismissingId: startsDismissal ? layerId : stack.dismissingId,
  });
  if (startsDismissal) {
    setTimeout(() => useOverlayStack.setState({ dismissingId: null }), IOS_DISMISSAL_MS);
  }
}
