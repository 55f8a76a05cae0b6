import type { FieldOfView } from '@fellglow/core/camera/lens';
import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { useOverlay } from './overlayContext';
import { HIDDEN_STYLE, ORIGIN_STYLE } from './projectedStyles';

interface ProjectedSpriteProps {
  spriteId: string;
  sizePx: number;
  /** The image's extent on the sky. Without it, the image keeps `sizePx` on the screen. */
  angularSize?: FieldOfView;
  testID?: string;
  /** SVG elements centred on the origin. */
  children: ReactNode;
}

/** A square image that is rasterised once and then only transformed. */
export function ProjectedSprite({
  spriteId,
  sizePx,
  angularSize,
  testID,
  children,
}: ProjectedSpriteProps) {
  const { frame } = useOverlay();
  const halfSizePx = sizePx / 2;
  const placementStyle = useAnimatedStyle(() => {
    const placement = frame.get().sprites[spriteId];
    if (!placement) return HIDDEN_STYLE;
    return {
      opacity: placement.opacity,
      transform: [
        { translateX: placement.x - halfSizePx },
        { translateY: placement.y - halfSizePx },
        { rotate: `${placement.rotationDeg}deg` },
        { scaleX: angularSize ? (angularSize.widthDeg * placement.xPxPerDeg) / sizePx : 1 },
        { scaleY: angularSize ? (angularSize.heightDeg * placement.yPxPerDeg) / sizePx : 1 },
      ],
    };
  });

  return (
    <Animated.View testID={testID} style={[ORIGIN_STYLE, placementStyle]}>
      <Svg
        width={sizePx}
        height={sizePx}
        viewBox={`${-halfSizePx} ${-halfSizePx} ${sizePx} ${sizePx}`}
      >
        {children}
      </Svg>
    </Animated.View>
  );
}
