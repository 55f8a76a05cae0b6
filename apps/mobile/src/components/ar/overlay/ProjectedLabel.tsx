import type { ReactNode } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useOverlay } from './overlayContext';
import { HIDDEN_STYLE, ORIGIN_STYLE } from './projectedStyles';

/** Reports its size to the label layout, and moves to the position that the layout assigns. */
export function ProjectedLabel({ labelId, children }: { labelId: string; children: ReactNode }) {
  const { frame, driver } = useOverlay();
  const placementStyle = useAnimatedStyle(() => {
    const { labels, labelRotationDeg } = frame.get();
    const position = labels[labelId];
    if (!position) return HIDDEN_STYLE;
    return {
      opacity: 1,
      transform: [
        { translateX: position.x },
        { translateY: position.y },
        { rotate: `${labelRotationDeg}deg` },
      ],
    };
  });
  const reportSize = ({ nativeEvent }: LayoutChangeEvent) =>
    driver.setLabelSize(labelId, nativeEvent.layout);

  return (
    <Animated.View
      testID={`ar-${labelId}`}
      onLayout={reportSize}
      style={[ORIGIN_STYLE, placementStyle]}
    >
      {children}
    </Animated.View>
  );
}
