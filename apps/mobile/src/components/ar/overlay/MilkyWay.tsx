import { MILKY_WAY_CLOUDS } from '@fellglow/core/ar/scene/milkyWayLayer';
import { mix } from '@fellglow/core/math/scalar';
import { memo } from 'react';
import { View } from 'react-native';
import { Glow } from './Glow';
import { useOverlayColours } from './overlayContext';

const DAYLIGHT_OPACITY = 0.15;

/** `darkness` runs from 0 by day to 1 at night. */
export const MilkyWay = memo(function MilkyWay({ darkness }: { darkness: number }) {
  const { glow } = useOverlayColours();
  return (
    <View className="absolute inset-0" style={{ opacity: mix(DAYLIGHT_OPACITY, 1, darkness) }}>
      {MILKY_WAY_CLOUDS.map(({ id, kind, widthDeg, lengthDeg, opacity }) => (
        <Glow
          key={id}
          spriteId={id}
          colour={glow[kind]}
          opacity={opacity}
          widthDeg={widthDeg}
          heightDeg={lengthDeg}
        />
      ))}
    </View>
  );
});
