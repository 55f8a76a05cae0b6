import type { Viewport } from '@fellglow/core/ar/overlay/viewport';
import { RIDGE_SHAPE_IDS } from '@fellglow/core/ar/scene/scene';
import { SUN_GLOW_RADIUS_DEG } from '@fellglow/core/ar/scene/targetLayers';
import { RAD_PER_DEG } from '@fellglow/core/math/angles';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { getLandscapeColours } from '@/theme/arColours';
import { mixColours } from '@/theme/colour';
import { useTheme } from '@/theme/ThemeProvider';
import { Glow } from './Glow';
import { useOverlay, useOverlayColours } from './overlayContext';
import { PathCanvas, ProjectedPath } from './ProjectedPath';

/** The height of the sky gradient above the horizon, in focal lengths. */
const GRADIENT_HEIGHT = 0.8;
/** Limits the horizon's offset, which is infinite at the zenith and the nadir. */
const MAX_TILT_DEG = 88;

interface SkyGradientProps {
  viewport: Viewport;
  upperColour: string;
  lowerColour: string;
}

/** The level horizon projects to a straight line, so one linear gradient can follow it. */
function SkyGradient({ viewport, upperColour, lowerColour }: SkyGradientProps) {
  const { frame } = useOverlay();
  const { width, height, focalPx } = viewport;
  const horizonStyle = useAnimatedStyle(() => {
    const { elevationDeg, rollDeg } = frame.get().pose;
    const tiltDeg = Math.max(-MAX_TILT_DEG, Math.min(MAX_TILT_DEG, elevationDeg));
    return {
      transform: [
        { rotate: `${-rollDeg}deg` },
        { translateY: focalPx * Math.tan(tiltDeg * RAD_PER_DEG) },
      ],
    };
  });

  const size = { width: Math.hypot(width, height), height: 2 * GRADIENT_HEIGHT * focalPx };
  const position = { left: (width - size.width) / 2, top: (height - size.height) / 2 };
  const mixSky = (fraction: number) => mixColours(upperColour, lowerColour, fraction);
  return (
    <View className="absolute inset-0" style={{ backgroundColor: upperColour }}>
      <Animated.View style={[{ position: 'absolute', ...position }, horizonStyle]}>
        <LinearGradient
          colors={[upperColour, mixSky(0.12), mixSky(0.45), lowerColour, lowerColour]}
          locations={[0, 0.17, 0.33, 0.48, 1]}
          style={size}
        />
      </Animated.View>
    </View>
  );
}

interface PaintedLandscapeProps {
  viewport: Viewport;
  sunElevationDeg: number;
  darkness: number;
  /** Drawn over the sky and behind the ridges. */
  children?: ReactNode;
}

/** The sky and the terrain, wherever the camera's image does not cover the viewport. */
export function PaintedLandscape({
  viewport,
  sunElevationDeg,
  darkness,
  children,
}: PaintedLandscapeProps) {
  const { paint } = useTheme();
  const { glow } = useOverlayColours();
  const { upperSky, lowerSky, farRidge, foreground } = getLandscapeColours(sunElevationDeg);
  return (
    <>
      <SkyGradient
        viewport={viewport}
        upperColour={paint(upperSky)}
        lowerColour={paint(lowerSky)}
      />
      <View className="absolute inset-0" style={{ opacity: 1 - darkness }}>
        <Glow
          spriteId="sunGlow"
          colour={glow.sun}
          opacity={0.7}
          widthDeg={2 * SUN_GLOW_RADIUS_DEG}
          heightDeg={2 * SUN_GLOW_RADIUS_DEG}
        />
      </View>
      {children}
      <PathCanvas width={viewport.width} height={viewport.height}>
        {RIDGE_SHAPE_IDS.map((shapeId, index) => (
          <ProjectedPath
            key={shapeId}
            shapeId={shapeId}
            fill={paint(mixColours(farRidge, foreground, index / (RIDGE_SHAPE_IDS.length - 1)))}
          />
        ))}
      </PathCanvas>
    </>
  );
}
