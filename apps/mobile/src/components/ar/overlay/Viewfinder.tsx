import type { Viewport } from '@fellglow/core/ar/overlay/viewport';
import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useOverlayColours } from './overlayContext';

const CROSSHAIR = 'm-14 0h8m12 0h8m-14-14v8m0 12v8';

/** The crosshair on the optical axis, and the lens's frame with the area outside it dimmed. */
export const Viewfinder = memo(function Viewfinder({ viewport }: { viewport: Viewport }) {
  const { neutral, casing } = useOverlayColours();
  const { width, height, lensFrame } = viewport;
  const crosshair = `M${width / 2} ${height / 2}${CROSSHAIR}`;
  const outline =
    lensFrame &&
    `M${lensFrame.x} ${lensFrame.y}h${lensFrame.width}v${lensFrame.height}H${lensFrame.x}Z`;
  return (
    <View className="absolute inset-0">
      <Svg width={width} height={height}>
        {outline && (
          <>
            <Path d={`M0 0H${width}V${height}H0Z${outline}`} fill={casing} fillRule="evenodd" />
            <Path
              testID="ar-lens-frame"
              d={outline}
              fill="none"
              stroke={neutral}
              strokeWidth={1.5}
            />
          </>
        )}
        <Path d={crosshair} stroke={casing} strokeWidth={3} strokeLinecap="round" />
        <Path d={crosshair} stroke={neutral} strokeWidth={1.5} strokeLinecap="round" />
      </Svg>
    </View>
  );
});
