import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CornerContours } from '@/components/ui/Contours';

/** The panel's rounded corners lie over this much of the viewport. */
export const PANEL_OVERLAP_PX = 20;

export function BottomPanel({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="-mx-px overflow-hidden rounded-t-[20px] border border-b-0 border-outline bg-card"
      style={{ marginTop: -PANEL_OVERLAP_PX, paddingBottom: insets.bottom }}
    >
      <CornerContours />
      <View className="min-h-[196px] justify-between px-4 pb-3 pt-1">{children}</View>
    </View>
  );
}
