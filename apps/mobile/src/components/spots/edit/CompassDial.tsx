import type { HorizonProfile } from '@fellglow/core/terrain/surroundings';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon, type Glyph } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { UNKNOWN_FIGURE } from '@/i18n/formatter';
import { useTheme } from '@/theme/ThemeProvider';
import type { AccentName } from '@/theme/tokens';
import { playHaptic } from '@/utils/haptics';
import { DialFace } from './DialFace';
import {
  DIAL_SIZE,
  formatDialPoint,
  getDialAzimuthDeg,
  getDialPoint,
  HUB_RADIUS,
  RING_RADIUS,
} from './dialGeometry';

const THUMB_SIZE = 44;
const MARKER_SIZE = 24;
const MARKER_RADIUS = RING_RADIUS - 23;
const SECTOR_HALF_WIDTH_DEG = 20;

export interface DialMarker {
  label: string;
  glyph: Glyph;
  accent: AccentName;
  azimuthDeg: number;
}

/** Absolute layout for a square of `size` that is centred on a point of the dial. */
function getSquareStyle(azimuthDeg: number, radius: number, size: number) {
  'worklet';
  const { x, y } = getDialPoint(azimuthDeg, radius);
  const transform = [{ translateX: x - size / 2 }, { translateY: y - size / 2 }];
  return { position: 'absolute', left: 0, top: 0, width: size, height: size, transform } as const;
}

/** Points north. Its parent rotates it. */
function ViewSector() {
  const { blue } = useTheme().colours;
  const centre = formatDialPoint(0, 0);
  const start = formatDialPoint(-SECTOR_HALF_WIDTH_DEG, RING_RADIUS);
  const end = formatDialPoint(SECTOR_HALF_WIDTH_DEG, RING_RADIUS);
  return (
    <Svg width={DIAL_SIZE} height={DIAL_SIZE}>
      <Path
        d={`M${centre}L${start}A${RING_RADIUS} ${RING_RADIUS} 0 0 1 ${end}Z`}
        fill={blue.soft}
      />
      <Path
        d={`M${centre}L${formatDialPoint(0, RING_RADIUS)}`}
        stroke={blue.text}
        strokeWidth={2}
      />
    </Svg>
  );
}

interface CompassDialProps {
  azimuthDeg: number | null;
  markers: DialMarker[];
  horizonDeg?: HorizonProfile;
  onChange(azimuthDeg: number): void;
}

/** A tap sets the azimuth. Only the thumb can be dragged, so the form scrolls under the dial. */
export function CompassDial({ azimuthDeg, markers, horizonDeg, onChange }: CompassDialProps) {
  const { t } = useTranslation('spots');
  const format = useFormat();
  const dragOrigin = useSharedValue({ x: 0, y: 0 });
  const dragAzimuthDeg = useSharedValue<number | null>(null);
  const hasValue = azimuthDeg !== null;

  function changeAzimuth(newAzimuthDeg: number) {
    playHaptic('tick');
    onChange(newAzimuthDeg);
  }

  // Window coordinates, because the thumb's own coordinate system moves with the finger.
  const drag = Gesture.Pan()
    .minDistance(0)
    .onBegin(({ absoluteX, absoluteY }) => {
      const thumb = getDialPoint(azimuthDeg ?? 0, RING_RADIUS);
      dragOrigin.set({ x: absoluteX - thumb.x, y: absoluteY - thumb.y });
    })
    .onUpdate(({ absoluteX, absoluteY }) => {
      const origin = dragOrigin.get();
      const newAzimuthDeg = getDialAzimuthDeg(absoluteX - origin.x, absoluteY - origin.y);
      if (newAzimuthDeg === dragAzimuthDeg.get()) return;
      dragAzimuthDeg.set(newAzimuthDeg);
      scheduleOnRN(changeAzimuth, newAzimuthDeg);
    })
    .onFinalize(() => dragAzimuthDeg.set(null));
  const tap = Gesture.Tap()
    .maxDistance(10)
    .onEnd(({ x, y }) => scheduleOnRN(changeAzimuth, getDialAzimuthDeg(x, y)));

  const sectorStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${dragAzimuthDeg.get() ?? azimuthDeg ?? 0}deg` }],
  }));
  const thumbStyle = useAnimatedStyle(() =>
    getSquareStyle(dragAzimuthDeg.get() ?? azimuthDeg ?? 0, RING_RADIUS, THUMB_SIZE),
  );

  return (
    <View
      accessible
      role="img"
      aria-label={t('dial.summary', {
        bearing: hasValue ? format.bearing(azimuthDeg) : t('dial.notSet'),
      })}
      className="select-none self-center"
    >
      <GestureDetector gesture={tap} touchAction="pan-y">
        <View collapsable={false}>
          <DialFace horizonDeg={horizonDeg} />
          <Animated.View style={[StyleSheet.absoluteFill, sectorStyle]}>
            {hasValue && <ViewSector />}
          </Animated.View>
          {markers.map(({ label, glyph, accent, azimuthDeg: markerDeg }) => (
            <View
              key={label}
              className="items-center justify-center rounded-full bg-page"
              style={getSquareStyle(markerDeg, MARKER_RADIUS, MARKER_SIZE)}
            >
              <Icon glyph={glyph} tone={accent} />
            </View>
          ))}
          <View
            className="items-center justify-center rounded-full border border-outline bg-card"
            style={getSquareStyle(0, 0, 2 * HUB_RADIUS)}
          >
            <Text
              variant="screenTitle"
              mono
              tone={hasValue ? 'blue' : 'quiet'}
              allowFontScaling={false}
            >
              {hasValue ? format.azimuth(azimuthDeg) : UNKNOWN_FIGURE}
            </Text>
            {hasValue && (
              <Text variant="overline" tone="quiet" allowFontScaling={false}>
                {format.compassPoint(azimuthDeg)}
              </Text>
            )}
          </View>
        </View>
      </GestureDetector>
      <GestureDetector gesture={drag}>
        <Animated.View style={thumbStyle}>
          <View className="m-2 flex-1 items-center justify-center rounded-full border-2 border-blue-fill bg-blue-tint">
            {hasValue && (
              <View className="h-5 w-5 rounded-full border-[2.5px] border-art bg-blue-fill" />
            )}
          </View>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}
