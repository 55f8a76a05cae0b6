import { sampleRange } from '@fellglow/core/ar/scene/shapes';
import { memo } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useOverlay, useOverlayColours } from '../overlay/overlayContext';

const PX_PER_DEG = 5.5;
const CELL_DEG = 15;
/** The tape repeats beyond 0° and 360° by more than half of the widest screen. */
const OVERRUN_DEG = 60;
const CELL_AZIMUTHS_DEG = sampleRange(-OVERRUN_DEG, 360 + OVERRUN_DEG, CELL_DEG);
const CELL_WIDTH_PX = CELL_DEG * PX_PER_DEG;
const NORTH_OFFSET_PX = OVERRUN_DEG * PX_PER_DEG + CELL_WIDTH_PX / 2;
const TAPE_STYLE = { position: 'absolute', left: '50%', top: 9, flexDirection: 'row' } as const;

function TapeCell({ azimuthDeg }: { azimuthDeg: number }) {
  const format = useFormat();
  const isCompassPoint = azimuthDeg % 45 === 0;
  return (
    <View style={{ width: CELL_WIDTH_PX }}>
      <View className="flex-row justify-around">
        <View className="h-1 w-px bg-art" />
        <View className="h-2 w-px bg-art" />
        <View className="h-1 w-px bg-art" />
      </View>
      <Text
        variant="caption"
        tone="art"
        mono
        weight={isCompassPoint ? 'semibold' : 'regular'}
        maxFontSizeMultiplier={1.2}
        className="mt-0.5 text-center"
      >
        {isCompassPoint ? format.compassPoint(azimuthDeg) : format.azimuth(azimuthDeg)}
      </Text>
    </View>
  );
}

export const CompassTape = memo(function CompassTape() {
  const { frame } = useOverlay();
  const { neutral } = useOverlayColours();
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -NORTH_OFFSET_PX - frame.get().pose.azimuthDeg * PX_PER_DEG }],
  }));
  return (
    <View aria-hidden className="h-[38px] items-center overflow-hidden">
      <Svg width={10} height={7}>
        <Path d="M0 0H10L5 7Z" fill={neutral} />
      </Svg>
      <Animated.View style={[TAPE_STYLE, scrollStyle]}>
        {CELL_AZIMUTHS_DEG.map((azimuthDeg) => (
          <TapeCell key={azimuthDeg} azimuthDeg={azimuthDeg} />
        ))}
      </Animated.View>
    </View>
  );
});
