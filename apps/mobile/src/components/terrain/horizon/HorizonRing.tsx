import { DEG_PER_RAD } from '@fellglow/core/math/angles';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { useFormat } from '@/hooks/useFormat';
import { useTheme } from '@/theme/ThemeProvider';
import { createRingProjection, getPolarPoint } from './projection';
import { RingDial } from './RingDial';
import { RingHub } from './RingHub';
import { RingLabels } from './RingLabels';
import type { Heading } from './useHeading';
import type { HorizonScene } from './useHorizonScene';

/** Each layer is its own SVG, because a phone redraws a whole SVG when any part of it changes. */
function RingLayer({ diameter, children }: { diameter: number; children: ReactNode }) {
  return (
    <View className="absolute inset-0">
      <Svg
        width={diameter}
        height={diameter}
        viewBox={`${-diameter / 2} ${-diameter / 2} ${diameter} ${diameter}`}
      >
        {children}
      </Svg>
    </View>
  );
}

/** The sector that the strip shows. */
function FieldWedge({ fieldDeg, radius }: { fieldDeg: number; radius: number }) {
  const { colours } = useTheme();
  const { x, y } = getPolarPoint(fieldDeg / 2, radius);
  const arcData = `M${-x} ${y}A${radius} ${radius} 0 0 1 ${x} ${y}`;
  return (
    <>
      <Path
        d={`${arcData}L0 0z`}
        fill={colours.art}
        fillOpacity={0.1}
        stroke={colours.art}
        strokeOpacity={0.4}
      />
      <Path
        d={arcData}
        fill="none"
        stroke={colours.green.fill}
        strokeWidth={3.5}
        strokeLinecap="round"
      />
    </>
  );
}

function useTurnGesture({ sharedDeg }: Heading, diameter: number) {
  const grabbedAzimuthDeg = useSharedValue(0);
  const getAngleDeg = ({ x, y }: { x: number; y: number }) => {
    'worklet';
    return Math.atan2(x - diameter / 2, diameter / 2 - y) * DEG_PER_RAD;
  };
  // Only a sideways start turns the ring, so that a vertical drag still scrolls the screen.
  const pan = Gesture.Pan()
    .activeOffsetX([-6, 6])
    .onStart((touch) => grabbedAzimuthDeg.set(sharedDeg.get() + getAngleDeg(touch)))
    .onUpdate((touch) => sharedDeg.set(grabbedAzimuthDeg.get() - getAngleDeg(touch)));
  const tap = Gesture.Tap()
    .maxDistance(8)
    .onEnd((touch) => sharedDeg.set(withTiming(sharedDeg.get() + getAngleDeg(touch))));
  return Gesture.Race(pan, tap);
}

interface HorizonRingProps {
  scene: HorizonScene;
  heading: Heading;
  fieldDeg: number;
  diameter: number;
}

/** The 360° dial. It turns on the UI thread; a tap brings that direction to the top. */
export function HorizonRing({ scene, heading, fieldDeg, diameter }: HorizonRingProps) {
  const { t } = useTranslation('terrain');
  const format = useFormat();
  const { horizonDeg, hasTerrain } = scene.panorama;
  const { sharedDeg } = heading;
  const projection = useMemo(
    () => createRingProjection(diameter, horizonDeg),
    [diameter, horizonDeg],
  );
  const gesture = useTurnGesture(heading, diameter);
  const rotation = useAnimatedStyle(() => ({ transform: [{ rotate: `${-sharedDeg.get()}deg` }] }));

  const maxDeg = useMemo(() => Math.max(...horizonDeg), [horizonDeg]);
  const summary = t(hasTerrain ? 'ring.summary' : 'ring.levelSummary', {
    angle: format.degrees(maxDeg, 1),
    bearing: format.bearing((360 * horizonDeg.indexOf(maxDeg)) / horizonDeg.length),
  });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={summary}
        collapsable={false}
        className="items-center justify-center overflow-hidden"
        style={{ width: diameter, height: diameter }}
      >
        <Animated.View style={[StyleSheet.absoluteFill, rotation]}>
          <RingLayer diameter={diameter}>
            <RingDial scene={scene} projection={projection} />
          </RingLayer>
          <RingLayer diameter={diameter}>
            <RingLabels scene={scene} projection={projection} headingDeg={heading.azimuthDeg} />
          </RingLayer>
        </Animated.View>
        <RingLayer diameter={diameter}>
          <FieldWedge fieldDeg={fieldDeg} radius={projection.rimRadius} />
        </RingLayer>
        <RingHub scene={scene} radius={projection.hubRadius} />
      </View>
    </GestureDetector>
  );
}
