import BottomSheet, { useBottomSheet } from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { shadowStyle } from '@/theme/shadows';
import { useTheme } from '@/theme/ThemeProvider';

export const SHEET_STOPS = { low: 0, middle: 1, full: 2 };
const LOW_HEIGHT_PT = 80;
const MIDDLE_HEIGHT_RATIO = 0.46;

/** The sheet's height at each of `SHEET_STOPS`. */
export function getSheetHeights(containerHeight: number, topClearance: number): number[] {
  return [
    LOW_HEIGHT_PT,
    Math.round(containerHeight * MIDDLE_HEIGHT_RATIO),
    containerHeight - topClearance,
  ];
}

function SheetHandle() {
  const { t } = useTranslation('map');
  const { animatedIndex, snapToIndex } = useBottomSheet();

  function snapToNextStop() {
    snapToIndex((Math.round(animatedIndex.get()) + 1) % (SHEET_STOPS.full + 1));
  }

  return (
    <Pressable
      role="button"
      aria-label={t('resizeSheet')}
      onPress={snapToNextStop}
      // The margins fit the 44-point target into 24 points of the sheet.
      className="-my-2.5 h-11 w-32 items-center justify-center self-center active:opacity-60"
    >
      <View className="h-1 w-10 rounded-full bg-inactive" />
    </Pressable>
  );
}

function SheetBackground() {
  const { colours } = useTheme();
  return (
    <View
      className="pointer-events-none absolute inset-0 rounded-t-[20px] border-t border-outline bg-page"
      style={shadowStyle('docked', colours.shadow)}
    />
  );
}

interface MapSheetProps {
  heights: number[];
  stop: number;
  onStopChange(stop: number): void;
  children: ReactNode;
}

/** The sheet over the map. It never closes. */
export function MapSheet({ heights, stop, onStopChange, children }: MapSheetProps) {
  const sheetRef = useRef<BottomSheet>(null);
  useEffect(() => sheetRef.current?.snapToIndex(stop), [stop]);

  return (
    <BottomSheet
      ref={sheetRef}
      index={SHEET_STOPS.middle}
      snapPoints={heights}
      onChange={onStopChange}
      enableDynamicSizing={false}
      enableOverDrag={false}
      animateOnMount={false}
      handleComponent={SheetHandle}
      backgroundComponent={SheetBackground}
      // By default the sheet is a single accessibility element, which hides its content.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      {children}
    </BottomSheet>
  );
}
