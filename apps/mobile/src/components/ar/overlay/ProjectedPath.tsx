import { PATH_UNITS_PER_PX } from '@fellglow/core/ar/overlay/pathData';
import type { ScreenSize } from '@fellglow/core/ar/overlay/screen';
import type { ShapeId } from '@fellglow/core/ar/scene/scene';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { useOverlay } from './overlayContext';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** The SVG that holds `ProjectedPath` elements. */
export function PathCanvas({ width, height, children }: ScreenSize & { children: ReactNode }) {
  const viewBox = `0 0 ${width * PATH_UNITS_PER_PX} ${height * PATH_UNITS_PER_PX}`;
  return (
    <View className="absolute inset-0">
      <Svg width={width} height={height} viewBox={viewBox}>
        {children}
      </Svg>
    </View>
  );
}

export interface ProjectedPathProps {
  shapeId: ShapeId;
  fill?: string;
  stroke?: string;
  widthPx?: number;
  dashesPx?: number[];
  strokeOpacity?: number;
}

export function ProjectedPath({
  shapeId,
  fill = 'none',
  stroke,
  widthPx = 1,
  dashesPx,
  strokeOpacity,
}: ProjectedPathProps) {
  const { frame } = useOverlay();
  const animatedProps = useAnimatedProps(() => ({ d: frame.get().paths[shapeId] || 'M0 0' }));
  return (
    <AnimatedPath
      animatedProps={animatedProps}
      fill={fill}
      stroke={stroke}
      strokeOpacity={strokeOpacity}
      strokeWidth={widthPx * PATH_UNITS_PER_PX}
      strokeDasharray={dashesPx?.map((lengthPx) => lengthPx * PATH_UNITS_PER_PX)}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
